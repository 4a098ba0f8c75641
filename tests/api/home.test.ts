import { expect, it } from 'vitest';

import { DAY, HOUR, toIso } from '@/domain/koreaTime';

import { openWorld, refused } from '../support/openWorld';
import { twoTeams } from '../support/scenes';
import { tournamentFields } from '../support/tournament';

it('shows someone with no team only the three open tournaments that close soonest', async () => {
  const world = await openWorld();
  const curator = await world.curator();
  const add = (daysLeft, fields?) =>
    curator.post('/tournaments', tournamentFields(world, daysLeft, { name: `${daysLeft}일`, ...fields }));
  const closing = async () => (await curator.get('/home')).closingSoon.map((tournament) => tournament.name);
  for (const daysLeft of [8, 7, 0, -1]) await add(daysLeft);
  await add(1, { published: false });
  await add(2, { entryStart: '2026-09-02' });

  expect(await curator.get('/home')).toMatchObject({
    awaiting: [],
    joinRequests: 0,
    nextMatch: null,
    recommended: [],
  });
  expect(await closing()).toEqual(['0일', '7일']);
  expect((await curator.get('/home')).moreClosingSoon).toBe(false);
  for (const daysLeft of [5, 4]) await add(daysLeft);
  expect(await closing()).toEqual(['0일', '4일', '5일']);
  expect((await curator.get('/home')).moreClosingSoon).toBe(true);
});

it('shows the next booked match to every member, and what awaits an answer to the managers', async () => {
  const { world, host, guest } = await twoTeams();
  const member = await world.person();
  await world.join(guest, member);
  await (await world.person()).post(`/teams/${guest.id}/members`);
  await world.booked(host, guest, { startAt: toIso(world.now() + HOUR) });
  await world.entered(host, guest);
  await world.booked(host, guest, { startAt: toIso(world.now() + 2 * DAY) });
  const { id } = await world.booked(guest, host, { startAt: toIso(world.now() + DAY) });

  expect(await guest.manager.get('/home')).toMatchObject({
    nextMatch: { id },
    awaiting: [{ awaits: 'enterResult' }, { awaits: 'answerResult' }],
    joinRequests: 1,
  });
  expect((await host.manager.get('/home')).awaiting).toMatchObject([{ awaits: 'enterResult' }]);
  expect(await member.get('/home')).toMatchObject({ nextMatch: { id }, awaiting: [], joinRequests: 0 });
});

it('is about the team I choose among my own, and by default the first', async () => {
  const { world, host, guest } = await twoTeams();
  world.skip(HOUR);
  const second = await world.team('둘째팀', undefined, host.manager);
  const { id } = await world.booked(guest, second);

  expect((await host.manager.get('/home')).nextMatch).toBeNull();
  expect((await host.manager.get(`/home?teamId=${second.id}`)).nextMatch.id).toBe(id);
  expect(await host.manager.call('GET', `/home?teamId=${guest.id}`)).toMatchObject(
    refused(403, 'members_only'),
  );
});
