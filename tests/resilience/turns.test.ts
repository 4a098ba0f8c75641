import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { Turns } from '@/api/plumbing/turns';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('gives the unhurried 1,000 turns a second, one each however often they are owed one, after the urgent', () => {
  const taken = [];
  const turns = new Turns((item) => taken.push(item));
  for (let round = 0; round < 3; round += 1) for (let item = 0; item < 3000; item += 1) turns.inTime(item);
  turns.atOnce(2999);
  turns.cancel(2998);

  vi.advanceTimersByTime(1000);
  expect([taken.length, ...taken.slice(0, 2)]).toEqual([1001, 2999, 0]);
  vi.advanceTimersByTime(5000);
  expect([taken.length, new Set(taken).size, vi.getTimerCount()]).toEqual([2999, 2999, 0]);
});
