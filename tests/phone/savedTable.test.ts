import { beforeEach, describe, expect, it, vi } from 'vitest';

import { SavedTable } from '@/lib/offline/savedTable';
import { accountStorage, READ_KEYS } from '@/lib/offline/storage';
import { generateLeague } from '@/server/demo/league';

import { fakeStore } from './fakeStore';
import { releasedPhone } from '../support/released';

vi.mock('@react-native-async-storage/async-storage', async () => ({
  default: (await import('./fakeStore')).fakeStore,
}));
beforeEach(fakeStore.reset);

/** A league with believable names, in which half the teams have a logo and half played this week. */
function copyOf(count, version) {
  const merit = { score: 1000 + version, setDifference: -12, matchesPlayed: 40 };
  const teams = generateLeague({ seed: 1, teams: count, results: 0, now: Date.now() }).teams.map(
    ({ name, districtCode }, index) => ({
      ...{ id: index.toString(32).padStart(6, '0'), name, districtCode, wins: 20, ...merit },
      ...{ division: 'women', lastPlayedDay: 20_800 },
      logoId: index % 2 ? 'a1b2c3' : null,
      earlier: index % 2 ? merit : { ...merit, matchesPlayed: 39 },
    }),
  );
  return { stamp: { version, updatedAt: '2026-03-01T00:00:00.000Z' }, checkedAt: version, teams };
}

const open = () => new SavedTable(accountStorage('me'));

it("replaces a table of 50,000 teams within Android's limits", async () => {
  await open().save(copyOf(50_000, 1));
  await open().save(copyOf(50_000, 2));
  const loaded = await open().load();
  expect([loaded.stamp.version, loaded.teams.length]).toEqual([2, 50_000]);
});

it('leaves one whole table wherever a save is cut short', async () => {
  const copies = [copyOf(10_001, 1), copyOf(10_001, 2)];
  const versions = [];
  for (let writes = 0; writes <= 5; writes += 1) {
    fakeStore.reset();
    await open().save(copies[0]);
    fakeStore.writesLeft = writes;
    await open().save(copies[1]);

    const { stamp, teams } = await open().load();
    expect(teams.filter((team) => team.score === 1000 + stamp.version)).toHaveLength(10_001);
    versions.push(stamp.version);
  }
  expect(versions).toEqual([1, 1, 1, 1, 2, 2]);
});

it('drops saved reads to make room, and never the outbox or the last good table', async () => {
  const storage = accountStorage('me');
  await open().save(copyOf(1000, 1));
  const tableBytes = fakeStore.bytes();
  await storage.write('outbox:1', 'unsent');
  await storage.write(`${READ_KEYS}/offers`, 'x'.repeat(tableBytes));

  fakeStore.maxBytes = 2.5 * tableBytes;
  await open().save(copyOf(1000, 2));
  await open().save(copyOf(2000, 3));

  expect((await open().load()).stamp.version).toBe(2);
  expect([await storage.keys(READ_KEYS), await storage.read('outbox:1')]).toEqual([[], 'unsent']);
});

it('takes a table with one changed character for none, and can then save that version again', async () => {
  await open().save(copyOf(10, 1));
  const [key, value] = [...fakeStore.entries].find(([name]) => name.includes('chunk'));
  fakeStore.entries.set(key, `${value.slice(0, -1)}z`);
  expect(await open().load()).toBeUndefined();

  await open().save(copyOf(10, 1));
  expect((await open().load()).teams).toEqual(copyOf(10, 1).teams);
});

describe('a table that format 1 saved', () => {
  const { userId } = JSON.parse(releasedPhone['v1:session'].slice(8));
  const released = () => new SavedTable(accountStorage(userId));
  beforeEach(() => Object.entries(releasedPhone).forEach((entry) => fakeStore.entries.set(...entry)));

  it('is shown as it was, and passes for older than any version', async () => {
    const { stamp, checkedAt, teams } = await released().load();
    expect([stamp.version, checkedAt, teams.length]).toEqual([0, 1798545600000, 3]);
    const merit = { score: 1020, setDifference: 2, matchesPlayed: 1 };
    expect(teams[0]).toEqual({
      ...{ id: 'w1tn7j', name: '강남배구', logoId: 'b6ceec', districtCode: '11680', wins: 1, ...merit },
      ...{ division: null, lastPlayedDay: null, earlier: merit },
    });
  });

  it('is replaced, even by a table of the same version', async () => {
    const stamp = { version: 208160000000041, updatedAt: '2026-12-20T06:00:00.000Z' };
    const fresh = { ...copyOf(10, 1), stamp };
    await released().save(fresh);
    expect(await released().load()).toEqual(fresh);
    expect(await accountStorage(userId).keys('table:chunk')).toHaveLength(1);
  });
});

it('takes a table of a later format for none', async () => {
  await open().save(copyOf(10, 1));
  const storage = accountStorage('me');
  await storage.write('table:head', { ...(await storage.read('table:head')), format: 3 });
  expect(await open().load()).toBeUndefined();
});
