import { expect, test } from 'vitest';

import { csv, matchesOf, recordsOf, teamsOf } from './samples';
import { openTerminal } from '../support/command';

/** Both clubs under each label. */
const teamsUnder = (...labels) =>
  csv(
    '팀명,부문,시도,시군구',
    ...labels.flatMap((label) => [`가람,${label},서울,마포구`, `나래,${label},서울,강남구`]),
  );
const labelled = (...rows) => csv('부문,날짜,홈팀,원정팀,세트', ...rows);
const HOME_WIN = '2025-03-01,가람,나래,21-15 21-10';
const AWAY_WIN = '2025-03-01,가람,나래,11-21 12-21';
const refusedWith = (words) => ({ code: 1, err: expect.stringContaining(words) });

test('a lone label gives a team its division and leaves its name alone', async () => {
  const terminal = await openTerminal();
  await terminal.import({
    teams: csv('팀명,부문,시도,시군구', '가람,어머니부,서울,마포구', '나래,관공서부,서울,강남구'),
    matches: matchesOf(HOME_WIN),
  });
  expect(await recordsOf(terminal, '--division', 'women')).toEqual({ 가람: '1020 1-0' });
  expect(await recordsOf(terminal)).toEqual({ 가람: '1020 1-0', 나래: '980 0-1' });
});

test('results must say which of two namesakes is meant, in any spelling of its division', async () => {
  const terminal = await openTerminal();
  await terminal.import({ teams: teamsUnder('남자 3부', '여자부') });
  expect(await terminal.import({ matches: matchesOf(HOME_WIN) })).toMatchObject(
    refusedWith('"남자 3부" or "여자부"'),
  );
  await terminal.import({ matches: labelled(`남,${HOME_WIN}`, `여성부,${AWAY_WIN}`) });
  const again = await terminal.import({
    teams: teamsUnder('남자 3부', '여자부'),
    matches: matchesOf('2025-03-01,가람 여자부,나래 여자부,0-2'),
  });
  expect(again.out).toMatch(/Imported 0 teams[^]*Imported 0 matches/);
  expect(await recordsOf(terminal)).toMatchObject({ '가람 남자 3부': '1020 1-0', '가람 여자부': '980 0-1' });
});

test('two sides in one division are told apart by their labels alone', async () => {
  const terminal = await openTerminal();
  await terminal.import({ teams: teamsUnder('남자 2부', '남자 3부') });
  expect(await terminal.import({ matches: labelled(`남자부,${HOME_WIN}`) })).toMatchObject(
    refusedWith('Say which'),
  );
  await terminal.import({ matches: labelled(`남자3부,${HOME_WIN}`) });
  expect(Object.keys(await recordsOf(terminal))).toEqual(['가람 남자 3부', '나래 남자 3부']);
});

test("a later file's other division is another team, and a promoted side the same one", async () => {
  const terminal = await openTerminal();
  await terminal.import({ teams: teamsUnder('남자 3부'), matches: matchesOf(HOME_WIN) });
  expect(await terminal.import({ matches: labelled(`여자부,${AWAY_WIN}`) })).toMatchObject(
    refusedWith('another division'),
  );
  await terminal.import({ teams: teamsUnder('여자부'), matches: matchesOf(AWAY_WIN) });
  await terminal.import({ teams: teamsUnder('남자 2부'), matches: matchesOf('2026-03-01,가람,나래,2-0') });
  expect(await recordsOf(terminal)).toEqual({
    가람: '1038 2-0',
    나래: '962 0-2',
    '가람 여자부': '980 0-1',
    '나래 여자부': '1020 1-0',
  });
});

test('teams with no division take one from a later file, and cannot play in two', async () => {
  const terminal = await openTerminal();
  await terminal.import({ teams: teamsOf('가람,서울,마포구', '나래,서울,강남구') });
  expect(
    await terminal.import({ matches: labelled(`남자부,${HOME_WIN}`, `여자부,${AWAY_WIN}`) }),
  ).toMatchObject(refusedWith('two divisions'));
  const { out } = await terminal.import({ teams: teamsUnder('혼성'), matches: matchesOf(HOME_WIN) });
  expect(out).toContain('"가람" had no division, and is given one: Mixed.');
  expect(await recordsOf(terminal, '--division', 'mixed')).toEqual({ 가람: '1020 1-0', 나래: '980 0-1' });
});

test('two sides that were imported as one team are parted without counting a match again', async () => {
  const terminal = await openTerminal();
  await terminal.import({
    teams: teamsOf('가람,서울,마포구', '나래,서울,강남구'),
    matches: matchesOf(HOME_WIN, AWAY_WIN),
  });
  const files = {
    teams: teamsUnder('남자부', '여자부'),
    matches: labelled(`남자부,${HOME_WIN}`, `여자부,${AWAY_WIN}`),
  };
  expect(await terminal.import(files)).toMatchObject(refusedWith('volleyrank link "가람 남자부"'));
  for (const name of ['가람', '나래']) await terminal.run('link', `${name} 남자부`, name);
  expect(await terminal.import(files)).toMatchObject(refusedWith('looks like a correction'));
  await terminal.import(files, '--correct');
  expect(await recordsOf(terminal)).toEqual({
    가람: '1020 1-0',
    나래: '980 0-1',
    '가람 여자부': '980 0-1',
    '나래 여자부': '1020 1-0',
  });
});

test.each([
  [['가람,남자부,서울,마포구', '가람,,서울,마포구'], 'Give this row its own'],
  [[`${'가'.repeat(18)},남자부,서울,마포구`, `${'가'.repeat(18)},여자부,서울,마포구`], '2 to 20 characters'],
])('namesakes that cannot be labelled are refused: %j', async (rows, cause) => {
  const terminal = await openTerminal();
  expect(await terminal.import({ teams: csv('팀명,부문,시도,시군구', ...rows) })).toMatchObject(
    refusedWith(cause),
  );
});
