import { once } from 'node:events';

import { expect, it, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

import { CLOSE, PING } from '@/domain/liveProtocol';

import { openWorld } from '../support/openWorld';

/** The standard's close codes. */
const DROPPED = 1006;
const MESSAGE_TOO_BIG = 1009;

async function bareSocket(world, options?) {
  const ws = new WebSocket(`${world.url().replace('http', 'ws')}/api/live`, options);
  const closed = once(ws, 'close').then(([code]) => code);
  await once(ws, 'open');
  return { ws, closed };
}

async function expectAnswer(ws) {
  ws.send(PING);
  expect(JSON.parse((await once(ws, 'message'))[0])).toMatchObject({ type: 'version' });
}

it('closes a socket that has sent no token in five seconds, and keeps one that has', async () => {
  const world = await openWorld();
  const signedIn = await (await world.person()).socket();

  expect(await (await bareSocket(world)).closed).toBe(CLOSE.tooSlowToSignIn);
  await expectAnswer(signedIn.ws);
});

it.each([
  ['{"token":"unknown"}', CLOSE.signedOut],
  ['{"token":""}', CLOSE.signedOut],
  ['{"token":"\\u0000"}', CLOSE.signedOut],
  ['{"token":7}', CLOSE.malformed],
  ['null', CLOSE.malformed],
  [PING, CLOSE.malformed],
])('closes a socket whose first message is %s', async (hello, code) => {
  const { ws, closed } = await bareSocket(await openWorld());

  ws.send(hello);

  expect(await closed).toBe(code);
});

it('takes a message of 8 KB, and closes on a longer one', async () => {
  const { ws, closed } = await (await (await openWorld()).person()).socket();

  ws.send('a'.repeat(8192));
  await expectAnswer(ws);
  ws.send('a'.repeat(8193));

  expect(await closed).toBe(MESSAGE_TOO_BIG);
});

it('gives an account 20 sockets, and a place back when one closes', async () => {
  const world = await openWorld();
  const person = await world.person();
  const sockets = await Promise.all(Array.from({ length: 20 }, person.socket));

  expect(await (await person.socket()).closed).toBe(CLOSE.tooMany);
  await expectAnswer((await (await world.person()).socket()).ws);
  sockets.pop().ws.close();
  await expect.poll(async () => (await person.socket()).messages, { timeout: 10_000 }).toHaveLength(1);
  for (const { ws } of sockets) await expectAnswer(ws);
});

it.each(['send', 'ping', 'pong'])(
  'drops a socket that calls %s over 60 times in half a minute',
  async (method) => {
    const { ws, closed } = await (await (await openWorld()).person()).socket();

    for (let count = 0; count < 58; count += 1) ws[method]('chatter');
    await expectAnswer(ws);
    ws[method]('chatter');

    expect(await closed).toBe(DROPPED);
  },
);

it('drops a socket that has stopped answering pings', async () => {
  const world = await openWorld();
  const person = await world.person();
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const alive = await person.socket();
  const dead = await bareSocket(world, { autoPong: false });
  dead.ws.send(JSON.stringify({ token: person.token }));
  await once(dead.ws, 'message');

  vi.advanceTimersByTime(30_000);
  await once(alive.ws, 'ping');
  await expectAnswer(alive.ws);
  vi.advanceTimersByTime(30_000);

  expect(await dead.closed).toBe(DROPPED);
  await expectAnswer(alive.ws);
});

it('drops a reader that falls behind, and no other', async () => {
  const world = await openWorld();
  const person = await world.person();
  const [slow, quick] = [await person.socket(), await person.socket()];
  slow.ws.pause();

  // 20 MB, well past what the kernel buffers for a connection.
  const rounds = 100;
  for (let round = 0; round < rounds; round += 1) {
    world.server.core.emit('stale', { position: 1, topics: new Set([`team:${'a'.repeat(100_000)}`]) });
    await once(quick.ws, 'message');
  }
  slow.ws.resume();

  expect(await slow.closed).toBe(DROPPED);
  expect(slow.messages.length).toBeLessThan(rounds);
  await expectAnswer(quick.ws);
});
