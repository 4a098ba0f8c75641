import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { decimalsThatAddUp, expectedChance, isProvisional, NO_TOTALS, playMatch, rate } from '@/domain/elo';
import { scoreFromText, scoreOfSets, TALLIES } from '@/domain/matchScore';
import { signed } from '@/domain/numbers';
import { setsFromText, swapSides } from '@/domain/sets';

import { anyMatch } from '../support/arbitraries';

const SWEEP = setsFromText('25-20 25-20');

const team = (score, matchesPlayed = 0) => ({ ...NO_TOTALS, score, matchesPlayed });
const anyTeam = fc.tuple(fc.integer({ min: -500, max: 3000 }), fc.nat(30)).map((pair) => team(...pair));

function changes(host, guest, sets = SWEEP) {
  const outcomes = playMatch(host, guest, scoreOfSets(sets));
  return [outcomes.host.change, outcomes.guest.change];
}

describe('exact changes', () => {
  it('acceptance check 2: a 2-0 between new teams makes them 1000+16+4 = 1020 and 980', () => {
    const { host, guest } = playMatch(NO_TOTALS, NO_TOTALS, scoreOfSets(SWEEP));
    expect(host).toMatchObject({ expected: 0.5, k: 32, resultPoints: 16, setBonus: 4 });
    expect([host.after.score, guest.after.score]).toEqual([1020, 980]);
  });

  it.each([
    [2, 0, 20],
    [2, 1, 17],
    [3, 0, 20],
    [3, 1, 18],
    [3, 2, 17],
  ])('pays a %i-%i between new teams %i', (won, lost, change) => {
    expect(rate(NO_TOTALS, 1000, { setsWon: won, setsLost: lost }).change).toBe(change);
    expect(rate(NO_TOTALS, 1000, { setsWon: lost, setsLost: won }).change).toBe(-change);
  });

  it('pays the favourite less than the underdog', () => {
    expect(changes(team(1020, 1), team(980, 1))).toEqual([18, -18]);
    expect(changes(team(980, 1), team(1020, 1))).toEqual([22, -22]);
  });

  it('makes a lead of 400 odds of ten to one', () => {
    expect(expectedChance(1400, 1000)).toBeCloseTo(10 / 11, 12);
  });

  it("moves to K = 20 at a team's own 11th match, so the two changes need not cancel", () => {
    expect(changes(team(1000, 9), team(1000, 10))).toEqual([20, -14]);
    expect([0, 1, 9, 10].map(isProvisional)).toEqual([false, true, true, false]);
  });

  it('rounds halves away from zero', () => {
    // No real match lands on a half exactly. Sets of 9-7 would: 16 + 4·2/16 = 16.5.
    expect(rate(NO_TOTALS, 1000, { setsWon: 9, setsLost: 7 }).change).toBe(17);
    expect(rate(NO_TOTALS, 1000, { setsWon: 7, setsLost: 9 }).change).toBe(-17);
  });

  it('rounds the sum once, and not each term', () => {
    // 32·(1 − 0.52158) = 15.31 and the bonus is 1.33: 16.64 together, but 15 + 1 apart.
    expect(rate(team(1015), 1000, { setsWon: 2, setsLost: 1 }).change).toBe(17);
  });

  it("adds the match to each side's totals", () => {
    const { host, guest } = playMatch(NO_TOTALS, NO_TOTALS, scoreFromText('25-20 23-25 13-15'));
    expect(host.after).toEqual({
      ...{ score: 983, matchesPlayed: 1, wins: 0, losses: 1 },
      ...{ setsWon: 1, setsLost: 2, pointsFor: 61, pointsAgainst: 60 },
    });
    expect(guest.after).toMatchObject({ score: 1017, wins: 1, setsWon: 2, pointsFor: 60 });
  });
});

describe('for any two teams and any match', () => {
  const forAll = (check) => fc.assert(fc.property(anyTeam, anyTeam, anyMatch, check));

  it('the winner never loses points, and the loser never gains', () =>
    forAll((host, guest, { sets, hostWins }) => {
      const [hostChange, guestChange] = changes(host, guest, sets);
      expect(hostWins ? hostChange : guestChange).toBeGreaterThan(0);
      expect(hostWins ? guestChange : hostChange).toBeLessThan(0);
    }));

  it('it makes no difference who hosts', () =>
    forAll((host, guest, { sets }) => {
      expect(playMatch(guest, host, scoreOfSets(swapSides(sets))).guest).toEqual(
        playMatch(host, guest, scoreOfSets(sets)).host,
      );
    }));

  it('the changes cancel when both have the same K', () =>
    forAll((host, guest, { sets }) => {
      const [hostChange, guestChange] = changes(host, team(guest.score, host.matchesPlayed), sets);
      expect(hostChange).toBe(-guestChange);
    }));

  it('a sweep pays at least 4', () =>
    forAll((host, guest) => {
      expect(changes(host, guest)[0]).toBeGreaterThanOrEqual(4);
    }));
});

it('prints two terms that round to the change, for every gap, K and tally', () => {
  const misprinted = [];
  for (let gap = -800; gap <= 800; gap += 1) {
    for (const { host: setsWon, guest: setsLost } of TALLIES) {
      for (const matchesPlayed of [0, 10]) {
        const rating = rate(team(1000, matchesPlayed), 1000 + gap, { setsWon, setsLost });
        const printed = (term) => Number(signed(term, decimalsThatAddUp(rating)).replace('−', '-'));
        const sum = Number((printed(rating.resultPoints) + printed(rating.setBonus)).toFixed(9));
        if (Math.sign(sum) * Math.round(Math.abs(sum)) !== rating.change) misprinted.push(rating);
      }
    }
  }
  expect(misprinted).toEqual([]);
  expect(decimalsThatAddUp({ resultPoints: 16, setBonus: 4, change: 20 })).toBe(1);
  expect(decimalsThatAddUp({ resultPoints: 15.46, setBonus: 4, change: 19 })).toBe(2);
});
