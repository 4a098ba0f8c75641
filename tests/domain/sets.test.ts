import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { checkSets, formatOf, setsFromText, setsToText, swapSides } from '@/domain/sets';

import { anyMatch } from '../support/arbitraries';

const check = (text, format) => checkSets(setsFromText(text), format);

it.each([
  ['bo3', '25-0 25-23'],
  ['bo3', '26-24 24-26 15-13'],
  ['bo3', '25-20 20-25 25-27'],
  ['bo5', '25-20 20-25 25-20 20-25 16-14'],
  ['bo5', '97-99 0-25 0-25'],
])('accepts a %s of %s', (format, text) => {
  expect(check(text, format)).toBeNull();
});

it.each([
  ['bo3', '25-24 25-20', 'set_margin', 0],
  ['bo3', '25-20 25-25', 'set_margin', 1],
  ['bo3', '25-20 20-25 15-14', 'set_margin', 2],
  ['bo3', '27-24 25-20', 'set_overrun', 0],
  ['bo3', '25-20 20-25 25-20', 'set_overrun', 2],
  ['bo3', '21-15 21-15', 'set_unfinished', 0],
  ['bo5', '25-20 20-25 15-10 25-20', 'set_unfinished', 2],
  ['bo3', '100-98 25-20', 'set_points', 0],
  ['bo3', '25-20 25-1.5', 'set_points', 1],
  ['bo3', '25-20 25-20 15-10', 'set_extra', 2],
  ['bo3', '25-20 20-25', 'match_unfinished', 2],
  ['bo5', '25-20 25-20', 'match_unfinished', 2],
])('refuses a %s of %s as %s, at set index %i', (format, text, code, setIndex) => {
  expect(check(text, format)).toMatchObject({ code, setIndex });
});

it('refuses no sets at all, and negative points', () => {
  expect(checkSets([], 'bo3')).toMatchObject({ code: 'match_unfinished', setIndex: 0 });
  expect(checkSets([{ host: 25, guest: -1 }], 'bo3')).toMatchObject({ code: 'set_points' });
});

describe('any whole match', () => {
  const forAll = (test) => fc.assert(fc.property(anyMatch, test));

  it('is accepted from either side of the net, and shows its format', () =>
    forAll(({ sets, format }) => {
      expect([checkSets(sets, format), checkSets(swapSides(sets), format)]).toEqual([null, null]);
      expect(formatOf(sets)).toBe(format);
    }));

  it('is refused with a set fewer or a set more', () =>
    forAll(({ sets, format }) => {
      expect(checkSets(sets.slice(0, -1), format).code).toBe('match_unfinished');
      expect(checkSets([...sets, sets[0]], format).code).toBe('set_extra');
    }));

  it('survives being stored as text', () =>
    forAll(({ sets }) => {
      expect(setsFromText(setsToText(sets))).toEqual(sets);
    }));
});
