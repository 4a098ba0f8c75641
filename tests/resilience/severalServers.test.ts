import { expect, it, onTestFinished, vi } from 'vitest';

import { DAY, HOUR } from '@/domain/koreaTime';
import { CLOSE } from '@/domain/liveProtocol';
import { engineFor, Database } from '@/server/db/database';

import { FROM_SOURCE, spawnServer } from './support/serverProcess';
import { scratchDatabase } from '../support/database';
import { openWorld, refused } from '../support/openWorld';

/** How long it really takes is measured by the fault run, on a machine that is doing nothing else. */
const SOON = { timeout: 10_000 };

const startTogether = (count, env) =>
  Promise.all(Array.from({ length: count }, () => spawnServer(FROM_SOURCE, env).ready));

it('migrates an empty database once when servers start together', async () => {
  const scratch = await scratchDatabase();
  onTestFinished(scratch.remove);

  for (const server of await startTogether(3, scratch.env)) {
    expect(await server.as().get('/health')).toEqual({ status: 'ok' });
    expect(server.output).not.toMatch(/Error/);
  }
  const database = await Database.open(engineFor(scratch.env));
  onTestFinished(() => database.close());
  expect(await database.db.selectFrom('schemaVersion').selectAll().execute()).toHaveLength(1);
});

it('does overdue work once when servers start together', async () => {
  const world = await openWorld({ at: null });
  const [host, guest] = [await world.team('가람'), await world.team('나래')];
  world.skip(-10 * DAY);
  for (let match = 0; match < 22; match += 1) await world.entered(host, guest);
  await world.stop();

  const servers = await startTogether(2, world.env);

  const tables = await Promise.all(servers.map((server) => server.as(host.manager).get('/rankings')));
  expect(tables[0].rows.map((row) => [row.name, row.matchesPlayed])).toEqual([
    ['가람', 22],
    ['나래', 22],
  ]);
  expect(tables[1]).toEqual(tables[0]);
  const { items } = await servers[0].as(host.manager).get('/notifications');
  expect(items.filter((alert) => alert.kind === 'resultConfirmed')).toHaveLength(22);
  expect(servers.map((server) => server.output).join()).not.toMatch(/Error/);
});

it('shares bookings, results and sign-outs between two processes', async () => {
  const world = await openWorld({ at: null });
  const [host, ...rivals] = await Promise.all(
    ['가람', '나래', '다온', '라온', '마루'].map((name) => world.team(name)),
  );
  const [guest, watcher] = rivals;
  world.skip(-3 * HOUR);
  const result = await world.entered(host, guest);
  const other = await spawnServer(FROM_SOURCE, world.env).ready;

  for (let round = 1; round <= 10; round += 1) {
    const { id } = await world.offer(host, { startAt: new Date(world.now() + round * DAY) });
    const replies = await Promise.all(
      rivals.map((team, index) =>
        (index % 2 ? other.as(team.manager) : team.manager).call('POST', `/offers/${id}/book`, {
          teamId: team.id,
        }),
      ),
    );
    expect(replies.filter((reply) => reply.status !== 200)).toMatchObject(
      Array(3).fill(refused(409, 'already_booked')),
    );
  }

  const elsewhere = other.as(watcher.manager);
  const { messages, closed } = await elsewhere.socket();
  const confirmations = await Promise.all(
    [guest.manager, other.as(guest.manager)].map((manager) =>
      manager.call('POST', `/results/${result.id}/confirm`),
    ),
  );
  expect(confirmations.map((reply) => reply.status).sort()).toEqual([200, 409]);

  await world.record([watcher, rivals[2]]);
  const table = await host.manager.get('/rankings');
  expect(table.rows.map((row) => row.score)).toEqual([1020, 1020, 980, 980, 1000]);
  await vi.waitFor(
    () =>
      expect(messages).toContainEqual(expect.objectContaining({ type: 'version', version: table.version })),
    SOON,
  );
  expect(await elsewhere.get('/rankings')).toEqual(table);

  await watcher.manager.post('/auth/sign-out');
  expect(await closed).toBe(CLOSE.signedOut);
  expect(await elsewhere.call('GET', '/rankings')).toMatchObject(refused(401, 'signed_out'));
});
