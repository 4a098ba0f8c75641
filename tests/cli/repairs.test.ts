import { expect, test } from 'vitest';

import {
  FIRST_MATCH,
  MATCHES,
  matchesListed,
  matchesOf,
  recordsOf,
  SECOND_MATCH,
  TEAMS,
  teamsOf,
} from './samples';
import { failsWith, openTerminal } from '../support/command';
import { openWorld } from '../support/openWorld';

async function sampleLeague() {
  const terminal = await openTerminal();
  await terminal.import({ teams: TEAMS, matches: MATCHES });
  return terminal;
}

test('a match is listed, voided and brought back corrected', async () => {
  const terminal = await sampleLeague();
  const [[id]] = await matchesListed(terminal, '똠방 vc');
  expect((await terminal.run('void', id, '--reason', '부정 선수')).out).toBe(
    '2025-03-01 한강 vs 똠방 VC: voided 25-20 25-18.\n2 scores moved.\n  한강: 1038 → 1020 (−18)\n  똠방 VC: 962 → 980 (+18)\n',
  );
  expect(await matchesListed(terminal, '한강')).toEqual([
    [id, '2025-03-01', '한강', '똠방 VC', '25-20 25-18', 'sheet', 'void'],
    [expect.any(String), '2025-03-08', '똠방 VC', '한강', '20-25 18-25', 'sheet'],
  ]);
  expect((await terminal.import({ matches: MATCHES })).out).toContain(
    'line 2: Skipped: already recorded, and since voided',
  );

  await terminal.run('correct', id, '20:25,', '18:25', '--reason', '뒤바뀐 점수');
  expect((await terminal.import({ matches: MATCHES })).out).toContain(
    'line 2: Skipped: already recorded, and since corrected',
  );
  expect(await recordsOf(terminal)).toEqual({ 한강: '1002 1-1', '똠방 VC': '998 1-1' });
  expect((await terminal.run('verify')).code).toBe(0);
});

test.each([
  [['void', 'm9', '--reason', 'x'], 'No match has the id'],
  [['void', 'm1'], '--reason'],
  [['void', 'm1', '--reason', ' '], 'Reason must be'],
  [['correct', 'm1', '25-24 25-20', '--reason', 'x'], '2-point margin'],
  [['correct', 'm1', '25-20 25-18', '--reason', 'x'], 'already has these figures'],
  [['merge', '한강', '한강'], 'with itself'],
  [['link', '유령', '없는 팀'], 'No team is named'],
  [['matches', '없는 팀'], 'No team is named'],
])('%j is refused', async (args, words) => {
  expect(await (await sampleLeague()).run(...args)).toEqual(failsWith(words));
});

test('a merged club keeps one record, and the old sheets add nothing to it', async () => {
  const terminal = await openTerminal();
  const files = {
    teams: `${TEAMS}한강배구,경기,고양시\n`,
    matches: matchesOf(FIRST_MATCH, SECOND_MATCH.replace('한강', '한강배구'), '2025-04-01,한강,한강배구,2-1'),
  };
  await terminal.import(files);
  await terminal.run('correct', 'm2', '10-25 10-25', '--reason', '오타');
  expect((await terminal.run('merge', '한강배구', '한강')).out).toContain(
    'Merged 한강배구 into 한강: 1 match moved, 1 voided.',
  );
  const { out, err } = await terminal.import(files);
  expect(err).toBe('');
  expect(out).toMatch(/line 4: Skipped: both names now mean one team.\nImported 0 matches/);
  expect(await recordsOf(terminal)).toEqual({ 한강: '1038 2-0', '똠방 VC': '962 0-2' });
});

test('a link lets a team made in the app receive results, under its own name or another', async () => {
  const world = await openWorld();
  const terminal = await openTerminal({ env: world.env });
  const team = await world.team('한강');
  expect((await terminal.import({ teams: TEAMS, matches: MATCHES })).err).toContain(
    `volleyrank link "한강" ${team.id}`,
  );
  for (const name of ['한강', '한강 VC'])
    expect((await terminal.run('link', name, team.id)).out).toContain('now means 한강');
  await terminal.import({
    teams: TEAMS,
    matches: matchesOf(FIRST_MATCH, SECOND_MATCH.replace('한강', '한강vc')),
  });
  expect(await team.manager.get(`/teams/${team.id}`)).toMatchObject({ score: 1038, districtCode: '11680' });
  expect((await terminal.import({ teams: teamsOf('한강,부산,중구') })).err).toContain('another district');
});

test('linking a name that meant another team says how to join the two', async () => {
  const { out } = await (await sampleLeague()).run('link', '한강', '갈매기');
  expect(out).toMatch(/It meant 한강, which keeps its matches.*volleyrank merge \w{6} \w{6}/);
});
