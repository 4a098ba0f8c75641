import sharp from 'sharp';
import { expect, it } from 'vitest';

import { DAY, HOUR, toIso } from '@/domain/koreaTime';
import { setsFromText } from '@/domain/sets';

import { refused } from '../support/openWorld';
import { alertsOf, scoresOf, twoTeams } from '../support/scenes';
import { SWEEP } from '../support/world';

/** A write from the phone's queue: a function that sends it, always under the same key. */
const queued =
  (person, path, body?, key = 'key-1') =>
  async () => {
    const { status, body: reply } = await person.call('POST', path, body, { 'idempotency-key': key });
    return { status, body: reply };
  };

const offersOf = async (team) => (await team.manager.get(`/teams/${team.id}/offers`)).items;

it("makes one offer when a queued offer's reply is lost and it is sent twice more, across a restart", async () => {
  const { world, host } = await twoTeams();
  const send = queued(host.manager, '/offers', world.offerFields(host));
  const lost = await send();
  await world.stop();
  await world.start();

  expect(await Promise.all([send(), send()])).toEqual([lost, lost]);
  expect(await offersOf(host)).toMatchObject([{ id: lost.body.id }]);
});

it('does the work once when the first try and its replay arrive together', async () => {
  const { world, host } = await twoTeams();
  const send = queued(host.manager, '/offers', world.offerFields(host));
  await Promise.all([send(), send(), send()]);
  expect(await offersOf(host)).toHaveLength(1);
});

it('takes a replayed result for no correction, and a replayed confirmation for no conflict', async () => {
  const { world, host, guest } = await twoTeams();
  const { id } = await world.booked(host, guest);
  world.skip(3 * HOUR);
  const enter = queued(host.manager, `/offers/${id}/result`, { teamId: host.id, sets: setsFromText(SWEEP) });
  const entered = await enter();
  world.skip(DAY);
  expect(await enter()).toEqual(entered);

  const confirm = queued(guest.manager, `/results/${entered.body.id}/confirm`);
  expect([(await confirm()).status, (await confirm()).status]).toEqual([200, 200]);
  expect(await scoresOf(host, guest)).toEqual([1020, 980]);
  expect(await alertsOf(guest.manager)).toEqual(['resultEntered 강남배구']);
});

it('refuses a key that was used for another request, but keeps keys apart between people', async () => {
  const { world, host, guest } = await twoTeams();
  await queued(host.manager, '/offers', world.offerFields(host))();

  const reused = await queued(host.manager, '/offers', world.offerFields(host, { venue: '다른 곳' }))();
  expect(reused).toMatchObject(refused(422, 'idempotency_key_reused'));
  expect((await queued(guest.manager, '/offers', world.offerFields(guest))()).body.hostTeamId).toBe(guest.id);
});

it('does not use up a key on a refusal', async () => {
  const { world, host, guest } = await twoTeams();
  const send = queued(guest.manager, '/offers', world.offerFields(host));
  expect(await send()).toMatchObject(refused(403, 'managers_only'));
  await world.join(host, guest.manager, 'manager');
  expect((await send()).status).toBe(201);
});

it('refuses a queued write that has outlived its key, and serves an old key of any other form', async () => {
  const { world, host } = await twoTeams();
  const fields = world.offerFields(host, { startAt: toIso(world.now() + 150 * DAY) });
  const send = queued(host.manager, '/offers', fields, `${world.now()}-sy6fnl7nfx`);
  const lost = await send();
  for (const days of [45, 44]) {
    await world.pass(days * DAY);
    expect(await send()).toMatchObject({ status: 201, body: { id: lost.body.id } });
  }
  await world.pass(2 * DAY);

  expect(await send()).toMatchObject(refused(422, 'idempotency_key_expired'));
  expect(await offersOf(host)).toHaveLength(1);
  expect((await queued(host.manager, '/offers', fields, '1-1')()).status).toBe(201);
});

it('answers a replayed deletion as it did the first', async () => {
  const { host } = await twoTeams();
  const remove = () =>
    host.manager.call('DELETE', `/teams/${host.id}`, undefined, { 'idempotency-key': 'k' });
  expect([(await remove()).status, (await remove()).status]).toEqual([204, 204]);
});

it('takes another picture under the same key for another request', async () => {
  const { host } = await twoTeams();
  async function upload(background) {
    const image = await sharp({ create: { width: 8, height: 8, channels: 3, background } })
      .png()
      .toBuffer();
    const form = new FormData();
    form.append('logo', new Blob([image]), 'logo.png');
    return queued(host.manager, `/teams/${host.id}/logo`, form)();
  }
  const first = await upload('red');
  expect(await upload('red')).toEqual(first);
  expect(await upload('blue')).toMatchObject(refused(422, 'idempotency_key_reused'));
});
