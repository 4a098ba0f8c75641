import { expect, it } from 'vitest';

import { CLOSE, PING, POSITION_HEADER } from '@/domain/liveProtocol';
import { TABLE_FORMAT } from '@/domain/tableFormat';

import { fourTeams, twoTeams } from '../support/scenes';

const announce = (world, ...changes) => world.write(async (tx) => changes.forEach(tx.announce));
const stale = (topic, userIds?) => ({ kind: 'stale', topics: [topic], userIds });
const onBoard = (id, hostScore, hasLeft = false) => ({
  kind: 'board',
  hasLeft,
  offer: { id, hostScore, division: null, districtCode: '11680', startAt: '2026-09-09T00:00:00.000Z' },
});
const positionOf = async (person) => Number((await person.call('GET', '/me')).headers.get(POSITION_HEADER));

/** A socket with a watch. `news` takes what it has been told since last time, a word a topic or offer. */
async function watching(person, watch) {
  const socket = await person.socket({ tableFormat: TABLE_FORMAT, watch });
  const { ws, messages } = socket;
  async function take() {
    await expect.poll(() => messages.some(({ type }) => type !== 'stale')).toBe(true);
    return messages.splice(0);
  }
  const welcome = await take();
  async function news() {
    ws.send(PING);
    return (await take())
      .flatMap(({ topics = [], goneOfferIds = [] }) => [...topics, ...goneOfferIds])
      .sort();
  }
  return { ...socket, welcome, news };
}

it('tells a phone of what it watches and of nothing else', async () => {
  const { world, host, guest } = await twoTeams();
  const topics = ['alerts', 'match:one', `team:${host.id}`];
  const [mine, theirs] = [
    await watching(host.manager, { topics }),
    await watching(guest.manager, { topics }),
  ];

  await announce(
    world,
    ...[stale('alerts', [host.manager.id]), stale('offers', [host.manager.id])],
    ...[stale('match:one'), stale('match:two'), stale(`team:${guest.id}`), onBoard('new', 1000)],
  );

  expect([await mine.news(), await theirs.news()]).toEqual([['alerts', 'match:one'], ['match:one']]);
});

it('tells a Board of offers in its reach, once for each watch, and names those that left it', async () => {
  const { world, reader } = await fourTeams();
  const watch = {
    topics: ['board'],
    board: { offerIds: ['shown'], reach: [{ minScore: 990, maxScore: 1010 }] },
  };
  const { ws, news } = await watching(reader, watch);
  const after = (...changes) => announce(world, ...changes).then(news);

  expect(await after(onBoard('far', 1011), onBoard('unshown', 1000, true))).toEqual([]);
  expect(await after(onBoard('shown', 1200, true))).toEqual(['shown']);
  expect(await after(onBoard('near', 1010))).toEqual(['board']);
  const since = await positionOf(reader);
  expect(await after(onBoard('nearer', 1000))).toEqual([]);

  ws.send(JSON.stringify({ ...watch, since }));
  await expect.poll(news).toEqual(['board']);
});

it('answers a watch with what came after its position, from the log after a restart', async () => {
  const { world, reader, teams } = await fourTeams();
  await announce(world, stale('tournaments'));
  const since = await positionOf(reader);
  await announce(world, stale('alerts', [reader.id]), stale('me', ['someone']));
  const alertsAt = (await positionOf(reader)) - 1;
  await world.record([teams[0], teams[1]]);
  await world.stop();
  await world.start();

  const topics = ['tournaments', 'alerts', 'me', `team:${teams[0].id}`, `team:${teams[2].id}`];
  const [answer] = (await watching(reader, { topics, since })).welcome;
  expect(answer).toMatchObject({
    answer: 'complete',
    topics: ['alerts', `team:${teams[0].id}`],
    changedAt: { alerts: alertsAt },
    position: await positionOf(reader),
  });
});

it('says so when a position is too old, or was never its own', async () => {
  const { world, reader } = await fourTeams();
  const answerTo = async (since) => (await watching(reader, { topics: ['me'], since })).welcome[0].answer;
  const since = await positionOf(reader);
  expect([await answerTo(since), await answerTo(since + 1)]).toEqual(['complete', 'missed']);

  await announce(world, ...Array(10_001).fill(stale('tournaments')));
  expect(await answerTo(since)).toBe('missed');
});

it('hurries a result to the phones on Rankings, and not a rename or a new team', async () => {
  const { world, host, guest } = await twoTeams();
  const news = [];
  world.server.core.on('table', (kind) => news.push(kind));
  await host.manager.patch(`/teams/${host.id}`, { name: '새이름' });
  await world.team('새팀');
  await world.record([host, guest]);
  await (await world.curator()).post('/matches/m1/void', { reason: '기록 오류' });
  expect(news).toEqual(['details', 'details', 'scores', 'scores']);
});

it('asks a crowd to spread its fetches, and not one person among it', async () => {
  const { world, reader } = await fourTeams();
  const sockets = [await watching(reader, { topics: ['tournaments', 'me'] })];
  for (const person of [await world.person(), await world.person(), await world.person()])
    sockets.push(
      ...(await Promise.all(Array.from({ length: 20 }, () => watching(person, { topics: ['tournaments'] })))),
    );
  const [{ messages }] = sockets;

  await announce(world, stale('tournaments'));
  await expect
    .poll(() => messages.at(-1))
    .toMatchObject({ topics: ['tournaments'], spreadMs: 610, reconnectMs: 183 });
  await announce(world, stale('me', [reader.id]));
  await expect.poll(() => messages.at(-1).topics).toEqual(['me']);
  expect(messages.at(-1).spreadMs).toBeUndefined();
});

it.each([{ topics: 'me' }, { topics: Array(61).fill('me') }, { topics: ['t'.repeat(33)] }])(
  'closes a socket whose watch is malformed or past its limits (%#)',
  async (watch) => {
    const { ws, closed } = await (await fourTeams()).reader.socket();
    ws.send(JSON.stringify(watch));
    expect(await closed).toBe(CLOSE.malformed);
  },
);

it('compresses a long read for a client that asks', async () => {
  const { world, host } = await twoTeams();
  for (let count = 0; count < 3; count += 1) await world.offer(host);
  const read = (encoding) =>
    host.manager.call('GET', `/teams/${host.id}/offers`, undefined, { 'accept-encoding': encoding });
  const [zipped, plain] = [await read('gzip'), await read('identity')];

  expect([zipped, plain].map(({ headers }) => headers.get('content-encoding'))).toEqual(['gzip', null]);
  expect(zipped.body).toEqual(plain.body);
});
