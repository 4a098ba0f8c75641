import fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  addDays,
  addMonths,
  DAY,
  daysBetween,
  isDay,
  koreaDay,
  lastOfMonth,
  startOfDay,
  wallClock,
} from '@/domain/koreaTime';

/** From after Korea's last summer time, in 1988. */
const anyTime = fc.integer({ min: Date.UTC(1990, 0), max: Date.UTC(2100, 0) });

it('turns the day at 15:00 UTC', () => {
  expect(koreaDay(Date.parse('2026-03-01T14:59:59.999Z'))).toBe('2026-03-01');
  expect(koreaDay(Date.parse('2026-03-01T15:00:00Z'))).toBe('2026-03-02');
});

it('reads the clock and the calendar in Korea', () => {
  expect(wallClock(Date.parse('2026-12-31T15:30:00Z'))).toEqual({
    ...{ year: 2027, month: 1, date: 1, weekday: 5 },
    ...{ hour: 0, minute: 30 },
  });
});

it('agrees with the time-zone database, and starts each day within 24 hours before', () => {
  const seoul = new Intl.DateTimeFormat('sv-SE', { timeZone: 'Asia/Seoul' });
  fc.assert(
    fc.property(anyTime, (time) => {
      expect(koreaDay(time)).toBe(seoul.format(time));
      expect(Math.floor((time - startOfDay(koreaDay(time))) / DAY)).toBe(0);
    }),
  );
});

it('counts back the days that it adds', () => {
  fc.assert(
    fc.property(anyTime.map(koreaDay), fc.integer({ min: -1000, max: 1000 }), (day, count) => {
      expect(daysBetween(day, addDays(day, count))).toBe(count);
    }),
  );
});

it.each([
  ['2026-05-31', -3, '2026-02-28'],
  ['2024-02-29', -12, '2023-02-28'],
  ['2024-01-31', 1, '2024-02-29'],
  ['2026-01-15', -3, '2025-10-15'],
])('moves %s by %i months to %s', (day, count, expected) => {
  expect(addMonths(day, count)).toBe(expected);
});

it('finds the last day of any month that can be written', () => {
  expect(['2024-02-10', '2026-02-28', '0001-01-01', '9999-12-01'].map(lastOfMonth)).toEqual([
    '2024-02-29',
    '2026-02-28',
    '0001-01-31',
    '9999-12-31',
  ]);
});

it('knows a day only if it exists and is written in full', () => {
  const texts = ['2024-02-29', '2026-02-29', '2026-04-31', '2026-13-01', '2026-3-1', '2026-03-01 ', ''];
  expect(texts.filter(isDay)).toEqual(['2024-02-29']);
});
