import { copyFileSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';

import { withDatabase } from '@/cli/database';
import { sqliteFile } from '@/server/db/sqlite';
import { copyToPostgres } from '@/server/operator/copyToPostgres';
import { saveLogo } from '@/server/teams/logos';

import { MATCHES, TEAMS } from './samples';
import { failsWith, openTerminal, spawnVolleyrank, testFolder, volleyrank } from '../support/command';
import { POSTGRES_URL } from '../support/database';
import { openWorld } from '../support/openWorld';

describe('backup', () => {
  test('a copy made under writes restores into a server that knows its people', async () => {
    const world = await openWorld({ postgres: false });
    const [host, guest] = [await world.team('한강'), await world.team('남산')];
    const folder = testFolder();
    const file = join(folder, 'night.sqlite');

    let written = 0;
    let exitCode;
    void spawnVolleyrank(world.env, 'backup', file).exited.then((code) => (exitCode = code));
    for (; exitCode === undefined; written += 1) {
      await world.record([host, guest]);
      await new Promise(setImmediate);
    }
    expect(exitCode).toBe(0);
    expect(readdirSync(folder)).toEqual(['night.sqlite']);
    expect(statSync(file).mode & 0o777).toBe(0o600);

    await world.stop();
    world.env.DATA_DIR = testFolder();
    copyFileSync(file, sqliteFile(world.env.DATA_DIR));
    await world.start();
    const { wins } = await host.manager.get(`/teams/${host.id}`);
    expect(wins).toBeGreaterThan(0);
    expect(wins).toBeLessThanOrEqual(written);
    expect((await volleyrank(world.env, 'verify')).code).toBe(0);
    await world.stop();
  });

  test('it overwrites nothing, and leaves PostgreSQL to pg_dump', async () => {
    const terminal = await openTerminal({ postgres: false });
    await terminal.import({ teams: TEAMS });
    const file = join(terminal.folder, 'taken');
    writeFileSync(file, 'precious');
    expect(await terminal.run('backup', file)).toEqual(failsWith('already exists'));
    expect(await terminal.run('backup', join(file, 'inside'))).toEqual(failsWith('Cannot back up to'));
    expect(readFileSync(file, 'utf8')).toBe('precious');
    expect(await volleyrank({ DATABASE_URL: 'postgres://unused' }, 'backup', file)).toEqual(
      failsWith('pg_dump'),
    );
  });
});

describe.skipIf(!POSTGRES_URL)('copy-to-postgres', () => {
  const everything = (env) =>
    withDatabase(env, async ({ db }) => {
      const tables = {};
      for (const { name } of await db.introspection.getTables())
        tables[name] = (await db.selectFrom(name).selectAll().execute())
          .map((row) => JSON.stringify(row))
          .sort();
      return tables;
    });

  async function sourceAndTarget() {
    const [source, target] = [
      await openTerminal({ postgres: false }),
      await openTerminal({ postgres: true }),
    ];
    await source.import({ teams: TEAMS, matches: MATCHES });
    return { source, target };
  }

  test('every row of every table arrives, and sessions go on working', async () => {
    const world = await openWorld({ postgres: false });
    const source = await openTerminal({ env: { ...world.env } });
    await source.import({ teams: TEAMS, matches: MATCHES });
    const [host, guest, curator] = [
      await world.team('남산'),
      await world.team('북악'),
      await world.curator(),
    ];
    const result = await world.entered(host, guest, undefined, { playerIds: [host.manager.id] });
    await guest.manager.post(`/results/${result.id}/confirm`, {}, { 'idempotency-key': 'once' });
    await world.write((tx) => saveLogo(tx, host.manager.id, host.id, Buffer.from([0, 255, 1])));
    await world.anonymous.post('/auth/code', { contact: 'new@example.com' });
    const day = '2026-12-01';
    const cup = await curator.post('/tournaments', {
      ...{ name: '겨울컵', organiser: '모임', venue: '체육관', provinceCode: '11', published: true },
      ...{ entryStart: day, entryEnd: day, eventStart: day, eventEnd: day },
    });
    await host.manager.put(`/tournaments/${cup.id}/follow`);
    await world.anonymous.call('POST', '/auth/verify', { contact: 'new@example.com', code: 'wrong' });
    await host.manager.patch(`/teams/${host.id}`, { name: '남산배구' });
    const reason = '기록 오류';
    await curator.post('/matches/m1/void', { reason });
    await curator.post('/reports', { teamId: guest.id, reason });
    await curator.put(`/users/${guest.manager.id}/block`, { reason });
    const ranking = await host.manager.get('/rankings');
    await world.stop();

    const target = await openTerminal({ postgres: true });
    expect((await source.run('copy-to-postgres', target.env.DATABASE_URL)).out).toContain(
      'Copied and verified',
    );
    const original = await everything(source.env);
    expect(Object.keys(original).filter((table) => original[table].length === 0)).toEqual([]);
    expect(await everything(target.env)).toEqual(original);

    world.env.DATABASE_URL = target.env.DATABASE_URL;
    await world.start();
    expect(await host.manager.get('/rankings')).toEqual(ranking);
    await world.stop();
    expect(await source.run('copy-to-postgres', target.env.DATABASE_URL)).toEqual(failsWith('not empty'));
  });

  test('the planner knows the new tables from the first request', async () => {
    const { source, target } = await sourceAndTarget();
    await source.run('copy-to-postgres', target.env.DATABASE_URL);
    const { rows } = await withDatabase(target.env, ({ db }) =>
      sql`select distinct tablename from pg_stats`.execute(db),
    );
    expect(rows.map((row) => row.tablename)).toEqual(expect.arrayContaining(['ledger', 'matches', 'teams']));
  });

  test('a league that does not verify is not copied', async () => {
    const { source, target } = await sourceAndTarget();
    await withDatabase(source.env, ({ db }) => db.updateTable('teams').set({ score: 1 }).execute());
    expect(await source.run('copy-to-postgres', target.env.DATABASE_URL)).toEqual(
      failsWith('does not verify'),
    );
    expect(await target.table()).toEqual([]);
  });

  test('a write during the copy stops it, since the copy would lack that write', async () => {
    const { source, target } = await sourceAndTarget();
    await withDatabase(source.env, async (server) => {
      let write;
      const writeOnce = () =>
        (write ??= server.write(async (tx) => tx.announce({ kind: 'teams', teamIds: [] })));
      const copying = withDatabase(source.env, (from) =>
        withDatabase(target.env, (to) => copyToPostgres(from, to, writeOnce)),
      );
      await expect(copying).rejects.toThrow('Stop the server first');
    });
    expect(await target.table()).toEqual([]);
  });
});
