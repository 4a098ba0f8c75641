import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { DAY } from '@/domain/koreaTime';
import { generateLeague, storeLeague } from '@/server/demo/league';

import { spawnVolleyrank, volleyrank } from '../support/command';
import { openWorld } from '../support/openWorld';

/** Two imported matches, a confirmed one from the app, a pending one and an open offer. */
async function playedWorld() {
  const world = await openWorld();
  const [host, guest] = [await world.team('한강'), await world.team('남산')];
  await world.record(
    [host, guest, '25-20 25-20', world.now() - DAY],
    [guest, host, '21-15 21-15', world.now() - DAY],
  );
  await guest.manager.post(`/results/${(await world.entered(host, guest)).id}/confirm`, {});
  await world.entered(host, guest);
  await world.offer(host);
  return world;
}

test('a sound league verifies', async () => {
  const world = await playedWorld();
  expect(await volleyrank(world.env, 'verify')).toEqual({
    code: 0,
    out: 'Replayed 3 matches of 2 teams: everything agrees.\n',
    err: '',
  });
});

test.each([
  [`update teams set "pointsFor" = 1 where name = '한강'`, '(한강): pointsFor is 1, but replays as 130'],
  ['update ledger set k = 20 where "matchNumber" = 1 and "isHost" = 0', 'k is 20, but replays as 32'],
  [`update ledger set day = '2020-01-01' where "matchNumber" = 2`, 'day is 2020-01-01'],
  [`update matches set sets = 'x' where number = 1`, 'Match m1 has an impossible score'],
  ['update matches set "setPoints" = 25 where number = 2', 'Match m2 has an impossible score'],
  [`update matches set sets = '20-25 20-25' where number = 1`, 'change is 20, but replays as -20'],
  ['update matches set "isVoid" = 1 where number = 2', 'The ledger has 6 rows, but 2 matches count'],
  ['delete from matches where number = 2', 'The record lacks 1 of its 3 matches'],
  ['update teams set "lastPlayedAt" = null', 'lastPlayedAt is null'],
  ['delete from ledger where "matchNumber" = 2 and "isHost" = 0', 'the ledger has no row'],
  [
    `update offers set status = 'confirmed' where status = 'resultPending'`,
    '(confirmed), its result and the record',
  ],
  [`update offers set status = 'void' where status = 'confirmed'`, '(void), its result and the record'],
  ['update ledger set "offerId" = null', 'offerId is null'],
  ['update results set "guestScoreDelta" = 0', '(confirmed), its result and the record'],
  ['update results set "confirmedAt" = "enteredAt"', '(resultPending), its result and the record'],
])('it notices: %s', async (damage, difference) => {
  const world = await playedWorld();
  await world.write(({ db }) => sql.raw(damage).execute(db));
  expect(await volleyrank(world.env, 'verify')).toMatchObject({
    code: 1,
    err: expect.stringContaining(difference),
  });
});

test('a long ledger verifies while the server keeps adding to it', async () => {
  const world = await openWorld();
  const league = generateLeague({ seed: 1, teams: 100, results: 6000, now: world.now() });
  const [host, guest] = (await world.write((tx) => storeLeague(tx, league))).map((id) => ({ id }));

  const command = spawnVolleyrank(world.env, 'verify');
  let isRunning = true;
  void command.exited.then(() => (isRunning = false));
  while (isRunning) {
    await world.record([host, guest]);
    await new Promise((resolve) => setTimeout(resolve, 2));
  }
  expect(command.output()).toMatch(/Replayed (?!6,000 )[\d,]+ matches of 100 teams: everything agrees/);
  expect(await command.exited).toBe(0);
});
