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

/** The points that win a set. The deciding set is set 3 of 3, or set 5 of 5. */
export interface SetRule {
  setPoints: number;
  decidingSetPoints: number;
}

export const DEFAULT_SET_RULE: SetRule = { setPoints: 25, decidingSetPoints: 15 };

/** Sets to 25, 21 or 15, with a deciding set to 15 or as long as the others. The usual ones come first. */
export const SET_RULES: readonly SetRule[] = [
  DEFAULT_SET_RULE,
  { setPoints: 25, decidingSetPoints: 25 },
  { setPoints: 21, decidingSetPoints: 15 },
  { setPoints: 21, decidingSetPoints: 21 },
  { setPoints: 15, decidingSetPoints: 15 },
];

const WINNING_MARGIN = 2;
const MAX_SET_POINTS = 99;

export const SETS_TO_WIN: Record<Format, number> = { bo3: 2, bo5: 3 };

export const maxSets = (format: Format): number => 2 * SETS_TO_WIN[format] - 1;

export const setTarget = (format: Format, setIndex: number, rule: SetRule = DEFAULT_SET_RULE): number =>
  setIndex === maxSets(format) - 1 ? rule.decidingSetPoints : rule.setPoints;

export const isSameRule = (a: SetRule, b: SetRule): boolean =>
  a.setPoints === b.setPoints && a.decidingSetPoints === b.decidingSetPoints;

export function checkSetRule(rule: SetRule): Problem | null {
  if (SET_RULES.some((known) => isSameRule(known, rule))) return null;
  return {
    code: 'set_rule',
    en: 'Sets go to 25, 21 or 15 points, and the deciding set to 15 or as far as the others.',
    ko: '세트는 25점, 21점, 15점제 중 하나이고, 마지막 세트는 15점이거나 다른 세트와 같아야 합니다.',
  };
}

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
export const formatOfTally = ({ host, guest }: SetScore): Format =>
  Math.max(host, guest) > SETS_TO_WIN.bo3 ? 'bo5' : 'bo3';

export function formatOf(sets: readonly SetScore[]): Format {
  const { setsWon, setsLost } = countSets(sets);
  return formatOfTally({ host: setsWon, guest: setsLost });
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
export function checkSets(
  sets: readonly SetScore[],
  format: Format,
  rule: SetRule = DEFAULT_SET_RULE,
): SetProblem | null {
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
    const problem = checkSet(set, setTarget(format, setIndex, rule));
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

/** The first rule that a whole match fits throughout, for a result that states none. */
export function findSetRule(sets: readonly SetScore[]): SetRule | null {
  const format = formatOf(sets);
  return SET_RULES.find((rule) => !checkSets(sets, format, rule)) ?? null;
}

/**
 * Why `sets` fit no rule, or null if they fit one. The reason comes from the rule that was most likely
 * meant: the one whose targets the winners' points hit most often.
 */
export function checkSetsByAnyRule(sets: readonly SetScore[]): SetProblem | null {
  if (findSetRule(sets)) return null;
  const format = formatOf(sets);
  const hits = (rule: SetRule): number =>
    sets.filter(({ host, guest }, index) => Math.max(host, guest) === setTarget(format, index, rule)).length;
  const likeliest = SET_RULES.reduce((best, rule) => (hits(rule) > hits(best) ? rule : best));
  return checkSets(sets, format, likeliest);
}
