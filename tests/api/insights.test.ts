import { existsSync, readFileSync } from 'node:fs';

import Papa from 'papaparse';
import { expect, it } from 'vitest';

import { DAY, startOfDay, toIso } from '@/domain/koreaTime';

import { openWorld } from '../support/openWorld';
import { twoTeams } from '../support/scenes';
import { SWEEP } from '../support/world';

/** Real results that may not be kept in this repository. */
const V_LEAGUE = new URL('../../../shared/data/vleague-matches.csv', import.meta.url);

const report = (team, period = 'all') => team.manager.get(`/teams/${team.id}/insights?period=${period}`);

it('acceptance check 7: two confirmed matches are not enough, even with a third waiting', async () => {
  const { world, host, guest } = await twoTeams();
  await world.record([host, guest], [guest, host]);
  world.skip(DAY);
  const third = await world.entered(host, guest);
  expect(await report(host)).toEqual({ enough: false, matches: 2 });

  await guest.manager.post(`/results/${third.id}/confirm`);
  expect(await report(host)).toMatchObject({ enough: true, wins: 2, losses: 1 });
});

it('applies the three-match minimum to the chosen period', async () => {
  const { world, host, guest } = await twoTeams({ at: '2026-09-01T12:00:00+09:00' });
  const edges = ['2025-09-01', '2026-06-01'].flatMap((day) => [startOfDay(day) - 1, startOfDay(day)]);
  await world.record(...edges.map((time) => [host, guest, SWEEP, time]));

  expect(await report(host, '3m')).toEqual({ enough: false, matches: 1 });
  expect(await report(host, '12m')).toMatchObject({ enough: true, matches: 3 });
  expect(await report(host, 'all')).toMatchObject({ enough: true, matches: 4 });
});

it("reports from the team's own side, with its cues and its score over time", async () => {
  const { world, host, guest } = await twoTeams();
  const times = [3, 2, 1].map((days) => world.now() - days * DAY);
  await world.record(...times.map((time) => [host, guest, '25-20 20-25 25-20 20-25 15-13', time]));

  const { cues, scores, ...figures } = await report(guest);
  expect(figures).toMatchObject({ winRate: 0, setsWon: 6, setsLost: 9, pointMarginPerMatch: -2 });
  expect(cues).toContainEqual({ kind: 'closeFifthSet', isStrength: false, wins: 0, losses: 3 });
  expect(scores.map(({ score }) => score)).toEqual([1000, 983, 968, 954]);
  expect(scores.map(({ at }) => at)).toEqual([times[0], ...times].map(toIso));
});

it.skipIf(!existsSync(V_LEAGUE))(
  'gives a V-League team the figures that a separate program worked out',
  async () => {
    const world = await openWorld({ at: '2026-04-20T12:00:00+09:00' });
    const { data } = Papa.parse(readFileSync(V_LEAGUE, 'utf8'), { header: true, skipEmptyLines: true });
    const jumbos = await world.team('대한항공 점보스');
    const others = await world.bareTeams(
      [...new Set(data.map((row) => row.host))].filter((name) => name !== jumbos.name),
    );
    const named = (name) => [jumbos, ...others].find((team) => team.name === name);
    await world.record(
      ...data.map((row) => [named(row.host), named(row.guest), row.sets, startOfDay(row.date)]),
    );

    const record = (wins, losses) => ({ wins, losses });
    for (const [period, matches, wins, setsWon, setsLost, margin, startScore, stronger, similar, weaker] of [
      ['all', 83, 49, 184, 144, 302, 1000, record(10, 10), record(8, 9), record(31, 15)],
      ['12m', 41, 26, 90, 66, 151, 1044, record(6, 3), record(4, 3), record(16, 9)],
      ['3m', 19, 11, 39, 33, 38, 1078, record(4, 2), record(1, 2), record(6, 4)],
    ]) {
      const { scores, ...figures } = await report(jumbos, period);
      expect(figures).toMatchObject({
        ...{ matches, winRate: wins / matches, setsWon, setsLost, pointMarginPerMatch: margin / matches },
        tiers: { stronger, similar, weaker },
      });
      expect([scores[0].score, scores.at(-1).score]).toEqual([startScore, 1095]);
    }
  },
);
