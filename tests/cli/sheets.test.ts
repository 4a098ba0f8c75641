import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { csv, matchesListed, recordsOf } from './samples';
import { openTerminal } from '../support/command';

const sheet = (name) => readFileSync(`tests/fixtures/sheets/${name}.csv`, 'utf8');

async function withTeams(teams = 'teams') {
  const terminal = await openTerminal();
  expect(await terminal.import({ teams: sheet(teams) })).toMatchObject({ code: 0 });
  return terminal;
}

const SWEEP = { 가람클럽: '1020 1-0', 나래클럽: '980 0-1' };
/** A sheet of one match between the first two teams, with these columns for its result. */
const oneMatch = (titles, cells) =>
  csv(`날짜,홈팀,원정팀,${titles}`, `2025-03-01,가람클럽,나래클럽,${cells}`);

test.each([
  [sheet('winner-first'), '승리팀', '세트'],
  [sheet('result-column-disagrees'), '결과', '1세트 … 3세트'],
  [sheet('result-letter-disagrees'), 'result', 'set_scores'],
  [sheet('tally-column-lost-set'), 'score', 'sets'],
  [oneMatch('패배팀,세트', '가람클럽,25-20 25-18'), '패배팀', '세트'],
  [oneMatch('winner,score', 'away,2-0'), 'winner', 'score'],
  [oneMatch('결과,세트', '나래 승,25-20 25-18'), '결과', '세트'],
  [oneMatch('홈 세트,원정 세트,세트', '0,2,25-20 25-18'), '홈 세트 … 원정 세트', '세트'],
  [oneMatch('1세트,2세트,세트별 점수', '25-20,25-18,25-20 25-19'), '세트별 점수', '1세트 … 2세트'],
])('columns that disagree are refused by name: %j', async (matches, one, other) => {
  const terminal = await withTeams();
  const { code, err } = await terminal.import({ matches });
  expect(code).toBe(1);
  expect(err).toMatch(new RegExp(`line 2: The columns "${one}" .* and "${other}" .* disagree`));
  expect(await recordsOf(terminal)).toEqual({});
});

test.each([
  [oneMatch('결과', '"패 (25-20, 25-18)"'), 'The winner and the score'],
  [oneMatch('승리팀,세트', '다솜클럽,25-20 25-18'), 'is neither of the two teams'],
  [oneMatch('결과,세트', '2-0,25-2025-18'), 'cannot be read'],
  [oneMatch('결과', '승'), 'cannot be read'],
  [oneMatch('세트', '25-20 12-7'), 'Impossible score'],
  [oneMatch('1세트,2세트', '25-20,11월 25일'), 'turned a score into a date'],
  [csv('날짜,승리팀,패배팀,세트', '2025-03-01,가람클럽,나래클럽,20-25 18-25'), 'disagree'],
  [csv('date,host,guest,sets', ',가람클럽,나래클럽,2-0'), 'The date is empty'],
])('an unclear result is refused: %j', async (matches, cause) => {
  expect(await (await withTeams()).import({ matches })).toMatchObject({
    code: 1,
    err: expect.stringContaining(cause),
  });
});

test.each([
  ...['two-columns-a-set', 'sets-title-is-tally', 'neutral-titles'].map(sheet),
  oneMatch('승리팀,결과,세트 스코어,세트별 점수', '가람,W,2:0,25-20 25-18'),
  oneMatch('원정 1세트,홈 1세트,원정 2세트,홈 2세트,원정 3세트,홈 3세트', '20,25,18,25,0,0'),
  oneMatch('1세트(홈),1세트(원정),2세트(홈),2세트(원정)', '25,20,25,18'),
  oneMatch('1세트,,2세트,,3세트,', '25,20,25,18,-,-'),
  oneMatch('set1_h,set1_a,set2_h,set2_a,set1 duration', '25,20,25,18,23'),
  oneMatch('home_score,away_score,sets', '50,38,25-20 25-18'),
  oneMatch('세트,결과,점수', '2,결승 진출,25-20 25-18'),
  oneMatch('결과,세트,비고', '2:00,25-20 25-18,우천으로 연기된 경기'),
  csv('날짜,승리팀,패배팀,세트', '2025-03-01,가람클럽,나래클럽,25-20 25-18'),
])('a sweep is read from %j', async (matches) => {
  const terminal = await withTeams();
  expect(await terminal.import({ matches })).toMatchObject({ code: 0, err: '' });
  expect(await recordsOf(terminal)).toEqual(SWEEP);
  expect((await matchesListed(terminal, '가람클럽'))[0][4]).toBe('25-20 25-18');
});

test.each([
  oneMatch('결과', '2-0'),
  oneMatch('결과,1세트,2세트', '2:0,,'),
  csv('날짜,홈팀,점수,점수,원정팀', '2025-03-01,가람클럽,2,0,나래클럽'),
])('a tally alone counts for score and set difference: %j', async (matches) => {
  const terminal = await withTeams();
  await terminal.import({ matches });
  expect((await terminal.table())[0].slice(1, 5)).toEqual(['가람클럽', '1020', '1-0', '+2']);
});

test('sets that a spreadsheet took for times are read back', async () => {
  const terminal = await withTeams();
  await terminal.import({ matches: sheet('excel-time-sets') });
  expect((await matchesListed(terminal, '가람클럽'))[0][4]).toBe('25-20 18-25 15-9');
  expect(await recordsOf(terminal)).toMatchObject({ 가람클럽: '1017 1-0' });
});

test('marks for an unused set are no sets', async () => {
  const terminal = await withTeams();
  expect((await terminal.import({ matches: sheet('unused-set-marks') })).out).toContain('Imported 3 matches');
  expect((await terminal.table()).map((row) => row[4])).toEqual(['+4', '+2', '-2', '-4']);
});

test.each([
  sheet('newest-first'),
  sheet('newest-first')
    .replace('date', 'date,시간')
    .replace(/ (\d\d:)/g, ',$1'),
])('matches of one day apply by their time: %j', async (matches) => {
  const terminal = await withTeams();
  await terminal.import({ matches });
  expect(await recordsOf(terminal)).toMatchObject({
    가람클럽: '1017 2-1',
    다솜클럽: '1022 1-0',
    라온클럽: '981 0-1',
  });
});

test('an empty date is filled down, and the report says so', async () => {
  const { out } = await (await withTeams()).import({ matches: sheet('merged-date') });
  expect(out).toMatch(/line 3: .* filled down/);
  expect(out).toContain('Imported 2 matches, from 2025-03-01 to 2025-03-01.');
});

test.each([
  [sheet('unplayed-fixture'), 'lines 3-4: Skipped: no result.', SWEEP],
  [sheet('totals-row'), 'line 3: Skipped: a row of totals.', SWEEP],
  [sheet('forfeit'), 'lines 2-4: Skipped: forfeited', {}],
  [`${oneMatch('세트', '2-0')}합계,,,2-0\n`, 'line 3: Skipped: a row of totals.', SWEEP],
  [`${oneMatch('세트', '2-0')}2025-03-02,A조 1위,B조 1위,vs\n`, 'line 3: Skipped: no result.', SWEEP],
  [oneMatch('세트,비고', '25-0 25-0,나래 불참 몰수'), 'line 2: Skipped: forfeited', {}],
  [oneMatch('세트', '우천 취소'), 'line 2: Skipped: forfeited or called off', {}],
])('rows that are no finished match are skipped and listed: %j', async (matches, listed, records) => {
  const terminal = await withTeams();
  expect(await terminal.import({ matches })).toMatchObject({ code: 0, out: expect.stringContaining(listed) });
  expect(await recordsOf(terminal)).toEqual(records);
});

test("the other club's sheet has the same match", async () => {
  const terminal = await withTeams();
  for (const part of [1, 2])
    expect(await terminal.import({ matches: sheet(`other-clubs-sheet.${part}`) })).toMatchObject({ code: 0 });
  expect(await recordsOf(terminal)).toEqual(SWEEP);
});

test.each([
  ['date-corrected', '다솜클럽', ['2025-03-09', '25-11 25-12']],
  ['score-corrected-alone', '가람클럽', ['2025-03-01', '25-20 25-19']],
])('%s is refused, and counts once with --correct', async (name, team, [day, sets]) => {
  const terminal = await withTeams();
  await terminal.import({ matches: sheet(`${name}.1`) });
  const second = { matches: sheet(`${name}.2`) };
  expect(await terminal.import(second)).toMatchObject({
    code: 1,
    err: expect.stringContaining('looks like a correction'),
  });
  expect((await terminal.import(second, '--correct')).out).toContain('Corrected 1 match.');
  for (const part of [1, 2])
    expect((await terminal.import({ matches: sheet(`${name}.${part}`) })).out).toContain(
      'Imported 0 matches',
    );
  expect(await matchesListed(terminal, team)).toEqual([
    [expect.any(String), day, team, expect.any(String), sets, 'sheet'],
  ]);
});

test('one name under two labels is two teams', async () => {
  const terminal = await withTeams('two-divisions.teams');
  await terminal.import({ matches: sheet('two-divisions') });
  expect(await recordsOf(terminal, '--division', 'men')).toEqual({
    '가람클럽 남자부': '1020 1-0',
    '나래클럽 남자부': '980 0-1',
  });
  expect(await recordsOf(terminal, '--division', 'women')).toEqual({
    '나래클럽 여자부': '1020 1-0',
    '가람클럽 여자부': '980 0-1',
  });
});

test('a club of the same name in another district inherits nothing', async () => {
  const terminal = await withTeams('same-name-later-file.1.teams');
  const files = { teams: sheet('same-name-later-file.2.teams'), matches: sheet('same-name-later-file.2') };
  expect(await terminal.import(files)).toMatchObject({
    code: 1,
    err: expect.stringMatching(/line 2: "가람클럽" belongs to a club in another district.*\n.*1 row needs/),
  });
  expect(await terminal.table()).toHaveLength(2);
});

test("an address gives the district, and a council's other sports are left out", async () => {
  const terminal = await openTerminal();
  const { out } = await terminal.import({
    teams: `${sheet('address-column.teams')}2,축구,나래FC,서울 강남구\n합계,,2개,\n`,
  });
  expect(out).toMatch(/line 3: Skipped: another sport.\n.*line 4: Skipped: a row of totals/);
  expect(await terminal.table()).toEqual([['-', '가람클럽', '1000', '0-0', '0', '서울 마포구']]);
});
