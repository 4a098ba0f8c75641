import { describe, expect, it } from 'vitest';

import { DAY, HOUR, MINUTE } from '@/domain/koreaTime';

import { apiClient } from '../support/client';
import { openWorld, refused } from '../support/openWorld';
import { tally } from '../support/scenes';
import { openSenders } from '../support/senders';
import { askForCode, signIn } from '../support/signIn';

const CONTACT = 'captain@example.com';

/** Asks for codes one after another, with the clock and the jobs moving on between them. */
async function askSlowly(world, count, contactOf, pause, headers?) {
  const replies = [];
  for (let index = 0; index < count; index += 1) {
    replies.push(await askForCode(world, contactOf(index), headers));
    if (index % 5 === 4) await world.pass(pause);
  }
  return replies;
}

describe('asking for codes', () => {
  it('is allowed five times in ten minutes for a contact, with no wait between', async () => {
    const world = await openWorld();
    const replies = await Promise.all(Array.from({ length: 6 }, () => askForCode(world, CONTACT)));
    expect(tally(replies)).toEqual({ 200: 5, too_many_codes: 1 });
    world.skip(10 * MINUTE);
    expect((await askForCode(world, CONTACT)).status).toBe(200);
  });

  it('is allowed 100 times for an address, whatever address it claims', async () => {
    const world = await openWorld();
    const replies = [];
    for (let index = 0; index <= 100; index += 1) {
      replies.push(
        await askForCode(world, `p${index}@example.com`, { 'x-forwarded-for': `192.0.2.${index}` }),
      );
    }
    expect(tally(replies)).toEqual({ 200: 100, rate_limited: 1 });
  });
});

describe('in a day', () => {
  it('a contact gets 15 codes, through pruning and a restart', async () => {
    const world = await openWorld();
    expect(tally(await askSlowly(world, 20, () => CONTACT, HOUR))).toEqual({ 200: 15, too_many_codes: 5 });

    await world.stop();
    world.skip(20 * HOUR - 1);
    await world.start();
    expect((await askForCode(world, CONTACT)).body.message).toContain('Try again tomorrow');
    world.skip(1);
    expect((await askForCode(world, CONTACT)).status).toBe(200);
  });

  it('an address gets 300, which leaves other addresses theirs', async () => {
    const world = await openWorld({ env: { TRUST_PROXY: 'on' } });
    const from = (address) => ({ 'x-forwarded-for': address });
    const replies = await askSlowly(
      world,
      301,
      (index) => `p${index}@example.com`,
      MINUTE,
      from('192.0.2.1'),
    );

    expect(tally(replies)).toEqual({ 200: 300, rate_limited: 1 });
    expect((await askForCode(world, CONTACT, from('192.0.2.2'))).status).toBe(200);
    expect(JSON.stringify(await world.db().selectFrom('codeRequests').selectAll().execute())).not.toMatch(
      /192[.,]0/,
    );
  });

  it("each sender sends the operator's number, and the operator is told once when it is near and once when it is reached", async () => {
    const senders = await openSenders();
    const OPERATOR_CONTACT = 'operator@example.com';
    const world = await openWorld({ env: { ...senders.env, CODES_PER_DAY: '10', OPERATOR_CONTACT } });
    const text = (index) => `010-2345-${1000 + index}`;

    expect(tally(await askSlowly(world, 13, text, MINUTE))).toEqual({ 200: 10, codes_paused: 3 });
    expect(world.logs.splice(0)).toEqual([
      expect.stringContaining('near: at least 8 of 10 codes went by text'),
      expect.stringContaining('reached: 10 codes went by text'),
    ]);
    await expect.poll(() => senders.delivered.filter(({ to }) => to === OPERATOR_CONTACT)).toHaveLength(2);
    expect((await askForCode(world, CONTACT)).status).toBe(200);

    await world.pass(DAY);
    expect((await askForCode(world, text(0))).status).toBe(200);
  });

  it('deleting an account gives no codes back', async () => {
    const world = await openWorld({ env: { CODES_PER_DAY: '1' } });
    await apiClient(world.url, (await signIn(world, CONTACT)).token).delete('/me');
    expect(await askForCode(world, CONTACT)).toMatchObject(refused(429, 'codes_paused'));
    expect(world.logs.pop()).toContain('CODES_PER_DAY is reached');
  });
});
