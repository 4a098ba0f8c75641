import { expect, test } from 'vitest';

import { FIRST_MATCH, MATCHES, matchesOf, SECOND_MATCH, TABLE, TEAMS, teamsOf } from './samples';
import { openTerminal } from '../support/command';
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
    matches: matchesOf(FIRST_MATCH.replace(',', ' 19:00,'), '2025-03-01 09:00,한강,똠방 VC,20-25 20-25'),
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
    expect.stringMatching(/^matches.csv, line 4: .* in the future.* 2-point margin/),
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
  expect(out).toBe(
    'Imported 0 teams. Skipped 3 already imported.\nImported 0 matches. Skipped 2 already imported.\n',
  );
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

test("a new row may share the day of a team's last result, but not come before it", async () => {
  const { terminal } = await importedWorld();
  const onDay = (day) => terminal.import({ matches: matchesOf(`${day},갈매기,한강,25-20 25-20`) });
  expect((await onDay('2025-03-07')).err).toContain(
    'line 2: The date 2025-03-07 is before 2025-03-08, when "한강" already',
  );
  expect((await onDay('2025-03-08')).code).toBe(0);
});

test('a corrected score is not counted as a second match', async () => {
  const { terminal } = await importedWorld();
  const corrected = SECOND_MATCH.replace('18-25', '19-25');
  expect((await terminal.import({ matches: matchesOf(FIRST_MATCH, corrected) })).err).toContain(
    'line 3: These teams have a different imported result',
  );
  expect((await terminal.import({ matches: matchesOf(FIRST_MATCH, SECOND_MATCH, corrected) })).out).toContain(
    'Imported 1 match,',
  );
});

test('an imported name keeps its team through a rename, even once another team takes that name', async () => {
  const { world, terminal, captain, teamId } = await importedWorld();
  await captain.patch(`/teams/${teamId}`, { name: '마포 스파이크' });
  await world.team('한강');
  await terminal.import({ teams: TEAMS, matches: `${MATCHES}2025-04-01,한강,갈매기,25-20 25-20` });
  const records = Object.fromEntries((await terminal.table()).map((row) => [row[1], row[3]]));
  expect(records).toMatchObject({ '마포 스파이크': '3-0', 한강: '0-0' });

  const { err } = await terminal.import({ teams: teamsOf('마포 스파이크,서울,마포구') });
  expect(err).toContain('is the new name of the team imported as "한강"');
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
      err: expect.stringContaining('a team made in the app'),
    });
});
