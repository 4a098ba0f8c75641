import { expect, it } from 'vitest';

import { checkScore, countScore, scoreFromText, scoreToText, swapScore } from '@/domain/matchScore';
import { isSameResult } from '@/domain/record';
import { checkSetRule, checkSets, findSetRule, setsFromText } from '@/domain/sets';

it.each([
  ['25-20 20-25 15-13', 25, 15],
  ['25-20 20-25 25-10', 25, 25],
  ['21-19 15-21 15-9', 21, 15],
  ['21-19 15-21 21-9', 21, 21],
  ['22-20 21-3', 21, 15],
  ['15-10 17-15', 15, 15],
])('finds that %s was played to %i and %i', (text, setPoints, decidingSetPoints) => {
  expect(findSetRule(setsFromText(text))).toEqual({ setPoints, decidingSetPoints });
  expect(checkScore(scoreFromText(text))).toBeNull();
});

it.each([
  ['21-15 25-20', 'set_unfinished'],
  ['21-20 21-15', 'set_margin'],
  ['21-15', 'match_unfinished'],
  ['2-2', 'set_unfinished'],
])('refuses %s, which fits no rule, as %s', (text, code) => {
  expect(checkScore(scoreFromText(text))?.code).toBe(code);
});

it('holds a result to the rule that was stated, and knows only five rules', () => {
  const to21 = { setPoints: 21, decidingSetPoints: 15 };
  expect(checkSets(setsFromText('21-15 21-19'), 'bo3', to21)).toBeNull();
  expect(checkSets(setsFromText('21-15 21-19'), 'bo3')?.code).toBe('set_unfinished');
  expect(checkSets(setsFromText('25-20 25-20'), 'bo3', to21)?.code).toBe('set_overrun');
  expect(checkSetRule({ setPoints: 21, decidingSetPoints: 25 })?.code).toBe('set_rule');
});

it('counts a tally for sets, and not for points', () => {
  const score = swapScore(scoreFromText('1-3'));
  expect(scoreToText(score)).toBe('3-1');
  expect(countScore(score)).toEqual({ setsWon: 3, setsLost: 1, pointsFor: 0, pointsAgainst: 0 });
});

it.each([
  ['b a 20-25 18-25', true],
  ['a b 2-0', true],
  ['b a 0-2', true],
  ['a b 2-1', false],
  ['a b 25-18 25-20', false],
  ['b a 25-20 25-18', false],
  ['a c 25-20 25-18', false],
])('takes %s for the same result as a b 25-20 25-18: %s', (text, isSame) => {
  const resultOf = (line) => ({ hostTeamId: line[0], guestTeamId: line[2], sets: line.slice(4) });
  expect(isSameResult(resultOf(text), resultOf('a b 25-20 25-18'))).toBe(isSame);
});
