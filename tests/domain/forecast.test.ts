import fc from 'fast-check';
import { expect, it } from 'vitest';

import { rate } from '@/domain/elo';
import { forecastMatch } from '@/domain/forecast';
import { placeOf, rankTeams } from '@/domain/standings';

const entrant = (merit, index) => ({
  id: `t${index}`,
  name: `t${index}`,
  logoId: null,
  districtCode: '11680',
  wins: 0,
  earlier: null,
  ...merit,
});
const NEW = { score: 1000, setDifference: 0, matchesPlayed: 0 };

it('gives every scoreline between two new teams', () => {
  const teams = [NEW, NEW].map(entrant);
  const rows = forecastMatch(rankTeams(teams), ...teams).map(({ winnerSets, loserSets, win, loss }) => [
    `${winnerSets}-${loserSets}`,
    win.change,
    win.rank,
    loss.change,
    loss.rank,
  ]);
  expect(rows).toEqual([
    ['2-0', 20, 1, -20, 2],
    ['2-1', 17, 1, -17, 2],
    ['3-0', 20, 1, -20, 2],
    ['3-1', 18, 1, -18, 2],
    ['3-2', 17, 1, -17, 2],
  ]);
});

it('foretells the rank that playing the match gives, whether or not the opponent is in the list', () => {
  const merit = fc.oneof(
    fc.constant(NEW),
    fc.record({
      score: fc.integer({ min: 975, max: 1025 }),
      setDifference: fc.integer({ min: -2, max: 2 }),
      matchesPlayed: fc.integer({ min: 1, max: 11 }),
    }),
  );
  const played = (team, other, setsWon, setsLost) => ({
    ...team,
    score: team.score + rate(team, other.score, { setsWon, setsLost }).change,
    setDifference: team.setDifference + setsWon - setsLost,
    matchesPlayed: team.matchesPlayed + 1,
  });
  fc.assert(
    fc.property(fc.array(merit, { minLength: 2, maxLength: 30 }), fc.boolean(), (merits, isListed) => {
      const listOf = (team, other, rest) => rankTeams([team, ...(isListed ? [other] : []), ...rest]);
      const [mine, opponent, ...rest] = merits.map(entrant);
      for (const { winnerSets, loserSets, win, loss } of forecastMatch(
        listOf(mine, opponent, rest),
        mine,
        opponent,
      )) {
        for (const [prospect, won, lost] of [
          [win, winnerSets, loserSets],
          [loss, loserSets, winnerSets],
        ]) {
          const after = played(mine, opponent, won, lost);
          expect(prospect.rank).toBe(
            placeOf(listOf(after, played(opponent, mine, lost, won), rest), after).rank,
          );
        }
      }
    }),
  );
});
