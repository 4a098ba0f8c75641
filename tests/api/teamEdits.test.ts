import { Kysely } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';

import { DAY } from '@/domain/koreaTime';
import { engineFor } from '@/server/db/database';
import { mergeTeams } from '@/server/record/merge';

import { openWorld, refused } from '../support/openWorld';
import { releasedWorldUnderTest } from '../support/released';
import { alertsOf, pageOf, tally, twoTeams } from '../support/scenes';
import { GANGNAM, MAPO, regionOf, SUWON } from '../support/world';

const edit = (team, fields, person = team.manager) => person.call('PATCH', `/teams/${team.id}`, fields);
const create = (person, name) => person.call('POST', '/teams', { name, ...regionOf(GANGNAM) });
const TAKEN = refused(409, 'team_name_taken');

async function repeat(count, step) {
  const replies = [];
  for (let index = 0; index < count; index += 1) replies.push(await step(index));
  return tally(replies);
}

describe('a division', () => {
  it("is the managers' to choose until there is both a division and a match, and then a curator's", async () => {
    const { world, host, guest } = await twoTeams();
    const curator = await world.curator();
    await edit(host, { division: 'men' });
    expect((await edit(host, { division: 'women' })).body.division).toBe('women');
    await world.record([guest, host]);

    for (const division of ['men', null])
      expect(await edit(host, { division })).toMatchObject(refused(403, 'division_fixed'));
    expect((await edit(host, { division: 'women', intro: '그대로' })).status).toBe(200);
    expect((await edit(guest, { division: 'men' })).status).toBe(200);
    expect(await pageOf(host)).toMatchObject({ nationalRank: 2, divisionRanks: { nationalRank: 1 } });

    expect((await edit(host, { division: 'mixed', intro: '' }, curator)).status).toBe(403);
    expect((await edit(host, { division: 'mixed' }, curator)).body.division).toBe('mixed');
    expect((await curator.get('/rankings?division=mixed')).rows).toMatchObject([{ teamId: host.id }]);
    expect(await world.db().selectFrom('auditLog').select(['action', 'actorId']).execute()).toEqual([
      { action: 'changeDivision', actorId: curator.id },
    ]);
  });
});

describe('an edit from an old screen', () => {
  it("leaves a co-manager's other field alone, and is refused for the same field", async () => {
    const { host } = await twoTeams();
    await edit(host, { intro: '새 소개', expected: { intro: '' } });
    expect((await edit(host, { name: '새이름', expected: { name: '강남배구' } })).body.intro).toBe('새 소개');
    expect(await edit(host, { intro: '다른 소개', expected: { intro: '' } })).toMatchObject({
      status: 409,
      body: { code: 'edit_conflict', current: { intro: '새 소개' } },
    });
  });

  it('does the same for a profile', async () => {
    const person = await (await openWorld()).person();
    await person.patch('/me', { vbti: 'digs', expected: { vbti: null } });
    expect(await person.patch('/me', { yearsPlayed: 4, expected: { yearsPlayed: 0 } })).toMatchObject({
      vbti: 'DIGS',
    });
    expect(await person.call('PATCH', '/me', { vbti: 'sets', expected: { vbti: null } })).toMatchObject(
      refused(409, 'edit_conflict'),
    );
  });
});

describe('a name', () => {
  it('that a team played under is reserved through renames and deletion, and one that it only tried is not', async () => {
    const { world, host, guest } = await twoTeams();
    await world.record([guest, host]);
    for (const name of ['오타이름', '새이름']) await edit(host, { name });
    await host.manager.delete(`/teams/${host.id}`);

    for (const name of ['강남 배구', '새이름']) expect(await create(host.manager, name)).toMatchObject(TAKEN);
    expect(await edit(guest, { name: '강남배구' })).toMatchObject(TAKEN);
    expect((await create(host.manager, '오타이름')).status).toBe(201);
  });

  it('is reserved while its result is still unconfirmed, and its team can take it back', async () => {
    const { world, host, guest } = await twoTeams();
    await world.entered(host, guest);
    await edit(host, { name: '새이름' });
    expect(await create(guest.manager, '강남배구')).toMatchObject(TAKEN);
    expect((await edit(host, { name: '강남배구' })).body.recentChanges).toMatchObject([{ former: '새이름' }]);
  });

  it('goes with a merge, as do the members, each once and with the higher role', async () => {
    const { world, host, guest } = await twoTeams();
    await world.record([host, await world.team('셋째팀')]);
    await world.join(guest, host.manager);
    await guest.manager.post(`/teams/${host.id}/members`);
    await world.write((tx) => mergeTeams(tx, null, host.id, guest.id));

    expect(await pageOf(guest)).toMatchObject({
      roster: [{ role: 'manager' }, { role: 'manager' }],
      joinRequests: [],
    });
    expect(await alertsOf(host.manager)).toContain('teamMerged 마포배구');
    expect(await create(host.manager, '강남배구')).toMatchObject(TAKEN);
    expect((await edit(guest, { name: '강남배구' })).status).toBe(200);
  });
});

it("reserves the names that format 1's teams played under, and lists its narrow records", async () => {
  const released = await releasedWorldUnderTest();
  const old = new Kysely({ dialect: engineFor(released.options.env).dialect });
  const rename = (from, name) =>
    old.updateTable('teams').set({ name, nameKey: name }).where('name', '=', from).execute();
  await rename('마포클럽', '바뀐클럽');
  const win = await old
    .selectFrom('ledger')
    .selectAll()
    .where('change', '>', 0)
    .orderBy('matchNumber')
    .executeTakeFirst();
  await old.insertInto('importedNames').values({ nameKey: '기록지이름', teamId: win.teamId }).execute();
  const sides = await old
    .selectFrom('ledger')
    .selectAll()
    .where('matchNumber', '=', win.matchNumber)
    .execute();
  for (const more of [2, 3, 4, 5, 6]) {
    const rows = sides.map((side) => ({
      ...side,
      offerId: null,
      matchNumber: 100 + more,
      matchesPlayed: more,
    }));
    await old.insertInto('ledger').values(rows).execute();
  }
  await old.destroy();

  onTestFinished(released.remove);
  const world = await openWorld(released.options);
  const curator = await world.curator();
  for (const name of ['마포클럽', '없어진팀', '기록지 이름'])
    expect(await create(curator, name), name).toMatchObject(TAKEN);
  const { items } = await curator.get('/reports');
  expect(items).toMatchObject([{ kind: 'dispute' }, { kind: 'narrow', teamId: win.teamId }]);
  expect(await curator.get(`/teams/${win.teamId}`)).toMatchObject({ opponentsMet: 1 });
});

it('shows matches against other provinces, and for half a year the name and home that were played under', async () => {
  const { world, host, guest } = await twoTeams();
  const away = await world.team('수원배구', SUWON);
  await world.record([host, guest], [host, away], [away, host]);
  expect(await pageOf(host)).toMatchObject({ matchesAgainstOtherProvinces: 2, recentChanges: [] });

  await edit(host, { name: '중간이름', ...regionOf(SUWON) });
  await edit(host, { name: '새이름', ...regionOf(MAPO) });
  expect((await pageOf(host)).recentChanges).toMatchObject([
    { kind: 'name', former: '강남배구' },
    { kind: 'home', former: GANGNAM },
  ]);
  world.skip(181 * DAY);
  expect((await (await world.person()).get(`/teams/${host.id}`)).recentChanges).toEqual([]);
});

describe('a contact link', () => {
  it('is stored as a web link however it was typed, and is on the Team Page for managers alone', async () => {
    const { world, host } = await twoTeams();
    for (const contactUrl of [' open.kakao.com/o/gAb1 ', '\u200eHTTPS://open.kakao.com/o/gAb1'])
      expect((await edit(host, { contactUrl })).body.contactUrl).toBe('https://open.kakao.com/o/gAb1');
    const member = await world.person();
    await world.join(host, member);
    for (const reader of [member, await world.curator()])
      expect((await reader.call('GET', `/teams/${host.id}`)).text).not.toContain('kakao');
    expect((await edit(host, { contactUrl: '' })).body.contactUrl).toBeNull();
  });

  it('is refused unless it is one http or https link', async () => {
    const { host } = await twoTeams();
    const typed = [
      'javascript:alert(1)',
      'kakaotalk://a.com',
      'tel:01012345678',
      '010.1234.5678',
      'me@example.com',
      'https://kakao.com@example.com',
      'a.com b.com',
      `a.com/${'x'.repeat(200)}`,
    ];
    for (const contactUrl of typed)
      expect(await edit(host, { contactUrl }), contactUrl).toMatchObject(refused(400, 'contact_url_invalid'));
  });
});

describe('a loop', () => {
  it('of renames stops at 100 a day, and a change of intro or of nothing does not move the table', async () => {
    const { world, host } = await twoTeams();
    const version = async () => (await host.manager.get('/rankings')).version;
    const before = await version();
    await edit(host, { name: '강남배구', intro: '소개' });
    await edit(host, { name: '강남배구' });
    expect(await version()).toBe(before);

    expect(await repeat(101, (index) => edit(host, { name: `이름${index}` }))).toEqual({
      200: 99,
      daily_limit: 2,
    });
    world.skip(DAY);
    expect((await edit(host, { name: '다음날' })).status).toBe(200);
  });

  it('of creating and deleting stops at 20 a day, and leaves /me small', async () => {
    const { world, host } = await twoTeams();
    const { manager } = host;
    const churn = async () => manager.call('DELETE', `/teams/${(await create(manager, '잠깐팀')).body.id}`);
    expect(await repeat(20, churn)).toEqual({ 204: 20 });
    world.skip(DAY);
    expect(await repeat(21, churn)).toEqual({ 204: 20, daily_limit: 1 });

    const { memberships } = await manager.get('/me');
    expect(memberships.filter((one) => one.teamGone)).toHaveLength(30);
    expect(memberships.filter((one) => !one.teamGone).map((one) => one.teamName)).toEqual([
      '강남배구',
      '잠깐팀',
    ]);
  });
});
