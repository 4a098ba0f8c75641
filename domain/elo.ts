import { countScore, swapScore, type MatchScore } from './matchScore';
import type { SetCount } from './sets';

export const STARTING_SCORE = 1000;
/** A team is provisional, and its score moves faster, until it has played this many matches. */
export const PROVISIONAL_MATCHES = 10;
export const PROVISIONAL_K = 32;
export const SETTLED_K = 20;
export const SET_BONUS = 4;
/** A lead of this many points means odds of ten to one. */
export const ELO_SCALE = 400;

export interface Totals extends SetCount {
  score: number;
  matchesPlayed: number;
  wins: number;
  losses: number;
}

export const NO_TOTALS: Totals = {
  score: STARTING_SCORE,
  matchesPlayed: 0,
  wins: 0,
  losses: 0,
  setsWon: 0,
  setsLost: 0,
  pointsFor: 0,
  pointsAgainst: 0,
};

/** Every term of one team's change for one match. */
export interface Rating {
  /** The chance of winning, 0 to 1. */
  expected: number;
  k: number;
  /** K·(S − E), unrounded. */
  resultPoints: number;
  /** 4·(sets won − sets lost) / sets played, unrounded. */
  setBonus: number;
  change: number;
}

/** What one match did to one team. */
export interface Outcome extends Rating {
  after: Totals;
}

export const isProvisional = (matchesPlayed: number): boolean =>
  matchesPlayed > 0 && matchesPlayed < PROVISIONAL_MATCHES;

/** E = 1 / (1 + 10^((Ro − R) / 400)) */
export const expectedChance = (score: number, opponentScore: number): number =>
  1 / (1 + 10 ** ((opponentScore - score) / ELO_SCALE));

/** `Math.round` sends −17.5 to −17, which would favour the loser. `|| 0` turns −0 into 0. */
const roundHalfAwayFromZero = (value: number): number => Math.sign(value) * Math.round(Math.abs(value)) || 0;

/** change = K·(S − E) + 4·(sets won − sets lost) / sets played, rounded once. */
export function rate(
  team: Pick<Totals, 'score' | 'matchesPlayed'>,
  opponentScore: number,
  { setsWon, setsLost }: Pick<SetCount, 'setsWon' | 'setsLost'>,
): Rating {
  const k = team.matchesPlayed < PROVISIONAL_MATCHES ? PROVISIONAL_K : SETTLED_K;
  const expected = expectedChance(team.score, opponentScore);
  const resultPoints = k * ((setsWon > setsLost ? 1 : 0) - expected);
  const setBonus = (SET_BONUS * (setsWon - setsLost)) / (setsWon + setsLost);
  return { expected, k, resultPoints, setBonus, change: roundHalfAwayFromZero(resultPoints + setBonus) };
}

const MAX_SHOWN_DECIMALS = 8;

/** The fewest decimals at which the two terms, as printed, round to the change: 15.46 + 4.00 is 19, and 15.5 + 4.0 is not. */
export function decimalsThatAddUp({
  resultPoints,
  setBonus,
  change,
}: Omit<Rating, 'expected' | 'k'>): number {
  for (let decimals = 1; decimals < MAX_SHOWN_DECIMALS; decimals += 1) {
    const digitsOf = (term: number): number => Number(term.toFixed(decimals).replace('.', ''));
    if (roundHalfAwayFromZero((digitsOf(resultPoints) + digitsOf(setBonus)) / 10 ** decimals) === change)
      return decimals;
  }
  return MAX_SHOWN_DECIMALS;
}

function outcomeFor(team: Totals, opponent: Totals, count: SetCount): Outcome {
  const rating = rate(team, opponent.score, count);
  const won = count.setsWon > count.setsLost;
  return {
    ...rating,
    after: {
      score: team.score + rating.change,
      matchesPlayed: team.matchesPlayed + 1,
      wins: team.wins + (won ? 1 : 0),
      losses: team.losses + (won ? 0 : 1),
      setsWon: team.setsWon + count.setsWon,
      setsLost: team.setsLost + count.setsLost,
      pointsFor: team.pointsFor + count.pointsFor,
      pointsAgainst: team.pointsAgainst + count.pointsAgainst,
    },
  };
}

/** Scores one match. Each team has its own K, so the two changes need not cancel. */
export const playMatch = (
  host: Totals,
  guest: Totals,
  score: MatchScore,
): { host: Outcome; guest: Outcome } => ({
  host: outcomeFor(host, guest, countScore(score)),
  guest: outcomeFor(guest, host, countScore(swapScore(score))),
});
