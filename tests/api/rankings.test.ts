import { describe, expect, it } from 'vitest';

import { DAY, HOUR } from '@/domain/koreaTime';
import { decodeTeams } from '@/domain/tableFormat';

import { divisionLeague } from '../e2e/support/leagues';
import { openWorld, refused } from '../support/openWorld';
import { fourTeams } from '../support/scenes';
import { MAPO, regionOf, SUWON, SWEEP } from '../support/world';

async function read(person, fields, query = 'scope=national') {
  const { rows } = await person.get(`/rankings?${query}`);
  return rows.map((row) => fields.map((field) => row[field]));
}

describe('order', () => {
  it('ranks two pairs of new teams 1, 1, 3, 3, and lists the unranked last', async () => {
    const {
      world,
      reader,
      teams: [a, b, c, d],
    } = await fourTeams();
    await world.bareTeams(['가가']);
    await world.record([d, a], [b, c]);

    expect(await read(reader, ['rank', 'name', 'score', 'trend'])).toEqual([
      [1, '나래', 1020, null],
      [1, '라온', 1020, null],
      [3, '가람', 980, null],
      [3, '다온', 980, null],
      [null, '가가', 1000, null],
    ]);
  });

  it('renumbers each province and district from 1, and again when a team moves', async () => {
    const {
      world,
      reader,
      teams: [a, b, c],
    } = await fourTeams();
    const mover = await world.team('이사팀', MAPO);
    await world.record([c, a], [mover, b, '25-20 20-25 15-10']);
    const district = (code) => read(reader, ['rank', 'name'], `scope=district&code=${code}`);

    expect(await read(reader, ['rank', 'name'], 'scope=province&code=11')).toEqual([
      [1, '이사팀'],
      [2, '나래'],
      [3, '가람'],
      [null, '라온'],
    ]);
    await mover.manager.patch(`/teams/${mover.id}`, regionOf(SUWON));
    expect(await district(MAPO)).toEqual([
      [1, '나래'],
      [null, '라온'],
    ]);
    expect(await district(SUWON)).toEqual([
      [1, '다온'],
      [2, '이사팀'],
    ]);
  });

  it('pages with limit and offset, keeping real ranks', async () => {
    const {
      world,
      reader,
      teams: [a, b, c, d],
    } = await fourTeams();
    await world.record([a, b], [c, d]);
    expect(await reader.get('/rankings?scope=national&limit=2&offset=1')).toMatchObject({
      total: 4,
      rows: [{ rank: 1 }, { rank: 3 }],
    });
    expect(await reader.get('/rankings?offset=9')).toMatchObject({ total: 4, rows: [] });
  });

  it('gives a list of several chunks whole, in both forms', async () => {
    const world = await openWorld();
    const reader = await world.person();
    await world.bareTeams(Array.from({ length: 4500 }, (_, index) => `"팀" \\${index}`));
    const names = (await read(reader, ['name'])).flat();
    expect(new Set(names).size).toBe(4500);
    expect(
      decodeTeams((await reader.get('/rankings/table?format=2')).teams).map((team) => team.name),
    ).toEqual(names);
  });

  it.each([
    'scope=province&code=11680',
    'scope=district&code=11',
    'scope=district',
    'scope=province&code=99',
  ])('refuses %s', async (query) => {
    const { reader } = await fourTeams();
    expect(await reader.call('GET', `/rankings?${query}`)).toMatchObject(refused(400, 'region_unknown'));
  });
});

describe('divisions', () => {
  it('keep the order, renumbered from 1 in each scope, with trends of their own', async () => {
    const world = await openWorld();
    const teams = await divisionLeague(world, world.now() - 9 * DAY);
    const reader = teams.mine.manager;
    await world.record([teams.mine, teams.suwon]);
    const places = (query) => read(reader, ['rank', 'name', 'division', 'trend'], query);

    expect(await places('division=women')).toEqual([
      [1, '강남여성', 'women', 2],
      [2, '수원여성', 'women', -1],
      [3, '강남어머니', 'women', -1],
    ]);
    expect(await places('scope=district&code=11680&division=women')).toEqual([
      [1, '강남여성', 'women', 1],
      [2, '강남어머니', 'women', -1],
    ]);
    expect(await places('scope=province&code=41&division=men')).toEqual([]);
    expect(await places('division=')).toHaveLength(5);
    expect((await reader.call('GET', '/rankings?division=seniors')).status).toBe(400);
  });
});

it('marks a team dormant from the 365th day after its last match, and leaves its rank', async () => {
  const {
    world,
    teams: [a, b, c],
  } = await fourTeams();
  await world.record([a, b, SWEEP, world.now() - 364 * DAY]);
  const reader = await world.person();
  const dormant = async () => (await read(reader, ['rank', 'name', 'dormant'])).filter((row) => row[2]);
  expect(await dormant()).toEqual([]);

  await world.pass(DAY);
  expect(await dormant()).toEqual([
    [1, '가람', true],
    [2, '나래', true],
  ]);
  await world.record([c, b]);
  expect(await dormant()).toEqual([[1, '가람', true]]);
});

describe('trend', () => {
  it('shows an idle team one place down when it is overtaken, in each scope by its own places', async () => {
    const {
      world,
      reader,
      teams: [a, b, c, d],
    } = await fourTeams();
    await world.record([a, c], [b, d, '25-20 20-25 15-10']);
    await world.pass(7 * DAY);
    await world.record([b, c]);

    expect((await read(reader, ['name', 'score', 'trend'])).slice(0, 2)).toEqual([
      ['나래', 1035, 1],
      ['가람', 1020, -1],
    ]);
    expect(await read(reader, ['name', 'trend'], `scope=district&code=${MAPO}`)).toEqual([
      ['나래', 0],
      ['라온', 0],
    ]);
  });

  it('puts a result confirmed at 15:30 UTC on 1 March in the snapshot of 2 March', async () => {
    const {
      world,
      reader,
      teams: [a, b],
    } = await fourTeams({ at: '2026-03-01T15:30:00Z' });
    await world.record([a, b]);

    await world.pass(7 * DAY - HOUR); // 23:30 on 8 March in Korea, which compares with 1 March
    expect((await read(reader, ['trend']))[0]).toEqual([null]);
    await world.pass(HOUR / 2);
    expect((await read(reader, ['trend']))[0]).toEqual([0]);
  });

  it('is right on starting after three days off', async () => {
    const {
      world,
      reader,
      teams: [a, b],
    } = await fourTeams();
    await world.record([a, b]);
    await world.pass(5 * DAY);
    await world.record([b, a], [b, a]);
    await world.stop();
    world.skip(3 * DAY);
    await world.start();

    expect((await read(reader, ['name', 'trend'])).slice(0, 2)).toEqual([
      ['나래', 1],
      ['가람', -1],
    ]);
  });

  it('counts results that are imported into past days', async () => {
    const {
      world,
      reader,
      teams: [a, b],
    } = await fourTeams();
    await world.record([a, b, SWEEP, world.now() - 9 * DAY], [b, a, SWEEP, world.now() - DAY]);
    expect((await read(reader, ['name', 'trend'])).slice(0, 2)).toEqual([
      ['나래', 1],
      ['가람', -1],
    ]);
  });
});

it('takes in a change to thousands of teams as it would load them afresh', async () => {
  const world = await openWorld();
  const reader = await world.person();
  const teams = await world.bareTeams(Array.from({ length: 4400 }, (_, index) => `팀 ${index}`));
  await world.record(
    ...teams
      .slice(1)
      .map((team, index) => [team, teams[index], SWEEP, world.now() - (index < 3000 ? 6 : 1) * DAY]),
  );
  await world.pass(DAY);
  const followed = await reader.get('/rankings');
  await world.stop();
  await world.start();
  expect(followed.rows.filter((row) => row.trend !== null)).toHaveLength(3001);
  expect(await reader.get('/rankings')).toEqual(followed);
});

describe('score history', () => {
  it('explains every change, adding up to the score', async () => {
    const {
      world,
      reader,
      teams: [a, b],
    } = await fourTeams();
    await world.record([a, b], [b, a, '20-25 18-25']);

    const { items } = await reader.get(`/teams/${a.id}/history`);
    expect(items[0]).toMatchObject({
      opponentName: '나래',
      sets: [
        { host: 25, guest: 20 },
        { host: 25, guest: 18 },
      ],
      scoreBefore: 1020,
      opponentScoreBefore: 980,
      k: 32,
      setBonus: 4,
      change: 18,
      score: 1038,
    });
    expect(items[0].expected).toBeCloseTo(0.5573, 4);
    expect(items.map((item) => item.change)).toEqual([18, 20]);
    expect(await reader.get(`/teams/${a.id}`)).toMatchObject({
      score: 1038,
      nationalRank: 1,
      provinceRank: 1,
      districtRank: 1,
      opponentsMet: 1,
    });
  });
});
