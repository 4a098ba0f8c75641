import { describe, expect, it } from 'vitest';

import { analyse, periodStart } from '@/domain/insights';
import { toIso } from '@/domain/koreaTime';
import { scoreFromText } from '@/domain/matchScore';

const WIN = '25-20 25-20';
const LOSS = '20-25 20-25';
const COMEBACK = '20-25 25-20 15-10';
const COLLAPSE = '25-20 20-25 10-15';
const fifthSet = (score) => `25-20 20-25 25-20 20-25 ${score}`;

/** `lead` is how far the opponent's score was above the team's. */
const match = (sets, lead = 0, decidingSetPoints = 15) => ({
  ...scoreFromText(sets),
  decidingSetPoints,
  scoreBefore: 1000,
  opponentScoreBefore: 1000 + lead,
});
const thrice = (sets, lead?) => Array(3).fill(match(sets, lead));
const cueOf = (kind, matches) => analyse(matches).cues.find((cue) => cue.kind === kind);

describe('figures', () => {
  it('need three matches', () => {
    expect(analyse([match(WIN), match(WIN)])).toBeNull();
  });

  it('count matches, sets and points, and take an opponent within 50 points for similar', () => {
    expect(analyse([match(WIN, -51), match(COMEBACK, -50), match(WIN, 50), match(LOSS, 51)])).toMatchObject({
      wins: 3,
      losses: 1,
      winRate: 0.75,
      setsWon: 6,
      setsLost: 3,
      setDifference: 3,
      pointMarginPerSet: 15 / 9,
      pointMarginPerMatch: 15 / 4,
      tiers: {
        stronger: { wins: 0, losses: 1 },
        similar: { wins: 2, losses: 0 },
        weaker: { wins: 1, losses: 0 },
      },
    });
  });
});

describe('a match known only by its tally', () => {
  it('counts for wins and sets, and not for points', () => {
    expect(analyse([match(WIN), match('1-2'), match('3-1')])).toMatchObject({
      wins: 2,
      setsWon: 6,
      setsLost: 3,
      matchesWithPoints: 1,
      pointMarginPerSet: 5,
      pointMarginPerMatch: 10,
    });
    expect(analyse(thrice('2-0'))).toMatchObject({ pointMarginPerSet: null, pointMarginPerMatch: null });
  });

  it('tells of a deciding third set, and not of a first set or a close fifth', () => {
    expect(analyse(thrice('1-2')).cues).toEqual([
      { kind: 'thirdSet', isStrength: false, wins: 0, losses: 3 },
    ]);
    expect(analyse(thrice('2-3')).cues).toEqual([]);
  });
});

describe('cues', () => {
  it.each([
    [15, '15-12', '15-11'],
    [21, '21-17', '21-16'],
    [25, '25-20', '25-19'],
  ])('call a fifth set to %i close at %s and not at %s', (points, close, clear) => {
    const cueAt = (score) => cueOf('closeFifthSet', Array(3).fill(match(fifthSet(score), 0, points)));
    expect(cueAt(close)).toMatchObject({ wins: 3 });
    expect(cueAt(clear)).toBeUndefined();
  });

  it.each([
    ['closeFifthSet', thrice(fifthSet('15-12')), thrice(fifthSet('14-16'))],
    ['thirdSet', thrice(COMEBACK), thrice(COLLAPSE)],
    ['firstSet', thrice(COLLAPSE), thrice(COMEBACK)],
    ['fromBehind', thrice(COMEBACK), thrice(LOSS)],
    ['fromAhead', thrice(WIN), thrice(COLLAPSE)],
    ['vsStronger', thrice(WIN, 100), thrice(LOSS, 100)],
    ['vsWeaker', thrice(WIN, -100), thrice(LOSS, -100)],
  ])('tell %s as a strength or a weakness, with the count behind it', (kind, good, bad) => {
    expect(cueOf(kind, good)).toEqual({ kind, isStrength: true, wins: 3, losses: 0 });
    expect(cueOf(kind, bad)).toEqual({ kind, isStrength: false, wins: 0, losses: 3 });
  });

  it('need three matches of their own kind', () => {
    const losses = ['13-15', '12-15', '11-15'].map((score) => match(fifthSet(score)));
    expect(cueOf('closeFifthSet', [...losses, ...thrice(LOSS)])).toBeUndefined();
  });

  it('do not take the third set of a 3-0 for a decider', () => {
    expect(cueOf('thirdSet', thrice(`${WIN} 25-20`))).toBeUndefined();
  });

  it('speak at two in three, and not of an even record', () => {
    const deciders = [COMEBACK, COMEBACK, COLLAPSE].map((sets) => match(sets));
    expect(cueOf('thirdSet', deciders)).toMatchObject({ isStrength: true, wins: 2, losses: 1 });
    expect(cueOf('thirdSet', [...deciders, match(COLLAPSE)])).toBeUndefined();
  });
});

it('starts a period at Korean midnight, three or twelve months back', () => {
  const now = Date.parse('2026-05-31T01:00:00+09:00');
  expect(['3m', '12m', 'all'].map((period) => toIso(periodStart(period, now)))).toEqual([
    '2026-02-27T15:00:00.000Z',
    '2025-05-30T15:00:00.000Z',
    '1970-01-01T00:00:00.000Z',
  ]);
});
