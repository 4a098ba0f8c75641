import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { resources } from '@/lib/api/resources';
import { watchOf } from '@/lib/api/watchSender';
import { Reads } from '@/lib/offline/reads';
import { accountStorage } from '@/lib/offline/storage';
import { Watch } from '@/types/live';

import { fakeServer } from './fakeServer';
import { fakeStore } from './fakeStore';

vi.mock('@react-native-async-storage/async-storage', async () => ({
  default: (await import('./fakeStore')).fakeStore,
}));
vi.mock('@/lib/platform/server', () => ({ SERVER_ORIGIN: '' }));

let server;
let reads;

beforeEach(() => {
  fakeStore.reset();
  vi.useFakeTimers();
  server = fakeServer();
  reads = new Reads(accountStorage('me'), server.send);
});
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

const TEAM = resources.team('a');
const BOARD = resources.board({ teamId: 'a', gap: 150, limit: 30 });
const pass = (ms) => vi.advanceTimersByTimeAsync(ms);
const stateOf = (resource) => reads.signal(resource).get();
const offers = (count, prefix = 'o') => Array.from({ length: count }, (_, index) => ({ id: prefix + index }));
const boardOf = (fields = {}) => ({ items: offers(3), recommended: [], more: false, reach: [{}], ...fields });

function tell(changedAt, fields = {}) {
  const position = Math.max(0, ...Object.values(changedAt));
  reads.receiveStale({ type: 'stale', topics: Object.keys(changedAt), changedAt, position, ...fields });
  return pass(0);
}

async function watching(resource, data, position = 10) {
  const stop = reads.watch(resource);
  await server.answer(data, position);
  return stop;
}

describe('the device', () => {
  it('shows a saved read before the server answers, and keeps it when the server cannot', async () => {
    await watching(TEAM, 'saved');
    reads = new Reads(accountStorage('me'), server.send);
    await reads.restore();

    reads.watch(TEAM);
    expect(stateOf(TEAM).data).toBe('saved');
    await server.fail(0);
    expect(stateOf(TEAM)).toMatchObject({ data: 'saved', error: { status: 0 } });
  });

  it('forgets a read that the server refuses', async () => {
    await watching(TEAM, 'saved');
    await tell({ 'team:a': 11 });
    await server.fail(404);

    expect([stateOf(TEAM).data, fakeStore.entries.size]).toEqual([undefined, 0]);
  });

  it('keeps the 80 reads last fetched, and the profile', async () => {
    await watching(resources.me(), 'me');
    for (let team = 0; team < 85; team += 1) await watching(resources.team(`t${team}`), team);
    reads = new Reads(accountStorage('me'), server.send);
    await reads.restore();

    const kept = [resources.me(), resources.team('t4'), resources.team('t5')].map(
      (read) => stateOf(read).data,
    );
    expect(kept).toEqual(['me', undefined, 5]);
  });
});

describe('fetching', () => {
  it('is shared by a press and the screen that it opens, and repeated on a later focus', async () => {
    reads.prefetch(TEAM);
    await server.answer('first');
    reads.watch(TEAM)();
    expect(server.urls).toHaveLength(1);

    await pass(1500);
    reads.watch(TEAM);
    expect(server.urls).toHaveLength(2);
  });

  it("never replaces a write's reply with a read that began before it", async () => {
    reads.watch(TEAM);
    reads.put(TEAM, 'written');
    await server.answer('older');
    expect(stateOf(TEAM).data).toBe('written');
    await server.answer('newer');
    expect(stateOf(TEAM).data).toBe('newer');
  });

  it("is tried again after the server's failure, and after a lost link only once it is back", async () => {
    reads.watch(TEAM);
    await server.fail(503);
    await pass(20_000);
    await server.fail(0);
    await pass(60_000);
    expect(server.urls).toHaveLength(2);

    reads.refreshUnsure();
    await server.answer('back');
    expect(stateOf(TEAM)).toEqual({ data: 'back', fetchedAt: Date.now() });
  });
});

describe('news', () => {
  it('refreshes a watched read only if it lacks the change', async () => {
    await watching(TEAM, 'first', 10);
    await tell({ 'team:a': 10, 'team:b': 11 });
    expect(server.urls).toHaveLength(1);

    await tell({ 'team:a': 12 });
    await server.answer('second', 12);
    expect(stateOf(TEAM).data).toBe('second');
  });

  it.each([
    [11, 2],
    [12, 1],
  ])('of position 12 during a fetch that reaches %i makes %i requests', async (position, requests) => {
    reads.watch(TEAM);
    await tell({ 'team:a': 12 });
    await server.answer('data', position);
    expect(server.urls).toHaveLength(requests);
  });

  it('leaves a read that is off screen until its next focus', async () => {
    (await watching(TEAM, 'first'))();
    await tell({ 'team:a': 11 });
    expect(server.urls).toHaveLength(1);
    reads.watch(TEAM);
    expect(server.urls).toHaveLength(2);
  });

  it('for a crowd waits its share of the spread, unless news of its own comes first', async () => {
    vi.spyOn(Math, 'random').mockReturnValue(0.5);
    await watching(TEAM, 'first');
    await tell({ 'team:a': 11 }, { spreadMs: 60_000 });
    await pass(29_000);
    expect(server.urls).toHaveLength(1);

    await tell({ 'team:a': 12 });
    await server.answer('second', 12);
    await pass(60_000);
    expect(server.urls).toHaveLength(2);
  });

  it('is heeded after a restore, though its positions are lower', async () => {
    await watching(TEAM, 'lost', 50);
    await tell({}, { answer: 'missed' });
    await server.answer('restored', 20);
    await tell({ 'team:a': 21 });
    await server.answer('newest', 21);
    expect(stateOf(TEAM).data).toBe('newest');
  });
});

describe('the board', () => {
  it('is fetched three times for 40 offers in 20 seconds, and is never ten seconds behind', async () => {
    const fetchedAt = [];
    const start = Date.now();
    reads = new Reads(accountStorage('me'), async () => (fetchedAt.push(Date.now() - start), boardOf()));
    reads.watch(BOARD);
    await pass(1000);

    for (let offer = 1; offer <= 40; offer += 1) {
      await tell({ board: offer });
      await pass(500);
    }
    await pass(60_000);
    expect(fetchedAt).toEqual([0, 1000, 11_000, 21_000]);
  });

  it('drops an offer that has left, with no request', async () => {
    await watching(BOARD, boardOf({ recommended: offers(4) }));
    await tell({}, { goneOfferIds: ['o1'], position: 11 });

    const { items, recommended } = stateOf(BOARD).data;
    expect([items, recommended].map((list) => list.map(({ id }) => id).join())).toEqual([
      'o0,o2',
      'o0,o2,o3',
    ]);
    expect(server.urls).toHaveLength(1);
  });

  it('is fetched instead when it runs short, or a fetch under way might bring the offer back', async () => {
    await watching(BOARD, boardOf({ items: offers(20), more: true }));
    await tell({}, { goneOfferIds: ['o1'], position: 11 });
    await tell({}, { goneOfferIds: ['o2'], position: 12 });
    await server.answer(boardOf(), 11);
    await pass(10_000);

    expect(server.urls).toHaveLength(3);
  });
});

describe('the watch', () => {
  const watch = () => Watch.parse(watchOf(reads.watched(), false));

  it('starts from the oldest position, which moves only while the server knows of every read', async () => {
    await watching(TEAM, 'team', 10);
    await watching(resources.me(), 'me', 14);
    reads.receivePosition(20, false);
    expect(watch()).toMatchObject({ topics: ['me', 'team:a'], since: 10 });
    reads.receivePosition(21, true);
    expect(watch().since).toBe(21);
  });

  it('leaves out a read that is back on screen until it has been fetched', async () => {
    (await watching(TEAM, 'team', 10))();
    await pass(60_000);
    await watching(resources.me(), 'me', 500);
    reads.watch(TEAM);
    expect(watch()).toMatchObject({ topics: ['me'], since: 500 });
  });

  it('describes a short board, and takes all of a long one', async () => {
    await watching(BOARD, boardOf({ reach: [{ minScore: 990 }] }));
    expect(watch().board).toEqual({ offerIds: ['o0', 'o1', 'o2'], reach: [{ minScore: 990 }] });
    reads.put(BOARD, boardOf({ items: offers(120) }));
    expect(watch().board).toBeUndefined();
  });

  it('fits one socket message, whatever the links and however many teams', async () => {
    await watching(resources.team('x'.repeat(9000)), 'none');
    for (let team = 0; team < 100; team += 1) await watching(resources.team(`${team}`.padEnd(26, 't')), team);
    await watching(BOARD, boardOf({ items: offers(80, 'o'.repeat(16)) }));

    expect(watch().topics).toContain('board');
    expect(JSON.stringify(watch()).length).toBeLessThan(7000);
  });
});

it('watches again after old news of the board, unless that news answered a watch', async () => {
  await watching(BOARD, boardOf(), 10);
  const before = reads.watchCount.get();
  await tell({ board: 9 }, { answer: 'complete' });
  expect(reads.watchCount.get()).toBe(before);
  await tell({ board: 9 });
  expect(reads.watchCount.get()).toBe(before + 1);
});
