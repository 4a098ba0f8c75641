import { expect, test } from 'vitest';

import { FIRST_MATCH, MATCHES, matchesOf, SECOND_MATCH, TABLE, TEAMS, teamsOf } from './samples';
import { openTerminal, spawnVolleyrank } from '../support/command';
import { openWorld } from '../support/openWorld';

/** A running server with the sample league in it, and the operator's terminal beside it. */
async function importedWorld() {
  const world = await openWorld();
  const terminal = await openTerminal({ env: world.env });
  await terminal.import({ teams: TEAMS, matches: MATCHES });
  const captain = await world.person();
  await terminal.run('grant', 'manager', captain.contact, '한강');
  const { teamId } = (await captain.get('/me')).memberships[0];
  return { world, terminal, captain, teamId };
}

test('rows apply in date order, and the files may come one at a time', async () => {
  const terminal = await openTerminal();
  expect((await terminal.import({ teams: TEAMS })).out).toBe('Imported 3 teams.\n');
  expect((await terminal.import({ matches: matchesOf(SECOND_MATCH, FIRST_MATCH) })).out).toBe(
    'Imported 2 matches, from 2025-03-01 to 2025-03-08.\n',
  );
  expect(await terminal.table()).toEqual(TABLE);
});

test('rows of one day apply in file order', async () => {
  const terminal = await openTerminal();
  await terminal.import({
    teams: TEAMS,
    matches: matchesOf(FIRST_MATCH, '2025-03-01,한강,똠방 VC,20-25 20-25'),
  });
  // The 980 team's sweep of the 1020 team pays 32 × 0.557 + 4.
  expect((await terminal.table())[0].slice(1, 3)).toEqual(['똠방 VC', '1002']);
});

test('a running server shows an import, confirmed at the start of its Korean day and audited', async () => {
  const { world, captain, teamId } = await importedWorld();
  await world.server.core.catchUp();
  expect((await captain.get('/rankings')).rows.map((row) => row.score)).toEqual([1038, 962, 1000]);
  expect((await captain.get(`/teams/${teamId}/history`)).items[1]).toMatchObject({
    offerId: null,
    confirmedAt: '2025-02-28T15:00:00.000Z',
    change: 20,
  });
  const entry = await world
    .db()
    .selectFrom('auditLog')
    .selectAll()
    .where('action', '=', 'import')
    .executeTakeFirst();
  expect(JSON.parse(entry.detail)).toMatchObject({ teams: { added: 3 }, matches: { added: 2 } });
});

test('every bad row is listed with its line and cause, and nothing is imported', async () => {
  const terminal = await openTerminal();
  const { code, err } = await terminal.import({
    teams: `${TEAMS}영종,인천,중구\n똠방vc,서울,중구\n한 강,서울,마포구\n`,
    matches: matchesOf(
      FIRST_MATCH,
      '2025-03-02,한강,유령,25-20 25-20',
      '2999-01-01,한강,갈매기,25-24 25-20',
      '2025-03-03,한강,한 강,25-20 25-20',
      '2025-03-04,한강,영종,25-20 25-20',
    ),
  });
  expect(code).toBe(1);
  expect(err.trim().split('\n')).toEqual([
    expect.stringMatching(/^teams.csv, line 5: .* ambiguous/),
    expect.stringMatching(/^teams.csv, line 6: "똠방vc" is on line 3 too/),
    expect.stringMatching(/^matches.csv, line 3: Unknown team "유령"/),
    expect.stringMatching(/^matches.csv, line 4: .* 2-point margin.* in the future/),
    expect.stringMatching(/^matches.csv, line 5: "한강" cannot play itself/),
    'Nothing was imported: 5 rows need correcting.',
  ]);
  expect(await terminal.table()).toEqual([]);
});

test('the same files change nothing, however they are spelled', async () => {
  const { world, terminal } = await importedWorld();
  const stored = () =>
    Promise.all(
      ['teams', 'ledger', 'changes', 'auditLog'].map((table) =>
        world.db().selectFrom(table).selectAll().execute(),
      ),
    );
  const before = await stored();
  const { out } = await terminal.import({
    teams: TEAMS,
    matches: MATCHES.replace('2025-03-01', '2025. 3. 1.').replace('25-20', '25:20'),
  });
  expect(out.trim().split('\n')).toEqual([
    'teams.csv, lines 2-4: Skipped: already imported.',
    'Imported 0 teams. Skipped 3 already imported.',
    'matches.csv, lines 2-3: Skipped: already imported.',
    'Imported 0 matches. Skipped 2 already imported.',
  ]);
  expect(await stored()).toEqual(before);
});

test('identical rows are separate matches, and a longer file adds only its new rows', async () => {
  const [atOnce, inSteps] = [await openTerminal(), await openTerminal()];
  const longer = matchesOf(FIRST_MATCH, FIRST_MATCH, FIRST_MATCH, SECOND_MATCH);
  await atOnce.import({ teams: TEAMS, matches: longer });
  await inSteps.import({ teams: TEAMS, matches: matchesOf(FIRST_MATCH, FIRST_MATCH) });
  expect((await inSteps.import({ matches: longer })).out).toMatch(/Imported 2 matches.* Skipped 2 /);
  expect(await inSteps.table()).toEqual(await atOnce.table());
  expect((await inSteps.table())[0][3]).toBe('4-0');
});

test('an imported name keeps its team through a rename and a move', async () => {
  const { terminal, captain, teamId } = await importedWorld();
  await captain.patch(`/teams/${teamId}`, {
    name: '마포 스파이크',
    provinceCode: '11',
    districtCode: '11680',
  });
  await terminal.import({ teams: TEAMS, matches: `${MATCHES}2025-04-01,한강,갈매기,25-20 25-20` });
  expect((await terminal.table())[0].slice(1, 4)).toEqual(['마포 스파이크', '1056', '3-0']);

  const { err } = await terminal.import({ teams: teamsOf('마포 스파이크,서울,마포구') });
  expect(err).toContain(`volleyrank link "마포 스파이크" ${teamId}`);
});

test('a name that a team has played under is not free for an import', async () => {
  const { world, terminal } = await importedWorld();
  const [team, opponent] = [await world.team('옛 이름'), await world.team('상대')];
  await opponent.manager.post(`/results/${(await world.entered(team, opponent)).id}/confirm`);
  await team.manager.patch(`/teams/${team.id}`, { name: '새 이름' });
  expect((await terminal.import({ teams: teamsOf('옛이름,서울,중구') })).err).toContain(
    '"새 이름" has or had',
  );
});

test('a deleted team stays deleted, and its opponents still get their results', async () => {
  const { terminal, captain, teamId } = await importedWorld();
  await captain.delete(`/teams/${teamId}`);
  await terminal.import({ teams: TEAMS, matches: `${MATCHES}2025-04-01,갈매기,한강,25-20 25-20` });
  expect((await terminal.table()).map((row) => [row[1], row[3]])).toEqual([
    ['갈매기', '1-0'],
    ['똠방 VC', '0-2'],
  ]);
  expect((await terminal.run('verify')).code).toBe(0);
});

test('a team made in the app inherits no results, from either file', async () => {
  const { world, terminal } = await importedWorld();
  await world.team('Seoul Aces');
  for (const files of [
    { teams: teamsOf('seoulaces,서울,중구') },
    { matches: matchesOf('2025-04-01,Seoul Aces,한강,25-20 25-20') },
  ])
    expect(await terminal.import(files)).toMatchObject({
      code: 1,
      err: expect.stringContaining('has or had in the app'),
    });
});

test('a suggested command holds no name that a shell would act on', async () => {
  const { world, terminal } = await importedWorld();
  await world.team('$(id) VC');
  expect((await terminal.import({ teams: teamsOf('$(id) VC,서울,중구') })).err).toContain('link NAME ');
});

test('a dry run lists what would happen and whose rank would move, and changes nothing', async () => {
  const terminal = await openTerminal();
  await terminal.import({ teams: TEAMS, matches: matchesOf(FIRST_MATCH, '2025-04-01,한강,갈매기,2-1') });
  const before = await terminal.table();
  const matches = matchesOf(
    FIRST_MATCH,
    '2025-04-01,한강,갈매기,1-2',
    '2025-05-01,갈매기,똠방 VC,21-5 21-5',
    '2025-06-01,갈매기,한강,',
  );
  const { code, out } = await terminal.import({ matches }, '--dry-run', '--correct');
  expect(code).toBe(0);
  expect(await terminal.table()).toEqual(before);
  await terminal.import({ matches }, '--correct');
  const [[, , firstScore], [, , secondScore]] = await terminal.table();
  expect(out.split('\n').map((line) => line.replace(/ +/g, ' '))).toEqual([
    'matches.csv, line 2: Skipped: already imported.',
    'matches.csv, line 3: Corrects match m2 (2025-04-01 한강 vs 갈매기 2-1) to 2025-04-01 한강 vs 갈매기 1-2.',
    'matches.csv, line 4: New: 2025-05-01 갈매기 vs 똠방 VC 21-5 21-5.',
    'matches.csv, line 5: Skipped: no result.',
    'Would import 1 match, from 2025-05-01 to 2025-05-01. Would correct 1 match. Skipped 1 already imported. Skipped 1 other row.',
    'The national ranks that would move most:',
    'Team Rank Score',
    `갈매기 2 → 1 984 → ${firstScore}`,
    `한강 1 → 2 1036 → ${secondScore}`,
    '똠방 VC 3 → 3 980 → 962',
    'This was a dry run: nothing was changed.',
    '',
  ]);
});

test('a dry run makes no database', async () => {
  const terminal = await openTerminal();
  expect((await terminal.import({ teams: TEAMS, matches: MATCHES }, '--dry-run')).out).toContain(
    'Would import 2 matches',
  );
  expect((await terminal.run('rankings')).err).toContain('There is no league');
});

test('the report and the refusals follow the locale', async () => {
  const { env, folder } = await openTerminal();
  const terminal = await openTerminal({ env: { ...env, LANG: 'ko_KR.UTF-8' } });
  const { out } = await terminal.import({ teams: TEAMS, matches: `${MATCHES}합계,2경기,,\n` });
  expect(out.trim().split('\n')).toEqual([
    '팀 3개를 가져왔습니다.',
    'matches.csv, 4행: 건너뜀: 합계 행입니다.',
    '경기 2건을 가져왔습니다(2025-03-01 ~ 2025-03-08). 그 밖의 1개 행을 건너뛰었습니다.',
  ]);
  const { err } = await terminal.import({ matches: matchesOf('3월 1일,한강,갈매기,25-24 25-20') });
  expect(err.replace('matches.csv', '')).not.toMatch(/[a-z]/i);

  const command = spawnVolleyrank({ ...env, LANG: 'ko_KR.UTF-8' }, 'import', '--teams', `${folder}/none.csv`);
  expect(await command.exited).toBe(1);
  expect(command.output()).toContain('파일이 없습니다');
});
