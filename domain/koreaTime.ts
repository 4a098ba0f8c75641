/** A Korean calendar day, `YYYY-MM-DD`. Days sort and compare as strings. */
export type Day = string;

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Korea keeps UTC+9 all year, so no time-zone database is needed. */
const KOREA_OFFSET = 9 * HOUR;

export interface WallClock {
  year: number;
  /** 1 to 12. */
  month: number;
  date: number;
  /** 0 is Sunday. */
  weekday: number;
  hour: number;
  minute: number;
}

export const toIso = (time: number): string => new Date(time).toISOString();

export const koreaDay = (time: number): Day => toIso(time + KOREA_OFFSET).slice(0, 10);

export const startOfDay = (day: Day): number => Date.parse(`${day}T00:00:00Z`) - KOREA_OFFSET;

export const addDays = (day: Day, count: number): Day => koreaDay(startOfDay(day) + count * DAY);

export const daysBetween = (from: Day, to: Day): number => (startOfDay(to) - startOfDay(from)) / DAY;

/** True for a day that exists, written `YYYY-MM-DD`; 30 February does not. */
export function isDay(text: string): boolean {
  const start = startOfDay(text);
  return /^\d{4}-\d\d-\d\d$/.test(text) && !Number.isNaN(start) && koreaDay(start) === text;
}

/** What a clock and a calendar in Korea show at `time`. */
export function wallClock(time: number): WallClock {
  const shifted = new Date(time + KOREA_OFFSET);
  return {
    year: shifted.getUTCFullYear(),
    month: shifted.getUTCMonth() + 1,
    date: shifted.getUTCDate(),
    weekday: shifted.getUTCDay(),
    hour: shifted.getUTCHours(),
    minute: shifted.getUTCMinutes(),
  };
}

export const firstOfMonth = (day: Day): Day => `${day.slice(0, 8)}01`;

/** The same date some months on, or that month's last day where it is shorter. */
export function addMonths(day: Day, count: number): Day {
  const { year, month, date } = wallClock(startOfDay(day));
  const sameDate = Date.UTC(year, month - 1 + count, date);
  const lastDate = Date.UTC(year, month + count, 0);
  return toIso(Math.min(sameDate, lastDate)).slice(0, 10);
}

export function lastOfMonth(day: Day): Day {
  const end = new Date(`${firstOfMonth(day)}T00:00:00Z`);
  // Day 0 of a month is the last of the one before.
  return toIso(end.setUTCMonth(end.getUTCMonth() + 1, 0)).slice(0, 10);
}

/** Every day of the month that `day` is in. */
export const daysOfMonth = (day: Day): Day[] =>
  Array.from({ length: Number(lastOfMonth(day).slice(8)) }, (_, index) => addDays(firstOfMonth(day), index));
