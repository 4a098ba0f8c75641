import { expect, it, vi } from 'vitest';

import { CallError } from '@/lib/api/client';
import { pathOfLink } from '@/lib/links';
import { accountStorage } from '@/lib/offline/storage';
import { Writes } from '@/lib/writes';

vi.mock('@react-native-async-storage/async-storage', async () => ({
  default: (await import('./fakeStore')).fakeStore,
}));
vi.mock('@/lib/platform/server', () => ({ SERVER_ORIGIN: '' }));
vi.mock('@/lib/toast', () => ({}));

/** Writes to a server that honours keys as the real one does. `done` lists what it really did. */
function open() {
  const [done, keys] = [[], new Map()];
  let isLosing = false;
  async function request({ method, url, data, headers }) {
    const [key, call] = [headers['Idempotency-Key'], [method, url, data?.name].join(' ').trim()];
    if (!keys.has(key)) done.push(call);
    else if (keys.get(key) !== call)
      throw new CallError(422, { code: 'idempotency_key_reused', message: '' });
    keys.set(key, call);
    if (isLosing) throw new CallError(0, { code: 'unreachable', message: 'No answer.' });
  }
  const writes = new Writes(accountStorage('me'), request, () => undefined);
  async function lose(...write) {
    isLosing = true;
    await expect(writes.send(...write)).rejects.toThrow('will not be done twice');
    isLosing = false;
  }
  return { done, lose, send: (...write) => writes.send(...write) };
}

it('adds one record when the person tries again, and another when they mean to', async () => {
  const { done, lose, send } = open();
  await lose('POST', '/tournaments', { name: 'a' });
  await lose('POST', '/tournaments', { name: 'a' });
  await send('POST', '/notifications/read', { name: 'other' });
  await send('POST', '/tournaments', { name: 'a' });
  expect(done).toHaveLength(2);
  await send('POST', '/tournaments', { name: 'a' });
  expect(done).toHaveLength(3);
});

it('says that the first try was saved, where a corrected one would add a second record', async () => {
  const { done, lose, send } = open();
  await lose('POST', '/tournaments', { name: 'typo' });
  await expect(send('POST', '/tournaments', { name: 'mended' })).rejects.toThrow('earlier try was saved');
  expect(done).toEqual(['POST /tournaments typo']);
});

it('sends a different edit after a lost one', async () => {
  const { done, lose, send } = open();
  await lose('PATCH', '/me', { name: 'a' });
  await send('PATCH', '/me', { name: 'b' });
  expect(done).toEqual(['PATCH /me a', 'PATCH /me b']);
});

it('does a step afresh once it has been undone', async () => {
  const { done, lose, send } = open();
  await lose('POST', '/teams/a/members');
  await send('PATCH', '/members/b', { name: 'left' });
  await send('POST', '/teams/a/members');
  expect(done).toHaveLength(3);
});

it.each([
  ['https://club.example/team/ab12cd#top', '/team/ab12cd'],
  ['https://club.example//other.example/a', '/other.example/a'],
  ['volleyrank://rankings?code=11&division=women', '/rankings?code=11&division=women'],
  ['volleyrank:///team/ab12cd', '/team/ab12cd'],
  ['exp://192.168.0.2:8081/--/team/ab12cd', '/team/ab12cd'],
  ['exp://192.168.0.2:8081', '/'],
])('finds the page of %s', (url, path) => expect(pathOfLink(url)).toBe(path));
