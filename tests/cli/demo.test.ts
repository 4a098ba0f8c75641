import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, test } from 'vitest';

import { DAY, HOUR } from '@/domain/koreaTime';
import { checkSets, formatOf, setsFromText } from '@/domain/sets';
import { nameKey } from '@/domain/text';
import { IN_MEMORY, sqliteEngine, sqliteFile } from '@/server/db/sqlite';
import { buildDemo } from '@/server/demo/build';
import { generateLeague, MATCH_LENGTH } from '@/server/demo/league';
import { demoLeague, finalMerits, leadingClubs } from '@/server/demo/plot';
import { DEADLINE_JOBS } from '@/server/jobs/deadlines';
import { verifyLedger } from '@/server/record/verify';
import { NewTeam } from '@/types/teams';

import { apiClient } from '../support/client';
import { failsWith, spawnVolleyrank, testFolder, volleyrank } from '../support/command';

describe('the generator', () => {
  const options = { seed: 3, teams: 2000, results: 20_000, now: Date.parse('2026-09-01T03:00:00Z') };
  const { teams, matches } = generateLeague(options);
  const share = (items, isSo) => items.filter(isSo).length / items.length;

  test('a seed always gives the same league, and another seed another', () => {
    const small = { ...options, teams: 2, results: 50 };
    expect(generateLeague(small)).toEqual(generateLeague(small));
    expect(generateLeague({ ...small, seed: 4 })).not.toEqual(generateLeague(small));
  });

  test('its teams and results are ones that the app would accept', () => {
    expect(teams.filter((team) => !NewTeam.safeParse(team).success)).toEqual([]);
    expect(new Set(teams.map((team) => nameKey(team.name))).size).toBe(options.teams);
    expect(
      matches.filter(({ host, guest, sets }) => host === guest || checkSets(sets, formatOf(sets))),
    ).toEqual([]);
  });

  test('it plays a year up to now, where people live, mostly between neighbours', () => {
    const times = matches.map((match) => match.playedAt);
    expect(times).toEqual([...times].sort((a, b) => a - b));
    expect(options.now - times[0]).toBeGreaterThan(360 * DAY);
    expect(options.now - times.at(-1)).toSatisfy((age) => age >= MATCH_LENGTH && age < DAY);
    expect(share(teams, (team) => ['11', '28', '41'].includes(team.provinceCode))).toBeCloseTo(0.5, 1);
    expect(
      share(matches, ({ host, guest }) => teams[host].provinceCode === teams[guest].provinceCode),
    ).toBeGreaterThan(0.8);
  });
});

test("on any date, the captain's club is near the top, with a winning record and its rival within reach", () => {
  // The season depends on the weekday and on how many of the day's matches are over.
  for (let hour = 0; hour < 7 * 24; hour += 5) {
    const league = demoLeague(2025, Date.parse('2026-09-01T00:00:00Z') + hour * HOUR);
    const merits = finalMerits(league);
    const [captain, rival, ...others] = leadingClubs(league).map((index) => merits[index]);
    expect(others.filter((club) => club.score > captain.score).length).toBeLessThanOrEqual(3);
    expect(others.length).toBeGreaterThan(10);
    expect(captain.score).toBeGreaterThan(1030);
    expect(rival.score - captain.score).toSatisfy((gap) => gap >= 0 && gap <= 20);
  }
});

test.each(['2026-09-05T00:01:00+09:00', '2026-09-06T23:59:00+09:00'])(
  'a demo made at %s is sound, with nothing overdue',
  async (time) => {
    const database = await buildDemo(sqliteEngine(IN_MEMORY), Date.parse(time));
    expect(await verifyLedger(database.db)).toMatchObject({ matches: 4800, differences: [] });
    const rows = await database.db
      .selectFrom('ledger')
      .select('confirmedAt')
      .orderBy('matchNumber')
      .execute();
    const times = [...rows.map((row) => Date.parse(row.confirmedAt)), Date.parse(time)];
    expect(times).toEqual([...times].sort((a, b) => a - b));
    for (const job of DEADLINE_JOBS) expect(await job.isDue(database.reader()), job.name).toBe(false);
    await database.close();
  },
);

async function startDemo(env, ...args) {
  const demo = spawnVolleyrank({ ...env, PORT: '0' }, 'demo', ...args);
  const url = await demo.printed(/VolleyRank is serving at (\S+)[^]*curator@example.com/);
  const nobody = apiClient(() => url);
  async function signIn(contact) {
    await nobody.post('/auth/code', { contact });
    const code = await demo.printed(new RegExp(`code for ${contact}: (\\d{6})`));
    const { token, user } = await nobody.post('/auth/verify', { contact, code });
    return { ...apiClient(() => url, token), user, teamId: user.memberships[0]?.teamId };
  }
  return { ...demo, signIn };
}

test('a newcomer can try the whole loop alone, whatever the real settings are', async () => {
  const [DATA_DIR, dir] = [testFolder(), testFolder()];
  const nowhere = join(DATA_DIR, 'no-socket');
  const real = {
    DATA_DIR,
    DATABASE_URL: `postgres:///real?host=${nowhere}`,
    SMTP_URL: 'not a URL',
    NODE_ENV: 'production',
  };
  const demo = await startDemo(real, '--dir', dir);
  const captain = await demo.signIn('captain@example.com');
  const rival = await demo.signIn('rival@example.com');
  const curator = await demo.signIn('curator@example.com');

  const { rows } = await captain.get('/rankings');
  expect(rows).toHaveLength(320);
  expect(rows.some((row) => row.rank === null)).toBe(true);
  expect(rows.some((row) => row.rank !== null && row.trend === null)).toBe(true);
  expect(new Set(rows.map((row) => row.division))).toEqual(new Set(['men', 'women', 'mixed', null]));
  expect(rows.filter((row) => row.dormant)).toHaveLength(4);
  const team = await captain.get(`/teams/${captain.teamId}`);
  expect(team.roster.length).toBeGreaterThanOrEqual(6);
  expect(team.joinRequests).toHaveLength(1);
  expect(team.divisionRanks.provinceRank).toSatisfy((rank) => rank >= 2 && rank <= 5);

  const unread = (await captain.get('/notifications')).items.filter((alert) => !alert.read);
  expect(unread.length).toBeLessThan(9);

  const { items: offers } = await captain.get(`/teams/${captain.teamId}/offers`);
  const awaiting = (step) => offers.find((offer) => offer.awaits === step);
  await captain.post(`/offers/${awaiting('book').id}/book`, { teamId: captain.teamId });
  await captain.post(`/results/${awaiting('answerResult').result.id}/confirm`, {});
  const climbed = await captain.get(`/teams/${captain.teamId}`);
  expect(climbed.divisionRanks.provinceRank).toBeLessThan(team.divisionRanks.provinceRank);
  const sets = setsFromText('21-15 21-15');
  const result = await captain.post(`/offers/${awaiting('enterResult').id}/result`, {
    teamId: captain.teamId,
    sets,
  });
  await rival.post(`/results/${result.id}/confirm`, {});
  expect((await captain.get(`/teams/${captain.teamId}`)).wins).toBe(team.wins + 2);

  const kinds = (await curator.get('/reports')).items.map(({ kind }) => kind);
  expect(new Set(kinds)).toEqual(new Set(['dispute', 'narrow', 'report']));
  expect(kinds.length).toBeLessThan(7);
  const [dispute] = (await curator.get('/disputes')).items;
  await curator.post(`/results/${dispute.result.id}/review`, { decision: 'void' });
  const { items: tournaments } = await curator.get('/tournaments?from=2000-01-01');
  expect(new Set(tournaments.map(({ status }) => status)).size).toBe(3);
  expect(tournaments.filter(({ published }) => !published)).toHaveLength(1);
  expect(await demo.stop()).toBe(0);
  expect(readdirSync(DATA_DIR)).toEqual([]);

  const replayed = async (...args) => {
    await (await startDemo(real, '--dir', dir, ...args)).stop();
    return (await volleyrank({ DATA_DIR: dir }, 'verify')).out;
  };
  expect(await replayed()).toContain('4,802 matches');
  expect(await replayed('--fresh')).toContain('4,800 matches');
}, 180_000);

test('the demo stays out of a folder that is, or may be, real', async () => {
  const [DATA_DIR, other] = [testFolder(), testFolder()];
  writeFileSync(sqliteFile(other), 'a real league');
  for (const dir of [DATA_DIR, other])
    expect(await volleyrank({ DATA_DIR }, 'demo', '--fresh', '--dir', dir)).toEqual(
      failsWith('is for real data'),
    );
  expect(readdirSync(DATA_DIR)).toEqual([]);
  expect(readFileSync(sqliteFile(other), 'utf8')).toBe('a real league');
});
