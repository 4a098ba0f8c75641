import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { CallError } from '@/lib/api/client';
import { Outbox } from '@/lib/offline/outbox';
import { accountStorage, READ_KEYS } from '@/lib/offline/storage';
import { isOnline } from '@/store/connection';

import { fakeStore } from './fakeStore';

vi.mock('@react-native-async-storage/async-storage', async () => ({
  default: (await import('./fakeStore')).fakeStore,
}));
vi.mock('@/lib/platform/server', () => ({ SERVER_ORIGIN: '' }));

beforeEach(() => {
  fakeStore.reset();
  isOnline.set(true);
  vi.useFakeTimers();
});
afterEach(() => void vi.useRealTimers());

const RETRY_MS = 10_000;
const write = (name, offerId?) => ({ kind: 'result', url: `/${name}`, body: { name }, title: name, offerId });

/** An outbox on the device's store, and a server whose answer to each URL is a status, or a promise of one. */
async function open() {
  const server = { answers: {}, isDown: false, calls: [], urls: () => server.calls.map(({ url }) => url) };
  const listener = { onAnswered: vi.fn(), onRefused: vi.fn() };
  async function send({ url, headers }) {
    if (server.isDown) throw new CallError(0, { code: 'unreachable', message: 'Down' });
    if (url === '/health') return null;
    server.calls.push({ url, key: headers['Idempotency-Key'] });
    const status = await (server.answers[url] ?? 200);
    if (status !== 200) throw new CallError(status, { code: 'no', message: `Status ${status}` });
    return null;
  }
  const outbox = new Outbox(accountStorage('me'), send, listener);
  await outbox.restore();

  function setLink(isUp) {
    server.isDown = !isUp;
    isOnline.set(isUp);
  }
  async function queue(...writes) {
    setLink(false);
    const queued = [];
    for (const one of writes) queued.push(await outbox.submit(one));
    await outbox.flush();
    setLink(true);
    return queued;
  }
  const titles = () => outbox.waiting.get().map(({ title }) => title);
  return { outbox, server, listener, setLink, queue, titles };
}

it('sends at once when it can, and keeps nothing', async () => {
  const { outbox, server } = await open();
  expect(await outbox.submit(write('a'))).toBeUndefined();
  expect([server.urls(), fakeStore.entries.size]).toEqual([['/a'], 0]);
});

it('hands a refusal back to a form that is still open, and does not list it', async () => {
  const { outbox, server, listener, titles } = await open();
  server.answers['/a'] = 409;
  await expect(outbox.submit(write('a'))).rejects.toThrow('Status 409');
  expect([titles(), fakeStore.entries.size, listener.onRefused.mock.calls]).toEqual([[], 0, []]);
});

it('sends in the order of writing after a restart, though the clock was put back between writes', async () => {
  const before = await open();
  await before.queue(write('a'));
  before.outbox.close();
  vi.setSystemTime(Date.now() - 3_600_000);
  const between = await open();
  await between.queue(write('b'), write('c'));
  between.outbox.close();

  const { outbox, server } = await open();
  await outbox.flush();
  expect(server.urls()).toEqual(['/a', '/b', '/c']);
});

it.each([0, 401, 426, 429, 503])('keeps a write and its key through status %i', async (status) => {
  const { outbox, server, queue, titles } = await open();
  const [{ key }] = await queue(write('a'), write('b'));
  server.answers['/a'] = status;
  await outbox.flush();
  expect(titles()).toEqual(['a', 'b']);

  delete server.answers['/a'];
  await vi.advanceTimersByTimeAsync(RETRY_MS);
  expect(server.calls).toMatchObject([{ key }, { key }, { url: '/b' }]);
  expect(titles()).toEqual([]);
});

it('lists each refusal with what was typed, across a restart, and sends the rest', async () => {
  const { outbox, server, listener, queue } = await open();
  await queue(write('a'), write('b'), write('c'));
  server.answers = { '/a': 409, '/b': 400 };
  await outbox.flush();
  expect([server.urls(), listener.onRefused.mock.calls.length]).toEqual([['/a', '/b', '/c'], 2]);

  const restarted = await open();
  await restarted.outbox.flush();
  expect(restarted.server.calls).toEqual([]);
  expect(restarted.outbox.waiting.get()).toMatchObject([
    { body: { name: 'a' }, refusal: { message: 'Status 409' } },
    { body: { name: 'b' }, refusal: { message: 'Status 400' } },
  ]);
});

it('keeps a refused write until its edit is accepted', async () => {
  const { outbox, server, queue, titles } = await open();
  const [{ key }] = await queue(write('a'));
  server.answers = { '/a': 409, '/b': 409 };
  await outbox.flush();

  await expect(outbox.submit(write('b'), key)).rejects.toThrow();
  expect(titles()).toEqual(['a']);
  await outbox.submit(write('c'), key);
  expect([titles(), fakeStore.entries.size]).toEqual([[], 0]);
});

it('lets writes about other matches pass one that meets a lasting fault, and says why it waits', async () => {
  const { outbox, server, queue, titles } = await open();
  await queue(write('a', 'first'), write('b', 'first'), write('c', 'second'), write('d'));
  server.answers['/a'] = 500;
  await outbox.flush();
  await vi.advanceTimersByTimeAsync(RETRY_MS);
  expect(titles()).toEqual(['a', 'b']);
  expect(outbox.waiting.get()[0].delay.message).toBe('Status 500');

  delete server.answers['/a'];
  await vi.advanceTimersByTimeAsync(RETRY_MS);
  expect(server.urls()).toEqual(['/a', '/a', '/c', '/d', '/a', '/b']);
});

it('replaces a write that never left, and queues behind one that may have arrived', async () => {
  const { outbox, server, setLink, queue, titles } = await open();
  const [first] = await queue(write('a'));
  setLink(false);
  const second = await outbox.submit(write('b'), first.key);
  await vi.advanceTimersByTimeAsync(3 * RETRY_MS);
  expect(outbox.waiting.get()).toMatchObject([{ title: 'b', isUntried: true }]);

  setLink(true);
  server.answers['/b'] = 0;
  await outbox.flush();
  await outbox.submit(write('c'), second.key);
  expect(titles()).toEqual(['b', 'c']);
});

it('never sends a withdrawn write, and says when it was too late to withdraw one', async () => {
  const { outbox, server, queue } = await open();
  const [first, second] = await queue(write('a'), write('b'));
  let answer;
  server.answers['/a'] = new Promise((resolve) => (answer = resolve));
  void outbox.flush();
  await vi.advanceTimersByTimeAsync(0);

  const outcomes = Promise.all([outbox.discard(first.key), outbox.discard(second.key)]);
  answer(200);
  expect(await outcomes).toEqual([false, true]);
  await outbox.flush();
  expect([server.urls(), fakeStore.entries.size]).toEqual([['/a'], 0]);
});

it('gives up saved reads for room, and refuses a write that still does not fit', async () => {
  const { outbox, queue, titles } = await open();
  await accountStorage('me').write(`${READ_KEYS}/offers`, 'x'.repeat(1000));
  fakeStore.maxBytes = fakeStore.bytes();
  await queue(write('a'));
  fakeStore.maxBytes = fakeStore.bytes();
  await expect(outbox.submit(write('b'))).rejects.toThrow('no room');
  expect(titles()).toEqual(['a']);
});

it('sends nothing once it is closed', async () => {
  const { outbox, server, queue } = await open();
  await queue(write('a'));
  outbox.close();
  await outbox.flush();
  await vi.advanceTimersByTimeAsync(RETRY_MS);
  expect(server.calls).toEqual([]);
});
