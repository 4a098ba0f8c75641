import {
  checkScore,
  hasPoints,
  isSameScore,
  isTally,
  scoreOfSets,
  scoreOfTally,
  type MatchScore,
} from '@/domain/matchScore';
import { checkSetsByAnyRule, SETS_TO_WIN, setsToText, type SetScore } from '@/domain/sets';

import { Fault, quote } from './faults';

/** A spreadsheet takes `25:20` for a time and saves it as `25:20:00`. */
const PAIR = /\b(\d{1,3}) ?[\p{Pd}−:~대] ?(\d{1,3})(?::00)?\b/gu;
/** What stands for a set that was not needed, and the number that some write before each set. */
const FILLER = /#?\bn\/?a\b|\b(null|nan|none|x)\b|[1-5] ?(세트|set)[ :]|\bset ?[1-5][ :]/g;
const PUNCTUATION = /[\s\p{Pd}−,.;:/|·×()[\]]+/gu;
/** What a spreadsheet makes of `2-1` or `25-11`: `02월 01일`, `Nov-25`. */
const TAKEN_FOR_DATE = /\d월 ?\d+일|\b(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)\b|\d{4}-\d\d-\d\d/i;
const TALLY_AS_DATE = /^0?([1-3])월 ?0?([1-3])일$/;

/** A result cell, taken apart. */
export interface WrittenScore {
  /** Without the `0-0` of sets that were not played. */
  pairs: SetScore[];
  /** Whatever else it says, in lower case and without punctuation. */
  words: string;
}

export function splitScore(cell: string): WrittenScore {
  const pairs: SetScore[] = [];
  const words = `${cell.replace(TALLY_AS_DATE, '$1-$2')} `
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(FILLER, ' ')
    .replace(PAIR, (_, host: string, guest: string) => {
      pairs.push({ host: Number(host), guest: Number(guest) });
      return ' ';
    })
    .replace(PUNCTUATION, '');
  while (pairs.at(-1)?.host === 0 && pairs.at(-1)?.guest === 0) pairs.pop();
  return { pairs, words };
}

export function unreadableSets(cell: string): Fault {
  if (TAKEN_FOR_DATE.test(cell))
    return new Fault({
      en: `The spreadsheet has turned a score into a date: ${quote(cell)}. Format the column as text and type it again.`,
      ko: `스프레드시트가 점수를 날짜로 바꾸었습니다: ${quote(cell)}. 열 서식을 텍스트로 바꾸고 다시 입력하세요.`,
    });
  return new Fault({
    en: `The sets ${quote(cell)} cannot be read. Write them as 25-20 23-25 15-12, host first, or as 2-1.`,
    ko: `세트 점수를 읽을 수 없습니다: ${quote(cell)}. 홈팀 점수를 앞에 두어 25-20 23-25 15-12 또는 2-1처럼 적으세요.`,
  });
}

const countsSets = ({ host, guest }: SetScore): boolean => Math.max(host, guest) <= SETS_TO_WIN.bo5;

/** The score that pairs of numbers give, possible or not: points, a tally, or points with a tally at either end. */
export function scoreOfWritten(cell: string, pairs: readonly SetScore[]): MatchScore | Fault {
  const tally = [pairs[0], pairs.at(-1)].find((pair) => pair && countsSets(pair));
  if (tally && pairs.length === 1) return scoreOfTally(tally);
  if (!tally || !isTally(tally)) return scoreOfSets(pairs);

  const score = scoreOfSets(pairs.filter((pair) => pair !== tally));
  if (isSameScore(score, scoreOfTally(tally))) return score;
  const sum = setsToText([score.tally]);
  return new Fault({
    en: `Impossible score ${quote(cell)}: its sets add up to ${sum}.`,
    ko: `있을 수 없는 점수입니다: ${quote(cell)}. 세트를 더하면 ${sum}입니다.`,
  });
}

/** The score, if it is a whole match under one of the set rules. */
export function possibleScore(cell: string, score: MatchScore): MatchScore | Fault {
  const setProblem = hasPoints(score) ? checkSetsByAnyRule(score.sets) : null;
  const problem = hasPoints(score) ? setProblem : checkScore(score);
  if (!problem) return score;
  const set = setProblem && setProblem.setIndex + 1;
  return new Fault({
    en: `Impossible score ${quote(cell)}${set ? `, at set ${set}` : ''}: ${problem.en}`,
    ko: `있을 수 없는 점수입니다: ${quote(cell)}. ${set ? `${set}세트: ` : ''}${problem.ko}`,
  });
}

/** Reads `25-20 23-25 15-12`, `2:1 (25:20, 23:25, 15:12)` or `2-1` as a whole and possible match. */
export function readScore(text: string): MatchScore | Fault {
  const { pairs, words } = splitScore(text);
  if (pairs.length === 0 || words !== '') return unreadableSets(text);
  const score = scoreOfWritten(text, pairs);
  return score instanceof Fault ? score : possibleScore(text, score);
}
