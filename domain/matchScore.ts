import type { Problem } from './problem';
import {
  checkSetsByAnyRule,
  countSets,
  setsFromText,
  setsToText,
  swapSides,
  type SetCount,
  type SetScore,
} from './sets';

/** How a match ended, host first. Many sheets and newspapers give the tally alone. */
export interface MatchScore {
  /** The sets that each side won. */
  tally: SetScore;
  /** Each set's points. Empty when only the tally is known. */
  sets: SetScore[];
}

export function scoreOfSets(sets: readonly SetScore[]): MatchScore {
  const { setsWon, setsLost } = countSets(sets);
  return { tally: { host: setsWon, guest: setsLost }, sets: [...sets] };
}

export const scoreOfTally = (tally: SetScore): MatchScore => ({ tally, sets: [] });

export const hasPoints = (score: MatchScore): boolean => score.sets.length > 0;

/** Every way that a match can end, in sets. */
export const TALLIES: readonly SetScore[] = setsFromText('2-0 2-1 1-2 0-2 3-0 3-1 3-2 2-3 1-3 0-3');

export const isTally = ({ host, guest }: SetScore): boolean =>
  TALLIES.some((tally) => tally.host === host && tally.guest === guest);

/** Reads pairs of numbers as people write them. No match has one set, so a lone `2-0` is a tally. */
export function scoreOfPairs(pairs: readonly SetScore[]): MatchScore {
  const [only] = pairs;
  return only && pairs.length === 1 && isTally(only) ? scoreOfTally(only) : scoreOfSets(pairs);
}

/** `25-20 23-25 15-12`, or `2-1` for a tally alone: how a result is stored and printed. */
export const scoreToText = (score: MatchScore): string =>
  setsToText(hasPoints(score) ? score.sets : [score.tally]);

/** The inverse of `scoreToText`. */
export const scoreFromText = (text: string): MatchScore => scoreOfPairs(setsFromText(text));

/** The same result from the other side of the net. */
export const swapScore = ({ tally, sets }: MatchScore): MatchScore => ({
  tally: { host: tally.guest, guest: tally.host },
  sets: swapSides(sets),
});

/** The match as the host counts it. A tally alone adds no points. */
export const countScore = (score: MatchScore): SetCount => ({
  ...countSets(score.sets),
  setsWon: score.tally.host,
  setsLost: score.tally.guest,
});

/** Whether two reports, from the same side, tell of one result. A tally agrees with any points that add up to it. */
export const isSameScore = (a: MatchScore, b: MatchScore): boolean =>
  hasPoints(a) && hasPoints(b)
    ? scoreToText(a) === scoreToText(b)
    : a.tally.host === b.tally.host && a.tally.guest === b.tally.guest;

/** Why a result that states no rule cannot be a whole match, or null if it can. */
export function checkScore(score: MatchScore): Problem | null {
  if (hasPoints(score)) return checkSetsByAnyRule(score.sets);
  if (isTally(score.tally)) return null;
  return {
    code: 'tally',
    en: 'A match ends 2-0, 2-1, 3-0, 3-1 or 3-2 in sets.',
    ko: '세트 스코어는 2-0, 2-1, 3-0, 3-1, 3-2 중 하나여야 합니다.',
  };
}
