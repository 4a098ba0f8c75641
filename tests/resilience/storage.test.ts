import { statSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { CLOSE } from '@/domain/liveProtocol';
import { lastChange } from '@/server/db/changes';
import { engineFor, Database } from '@/server/db/database';
import { sqliteFile } from '@/server/db/sqlite';
import { SetupError } from '@/server/refusal';
import { storeLogo } from '@/server/teams/logos';
import { insertTeams } from '@/server/teams/teams';

import { openWorld, refused } from '../support/openWorld';
import { GANGNAM, regionOf } from '../support/world';

/** A connection of its own, which the database treats as it would another process. */
async function secondDatabase(world) {
  const database = await Database.open(engineFor(world.env), world.now);
  onTestFinished(() => database.close());
  return database;
}

function latch() {
  let open;
  const opened = new Promise((resolve) => (open = resolve));
  return { open, opened };
}

const names = async (person) => (await person.get('/rankings')).rows.map((row) => row.name);

describe('a write', () => {
  it('gets 503 while another process holds the lock, as reads and a starting server go on', async () => {
    const world = await openWorld();
    const { id, manager } = await world.team('가람');
    const [holding, release] = [latch(), latch()];
    const longWrite = (await secondDatabase(world)).write(async (tx) => {
      await insertTeams(tx, [{ name: '나래', ...regionOf(GANGNAM) }], null);
      holding.open();
      await release.opened;
    });
    onTestFinished(release.open);
    await holding.opened;

    let isWaiting = true;
    const edit = manager.call('PATCH', `/teams/${id}`, { name: '다온' }).finally(() => (isWaiting = false));
    expect(await manager.get(`/teams/${id}`)).toMatchObject({ name: '가람' });
    expect(await names(manager)).toEqual(['가람']);
    expect(isWaiting).toBe(true);
    expect(await edit).toMatchObject(refused(503, 'busy'));
    expect((await edit).headers.get('retry-after')).toBe('5');
    await world.stop();
    await world.start();

    release.open();
    await longWrite;
    await manager.patch(`/teams/${id}`, { name: '다온' });
    expect(await names(manager)).toEqual(['나래', '다온']);
  });

  it("is copied from SQLite's log into its file by another thread, when it is long and large", async () => {
    const world = await openWorld({ postgres: false });
    const { id } = await world.team('가람');
    const image = Buffer.alloc(8 * 1024 * 1024, 1);
    const onThread = vi.fn();
    process.once('worker', onThread);

    await world.write(async (tx) => {
      await storeLogo(tx, id, image);
      await sleep(150);
    });

    expect(onThread).toHaveBeenCalled();
    expect(statSync(sqliteFile(world.env.DATA_DIR)).size).toBeGreaterThan(image.length);
  });

  it('leaves neither rows nor changes behind when it fails', async () => {
    const world = await openWorld();
    const before = await lastChange(world.db());

    const failing = world.write(async (tx) => {
      await insertTeams(tx, [{ name: '가람', ...regionOf(GANGNAM) }], null);
      throw new Error('Halfway');
    });

    await expect(failing).rejects.toThrow('Halfway');
    expect(await lastChange(world.db())).toEqual(before);
    expect(await world.db().selectFrom('teams').selectAll().execute()).toEqual([]);
  });

  it('may announce more changes than one statement can hold', async () => {
    const world = await openWorld();
    const heard = vi.fn();
    world.server.core.on('stale', heard);

    await world.write(async (tx) => {
      for (let count = 0; count < 17_000; count += 1) tx.announce({ kind: 'stale', topics: ['board'] });
    });

    expect(heard).toHaveBeenCalledTimes(17_000);
  });
});

describe('a server', () => {
  it('reloads its table, sessions and sockets when the changes it missed have been pruned', async () => {
    const world = await openWorld();
    const [stays, leaves] = [await world.person(), await world.person()];
    const { closed } = await stays.socket();
    expect(await names(leaves)).toEqual([]);

    // One commit, so that the server sees what it would after a day cut off: the rows, but not their changes.
    await (
      await secondDatabase(world)
    ).write(async (tx) => {
      const { seq, at } = await lastChange(tx.db);
      await insertTeams({ ...tx, announce: () => undefined }, [{ name: '가람', ...regionOf(GANGNAM) }], null);
      await tx.db.deleteFrom('sessions').where('userId', '=', leaves.id).execute();
      const body = JSON.stringify({ kind: 'teams', teamIds: [] });
      await tx.db
        .insertInto('changes')
        .values({ seq: seq + 3, kind: 'teams', body, at })
        .execute();
    });

    expect(await closed).toBe(CLOSE.tryAgain);
    expect(await names(stays)).toEqual(['가람']);
    expect(await leaves.call('GET', '/rankings')).toMatchObject(refused(401, 'signed_out'));
    await world.team('나래');
    expect(await names(stays)).toEqual(['가람', '나래']);
  });

  it('stops quietly in the middle of a write, and keeps it', async () => {
    const world = await openWorld();
    const { core } = world.server;
    const writing = core.writeAndCatchUp(async (tx) => {
      await sleep(100);
      await insertTeams(tx, [{ name: '가람', ...regionOf(GANGNAM) }], null);
    });

    await world.stop();
    await writing;

    await world.start();
    expect(await names(await world.person())).toEqual(['가람']);
  });

  it('refuses a database from a newer release, and leaves it as it is', async () => {
    const world = await openWorld();
    const database = await secondDatabase(world);
    await world.stop();
    await database.write(({ db }) => db.updateTable('schemaVersion').set({ version: 99 }).execute());

    const error = await world.start().catch((thrown) => thrown);

    expect(error).toBeInstanceOf(SetupError);
    expect(error.message).toMatch(/newer release \(format 99;.*Upgrade volleyrank/);
    expect(await database.db.selectFrom('schemaVersion').selectAll().execute()).toEqual([{ version: 99 }]);
  });
});
