import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { NATIONWIDE } from '@/domain/regions';
import { encodeTeams } from '@/domain/tableFormat';
import { RankingTable } from '@/lib/offline/rankingTable';

import { fakeServer } from './fakeServer';

vi.mock('@/lib/platform/server', () => ({ SERVER_ORIGIN: '' }));

let server;
let saved;
let rankings;

beforeEach(() => {
  vi.useFakeTimers();
  server = fakeServer();
});
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

const pass = (ms) => vi.advanceTimersByTimeAsync(ms);
const stamp = (version) => ({ version, updatedAt: new Date(version).toISOString() });
const entrants = (scores) =>
  Object.entries(scores).map(([id, score]) => ({
    ...{ id, name: id, logoId: null, districtCode: '11680', division: null, lastPlayedDay: 20_000 },
    ...{ score, wins: 1, setDifference: 0, matchesPlayed: 1, earlier: null },
  }));
const whole = (version, scores) => ({ ...stamp(version), teams: encodeTeams(entrants(scores)) });
const update = (from, version, scores, removedIds = []) => ({ ...whole(version, scores), from, removedIds });
const sinces = () => server.urls.map((url) => new URLSearchParams(url.split('?')[1]).get('since'));

function shown() {
  const { league, stamp: held } = rankings.table.get();
  return `${held.version}: ${league
    .standings(NATIONWIDE)
    .order.map(({ id, score }) => `${id} ${score}`)
    .join(', ')}`;
}

async function startWith(version) {
  const copy = { stamp: stamp(version), checkedAt: 1, teams: entrants({ a: 1020, b: 980 }) };
  saved = { load: async () => (version === undefined ? undefined : copy), save: vi.fn() };
  rankings = new RankingTable(saved, server.send);
  await pass(0);
}

it('shows the saved table at once, asks only for what changed, and saves the outcome', async () => {
  await startWith(5);
  void rankings.refresh();
  expect(shown()).toBe('5: a 1020, b 980');

  await server.answer(update(5, 8, { c: 1000 }, ['b']));
  expect([sinces(), shown(), rankings.checkedAt.get()]).toEqual([['5'], '8: a 1020, c 1000', Date.now()]);
  await pass(1);
  expect(saved.save.mock.lastCall[0]).toMatchObject({ stamp: stamp(8), teams: [{ id: 'a' }, { id: 'c' }] });
});

it('replaces whole a copy that was saved in an older format', async () => {
  await startWith(0);
  expect(rankings.versionToResume).toBeUndefined();
  void rankings.refresh();
  await server.answer(whole(8, { c: 1000 }));
  expect([sinces(), shown()]).toEqual([[null], '8: c 1000']);
});

it('applies an update that reaches back far enough, and ignores one that it has', async () => {
  await startWith(5);
  rankings.receive(update(3, 7, { b: 1040 }));
  rankings.receive(update(5, 6, { b: 1000 }));
  expect([sinces(), shown()]).toEqual([[], '7: b 1040, a 1020']);
});

it('fills a gap by a fetch, and then applies what came meanwhile', async () => {
  await startWith(5);
  rankings.receive(update(6, 7, { a: 1030 }));
  rankings.receive(update(7, 8, { b: 1050 }));
  expect(shown()).toBe('5: a 1020, b 980');

  await server.answer(update(5, 7, { a: 1030, c: 1000 }));
  expect([sinces(), shown()]).toEqual([['5'], '8: b 1050, a 1030, c 1000']);
});

it('fetches again if the server named a newer version during the fetch', async () => {
  await startWith(5);
  void rankings.refresh();
  rankings.receiveVersion(stamp(9));
  await server.answer(update(5, 6, {}));
  await server.answer(update(6, 9, { a: 900 }));
  expect([sinces(), shown()]).toEqual([['5', '6'], '9: b 980, a 900']);
});

it('waits its share of the spread for a big change, whatever else comes', async () => {
  vi.spyOn(Math, 'random').mockReturnValue(0.5);
  await startWith(5);
  rankings.receiveVersion(stamp(6), 20_000);
  rankings.receive(update(6, 7, { a: 900 }));
  rankings.receiveVersion(stamp(7));
  await pass(9999);
  expect(sinces()).toEqual([]);

  await pass(1);
  await server.answer(update(5, 7, { a: 900, b: 950 }));
  expect([sinces(), shown()]).toEqual([['5'], '7: b 950, a 900']);
});

it('after a restore takes no update for its lost table, nor calls it fresh, until a fetch succeeds', async () => {
  await startWith(5);
  rankings.receiveVersion(stamp(3));
  await pass(1);
  await server.fail(503);
  rankings.receive(update(3, 9, { c: 1000 }));
  expect([shown(), rankings.checkedAt.get(), rankings.error.get().status]).toEqual([
    '5: a 1020, b 980',
    1,
    503,
  ]);

  await server.answer(whole(9, { a: 1000, c: 1000 }));
  expect([shown(), rankings.error.get()]).toEqual(['9: a 1000, c 1000', undefined]);
});

it('keeps its table when a reply is in another format', async () => {
  await startWith(5);
  void rankings.refresh();
  await server.answer({ ...stamp(9), teams: 'format 3\nc\t\t\t' });
  expect([shown(), rankings.checkedAt.get()]).toEqual(['5: a 1020, b 980', 1]);
});

it('saves a run of live changes once', async () => {
  await startWith(5);
  for (let version = 5; version < 10; version += 1)
    rankings.receive(update(version, version + 1, { a: 1000 }));
  await pass(1000);
  expect(saved.save.mock.calls.map(([copy]) => copy.stamp.version)).toEqual([10]);
});
