import { addDays, isDay, koreaDay, startOfDay, type Day } from '@/domain/koreaTime';

import { Fault, quote } from './faults';
import { readTimeOfDay, TIME_OF_DAY } from './timesOfDay';

/** Anything earlier is a mistyped year. */
const EARLIEST_DAY = '1980-01-01';
const MAX_DATE_LENGTH = 60;
/** Day 0 of the numbers that a spreadsheet shows for dates in a column with no format. */
const SPREADSHEET_EPOCH = '1899-12-30';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const ZONED_TIME = /^\d{4}-\d\d-\d\d[t ]\d\d:\d\d(:\d\d(\.\d+)?)? ?(z|utc|[+-]\d\d:?\d\d)$/;
const WEEKDAY =
  /\([월화수목금토일]\)|[월화수목금토일]요일| [월화수목금토일](?= |$)|\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const SERIAL_NUMBER = /^(\d{5})(\.\d+)?$/;
const PUNCTUATION = /[\s\p{Pd}.,/()'년월일]+/u;

export type DayOrder = 'dayFirst' | 'monthFirst';

const plain = (text: string): string => text.slice(0, MAX_DATE_LENGTH).normalize('NFKC').toLowerCase();

/** The numbers and month names of a date, without its time and weekday. */
const partsOf = (text: string): string[] =>
  plain(text)
    .replace(TIME_OF_DAY, '')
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

/** The moment of a date that states its time zone, and else NaN. */
const zonedTime = (text: string): number =>
  ZONED_TIME.test(plain(text)) ? Date.parse(plain(text).toUpperCase()) : NaN;

/** Every day that the text may mean. */
function meanings(text: string, order: DayOrder | undefined): Day[] {
  const moment = zonedTime(text);
  if (!Number.isNaN(moment)) return isDay(plain(text).slice(0, 10)) ? [koreaDay(moment)] : [];
  if (SERIAL_NUMBER.test(text)) return [addDays(SPREADSHEET_EPOCH, parseInt(text, 10))];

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
  if (text === '') return new Fault({ en: 'The date is empty.', ko: '날짜가 비어 있습니다.' });
  const [day, otherDay] = meanings(text, order);
  if (!day)
    return new Fault({
      en: `The date ${quote(text)} cannot be read. Write it as 2025-03-01, with its whole year.`,
      ko: `날짜를 읽을 수 없습니다: ${quote(text)}. 2025-03-01처럼 연도를 네 자리로 적으세요.`,
    });
  if (otherDay)
    return new Fault({
      en: `The date ${quote(text)} is ambiguous. Write ${day} or ${otherDay}.`,
      ko: `날짜가 두 가지로 읽힙니다: ${quote(text)}. ${day}, ${otherDay} 중 하나로 적으세요.`,
    });
  if (day < EARLIEST_DAY)
    return new Fault({
      en: `The date ${day} is before ${EARLIEST_DAY}. Check its year.`,
      ko: `${EARLIEST_DAY} 이전의 날짜입니다: ${day}. 연도를 확인하세요.`,
    });
  if (day <= today) return day;
  return new Fault({ en: `The date ${day} is in the future.`, ko: `아직 오지 않은 날짜입니다: ${day}.` });
}

export interface Moment {
  day: Day;
  /** The time of play, or the start of the day where none is given. */
  time: number;
}

/** The day that a cell names, with the time of day if it gives one. */
export function readMoment(text: string, today: Day, order?: DayOrder): Moment | Fault {
  const day = readDay(text, today, order);
  if (day instanceof Fault) return day;
  const zoned = zonedTime(text);
  if (!Number.isNaN(zoned)) return { day, time: zoned };

  const written = SERIAL_NUMBER.exec(text)?.[2] ?? TIME_OF_DAY.exec(plain(text))?.[0];
  const sinceMidnight = written === undefined ? 0 : readTimeOfDay(written);
  if (sinceMidnight !== null) return { day, time: startOfDay(day) + sinceMidnight };
  return new Fault({
    en: `The time in ${quote(text)} cannot be read. Write it as 14:30.`,
    ko: `시각을 읽을 수 없습니다: ${quote(text)}. 14:30처럼 적으세요.`,
  });
}
