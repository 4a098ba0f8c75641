import { button, doubleTap, expectListed, rowOf, shown } from './support/actions';
import { expect, test } from './support/fixtures';
import { divisionLeague, longLeague, smallLeague } from './support/leagues';

/** A browser whose share sheet keeps what it is given, and is closed without sharing. */
const withShareSheet = (page) =>
  page.addInitScript(() => {
    window.offered = [];
    navigator.share = async ({ text }) => {
      window.offered.push(text);
      throw new DOMException('Closed', 'AbortError');
    };
  });

const withoutShareSheet = (page) => page.addInitScript(() => (navigator.share = undefined));

const offeredLines = async (page) =>
  (await page.evaluate(() => window.offered)).map((text) => text.split('\n'));

test('the top of the list is shared once, with my own row below it', async ({ world, phone }) => {
  await longLeague(world, 30);
  const { mine } = await smallLeague(world);
  const page = await phone(mine.manager, { path: '/rankings', prepare: withShareSheet });
  await doubleTap(button(page, 'Share this ranking'));

  const [lines, ...repeats] = await offeredLines(page);
  expect(repeats).toEqual([]);
  expect(lines).toHaveLength(14);
  expect(lines[0]).toMatch(/^🏐 Nationwide ranking, \d+ \w+$/);
  expect(lines[1]).toBe('Shared #1 수원스파이크 · 1020 points · 1W 0L');
  expect(lines.slice(-3)).toEqual([
    '…',
    'Shared #19 강남배구 · 980 points · 0W 1L ← My team',
    `${world.url()}/rankings?division=all`,
  ]);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a browser with no share sheet copies the text, and its link opens that list for somebody else', async ({
  world,
  phone,
}) => {
  const { mine, men } = await divisionLeague(world);
  const page = await phone(mine.manager, { path: '/rankings?code=11680', prepare: withoutShareSheet });
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, 'Share this ranking').click();
  await expect(shown(page, 'Copied. Paste it anywhere.')).toBeVisible();
  const lines = (await page.evaluate(() => navigator.clipboard.readText())).split('\n');
  expect(lines.slice(1, -1)).toEqual([
    '#1 강남어머니 · 983 points · 0W 1L',
    '#2 강남여성 · 980 points · 0W 1L ← My team',
  ]);

  const reader = await phone(men.manager, { path: lines.at(-1) });
  await expectListed(reader, ['Rank 1, 강남어머니', 'Rank 2, 강남여성']);
});

test('a browser that can neither share nor copy shows the text', async ({ world, phone }) => {
  const { mine } = await smallLeague(world);
  const page = await phone(mine.manager, { path: '/rankings', prepare: withoutShareSheet });
  await page.evaluate(() => (navigator.clipboard.writeText = () => Promise.reject(new Error('Refused'))));
  await button(page, 'Share this ranking').click();
  await expect(page.getByRole('dialog')).toContainText('#1 수원스파이크');
});

test('a team is shared with its ranks and the link to its page', async ({ world, phone }) => {
  const { mine, mothers } = await divisionLeague(world);
  const page = await phone(mine.manager, { path: '/rankings', locale: 'ko-KR', prepare: withShareSheet });
  await rowOf(page, '강남어머니').click();
  await button(page, '이 팀 공유').click();
  await expect
    .poll(() => offeredLines(page))
    .toEqual([
      [
        '🏐 강남어머니 · 서울 강남구',
        expect.stringMatching(/^983점 · 0승 1패 \(\d+월 \d+일\)$/),
        '여자부: 전국 2위 · 서울 1위 · 강남구 1위',
        '전체 팀 중 전국 3위',
        `${world.url()}/team/${mothers.id}`,
      ],
    ]);
});
