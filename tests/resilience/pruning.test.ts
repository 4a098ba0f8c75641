import { expect, it } from 'vitest';

import { DAY, HOUR } from '@/domain/koreaTime';
import { inboxOf } from '@/server/alerts/inbox';

import { openWorld } from '../support/openWorld';

const count = async (world, table) => (await world.db().selectFrom(table).selectAll().execute()).length;

/** How many rows the table has at the last moment of `age`, and a millisecond later. */
async function countsAround(world, table, age) {
  await world.pass(age);
  const before = await count(world, table);
  await world.pass(1);
  return [before, await count(world, table)];
}

it.each([
  ['codeRequests', DAY],
  ['wrongTries', HOUR],
  ['sessions', 90 * DAY],
  ['idempotencyKeys', 90 * DAY],
])('drops %s when their time is up, and not before', async (table, age) => {
  const world = await openWorld();
  await world.anonymous.post('/auth/code', { contact: 'someone@example.com' });
  await world.anonymous.call('POST', '/auth/verify', { contact: 'someone@example.com', code: 'wrong' });
  await (await world.person()).patch('/me', {}, { 'idempotency-key': 'one' });

  expect(await countsAround(world, table, age)).toEqual([1, 0]);
});

it('keeps a session that is in use', async () => {
  const world = await openWorld();
  const person = await world.person();

  for (let visit = 0; visit < 3; visit += 1) {
    await world.pass(89 * DAY);
    await person.patch('/me', {});
  }

  expect(await count(world, 'sessions')).toBe(1);
});

it('drops alerts after 90 days, and ids go on rising', async () => {
  const world = await openWorld();
  const { id } = await world.person();
  const alert = { kind: 'joinApproved', subject: '가람', targetId: 'team', deadline: null };
  const notify = () => world.write((tx) => inboxOf(tx, [id]).notify(alert));
  for (let alerts = 0; alerts < 3; alerts += 1) await notify();

  const ids = async () => (await world.db().selectFrom('alerts').select('id').execute()).map((row) => row.id);
  const earlier = await ids();

  expect(await countsAround(world, 'alerts', 90 * DAY)).toEqual([3, 0]);
  await notify();
  expect((await ids())[0]).toBeGreaterThan(Math.max(...earlier));
});

it("drops changes after a day and the table's after 30, and the version survives a restart", async () => {
  const world = await openWorld();
  const { manager } = await world.team('가람');
  await world.write(async (tx) => {
    for (let changes = 0; changes < 1200; changes += 1) tx.announce({ kind: 'stale', topics: ['board'] });
  });
  const kept = async (kind) =>
    (await world.db().selectFrom('changes').select('seq').where('kind', '=', kind).execute()).length;
  await world.team('다온');
  await world.pass(DAY);
  expect(await kept('stale')).toBeGreaterThan(1200);
  await world.pass(1);
  expect([await kept('stale'), await kept('teams')]).toEqual([1, 2]);
  await world.pass(29 * DAY);
  expect(await kept('teams')).toBe(1);

  const { version } = await manager.get('/rankings');
  await world.stop();
  await world.start();
  expect(await manager.get('/rankings')).toMatchObject({ version });
  await world.team('나래');
  expect((await manager.get('/rankings')).version).toBeGreaterThan(version);
});
