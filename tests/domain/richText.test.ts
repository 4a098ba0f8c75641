import fc from 'fast-check';
import { expect, it } from 'vitest';

import { parseRichText } from '@/domain/richText';

const plain = (text) => ({ text, isBold: false });

it('reads headings, bold, lists and links', () => {
  expect(
    parseRichText(
      '## 참가 자격\n\n- **만 19세** 이상\n2) [접수](https://example.com/a?b=1)\n문의: http://example.com/faq.',
    ),
  ).toEqual([
    { kind: 'heading', spans: [plain('참가 자격')] },
    { kind: 'item', marker: '•', spans: [{ text: '만 19세', isBold: true }, plain(' 이상')] },
    { kind: 'item', marker: '2)', spans: [{ ...plain('접수'), url: 'https://example.com/a?b=1' }] },
    {
      kind: 'paragraph',
      spans: [
        plain('문의: '),
        { ...plain('http://example.com/faq'), url: 'http://example.com/faq' },
        plain('.'),
      ],
    },
  ]);
});

it.each([
  '<script>alert(1)</script>',
  '[a](javascript:alert(1))',
  '[a](data:text/html,x)',
  '2 ** 3',
  '#1 시드',
  '['.repeat(20_000),
  '[a]('.repeat(5000),
])('leaves other marks as text (%#)', (text) =>
  expect(parseRichText(text)).toEqual([{ kind: 'paragraph', spans: [plain(text)] }]),
);

it('links only to http and https, and loses no Hangul, whatever it is given', () => {
  const piece = fc.constantFrom(
    '**',
    '*',
    '# ',
    '- ',
    '1. ',
    '[',
    ']',
    '(',
    ')',
    'https://a.kr',
    'javascript:',
    '<b>',
    ' ',
    '\n',
    '\u2028',
    ' 글 ',
  );
  fc.assert(
    fc.property(fc.string({ unit: piece, maxLength: 60, size: 'max' }), (text) => {
      const spans = parseRichText(text).flatMap((block) => block.spans);
      for (const { url = 'https://' } of spans) expect(url).toMatch(/^https?:\/\//);
      expect(
        spans
          .map((span) => span.text)
          .join('')
          .split('글'),
      ).toHaveLength(text.split('글').length);
    }),
  );
});

it.each([
  ['https://example.com/대회/신청서.hwp', 'https://example.com/대회/신청서.hwp'],
  ['https://example.com/대회/신청서.hwp를 내려받으세요', 'https://example.com/대회/신청서.hwp'],
  ['https://example.com/신청서.hwp(필수)', 'https://example.com/신청서.hwp'],
  ['https://example.com/2027대회', 'https://example.com/2027대회'],
  ['https://example.com/신청서(1).hwp', 'https://example.com/신청서(1).hwp'],
  ['(https://example.com/wiki/배구_(운동))', 'https://example.com/wiki/배구_(운동)'],
  ['https://example.com/?ids[]=1&q=배구, 또는', 'https://example.com/?ids[]=1&q=배구'],
  ['https://example.com에서 접수', 'https://example.com'],
  ['https://example.com(접수)', 'https://example.com'],
  ['https://배구협회.한국/접수', 'https://배구협회.한국/접수'],
  ['[신청서](https://example.com/신청서(1).hwp)', 'https://example.com/신청서(1).hwp'],
  ['[[붙임1] 신청서](https://example.com/[붙임1].hwp)', 'https://example.com/[붙임1].hwp'],
])('links %s to the whole address, and no more', (text, url) =>
  expect(parseRichText(text)[0].spans.flatMap((span) => span.url ?? [])).toEqual([url]),
);
