import { expect, it } from 'vitest';

import { DAY, HOUR, toIso } from '@/domain/koreaTime';
import { bookOffer, cancelOffer, postOffer } from '@/server/matches/booking';

import { refused } from '../support/openWorld';
import { attempt, enter, matchStarted, twoTeams } from '../support/scenes';

/** Posts offers three hours apart, from two days ahead, in one write. `then` acts on each. */
const postMany = (world, host, count, fields = {}, then?) =>
  world.write(async (tx) => {
    for (let index = 0; index < count; index += 1) {
      const startAt = toIso(tx.now + 2 * DAY + index * 3 * HOUR);
      const id = await postOffer(tx, host.manager.id, world.offerFields(host, { startAt, ...fields }));
      await then?.(tx, id);
    }
  });
const post = (world, host, fields?) => host.manager.call('POST', '/offers', world.offerFields(host, fields));
const cancelling = (team) => (tx, id) => cancelOffer(tx, team.manager.id, id, { teamId: team.id });

it('stop a team at 200 open offers, and its manager across teams', async () => {
  const { world, host } = await twoTeams();
  const coManager = await world.person();
  await world.join(host, coManager, 'manager');
  await postMany(world, host, 200);
  for (const team of [{ ...host, manager: coManager }, await world.team('둘째팀', undefined, host.manager)])
    expect(await post(world, team)).toMatchObject(refused(409, 'too_many_offers'));
});

it('stop posting and cancelling at 300 a day', async () => {
  const { world, host } = await twoTeams();
  await postMany(world, host, 300, {}, cancelling(host));
  expect(await post(world, host)).toMatchObject(refused(409, 'too_many_offers'));
  world.skip(DAY);
  expect((await post(world, host)).status).toBe(201);
});

it('let an account hold 40 future bookings, whichever teams they are for', async () => {
  const { world, host, guest } = await twoTeams();
  const second = await world.team('둘째팀', undefined, guest.manager);
  await world.booked(host, guest, { startAt: toIso(world.now() + HOUR) });
  await postMany(world, host, 39, {}, (tx, id) => bookOffer(tx, guest.manager.id, id, guest.id));

  const offer = await world.offer(host, { startAt: toIso(world.now() + DAY) });
  expect(await attempt('book', offer, second)).toMatchObject(refused(409, 'too_many_bookings'));
  world.skip(HOUR);
  expect((await attempt('book', offer, second)).status).toBe(200);
});

it('stop booking and cancelling at 80 a day', async () => {
  const { world, host, guest } = await twoTeams();
  await postMany(world, host, 80, {}, async (tx, id) => {
    await bookOffer(tx, guest.manager.id, id, guest.id);
    await cancelling(guest)(tx, id);
  });
  expect(await attempt('book', await world.offer(host), guest)).toMatchObject(
    refused(409, 'too_many_bookings'),
  );
});

it('stop one person at 10 unanswered proposals to a team, and at 20 a day', async () => {
  const { world, host, guest } = await twoTeams();
  const third = await world.team('셋째팀');
  await postMany(world, host, 10, { invitedTeamId: guest.id });
  await postMany(world, host, 20, { invitedTeamId: third.id }, cancelling(host));
  for (const { id } of [guest, third])
    expect(await post(world, host, { invitedTeamId: id })).toMatchObject(refused(409, 'too_many_proposals'));
  expect((await post(world, third, { invitedTeamId: guest.id })).status).toBe(201);
});

it('stop at 100 proposals to a team, which hide none of its matches and leave Home under 30 KB', async () => {
  const { world, host, guest } = await twoTeams();
  const longest = { venue: '🏐'.repeat(100), note: '🏐'.repeat(200) };
  const match = await world.booked(host, guest, { ...longest, startAt: toIso(world.now() + 300 * DAY) });
  for (let count = 0; count < 10; count += 1) {
    const sender = await world.team(`보내는팀${count}`);
    await postMany(world, sender, 10, { ...longest, invitedTeamId: guest.id });
    await world.offer(sender, longest);
  }
  expect(await post(world, host, { invitedTeamId: guest.id })).toMatchObject(
    refused(409, 'too_many_proposals'),
  );

  const home = await guest.manager.get('/home');
  expect(home).toMatchObject({ awaiting: { length: 5 }, moreAwaiting: true, nextMatch: { id: match.id } });
  expect(Buffer.byteLength(JSON.stringify(home))).toBeLessThan(25_000);
  for (const path of ['/offers', `/teams/${guest.id}/offers`])
    expect(await guest.manager.get(`${path}?limit=30`)).toMatchObject({ items: { length: 30 }, more: true });
  expect((await guest.manager.get(`/teams/${guest.id}/offers?limit=30`)).items.at(-1).id).toBe(match.id);
});

it('stop at 20 corrections of one result', async () => {
  const { host, offerId } = await matchStarted();
  for (let points = 0; points <= 20; points += 1)
    expect((await enter(host, offerId, `25-20 25-${points}`)).status).toBe(201);
  expect(await enter(host, offerId)).toMatchObject(refused(409, 'too_many_corrections'));
});
