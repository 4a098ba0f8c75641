import { describe, expect, it, onTestFinished } from 'vitest';

import { DAY, HOUR } from '@/domain/koreaTime';
import { decodeTeams, TABLE_FORMAT } from '@/domain/tableFormat';
import { Core } from '@/server/core';
import { Database, engineFor } from '@/server/db/database';

import { refused } from '../support/openWorld';
import { backUp } from '../support/restore';
import { fourTeams, twoTeams } from '../support/scenes';

const TABLE = `/rankings/table?format=${TABLE_FORMAT}`;
const JUST_PAST_MIDNIGHT = '2026-09-01T15:00:01Z';

async function since(reader, version) {
  const { from, teams, removedIds } = await reader.get(`${TABLE}&since=${version}`);
  const names = decodeTeams(teams).map(({ name }) => name);
  return from === undefined ? `all ${names.length}` : [...names.sort(), ...removedIds].join();
}

async function restart(world) {
  await world.stop();
  await world.start();
}

describe('the changes since a version', () => {
  it('are the changed and removed teams alone, also after a restart', async () => {
    const { world, reader, teams } = await fourTeams();
    const doomed = await world.team('곧삭제');
    const { version } = await reader.get(TABLE);
    expect(await since(reader, version)).toBe('');

    await world.record([teams[0], teams[1]]);
    await doomed.manager.delete(`/teams/${doomed.id}`);
    expect(await since(reader, version)).toBe(`가람,나래,${doomed.id}`);
    await restart(world);
    expect(await since(reader, version)).toBe(`가람,나래,${doomed.id}`);
  });

  it('are, over midnights that the server slept through, the teams whose arrows moved on', async () => {
    const { world, reader, teams } = await fourTeams();
    await world.record([teams[2], teams[3]]);
    const { version } = await reader.get(TABLE);

    await world.pass(6 * DAY);
    expect(await since(reader, version)).toBe('');
    world.skip(3 * DAY);
    await restart(world);
    expect(await since(reader, version)).toBe('다온,라온');
  });

  it('are the whole table for a version that a restore undid, or that has been pruned', async () => {
    const { world, reader, teams } = await fourTeams({ postgres: false });
    const kept = await reader.get(TABLE);
    const restore = await backUp(world);
    await world.record([teams[0], teams[1]]);
    const lost = await reader.get(TABLE);

    await restore();
    await world.record([teams[2], teams[3]]);
    expect((await reader.get(TABLE)).version).toBeGreaterThan(lost.version);
    expect([await since(reader, lost.version), await since(reader, kept.version)]).toEqual([
      'all 4',
      '다온,라온',
    ]);

    await world.pass(29 * DAY);
    await restart(world);
    expect(await since(reader, kept.version)).toBe('다온,라온');
    await world.pass(2 * DAY);
    await restart(world);
    expect(await since(reader, kept.version)).toBe('all 4');
  });
});

it('tells an app that reads another format to update, and sends its socket no lines', async () => {
  const { world, reader, teams } = await fourTeams();
  await reader.get(TABLE);
  for (const query of ['', '?format=1', '?format=3'])
    expect(await reader.call('GET', `/rankings/table${query}`)).toMatchObject(
      refused(426, 'update_required'),
    );

  const sockets = [await reader.socket(), await reader.socket({ tableFormat: 1 })];
  await world.record([teams[0], teams[1]]);
  const { version } = await reader.get(TABLE);
  for (const { messages } of sockets) {
    await expect.poll(() => messages.at(-1)).toMatchObject({ type: 'version', version });
    expect(messages.filter((message) => 'teams' in message)).toEqual([]);
  }
});

describe('a clock that steps back', () => {
  it('over midnight lowers no version and hides no change, in any process', async () => {
    const { world, host } = await twoTeams({ at: JUST_PAST_MIDNIGHT });
    const seen = [];
    async function look() {
      const { body, headers } = await host.manager.call('GET', '/rankings');
      seen.push({ version: body.version, tag: headers.get('etag') });
    }
    await look();
    await world.pass(-8000);
    await host.manager.patch(`/teams/${host.id}`, { name: '새이름' });
    await look();
    await restart(world);
    await look();
    const other = await Core.start(await Database.open(engineFor(world.env), world.now), {}, console);
    onTestFinished(() => other.stop());
    await world.pass(9000);
    await look();

    const [before, ...after] = seen;
    expect(after[0].version).toBeGreaterThan(before.version);
    expect(after).toEqual([after[0], after[0], after[0]]);
    expect(other.table.stamp.version).toBe(after[0].version);
    expect(after[0].tag).not.toBe(before.tag);
    expect(await since(host.manager, before.version)).toBe('새이름');
  });

  it('from a wrong year brings the right arrows back, under a higher version', async () => {
    const { world, reader, teams } = await fourTeams();
    await world.record([teams[0], teams[1]]);
    const trendAfter = async (ms) => {
      world.skip(ms);
      await world.server.core.catchUp();
      return {
        ...world.server.core.table.stamp,
        earlier: world.server.core.table.league.team(teams[0].id).earlier,
      };
    };
    const [wrong, right] = [await trendAfter(365 * DAY), await trendAfter(-365 * DAY)];

    expect([wrong.earlier.score, right.earlier]).toEqual([1020, null]);
    expect((await reader.get(TABLE)).version).toBeGreaterThan(wrong.version);
  });

  it('by an hour locks nobody out of the rate limit, which still holds', async () => {
    const { world, reader } = await fourTeams({ env: { RATE_LIMIT: '4' } });
    await reader.get('/rankings');
    world.skip(-HOUR);

    for (let minute = 0; minute < 3; minute += 1) {
      world.skip(60_000);
      for (let count = 0; count < 4; count += 1) await reader.get('/rankings');
    }
    const limited = await reader.call('GET', '/rankings');
    expect([limited.status, limited.headers.get('retry-after')]).toEqual([429, '60']);
  });
});
