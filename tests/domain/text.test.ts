import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { checkVbti, checkYearsPlayed, cleanVbti, NICKNAME } from '@/domain/profile';
import { TEAM_INTRO } from '@/domain/team';
import { checkText, cleanText, compareCodePoints, countCharacters, nameKey } from '@/domain/text';

describe('text', () => {
  it('is stored composed and trimmed, with plain line ends', () => {
    expect(cleanText(' 강남\r\n배구\u3000'.normalize('NFD'))).toBe('강남\n배구');
  });

  it('counts a decomposed syllable or an emoji as one character', () => {
    expect(['강남배구'.normalize('NFD'), ' 🏐🏐 '].map(countCharacters)).toEqual([4, 2]);
  });

  it.each([
    ['두자', undefined],
    ['가'.repeat(12).normalize('NFD'), undefined],
    ['가'.repeat(13), 'nickname_length'],
    [' 한 ', 'nickname_length'],
    ['\u3164\u200b', 'nickname_length'],
    ['두\n줄', 'nickname_characters'],
    ['탭\t탭', 'nickname_characters'],
    ['널\0', 'nickname_characters'],
    ['역\u202e방향', 'nickname_characters'],
    ['반\ud83c', 'nickname_characters'],
  ])('checks the nickname %j: %s', (text, code) => {
    expect(checkText(text, NICKNAME)?.code).toBe(code);
  });

  it('lets an intro be empty or run over lines, up to 500 characters', () => {
    const codes = ['', '첫 줄\r\n\t둘째 줄', '가'.repeat(500), '가'.repeat(501)].map(
      (text) => checkText(text, TEAM_INTRO)?.code,
    );
    expect(codes).toEqual([undefined, undefined, undefined, 'intro_length']);
  });
});

describe('names', () => {
  it.each(['강남 VC', '강남vc', '강 남\u3000ＶＣ', '강남VC'.normalize('NFD'), '강\u200b남\u3164VC'])(
    'takes %j for 강남VC',
    (name) => {
      expect(nameKey(name)).toBe('강남vc');
    },
  );

  it('sorts by code point, which is the order of UTF-8 bytes', () => {
    const anyName = fc.string({ unit: fc.constantFrom('a', 'B', '가', 'ｱ', '🏐', '🏆'), maxLength: 3 });
    fc.assert(
      fc.property(anyName, anyName, (a, b) => {
        expect(Math.sign(compareCodePoints(a, b))).toBe(Buffer.compare(Buffer.from(a), Buffer.from(b)));
      }),
    );
  });
});

describe('a profile', () => {
  it('has 0 to 60 whole years played', () => {
    expect([-1, 0, 1.5, 60, 61, NaN].filter((years) => !checkYearsPlayed(years))).toEqual([0, 60]);
  });

  it('has no VBTI, or any four letters, kept in capitals', () => {
    const typed = [null, ' ', ' enfp ', 'ZZZZ', 'ENF', 'ENFPS', 'EN1P', '가나다라'];
    expect(typed.filter((vbti) => !checkVbti(vbti)).map(cleanVbti)).toEqual([null, null, 'ENFP', 'ZZZZ']);
  });
});
