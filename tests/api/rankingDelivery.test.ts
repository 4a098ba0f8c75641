import { describe, expect, it, vi } from 'vitest';

import { DAY } from '@/domain/koreaTime';
import { decodeTeams, TABLE_FORMAT } from '@/domain/tableFormat';

import { openWorld, refused } from '../support/openWorld';
import { fourTeams } from '../support/scenes';

describe('cached pages', () => {
  it('answers 304 until the table changes, across a restart too', async () => {
    const {
      world,
      reader,
      teams: [a, b],
    } = await fourTeams();
    const etag = (await reader.call('GET', '/rankings')).headers.get('etag');
    const revalidate = async () =>
      (await reader.call('GET', '/rankings', undefined, { 'if-none-match': etag })).status;

    expect(await revalidate()).toBe(304);
    await world.stop();
    await world.start();
    expect(await revalidate()).toBe(304);
    await world.record([a, b]);
    expect(await revalidate()).toBe(200);
  });

  it('compresses only for clients that ask', async () => {
    const { reader } = await fourTeams();
    const encoding = async (accepted) =>
      (await reader.call('GET', '/rankings', undefined, { 'accept-encoding': accepted })).headers.get(
        'content-encoding',
      );
    expect([await encoding('gzip, br'), await encoding('identity'), await encoding('gzip;q=0')]).toEqual([
      'gzip',
      null,
      null,
    ]);
  });

  it('still needs a live session and keeps to the rate limit', async () => {
    const { world, reader } = await fourTeams({ env: { RATE_LIMIT: '4' } });
    const leaver = await world.person();
    await leaver.get('/rankings');
    await leaver.post('/auth/sign-out');
    expect(await leaver.call('GET', '/rankings')).toMatchObject(refused(401, 'signed_out'));
    expect(await world.anonymous.call('GET', '/rankings')).toMatchObject(refused(401, 'signed_out'));

    for (let count = 0; count < 3; count += 1) await reader.get('/rankings');
    const limited = await reader.call('GET', '/rankings');
    expect(limited).toMatchObject(refused(429, 'rate_limited'));
    expect(limited.headers.get('retry-after')).toBe('60');
  });
});

it('counts each thousand rows of a newly built page as a request, and a kept page as one', async () => {
  const world = await openWorld({ env: { RATE_LIMIT: '12' } });
  const reader = await world.person();
  await world.bareTeams(Array.from({ length: 3100 }, (_, index) => `팀 ${index}`));
  const statuses = [];
  for (const offset of [0, 0, 0, 1, 2, 3])
    statuses.push((await reader.call('GET', `/rankings?offset=${offset}`)).status);
  expect(statuses).toEqual([200, 200, 200, 200, 429, 429]);
});

describe('the socket', () => {
  it('sends each change as the changed teams, chained by version', async () => {
    const {
      world,
      reader,
      teams: [a, b],
    } = await fourTeams();
    const doomed = await world.team('곧삭제');
    const { messages } = await reader.socket({ tableFormat: TABLE_FORMAT });
    await world.record([a, b]);
    await doomed.manager.delete(`/teams/${doomed.id}`);
    await world.pass(7 * DAY);

    const updates = () => messages.filter((message) => message.type !== 'stale');
    await vi.waitFor(() => expect(updates()).toHaveLength(4));
    const [hello, result, deletion, rollover] = updates();
    expect([result.from, deletion.from, rollover.from]).toEqual([
      hello.version,
      result.version,
      deletion.version,
    ]);
    expect(
      decodeTeams(result.teams)
        .map((team) => team.score)
        .sort(),
    ).toEqual([1020, 980]);
    expect(JSON.stringify(result).length).toBeLessThan(500);
    expect(deletion).toMatchObject({ teams: 'format 2', removedIds: [doomed.id] });
    expect(
      decodeTeams(rollover.teams)
        .map((team) => team.earlier.score)
        .sort(),
    ).toEqual([1020, 980]);
    expect(rollover.version).toBe((await reader.get('/rankings')).version);
  });
});
