import { checkSets, countSets, formatOf, SETS_TO_WIN, type SetScore } from '@/domain/sets';

import { Fault, quote } from './faults';

const SET = /\b(\d{1,3}) ?[\p{Pd}−:~대] ?(\d{1,3})\b/gu;
const BETWEEN_SETS = /^[\s\p{Pd},;/|·()[\]]*$/u;

/** Reads `25-20 23-25 15-12`, or `2:1 (25:20, 23:25, 15:12)`, as a whole and possible match. */
export function readSets(cell: string): SetScore[] | Fault {
  const text = cell.normalize('NFKC').replace(/\s+/g, ' ');
  const scores = Array.from(text.matchAll(SET), ([, host, guest]) => ({
    host: Number(host),
    guest: Number(guest),
  }));
  const [first] = scores;
  if (!first || !BETWEEN_SETS.test(text.replace(SET, '')))
    return new Fault(`The sets ${quote(cell)} cannot be read. Write them as 25-20 23-25 15-12, host first.`);

  const startsWithTally = Math.max(first.host, first.guest) <= SETS_TO_WIN.bo5;
  const sets = startsWithTally ? scores.slice(1) : scores;
  if (sets.length === 0) return new Fault(`${quote(cell)} only counts the sets. Give each set's points.`);

  const problem = checkSets(sets, formatOf(sets));
  if (problem)
    return new Fault(`Impossible score ${quote(cell)}, at set ${problem.setIndex + 1}: ${problem.en}`);

  const { setsWon, setsLost } = countSets(sets);
  if (startsWithTally && (first.host !== setsWon || first.guest !== setsLost))
    return new Fault(`Impossible score ${quote(cell)}: its sets add up to ${setsWon}-${setsLost}.`);
  return sets;
}
