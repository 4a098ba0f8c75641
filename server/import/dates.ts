import { addDays, isDay, koreaDay, type Day } from '@/domain/koreaTime';

import { Fault, quote } from './faults';

/** Anything earlier is a mistyped year. */
const EARLIEST_DAY = '1980-01-01';
const MAX_DATE_LENGTH = 60;
/** Day 0 of the numbers that a spreadsheet shows for dates in a column with no format. */
const SPREADSHEET_EPOCH = '1899-12-30';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const ZONED_TIME = /^\d{4}-\d\d-\d\d[t ]\d\d:\d\d(:\d\d(\.\d+)?)? ?(z|utc|[+-]\d\d:?\d\d)$/;
const TIME = /((?<=\d)t)?(오전|오후)? ?(\d\d?:\d\d(:\d\d(\.\d+)?)?|\d\d?시( ?\d\d?분)?) ?([ap]m)? ?(kst)?$/;
const WEEKDAY =
  /\([월화수목금토일]\)|[월화수목금토일]요일| [월화수목금토일](?= |$)|\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const PUNCTUATION = /[\s\p{Pd}.,/()'년월일]+/u;

export type DayOrder = 'dayFirst' | 'monthFirst';

const plain = (text: string): string => text.slice(0, MAX_DATE_LENGTH).normalize('NFKC').toLowerCase();

/** The numbers and month names of a date, without its time and weekday. */
const partsOf = (text: string): string[] =>
  plain(text)
    .replace(TIME, '')
    .replace(WEEKDAY, '')
    .replace(/^(\d\d) ?년/, '20$1 ')
    .replace(/^(\d{4})(\d\d)(\d\d)\b/, '$1 $2 $3')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .split(PUNCTUATION)
    .filter(Boolean);

const monthNamed = (part: string): number => MONTHS.indexOf(part.slice(0, 3)) + 1;

const toDay = (year: string, month: string, date: string): Day =>
  `${year}-${String(monthNamed(month) || month).padStart(2, '0')}-${date.padStart(2, '0')}`;

/** The day that a date with its year last means in each order that gives a real day. */
function readings([first = '', second = '', year = '']: string[]): Partial<Record<DayOrder, Day>> {
  const real = (day: Day): Day | undefined => (isDay(day) ? day : undefined);
  return { dayFirst: real(toDay(year, second, first)), monthFirst: real(toDay(year, first, second)) };
}

/** The order that a file proves with dates such as 25/03/2025, unless it also proves the other. */
export function dayOrderOf(dates: Iterable<string>): DayOrder | undefined {
  const proven = new Set<DayOrder>();
  for (const parts of [...dates].map(partsOf)) {
    const { dayFirst, monthFirst } = parts.some(monthNamed) ? {} : readings(parts);
    if (Boolean(dayFirst) !== Boolean(monthFirst)) proven.add(dayFirst ? 'dayFirst' : 'monthFirst');
  }
  return proven.size === 1 ? [...proven][0] : undefined;
}

/** Every day that the text may mean. */
function meanings(text: string, order: DayOrder | undefined): Day[] {
  const moment = ZONED_TIME.test(plain(text)) ? Date.parse(plain(text).toUpperCase()) : NaN;
  if (!Number.isNaN(moment)) return isDay(plain(text).slice(0, 10)) ? [koreaDay(moment)] : [];
  if (/^\d{5}(\.\d+)?$/.test(text)) return [addDays(SPREADSHEET_EPOCH, parseInt(text, 10))];

  const parts = partsOf(text);
  const [first = '', second = '', third = ''] = parts;
  if (parts.length !== 3) return [];
  if (first.length === 4 && !monthNamed(first)) return [toDay(first, second, third)].filter(isDay);

  const days = readings(parts);
  const settled = order && days[order];
  return settled ? [settled] : [...new Set(Object.values(days))].filter((day) => day !== undefined);
}

/** The Korean day that a cell names. A date that could be two days is refused, never guessed. */
export function readDay(text: string, today: Day, order?: DayOrder): Day | Fault {
  if (text === '') return new Fault('The date is empty. Every row needs its own, also under a merged cell.');
  const [day, otherDay] = meanings(text, order);
  if (!day)
    return new Fault(`The date ${quote(text)} cannot be read. Write it as 2025-03-01, with its whole year.`);
  if (otherDay) return new Fault(`The date ${quote(text)} is ambiguous. Write ${day} or ${otherDay}.`);
  if (day < EARLIEST_DAY) return new Fault(`The date ${day} is before ${EARLIEST_DAY}. Check its year.`);
  return day > today ? new Fault(`The date ${day} is in the future.`) : day;
}
