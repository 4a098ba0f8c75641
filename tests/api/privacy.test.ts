import { expect, it } from 'vitest';

import { DAY } from '@/domain/koreaTime';

import { openWorld } from '../support/openWorld';

const count = async (world, table) => (await world.db().selectFrom(table).selectAll().execute()).length;

it('ties to a person only the tables that the privacy page accounts for', async () => {
  const world = await openWorld();
  const tables = await world.db().introspection.getTables();
  const personal = tables.filter(({ columns }) =>
    columns.some(({ name }) => /contact|userId|actorId|reporterId|(created|updated)By/i.test(name)),
  );

  // A new table here needs a line in lib/i18n/privacy.ts.
  expect(personal.map(({ name }) => name).sort()).toEqual([
    ...['alerts', 'appearances', 'auditLog', 'codeRequests', 'dailyCounts', 'follows', 'heldContacts'],
    ...['idempotencyKeys', 'memberships', 'offers', 'results', 'reviewItems', 'sessions', 'teams'],
    ...['tournaments', 'users', 'wrongTries'],
  ]);
});

it("keeps a reported manager's hash for 90 days after the account goes, and a closed report for a year", async () => {
  const world = await openWorld();
  const [curator, team] = [await world.curator(), await world.team('가람')];
  const report = await curator.post('/reports', { teamId: team.id, reason: '허위 기록' });
  await team.manager.delete(`/teams/${team.id}`);
  await team.manager.delete('/me');
  await curator.post(`/reports/${report.id}/dismiss`);

  const keptAfter = async (ms) => {
    await world.pass(ms);
    return [await count(world, 'heldContacts'), await count(world, 'reviewItems')];
  };
  expect(await keptAfter(90 * DAY)).toEqual([1, 1]);
  expect(await keptAfter(1)).toEqual([0, 1]);
  expect(await keptAfter(275 * DAY)).toEqual([0, 0]);
});
