import { describe, expect, it } from 'vitest';

import { DAY, HOUR } from '@/domain/koreaTime';

import { refused } from '../support/openWorld';
import { pageOf, scoresOf, statusOf, twoTeams } from '../support/scenes';

async function resultPending() {
  const scene = await twoTeams();
  const { world, host, guest } = scene;
  const result = await world.entered(host, guest);
  const correct = () =>
    host.manager.call('POST', `/offers/${result.offerId}/result`, { teamId: host.id, sets: result.sets });
  return { ...scene, result, correct, status: () => statusOf(result.offerId, host.manager) };
}

describe('the 72 hours', () => {
  it('acceptance check 3: a result that nobody answers is confirmed, and the scores update', async () => {
    const { world, host, guest, status } = await resultPending();
    await world.pass(72 * HOUR - 1);
    expect(await status()).toBe('resultPending');

    await world.pass(1);
    expect(await status()).toBe('confirmed');
    expect(await scoresOf(host, guest)).toEqual([1020, 980]);
  });

  it('give 1020 and 980 once when a manager confirms just as they end', async () => {
    const { world, host, guest, result } = await resultPending();
    await Promise.all([
      guest.manager.call('POST', `/results/${result.id}/confirm`),
      world.pass(72 * HOUR),
      world.pass(0),
    ]);
    expect(await scoresOf(host, guest)).toEqual([1020, 980]);
    expect((await pageOf(host)).matchesPlayed).toBe(1);
  });

  it('restart with a correction', async () => {
    const { world, correct, status } = await resultPending();
    await world.pass(71 * HOUR);
    await correct();
    await world.pass(71 * HOUR);
    expect(await status()).toBe('resultPending');
    await world.pass(HOUR);
    expect(await status()).toBe('confirmed');
  });

  it('end on time for disputes and corrections, even if the job is late', async () => {
    const { world, guest, result, correct } = await resultPending();
    world.skip(72 * HOUR);
    expect(await correct()).toMatchObject(refused(409, 'result_closed'));
    expect(
      await guest.manager.call('POST', `/results/${result.id}/dispute`, { reason: '늦음' }),
    ).toMatchObject(refused(409, 'result_not_pending'));
  });

  it('are caught up at start, oldest result first', async () => {
    const { world, host, guest } = await resultPending();
    await world.entered(guest, host);
    await world.stop();
    world.skip(10 * DAY);
    await world.start();

    const { items } = await host.manager.get(`/teams/${host.id}/history`);
    expect(items.map((match) => match.change).reverse()).toEqual([20, -22]);
  });
});

it("cancels an offer that starts unbooked, in nobody's name", async () => {
  const { world, host } = await twoTeams();
  const { id } = await world.offer(host);
  await world.pass(3 * HOUR - 1);
  expect(await statusOf(id, host.manager)).toBe('open');
  await world.pass(1);
  expect(await host.manager.get(`/offers/${id}`)).toMatchObject({
    status: 'cancelled',
    cancelledBy: null,
    lateCancel: false,
  });
});

it('voids a booked match with no result 14 days after its start', async () => {
  const { world, host, guest } = await twoTeams();
  const { id } = await world.booked(host, guest);
  await world.pass(3 * HOUR + 14 * DAY - 1);
  expect(await statusOf(id, host.manager)).toBe('booked');
  await world.pass(1);
  expect(await statusOf(id, host.manager)).toBe('void');
});
