import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { League } from '@/domain/league';
import { NATIONWIDE } from '@/domain/regions';
import {
  indexOfTeam,
  MAX_MOVES,
  nextAbove,
  placeOf,
  rankTeams,
  tieBreakOf,
  trendDay,
} from '@/domain/standings';

import { anyEntrants, DISTRICTS } from '../support/arbitraries';

const SCOPES = [NATIONWIDE, '11', '41', ...DISTRICTS];

const team = (name, score, setDifference = 0, matchesPlayed = 1, fields = {}) => ({
  ...{ id: name, name, logoId: null, districtCode: '11680', wins: 0, earlier: null },
  ...{ score, setDifference, matchesPlayed, ...fields },
});

/** The list as `[name, describe(standings, team)]`, best first. */
function listed(teams, describeTeam) {
  const standings = rankTeams(teams);
  return standings.order.map((entrant) => [entrant.name, describeTeam(standings, entrant)]);
}
const rankOf = (standings, entrant) => placeOf(standings, entrant).rank;

describe('order', () => {
  const teams = [
    team('unplayed', 1000, 0, 0),
    team('last', 900),
    team('more matches', 1020, 2, 3),
    team('twin b', 1010),
    team('fewer matches', 1020, 2, 1),
    team('twin a', 1010),
    team('better sets', 1020, 3, 9),
  ];

  it('goes by score, set difference and fewer matches, sharing ranks, with the unranked last', () => {
    expect(listed(teams, rankOf)).toEqual([
      ['better sets', 1],
      ['fewer matches', 2],
      ['more matches', 3],
      ['twin a', 4],
      ['twin b', 4],
      ['last', 6],
      ['unplayed', null],
    ]);
  });

  it('says what separated neighbours on the same score', () => {
    expect(Object.fromEntries(listed(teams, tieBreakOf))).toEqual({
      'better sets': 'setDifference',
      'fewer matches': 'fewerMatches',
      'more matches': 'fewerMatches',
      'twin a': 'shared',
      'twin b': 'shared',
      last: null,
      unplayed: null,
    });
  });

  it('sees no tie between a ranked team on 1000 and an unranked one', () => {
    expect(listed([team('a', 1000, 0, 2), team('b', 1000, 0, 0)], tieBreakOf)[0]).toEqual(['a', null]);
  });

  it('finds the next place up beyond those who share the rank', () => {
    expect(Object.fromEntries(listed(teams, (...place) => nextAbove(...place)?.name))).toMatchObject({
      'better sets': undefined,
      'twin b': 'more matches',
      last: 'twin b',
    });
  });

  it('lists a shared rank by name in code-point order', () => {
    const names = ['Z', 'a', '가', 'ｱ', '🏐'];
    const level = names.map((name) => team(name, 1020)).reverse();
    expect(listed(level, rankOf)).toEqual(names.map((name) => [name, 1]));
  });

  it('does not depend on the order of the input', () => {
    const withShuffle = anyEntrants().chain((all) =>
      fc.tuple(fc.constant(all), fc.shuffledSubarray(all, { minLength: all.length })),
    );
    fc.assert(
      fc.property(withShuffle, ([all, shuffled]) => {
        expect(rankTeams(shuffled)).toEqual(rankTeams(all));
      }),
    );
  });
});

describe('every scope', () => {
  const beats = (a, b) =>
    a.score !== b.score
      ? a.score > b.score
      : a.setDifference !== b.setDifference
        ? a.setDifference > b.setDifference
        : a.matchesPlayed < b.matchesPlayed;
  const naiveRank = (merits, merit) =>
    1 + merits.filter((other) => other?.matchesPlayed > 0 && beats(other, merit)).length;

  function naivePlace(teams, entrant) {
    if (entrant.matchesPlayed === 0) return { rank: null, trend: null };
    const rank = naiveRank(teams, entrant);
    const earlier = teams.map((other) => other.earlier);
    return { rank, trend: entrant.earlier && naiveRank(earlier, entrant.earlier) - rank };
  }

  it('is the national list filtered, with ranks and trends counted among its own teams', () => {
    fc.assert(
      fc.property(anyEntrants(), fc.constantFrom(...SCOPES), (teams, scope) => {
        const league = new League(teams);
        const here = league.standings(NATIONWIDE).order.filter((one) => one.districtCode.startsWith(scope));
        const standings = league.standings(scope);

        expect(standings.order).toEqual(here);
        expect(here.map((one) => placeOf(standings, one))).toEqual(here.map((one) => naivePlace(here, one)));
        expect(here.map((one) => indexOfTeam(standings, one))).toEqual([...here.keys()]);
      }),
    );
  });

  it('compares with the end of the day seven days ago', () => {
    expect(trendDay('2026-03-05')).toBe('2026-02-26');
  });
});

describe('a league', () => {
  const allLists = (league) => SCOPES.map((scope) => league.standings(scope));

  /** Each batch's first teams are added or changed, and the rest removed. */
  function expectSameAsAfresh(teams, batches) {
    const league = new League(teams);
    const living = new Map(teams.map((one) => [one.id, one]));
    for (const batch of batches) {
      allLists(league);
      const changed = batch.slice(0, Math.ceil(batch.length * 0.75));
      const removedIds = batch.slice(changed.length).map((one) => one.id);
      league.apply({ changed, removedIds });

      for (const one of changed) living.set(one.id, one);
      for (const id of removedIds) living.delete(id);
      expect(allLists(league)).toEqual(allLists(new League([...living.values()])));
    }
  }

  it('ends a run of small changes as if built afresh', () => {
    fc.assert(fc.property(anyEntrants(), fc.array(anyEntrants(), { maxLength: 3 }), expectSameAsAfresh));
  });

  it('ends a mix of sweeping and small changes as if built afresh', () => {
    const many = anyEntrants({ minLength: 2 * MAX_MOVES, maxLength: 3 * MAX_MOVES });
    // Shrinking a failure of this size would take many minutes.
    const options = { numRuns: 5, endOnFailure: true };
    fc.assert(fc.property(many, fc.tuple(many, anyEntrants(), many), expectSameAsAfresh), options);
  });

  const threeTeams = () =>
    new League(
      DISTRICTS.map((districtCode, index) => team(`t${index}`, 1000 + index, 0, 1, { districtCode })),
    );

  it("gives a team's national, province and district rank", () => {
    expect(threeTeams().ranksOf('t0')).toEqual({ nationalRank: 3, provinceRank: 2, districtRank: 1 });
    expect(threeTeams().ranksOf('gone').nationalRank).toBeNull();
  });

  it('keeps the very same list where a change does not reach', () => {
    const league = threeTeams();
    const gyeonggi = league.standings('41');
    league.apply({ changed: [team('t0', 1100)], removedIds: [] });
    expect(league.standings('41')).toBe(gyeonggi);
  });
});
