import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { League, listShowing } from '@/domain/league';
import { NATIONWIDE } from '@/domain/regions';
import {
  indexOfTeam,
  MAX_MOVES,
  nextAbove,
  placeOf,
  rankTeams,
  sharesRank,
  tieBreakOf,
  trendDay,
} from '@/domain/standings';

import { anyEntrants, DISTRICTS } from '../support/arbitraries';

const SCOPES = [NATIONWIDE, '11', '41', ...DISTRICTS];

const DIVISIONS = [null, 'men', 'women', 'mixed'];

const team = (name, score, setDifference = 0, matchesPlayed = 1, fields = {}) => ({
  ...{ id: name, name, logoId: null, districtCode: '11680', division: null, wins: 0, earlier: null },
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
      'fewer matches': 'matches',
      'more matches': 'matches',
      'twin a': 'setDifference',
      'twin b': 'setDifference',
      last: null,
      unplayed: null,
    });
  });

  it('gives the figures from which the order of any two teams on one score can be read', () => {
    fc.assert(
      fc.property(anyEntrants(), (all) => {
        const standings = rankTeams(all);
        const ranked = standings.order.filter((one) => one.matchesPlayed > 0);
        for (const one of ranked) {
          const level = ranked.filter((other) => other !== one && other.score === one.score);
          const sameSets = level.filter((other) => other.setDifference === one.setDifference);
          const matchesDecide = sameSets.some((other) => other.matchesPlayed !== one.matchesPlayed);
          expect(tieBreakOf(standings, one)).toBe(
            matchesDecide ? 'matches' : level[0] ? 'setDifference' : null,
          );
        }
        const isShared = (one) =>
          ranked.some((other) => other !== one && rankOf(standings, other) === rankOf(standings, one));
        expect(all.map((one) => sharesRank(standings, one))).toEqual(all.map(isShared));
      }),
    );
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

describe('every scope and division', () => {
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
      fc.property(
        anyEntrants(),
        fc.constantFrom(...SCOPES),
        fc.constantFrom(...DIVISIONS),
        (teams, scope, division) => {
          const league = new League(teams);
          const here = league
            .standings(NATIONWIDE)
            .order.filter(
              (one) => one.districtCode.startsWith(scope) && (!division || one.division === division),
            );
          const standings = league.standings(scope, division);

          expect(standings.order).toEqual(here);
          expect(here.map((one) => placeOf(standings, one))).toEqual(
            here.map((one) => naivePlace(here, one)),
          );
          expect(here.map((one) => indexOfTeam(standings, one))).toEqual([...here.keys()]);
        },
      ),
    );
  });

  it('compares with the end of the day seven days ago', () => {
    expect(trendDay('2026-03-05')).toBe('2026-02-26');
  });
});

describe('a league', () => {
  const allLists = (league) => [
    league.divisions(),
    SCOPES.map((scope) => DIVISIONS.map((division) => league.standings(scope, division))),
  ];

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

  it('ranks a team within its division, and in no other', () => {
    const league = threeTeams();
    expect(league.divisions()).toEqual([]);
    league.apply({ changed: [team('t0', 1000, 0, 1, { division: 'women' })], removedIds: [] });
    expect(league.divisions()).toEqual(['women']);
    expect(league.ranksOf('t0', 'women')).toEqual({ nationalRank: 1, provinceRank: 1, districtRank: 1 });
    expect(league.ranksOf('t0', 'men').nationalRank).toBeNull();
  });

  it('places a team that is outside a list in the national one, of that division if it can', () => {
    const women = team('t0', 1000, 0, 1, { division: 'women' });
    const shownFor = (scopeCode, division) => Object.values(listShowing(women, { scopeCode, division }));
    expect([
      shownFor('11', 'women'),
      shownFor('41', 'women'),
      shownFor('41', null),
      shownFor('11', 'men'),
    ]).toEqual([
      ['11', 'women'],
      [NATIONWIDE, 'women'],
      [NATIONWIDE, null],
      [NATIONWIDE, null],
    ]);
  });

  it('keeps the very same list where a change does not reach', () => {
    const league = threeTeams();
    const gyeonggi = league.standings('41');
    league.apply({ changed: [team('t0', 1100)], removedIds: [] });
    expect(league.standings('41')).toBe(gyeonggi);
  });
});
