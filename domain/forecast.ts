import { rate } from './elo';
import { FORMATS, SETS_TO_WIN } from './sets';
import { compareMerit, indexOfTeam, rankAmong, type Entrant, type Merit, type Standings } from './standings';

export interface Prospect {
  change: number;
  score: number;
  rank: number;
}

/** One scoreline, and where winning or losing by it would leave the team. */
export interface Forecast {
  winnerSets: number;
  loserSets: number;
  win: Prospect;
  loss: Prospect;
}

export const afterMatch = (team: Merit, opponent: Merit, setsWon: number, setsLost: number): Merit => ({
  score: team.score + rate(team, opponent.score, { setsWon, setsLost }).change,
  setDifference: team.setDifference + setsWon - setsLost,
  matchesPlayed: team.matchesPlayed + 1,
});

/** What each possible scoreline would do to `team`, which is in the list. An opponent in the list moves too. */
export function forecastMatch(standings: Standings, team: Entrant, opponent: Entrant): Forecast[] {
  const isOpponentListed = standings.order[indexOfTeam(standings, opponent)]?.id === opponent.id;

  function prospect(setsWon: number, setsLost: number): Prospect {
    const after = afterMatch(team, opponent, setsWon, setsLost);
    const above = (other: Merit): number => Number(compareMerit(other, after) < 0);
    const opponentAfter = afterMatch(opponent, team, setsLost, setsWon);
    const opponentsMove = isOpponentListed ? above(opponentAfter) - above(opponent) : 0;
    return {
      change: after.score - team.score,
      score: after.score,
      rank: rankAmong(standings.order, after) - above(team) + opponentsMove,
    };
  }

  return FORMATS.flatMap((format) => {
    const winnerSets = SETS_TO_WIN[format];
    return Array.from({ length: winnerSets }, (_, loserSets) => ({
      winnerSets,
      loserSets,
      win: prospect(winnerSets, loserSets),
      loss: prospect(loserSets, winnerSets),
    }));
  });
}
