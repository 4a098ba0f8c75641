import type { Problem } from './problem';

export const FORMATS = ['bo3', 'bo5'] as const;
export type Format = (typeof FORMATS)[number];

export interface SetScore {
  host: number;
  guest: number;
}

/** One side's count of a match. */
export interface SetCount {
  setsWon: number;
  setsLost: number;
  pointsFor: number;
  pointsAgainst: number;
}

export interface SetProblem extends Problem {
  /** The set to correct, counted from 0. For a missing set, the one to add. */
  setIndex: number;
}

const SET_TARGET = 25;
const DECIDING_SET_TARGET = 15;
const WINNING_MARGIN = 2;
const MAX_SET_POINTS = 99;

export const SETS_TO_WIN: Record<Format, number> = { bo3: 2, bo5: 3 };

export const maxSets = (format: Format): number => 2 * SETS_TO_WIN[format] - 1;

export const setTarget = (format: Format, setIndex: number): number =>
  setIndex === maxSets(format) - 1 ? DECIDING_SET_TARGET : SET_TARGET;

/** The match as the host counts it. */
export function countSets(sets: readonly SetScore[]): SetCount {
  const count = { setsWon: 0, setsLost: 0, pointsFor: 0, pointsAgainst: 0 };
  for (const { host, guest } of sets) {
    if (host > guest) count.setsWon += 1;
    else count.setsLost += 1;
    count.pointsFor += host;
    count.pointsAgainst += guest;
  }
  return count;
}

/** The same sets from the other side of the net. */
export const swapSides = (sets: readonly SetScore[]): SetScore[] =>
  sets.map(({ host, guest }) => ({ host: guest, guest: host }));

/** The format of a finished match, which follows from how many sets its winner took. */
export function formatOf(sets: readonly SetScore[]): Format {
  const { setsWon, setsLost } = countSets(sets);
  return Math.max(setsWon, setsLost) > SETS_TO_WIN.bo3 ? 'bo5' : 'bo3';
}

/** `25-20 23-25 15-12`: how sets are stored and shown. */
export const setsToText = (sets: readonly SetScore[]): string =>
  sets.map(({ host, guest }) => `${host}-${guest}`).join(' ');

/** The inverse of `setsToText`. */
export const setsFromText = (text: string): SetScore[] =>
  text.split(' ').map((set) => {
    const [host, guest] = set.split('-');
    return { host: Number(host), guest: Number(guest) };
  });

function checkSet({ host, guest }: SetScore, target: number): Problem | null {
  const high = Math.max(host, guest);
  const low = Math.min(host, guest);
  if (!Number.isInteger(host) || !Number.isInteger(guest) || low < 0 || high > MAX_SET_POINTS) {
    return {
      code: 'set_points',
      en: `Enter both scores as whole numbers from 0 to ${MAX_SET_POINTS}.`,
      ko: `두 팀의 점수를 0~${MAX_SET_POINTS} 사이의 숫자로 입력하세요.`,
    };
  }
  if (high < target) {
    return {
      code: 'set_unfinished',
      en: `This set is played to ${target} points.`,
      ko: `이 세트는 ${target}점을 내야 끝납니다.`,
    };
  }
  if (high - low < WINNING_MARGIN) {
    return {
      code: 'set_margin',
      en: `A set must be won by a ${WINNING_MARGIN}-point margin.`,
      ko: `세트는 ${WINNING_MARGIN}점 차 이상으로 이겨야 합니다.`,
    };
  }
  if (high > target && high - low > WINNING_MARGIN) {
    return {
      code: 'set_overrun',
      en: `Past ${target} points, a set ends at a margin of exactly ${WINNING_MARGIN}.`,
      ko: `${target}점을 넘긴 세트는 정확히 ${WINNING_MARGIN}점 차로 끝납니다.`,
    };
  }
  return null;
}

/** The first reason why `sets` is not a whole match of this format, or null if it is one. */
export function checkSets(sets: readonly SetScore[], format: Format): SetProblem | null {
  const needed = SETS_TO_WIN[format];
  const isDecidedAfter = (played: number): boolean => {
    const { setsWon, setsLost } = countSets(sets.slice(0, played));
    return Math.max(setsWon, setsLost) === needed;
  };

  for (const [setIndex, set] of sets.entries()) {
    if (isDecidedAfter(setIndex)) {
      return {
        setIndex,
        code: 'set_extra',
        en: 'The match was already won before this set.',
        ko: '이 세트 전에 이미 승부가 났습니다.',
      };
    }
    const problem = checkSet(set, setTarget(format, setIndex));
    if (problem) return { ...problem, setIndex };
  }
  if (isDecidedAfter(sets.length)) return null;
  return {
    setIndex: sets.length,
    code: 'match_unfinished',
    en: `The winner needs ${needed} sets.`,
    ko: `${needed}세트를 이겨야 경기가 끝납니다.`,
  };
}
