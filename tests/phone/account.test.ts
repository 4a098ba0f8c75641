import { subscribe, unsubscribe } from 'node:diagnostics_channel';

import fakeStore from '@react-native-async-storage/async-storage';
import { afterEach, beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

import { APP_FORMAT_HEADER } from '@/domain/appFormat';
import { DAY, MINUTE } from '@/domain/koreaTime';
import { NATIONWIDE } from '@/domain/regions';

import { backUp } from '../support/restore';
import { twoTeams } from '../support/scenes';

/* The app's own account, client and socket, against the real server. */

const device = vi.hoisted(() => ({ origin: '', wake: undefined }));

vi.mock('@react-native-async-storage/async-storage', async () => ({
  default: (await import('./fakeStore')).fakeStore,
}));
vi.mock('@/lib/platform/server', () => ({
  get SERVER_ORIGIN() {
    return device.origin;
  },
}));
vi.mock('@/lib/platform/host', () => ({ onWake: (listener) => ((device.wake = listener), () => undefined) }));
vi.mock('@/lib/notifier/device', () => ({}));
vi.mock('@/lib/toast', () => ({}));
vi.mock('@/lib/notifier/localNotifier', () => ({
  LocalNotifier: class {
    async notify() {}
    async keepOnly() {}
  },
}));

const SOON = { timeout: 10_000 };
let sockets;

beforeEach(() => {
  sockets = [];
  vi.stubGlobal(
    'WebSocket',
    class extends WebSocket {
      constructor(url) {
        super(url);
        sockets.push(this.on('error', () => undefined));
      }
    },
  );
});
afterEach(() => {
  vi.restoreAllMocks();
  fakeStore.reset();
});

/** Starts the app on its team's page, with whatever the device has stored, and waits until it is connected. */
async function startApp(world, team) {
  device.origin = world.url();
  vi.resetModules();
  const { Account } = await import('@/lib/account');
  const { resources } = await import('@/lib/api/resources');
  const asked = [];
  function note({ request: { url, headers } }) {
    if (headers[APP_FORMAT_HEADER])
      asked.push(
        url
          .slice('/api'.length)
          .replace(team.id, ':id')
          .replace(/\d{16}/, 'N'),
      );
  }
  subscribe('http.server.request.start', note);
  const account = new Account({ token: team.manager.token, userId: team.manager.id }, vi.fn());
  const close = () => (unsubscribe('http.server.request.start', note), account.close());
  onTestFinished(close);

  await account.open();
  const watch = (resource) => (
    account.reads.watch(resource),
    () => account.reads.signal(resource).get().data
  );
  const app = {
    resources,
    watch,
    close,
    page: watch(resources.team(team.id)),
    scores: () =>
      account.rankings.table
        .get()
        ?.league.standings(NATIONWIDE)
        .order.map(({ score }) => score),
    /** Once the server knows all that is watched and no fetch is under way: the paths asked for since last time. */
    async requests() {
      const isQuiet = () =>
        account.live.isConnected && account.watches.isSettled && account.fetches.underWay.size === 0;
      await expect.poll(isQuiet, SOON).toBe(true);
      return asked.splice(0).sort();
    },
  };
  return { ...app, atStart: await app.requests() };
}

/** The link dies without a word, as it does under an app in the background. */
function sleep() {
  sockets.at(-1).onmessage = sockets.at(-1).onclose = null;
}

const READS = ['/me', '/notifications', '/teams/:id', '/tournaments/followed'];

it('fetches each read once at a start, and at the next only the teams that changed', async () => {
  const { world, host, guest } = await twoTeams();
  const first = await startApp(world, host);
  expect(first.atStart).toEqual([...READS, '/rankings/table?format=2'].sort());
  await expect.poll(() => [...fakeStore.entries.keys()].join(), SOON).toContain('table:head');
  await first.close();
  await world.record([host, guest]);

  const next = await startApp(world, host);
  expect(next.atStart).toEqual([...READS, '/rankings/table?format=2&since=N'].sort());
  expect(next.scores()).toEqual([1020, 980]);
});

it('after a restart fetches only the reads that changed while it was away', async () => {
  const { world, host, guest } = await twoTeams();
  const app = await startApp(world, host);
  sleep();
  await world.record([host, guest]);
  await world.stop();
  await world.start();

  device.wake();
  await expect.poll(() => app.page().score, SOON).toBe(1020);
  expect([app.scores(), await app.requests()]).toEqual([[1020, 980], ['/teams/:id']]);
});

it('asks for nothing on waking if nothing changed, and for everything after five minutes', async () => {
  const { world, host } = await twoTeams();
  const app = await startApp(world, host);
  sleep();
  device.wake();
  expect([await app.requests(), sockets.length]).toEqual([[], 2]);

  sleep();
  vi.spyOn(Date, 'now').mockReturnValue(Date.now() + 6 * MINUTE);
  device.wake();
  expect(await app.requests()).toEqual(READS);
});

it('goes back with the server when a backup is restored, however far its log has grown since', async () => {
  const { world, host, guest } = await twoTeams({ postgres: false });
  const restore = await backUp(world);
  const app = await startApp(world, host);
  await world.record([host, guest]);
  await expect.poll(() => app.page().score, SOON).toBe(1020);
  await app.requests();

  sleep();
  await restore();
  await world.bareTeams(['새 팀']);
  await world.bareTeams(['다음 팀']);
  device.wake();

  await expect.poll(() => [app.page().score, app.scores()], SOON).toEqual([1000, [1000, 1000, 1000, 1000]]);
});

it('refreshes a Team Page and its history after a change to over 1,000 teams, and at midnight only the table', async () => {
  const { world, host } = await twoTeams();
  const others = await world.bareTeams(Array.from({ length: 1101 }, (_, index) => `팀 ${index}`));
  const app = await startApp(world, host);
  const history = app.watch(app.resources.history(host.id));
  await app.requests();

  const everyone = [host, ...others];
  await world.record(...Array.from({ length: 551 }, (_, pair) => everyone.slice(2 * pair, 2 * pair + 2)));
  await expect
    .poll(() => [app.page().score, history().items.length, app.scores()[0]], SOON)
    .toEqual([1020, 1, 1020]);
  await app.requests();

  await world.pass(7 * DAY);
  const asked = [];
  await expect.poll(async () => (asked.push(...(await app.requests())), asked), SOON).not.toEqual([]);
  expect(asked).toEqual(['/rankings/table?format=2&since=N']);
});

it('shows a new offer on the Board, and takes a booked one off it with no request', async () => {
  const { world, host, guest } = await twoTeams();
  const rival = await world.team('수원배구');
  for (let days = 1; days <= 3; days += 1)
    await world.offer(guest, { startAt: new Date(world.now() + days * DAY) });
  const app = await startApp(world, rival);
  const board = app.watch(app.resources.board({ teamId: rival.id, gap: 150, limit: 30 }));
  await app.requests();
  const { id } = await world.offer(host);
  await expect.poll(() => board().items.length, SOON).toBe(4);
  await app.requests();

  await guest.manager.post(`/offers/${id}/book`, { teamId: guest.id });
  await expect.poll(() => board().items.length, SOON).toBe(3);
  expect(await app.requests()).toEqual([]);
});
