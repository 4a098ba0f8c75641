import { koreaDay, startOfDay, wallClock, type Day } from '@/domain/koreaTime';
import type { Language } from '@/domain/problem';

/* Always Korea time, and written by hand, since `Intl` words dates differently on each platform. */

const MONTHS = 'January February March April May June July August September October November December'.split(
  ' ',
);

export const WEEKDAYS: Record<Language, string[]> = {
  en: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
  ko: ['일', '월', '화', '수', '목', '금', '토'],
};

export const twoDigits = (value: number): string => String(value).padStart(2, '0');

const toTime = (time: string | number): number => (typeof time === 'string' ? Date.parse(time) : time);

/** `3 Mar` or `3월 3일`, with the year when it is not this one. */
export function formatDay(day: Day, language: Language): string {
  const { year, month, date } = wallClock(startOfDay(day));
  const isThisYear = year === wallClock(Date.now()).year;
  return language === 'ko'
    ? `${isThisYear ? '' : `${year}년 `}${month}월 ${date}일`
    : `${date} ${MONTHS[month - 1]?.slice(0, 3)}${isThisYear ? '' : ` ${year}`}`;
}

export function formatWeekday(day: Day, language: Language): string {
  const weekday = WEEKDAYS[language][wallClock(startOfDay(day)).weekday];
  return language === 'ko'
    ? `${formatDay(day, language)} (${weekday})`
    : `${weekday} ${formatDay(day, language)}`;
}

export const formatDayRange = (from: Day, to: Day, language: Language): string =>
  from === to ? formatWeekday(from, language) : `${formatDay(from, language)} – ${formatDay(to, language)}`;

export function formatMonth(day: Day, language: Language): string {
  const { year, month } = wallClock(startOfDay(day));
  return language === 'ko' ? `${year}년 ${month}월` : `${MONTHS[month - 1]} ${year}`;
}

export const formatDate = (time: string | number, language: Language): string =>
  formatDay(koreaDay(toTime(time)), language);

function formatClock(time: number): string {
  const { hour, minute } = wallClock(time);
  return `${twoDigits(hour)}:${twoDigits(minute)}`;
}

export const formatDateTime = (time: string | number, language: Language): string =>
  `${formatWeekday(koreaDay(toTime(time)), language)} ${formatClock(toTime(time))}`;

/** The clock alone for today, and the day too for anything earlier. */
export const formatRecent = (time: string | number, language: Language): string =>
  koreaDay(toTime(time)) === koreaDay(Date.now())
    ? formatClock(toTime(time))
    : `${formatDate(time, language)} ${formatClock(toTime(time))}`;
