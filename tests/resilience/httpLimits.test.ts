import { describe, expect, it } from 'vitest';

import { MINUTE } from '@/domain/koreaTime';
import { CLOSE } from '@/domain/liveProtocol';

import { bearer, FILE_END, FILE_START, MULTIPART, openRequest } from './support/rawHttp';
import { openWorld, refused } from '../support/openWorld';

const KB = 1024;
const MB = 1024 * KB;

describe('a JSON body', () => {
  const nested = (depth) => (depth === 0 ? 1 : [nested(depth - 1)]);

  it.each([
    ['size', (over) => 'a'.repeat(256 * KB - '{"extra":""}'.length + over), refused(413, 'too_large')],
    ['nesting', (over) => nested(15 + over), refused(400, 'invalid_request')],
    ['count of values', (over) => Array(998 + over).fill(0), refused(400, 'invalid_request')],
    ['run of combining marks', (over) => `a${'\u0301'.repeat(30 + over)}`, refused(400, 'invalid_request')],
  ])('is taken at the limit on its %s, and refused one past it', async (_, extra, refusal) => {
    const person = await (await openWorld()).person();

    expect(await person.call('PATCH', '/me', { extra: extra(0) })).toMatchObject({ status: 200 });
    expect(await person.call('PATCH', '/me', { extra: extra(1) })).toMatchObject(refusal);
  });

  it('is refused by its stated length, before any of it is sent', async () => {
    const world = await openWorld();
    const headers = { 'content-type': 'application/json', 'content-length': 1000 * MB };

    expect(await (await openRequest(world.url(), 'POST /api/auth/code', headers)).status).toBe(413);
  });

  it('is refused once it runs over, if it states no length', async () => {
    const world = await openWorld();
    const headers = { 'content-type': 'application/json', 'transfer-encoding': 'chunked' };
    const { socket, status } = await openRequest(world.url(), 'POST /api/auth/code', headers);

    socket.write(`${MB.toString(16)}\r\n${' '.repeat(257 * KB)}`);

    expect(await status).toBe(413);
  });
});

describe('a logo upload', () => {
  const upload = (world, team, headers) =>
    openRequest(world.url(), `POST /api/teams/${team.id}/logo`, {
      ...bearer(team.manager),
      ...MULTIPART,
      ...headers,
    });

  it('is refused by its stated length, before any of it is sent', async () => {
    const world = await openWorld();

    expect(
      await (
        await upload(world, await world.team('가람'), { 'content-length': 20 * MB + 1 })
      ).status,
    ).toBe(413);
  });

  it('is refused while its account has four under way, until one ends', async () => {
    const world = await openWorld();
    const [team, other] = [await world.team('가람'), await world.team('나래')];
    const form = `${FILE_START}not an image${FILE_END}`;
    async function statusFor(sender) {
      const { socket, status } = await upload(world, sender, { 'content-length': form.length });
      socket.write(form);
      return status;
    }
    const stalled = [];
    for (let count = 0; count < 4; count += 1) {
      stalled.push(await upload(world, team, { 'content-length': MB }));
      await team.manager.get('/me');
    }

    expect([await statusFor(team), await statusFor(other)]).toEqual([429, 400]);
    stalled[0].socket.destroy();
    await expect.poll(() => statusFor(team), { timeout: 10_000 }).toBe(400);
    for (const { socket } of stalled) socket.destroy();
  });
});

it('refuses headers over 16 KB', async () => {
  const world = await openWorld();

  expect(
    await (
      await openRequest(world.url(), 'GET /api/health', { padding: 'a'.repeat(17 * KB) })
    ).status,
  ).toBe(431);
});

describe('request rates', () => {
  it("count an account's cached pages, other routes and sockets together, for a minute", async () => {
    const world = await openWorld({ env: { RATE_LIMIT: '5' } });
    const [person, other] = [await world.person(), await world.person()];
    world.skip(MINUTE);
    await person.socket();
    for (const path of ['/rankings', '/rankings', '/rankings', '/me']) await person.get(path);
    world.skip(20_000);

    for (const path of ['/rankings', '/me']) {
      const reply = await person.call('GET', path);
      expect(reply).toMatchObject(refused(429, 'rate_limited'));
      expect(reply.headers.get('retry-after')).toBe('40');
    }
    expect(await (await person.socket()).closed).toBe(CLOSE.tooMany);
    expect(await other.call('GET', '/rankings')).toMatchObject({ status: 200 });
    world.skip(40_000);
    expect(await person.call('GET', '/rankings')).toMatchObject({ status: 200 });
  });

  /** An empty body is counted and then refused with 400, which is quicker than sending a code. */
  const knock = async (world, path, forwardedFor) =>
    (await world.anonymous.call('POST', path, {}, { 'x-forwarded-for': forwardedFor })).status;

  it.each([
    ['/auth/code', 100],
    ['/auth/verify', 600],
  ])('let an address call %s %i times in ten minutes', async (path, most) => {
    const world = await openWorld();
    for (let count = 0; count < most; count += 1) expect(await knock(world, path, '')).toBe(400);

    expect(await knock(world, path, '')).toBe(429);
    world.skip(10 * MINUTE);
    expect(await knock(world, path, '')).toBe(400);
  });

  it.each([
    { TRUST_PROXY: '', afresh: [] },
    { TRUST_PROXY: 'off', afresh: [] },
    { TRUST_PROXY: 'on', afresh: ['a, b, x'] },
    { TRUST_PROXY: '2', afresh: ['a, x, c'] },
  ])(
    'believe only the forwarded address that TRUST_PROXY=$TRUST_PROXY names',
    async ({ TRUST_PROXY, afresh }) => {
      const world = await openWorld({ env: { TRUST_PROXY } });
      for (let count = 0; count < 100; count += 1) await knock(world, '/auth/code', 'a, b, c');

      const allowed = [];
      for (const chain of ['a, b, c', 'x, b, c', 'a, x, c', 'a, b, x']) {
        if ((await knock(world, '/auth/code', chain)) !== 429) allowed.push(chain);
      }
      expect(allowed).toEqual(afresh);
    },
  );

  it('count a whole IPv6 /64 as one address', async () => {
    const world = await openWorld({ env: { TRUST_PROXY: 'on' } });
    for (let host = 1; host <= 100; host += 1) await knock(world, '/auth/code', `2001:db8::${host}`);
    expect(await knock(world, '/auth/code', '2001:db8::ffff')).toBe(429);
    expect(await knock(world, '/auth/code', '2001:db8:0:1::1')).not.toBe(429);
  });
});
