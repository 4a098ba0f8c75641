import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { scoreFromText, swapScore } from '@/domain/matchScore';
import { mergeTeams } from '@/server/record/merge';
import { repair } from '@/server/record/repairs';

import { openWorld } from '../support/openWorld';
import { alertsOf } from '../support/scenes';

const times = (count, match) => Array.from({ length: count }, () => match);

async function league(size) {
  const world = await openWorld();
  const curator = await world.curator();
  const teams = await world.bareTeams(Array.from({ length: size }, (_, index) => `팀${index}`));
  const listed = async () => (await curator.get('/reports')).items.map((item) => item.teamId).sort();
  const recordOf = async (team) => (await curator.get(`/teams/${team.id}`)).narrowRecord;
  return { world, curator, teams, listed, recordOf };
}

describe('a record is narrow', () => {
  it('from the sixth win, when more than half are over one team, and curators hear of it once', async () => {
    const { world, curator, teams, listed, recordOf } = await league(2);
    await world.record(...times(5, teams));
    expect(await recordOf(teams[0])).toBeNull();
    expect(await listed()).toEqual([]);

    await world.record(teams);
    await world.record(teams);
    const narrowRecord = { wins: 7, winsOverOneTeam: 7, winsOverIsolatedTeams: 7 };
    expect(await recordOf(teams[0])).toEqual(narrowRecord);
    expect((await curator.get('/reports')).items).toMatchObject([
      { kind: 'narrow', teamId: teams[0].id, teamName: '팀0', narrowRecord, mostBeaten: teams[1] },
    ]);
    expect(await alertsOf(curator)).toEqual(['reviewNeeded 팀0']);
  });

  it('over a ring of teams that meet nobody else, until enough of them do', async () => {
    const { world, teams, listed, recordOf } = await league(5);
    const [farmer, a, b, c, outsider] = teams;
    await world.record(...[a, b, c].flatMap((dummy) => times(2, [farmer, dummy])), [a, b]);
    expect(await recordOf(farmer)).toEqual({ wins: 6, winsOverOneTeam: 2, winsOverIsolatedTeams: 6 });

    await world.record([outsider, a]);
    expect(await listed()).toEqual([farmer.id]);
    await world.record([outsider, b]);
    expect(await listed()).toEqual([]);
  });

  it('but not at exactly half, nor in a league whose teams have each met four', async () => {
    const { world, teams, listed } = await league(5);
    await world.record(
      ...teams.flatMap((host, index) => teams.slice(index + 1).map((guest) => [host, guest])),
    );
    await world.record(...times(2, teams.slice(0, 2)));
    expect(await listed()).toEqual([]);
    await world.record(teams.slice(0, 2));
    expect(await listed()).toEqual([teams[0].id]);
  });
});

it('keeps a dismissed record off the list until its wins have doubled, while its page still states it', async () => {
  const { world, curator, teams, listed, recordOf } = await league(2);
  await world.record(...times(6, teams));
  await curator.post(`/reports/${(await curator.get('/reports')).items[0].id}/dismiss`);

  await world.record(...times(5, teams));
  expect(await listed()).toEqual([]);
  expect(await recordOf(teams[0])).toMatchObject({ wins: 11 });
  await world.record(teams);
  expect(await listed()).toEqual([teams[0].id]);
});

const reversed = ({ sets }) => swapScore(scoreFromText(sets));

/** The rule, word for word, over `[winner, loser]` pairs. */
function narrowByDefinition(results, team) {
  const met = (one) =>
    new Set(results.filter((pair) => pair.includes(one)).map(([a, b]) => (a === one ? b : a)));
  const beaten = results.filter(([winner]) => winner === team).map(([, loser]) => loser);
  const isMost = (test) => beaten.filter(test).length > beaten.length / 2;
  const isIsolated = (one) =>
    met(one).size <= 3 && [...met(one)].every((x) => x === team || met(team).has(x));
  return beaten.length >= 6 && (beaten.some((one) => isMost((other) => other === one)) || isMost(isIsolated));
}

it('lists just the narrow records, through results, corrections, voids, merges and removals', async () => {
  const pick = fc.nat(1000);
  const kind = fc.constantFrom(
    ...times(14, 'play'),
    ...times(3, 'void'),
    'correct',
    'correct',
    'merge',
    'remove',
  );
  const steps = fc.array(fc.tuple(kind, pick, pick, fc.integer({ min: 1, max: 3 })), {
    minLength: 30,
    maxLength: 40,
  });
  let timesNarrow = 0;

  for (const run of fc.sample(steps, 6)) {
    const { world, curator, teams, listed } = await league(9);
    for (const [step, one, other, count] of run) {
      const counted = () => world.db().selectFrom('matches').selectAll().where('isVoid', '=', 0).execute();
      const matches = await counted();
      const matchId = matches[one % matches.length]?.id;
      // A few teams do most of the winning.
      const host = teams[one % 3];
      const guest = teams.filter((team) => team !== host)[other % (teams.length - 1)];
      world.skip(1000);

      if (step === 'play') await world.record(...times(count, [host, guest]));
      else if (step === 'void' && matchId)
        await world.write((tx) => repair(tx, null, { kind: 'void', matchId, reason: '무효' }));
      else if (step === 'correct' && matchId)
        await world.write((tx) =>
          repair(tx, null, {
            kind: 'correct',
            matchId,
            reason: '반대',
            score: reversed(matches[one % matches.length]),
          }),
        );
      else if (['merge', 'remove'].includes(step) && teams.length > 5) {
        if (step === 'merge') await world.write((tx) => mergeTeams(tx, null, guest.id, host.id));
        else await curator.post(`/teams/${guest.id}/remove`, { reason: '허위', voidMatches: count > 1 });
        teams.splice(teams.indexOf(guest), 1);
      }

      const results = (await counted()).map(({ hostTeamId, guestTeamId, sets }) =>
        sets.startsWith('25') ? [hostTeamId, guestTeamId] : [guestTeamId, hostTeamId],
      );
      const narrow = teams.map(({ id }) => id).filter((id) => narrowByDefinition(results, id));
      expect(await listed(), step).toEqual(narrow.sort());
      timesNarrow += narrow.length;
    }
  }
  expect(timesNarrow).toBeGreaterThan(20);
});
