import { expect, it } from 'vitest';

import { koreaDay } from '@/domain/koreaTime';
import { checkDates, checkFee, entryStatus, reminderTime } from '@/domain/tournament';

const DATES = {
  entryStart: '2026-09-02',
  entryEnd: '2026-09-10',
  eventStart: '2026-09-19',
  eventEnd: '2026-09-20',
};

it.each([
  ['2026-09-01T23:59:59.999+09:00', 'upcoming'],
  ['2026-09-02T00:00:00+09:00', 'open'],
  ['2026-09-10T23:59:59.999+09:00', 'open'],
  ['2026-09-11T00:00:00+09:00', 'closed'],
])('flips entry status at Korean midnight: at %s it is %s', (time, status) => {
  expect(entryStatus(DATES, koreaDay(Date.parse(time)))).toBe(status);
});

it("rings a follower's phone at nine in the morning, three days before entry closes", () => {
  expect(reminderTime('2026-03-02')).toBe(Date.parse('2026-02-27T09:00:00+09:00'));
});

it('lets everything happen on one day', () => {
  const day = '2026-09-02';
  expect(checkDates({ entryStart: day, entryEnd: day, eventStart: day, eventEnd: day })).toBeNull();
});

it.each([
  [{ entryEnd: '2026-09-01' }, 'entry_dates_order', 'entryEnd'],
  [{ eventEnd: '2026-09-18' }, 'event_dates_order', 'eventEnd'],
  [{ entryEnd: '2026-09-20' }, 'entry_after_event', 'entryEnd'],
])('refuses %j as %s, beside %s', (edit, code, field) => {
  expect(checkDates({ ...DATES, ...edit })).toMatchObject({ code, field });
});

it('takes no fee, or whole won up to a hundred million', () => {
  expect([null, -1, 0, 0.5, 1e8, 1e8 + 1].filter((fee) => !checkFee(fee))).toEqual([null, 0, 1e8]);
});
