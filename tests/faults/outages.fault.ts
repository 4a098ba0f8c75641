import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { describe, expect, it, onTestFinished } from 'vitest';

import { APP_TIMEOUT_MS, exec, openLeague, report, timed, untilServed } from './support/product';
import { startTraffic, TEAMS_FOR_TRAFFIC } from './support/traffic';
import { refused } from '../support/openWorld';
import { EMAIL, openSenders, PHONE } from '../support/senders';

async function expectUnavailable(server, { id, manager }) {
  const reply = await server.as(manager).call('PATCH', `/teams/${id}`, { intro: '저장되지 않음' });
  expect(reply).toMatchObject(refused(503, 'storage_unavailable'));
  expect(reply.headers.get('retry-after')).toBe('5');
  expect(await server.as(manager).call('GET', '/rankings')).toMatchObject({ status: 200 });
}

const editProfile = (server, { manager }) => server.as(manager).call('PATCH', '/me', { yearsPlayed: 3 });

it('refuses writes clearly on a full disk, goes on reading, and resumes when there is room', async () => {
  const league = await openLeague('SQLite', TEAMS_FOR_TRAFFIC);
  const [team] = league.teams;
  const traffic = startTraffic(league);
  const server = await traffic.serve().ready;
  const limitFiles = (bytes) => exec('prlimit', [`--pid=${server.pid}`, `--fsize=${bytes}:`]);

  // The write-ahead log meets this limit in the middle of some commit.
  await limitFiles(2_000_000);
  await expect.poll(() => traffic.counts.unavailable, { timeout: 60_000 }).toBeGreaterThan(50);
  await limitFiles(0);
  await expectUnavailable(server, team);
  await limitFiles('unlimited');

  const resumedIn = await untilServed(() => editProfile(server, team));
  expect(await server.as(team.manager).get(`/teams/${team.id}`)).toMatchObject({ intro: '' });
  expect(server.output).toContain('disk I/O error');
  await traffic.flow(200);
  await traffic.finish();
  report(`${traffic.counts.unavailable} writes refused, resumed in ${resumedIn} ms`);
});

it('refuses clearly while PostgreSQL is stopped or has crashed, and resumes when it is back', async () => {
  const league = await openLeague('PostgreSQL', TEAMS_FOR_TRAFFIC);
  const traffic = startTraffic(league);
  const busy = await traffic.serve().ready;
  // On the real clock, which trusts a token from memory for an hour and not for a third of a second.
  const server = await league.serve().ready;
  const [team] = league.teams;

  for (const mode of ['fast', 'immediate']) {
    await server.as(team.manager).get('/me');
    await traffic.flow(200);
    league.cluster.stop(mode);
    await expectUnavailable(server, team);
    expect(await server.as().call('GET', '/health')).toMatchObject(refused(503, 'storage_unavailable'));
    league.cluster.start();

    report(
      `after a stop in ${mode} mode, resumed in ${await untilServed(() => editProfile(server, team))} ms`,
    );
    await untilServed(() => editProfile(busy, team));
  }
  await traffic.finish();
  expect(traffic.counts.unavailable).toBeGreaterThan(0);
});

/** A link to PostgreSQL whose open connections can be made to die without a word, as in a failover. */
async function openLink(cluster) {
  const sockets = [];
  const relay = createServer((near) => {
    const far = connect(cluster.port, '127.0.0.1');
    sockets.push(near, far);
    for (const socket of [near, far]) socket.on('error', () => undefined);
    near.pipe(far).pipe(near);
    near.on('data', (data) => {
      if (!link.dieOn || !data.includes(link.dieOn)) return;
      link.dieOn = undefined;
      for (const socket of sockets) socket.unpipe().pause();
    });
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  onTestFinished(() => {
    relay.close();
    for (const socket of sockets) socket.destroy();
  });
  const link = { url: cluster.url.replace(cluster.port, relay.address().port), dieOn: undefined };
  return link;
}

it('resumes, and frees the write lock, when its link to PostgreSQL dies in the middle of a write', async () => {
  const league = await openLeague('PostgreSQL');
  const [team] = league.teams;
  const link = await openLink(league.cluster);
  const [cutOff, other] = await Promise.all([
    league.serve([], { DATABASE_URL: link.url }).ready,
    league.serve().ready,
  ]);

  link.dieOn = 'update "teams"';
  const { ms } = await timed(async () => {
    const lost = cutOff.as(team.manager).call('PATCH', `/teams/${team.id}`, { name: '저장되지 않음' });
    await expect.poll(() => link.dieOn).toBeUndefined();
    expect(await editProfile(other, team)).toMatchObject(refused(503, 'busy'));
    expect(await lost).toMatchObject(refused(503, 'storage_unavailable'));
    for (const server of [other, cutOff]) await untilServed(() => editProfile(server, team));
  });

  expect(await cutOff.as(team.manager).get(`/teams/${team.id}`)).toMatchObject({ name: team.name });
  report(`both servers wrote again after ${ms} ms`);
});

async function expectTimelyRefusal(contact, mood) {
  const league = await openLeague('SQLite');
  const senders = await openSenders();
  const server = await league.serve([], senders.env).ready;
  const ask = () => server.as().call('POST', '/auth/code', { contact });

  senders.mood = mood;
  const asking = timed(ask);
  await sleep(1000);
  expect(await editProfile(server, league.teams[0])).toMatchObject({ status: 200 });
  const { result, ms } = await asking;
  expect(ms).toBeLessThan(APP_TIMEOUT_MS);
  expect(result).toMatchObject(refused(502, 'code_not_sent'));

  senders.mood = 'accept';
  await ask();
  expect(await server.as().post('/auth/verify', { contact, code: senders.codes.at(-1) })).toHaveProperty(
    'token',
  );
  report(`refused after ${ms} ms`);
}

describe('says in time that no code was sent, and serves others meanwhile', () => {
  it('when an SMS gateway hangs', () => expectTimelyRefusal(PHONE, 'hang'));
  it('when a mail server hangs', () => expectTimelyRefusal(EMAIL, 'hang'));
  it('when a mail server dawdles over every step', () => expectTimelyRefusal(EMAIL, 'dawdle'));
});
