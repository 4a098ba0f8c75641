import Sqlite from 'better-sqlite3';
import { expect, it, onTestFinished } from 'vitest';

import { scoreOfSets } from '@/domain/matchScore';
import { swapSides } from '@/domain/sets';
import { sqliteFile } from '@/server/db/sqlite';
import { generateLeague, storeLeague } from '@/server/demo/league';
import { changeRecord } from '@/server/record/changeRecord';
import { verifyLedger } from '@/server/record/verify';

import { openWorld } from '../support/openWorld';
import { releasedWorld } from '../support/released';

const additionOf = (teamIds, { host, guest, sets, playedAt }) => ({
  ...{ kind: 'add', hostTeamId: teamIds[host], guestTeamId: teamIds[guest] },
  ...{ score: scoreOfSets(sets), playedAt },
});

it('reworks only the teams that an old correction reaches, and lets reads go on meanwhile', async () => {
  const world = await openWorld();
  const reader = await world.person();
  const league = generateLeague({ seed: 1, teams: 400, results: 4000, now: world.now() });
  await world.write((tx) => storeLeague(tx, league));

  const score = scoreOfSets(swapSides(league.matches[0].sets));
  const moves = await world.write(async (tx) => {
    const moved = await changeRecord(tx, [{ kind: 'correct', matchId: 'm1', reason: '기록 오류', score }]);
    // The repair has not committed, so a read that waited for it would never be answered.
    expect((await reader.get('/matches/m1')).revision).toBe(0);
    return moved;
  });
  expect(moves.length).toBeGreaterThan(2);
  expect(moves.length).toBeLessThan(100);
  expect((await verifyLedger(world.db())).differences).toEqual([]);
});

it('takes a late sheet that is too long to follow match by match', { timeout: 60_000 }, async () => {
  const world = await openWorld();
  const league = generateLeague({ seed: 2, teams: 100, results: 6000, now: world.now() });
  const isEarlySheet = (_match, index) => index % 10 === 0 || index < 100;
  const teamIds = await world.write((tx) =>
    storeLeague(tx, { ...league, matches: league.matches.filter(isEarlySheet) }),
  );
  const [host, guest] = [await world.team('한강'), await world.team('남산')];
  await guest.manager.post(`/results/${(await world.entered(host, guest)).id}/confirm`, {});

  const late = league.matches
    .filter((match, index) => !isEarlySheet(match, index))
    .map((match) => additionOf(teamIds, match));
  await world.write((tx) => changeRecord(tx, [...late, { ...late[0], guestTeamId: host.id }]));
  expect(await verifyLedger(world.db())).toMatchObject({ matches: 6002, differences: [] });
});

it("keeps format 1's scores where a match arrived after a later one, and gives its imported matches ids", async () => {
  const { options, remove } = releasedWorld();
  onTestFinished(remove);
  const released = new Sqlite(sqliteFile(options.env.DATA_DIR));
  // Format 1 put a sheet's match at the start of its day, even after a result confirmed in the app that day.
  released.exec(`
    insert into ledger select 3, "teamId", "opponentId", "isHost", null, "playedAt",
      strftime('%Y-%m-%dT%H:%M:%fZ', day, '-9 hours'), day, sets, score, 2000 - score, 32, 36 * "isHost" - 18,
      score + 36 * "isHost" - 18, 2, 2 * wins, 2 * losses, 2 * "setsWon", 2 * "setsLost", 2 * "pointsFor", 2 * "pointsAgainst"
    from ledger where abs(change) = 20;
    update teams set score = ledger.score, "matchesPlayed" = 2, wins = ledger.wins, losses = ledger.losses,
      "setsWon" = ledger."setsWon", "setsLost" = ledger."setsLost", "pointsFor" = ledger."pointsFor", "pointsAgainst" = ledger."pointsAgainst"
    from ledger where "teamId" = teams.id and "matchNumber" = 3;
    update offers set "hostScore" = (select score from teams where id = "hostTeamId")`);
  released.close();

  const world = await openWorld(options);
  expect(await verifyLedger(world.db())).toMatchObject({ matches: 3, differences: [] });
  expect(await (await world.person()).get('/matches/m3')).toMatchObject({
    host: { name: '강남배구' },
    source: 'sheet',
    hostScoreDelta: 18,
  });
});
