import { expect, it } from 'vitest';

import { APP_FORMAT, MIN_APP_FORMAT } from '@/domain/appFormat';

import { refused } from '../support/openWorld';
import { twoTeams } from '../support/scenes';

const TOO_OLD = refused(426, 'update_required');
const statuses = (person, paths, headers) =>
  Promise.all(paths.map(async (path) => (await person.call('GET', path, undefined, headers)).status));

it('tells an app of too old a format to update, on every route, and does nothing that it asks', async () => {
  const { world, host } = await twoTeams();
  const old = { 'app-format': String(MIN_APP_FORMAT - 1) };
  // Builds the page, which is then served without the router.
  await host.manager.get('/rankings');
  expect(await statuses(host.manager, ['/rankings', '/me', '/home'], old)).toEqual([426, 426, 426]);
  expect(await host.manager.call('POST', '/offers', world.offerFields(host), old)).toMatchObject(TOO_OLD);
  expect(await world.anonymous.call('POST', '/auth/code', { contact: 'a@example.com' }, old)).toMatchObject(
    TOO_OLD,
  );
  expect((await host.manager.get(`/teams/${host.id}/offers`)).items).toEqual([]);
});

it("refuses the first app's reads once it has shown itself, but serves its profile and its queued writes", async () => {
  const { world, host, guest } = await twoTeams();
  const first = { 'accept-language': 'ko' };
  expect(await host.manager.call('GET', '/rankings/table', undefined, first)).toMatchObject(TOO_OLD);

  expect(await statuses(host.manager, ['/home', '/notifications', '/me'], first)).toEqual([426, 426, 200]);
  expect((await host.manager.call('POST', '/offers', world.offerFields(host), first)).status).toBe(201);
  expect(await statuses(host.manager, ['/home'], { ...first, 'app-format': String(APP_FORMAT) })).toEqual([
    200,
  ]);
  expect(await statuses(guest.manager, ['/home'], first)).toEqual([200]);
});

it('goes on serving a program that names no format', async () => {
  const { host } = await twoTeams();
  await host.manager.call('GET', '/rankings/table');
  expect(await statuses(host.manager, ['/home', '/rankings', '/notifications'], {})).toEqual([200, 200, 200]);
});
