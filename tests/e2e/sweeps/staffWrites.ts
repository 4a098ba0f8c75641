import { expect } from '@playwright/test';

import { addDays, koreaDay } from '@/domain/koreaTime';
import { setsFromText } from '@/domain/sets';

import { disputed } from './matchWrites';
import { CONFLICT, first, submit, typing } from './teamWrites';
import { tournamentFields } from '../../support/tournament';
import { button, byId, field, pickDay, typeSets } from '../support/actions';

const REASON = typing('Reason', '기록지를 확인했습니다');
const reason = '다른 담당자';

const twoCurators = async (world) => ({ person: await world.curator(), other: await world.curator() });

async function withTournament(world) {
  const { person, other } = await twoCurators(world);
  const { id } = await other.post('/tournaments', tournamentFields(world, 9));
  const scene = { person, path: `/curator/tournament?id=${id}`, endsOn: `/tournament/${id}`, tap: submit };
  return {
    id,
    scene,
    read: () => other.get(`/tournaments/${id}`),
    edit: (to) => other.patch(`/tournaments/${id}`, to),
  };
}

async function repairing(world, step, fill) {
  const { person, other } = await twoCurators(world);
  const teams = await world.bareTeams(['에이팀', '비팀']);
  await world.record(teams);
  const [{ matchId }] = (await other.get(`/teams/${teams[0].id}/history`)).items;
  return {
    ...{ ...REASON, person, path: `/match/${matchId}/${step}`, endsOn: `/match/${matchId}`, tap: submit },
    async fill(page) {
      await fill?.(page);
      await REASON.fill(page);
      await expect(byId(page, 'repair-preview')).toContainText('→');
    },
    rival: () =>
      other.post(`/matches/${matchId}/correct`, { reason, sets: setsFromText('25-20 20-25 15-10') }),
  };
}

/** A team's page of curator tools, with the form of one remedy open. */
async function remedy(world, label) {
  const [{ person, other }, team] = [await twoCurators(world), await world.team('에이팀')];
  async function fill(page) {
    await button(page, label).click();
    await REASON.fill(page);
  }
  return { team, other, scene: { ...REASON, person, path: `/curator/team/${team.id}`, tap: submit, fill } };
}

/** For a step that sets what another curator has already set. */
const alike = (act, check) => async () => act().then(() => check);

export const STAFF_WRITES = {
  async 'Publish a tournament'(world) {
    const { person, other } = await twoCurators(world);
    const day = addDays(koreaDay(world.now()), 1);
    return {
      ...{ person, path: '/curator/tournament', endsOn: /\/tournament\/\w+$/, tap: submit, typed: '봄 대회' },
      async fill(page) {
        for (const label of ['Name', 'Organiser', 'Venue']) await field(page, label).fill('봄 대회');
        await field(page, 'Province').selectOption('11');
        for (const label of ['Entry opens', 'Entry closes', 'Event starts', 'Event ends'])
          await pickDay(page, label, day);
        await page.getByRole('checkbox').click();
      },
      async beside() {
        await other.post('/tournaments', tournamentFields(world, 9));
        return async () => expect((await other.get('/tournaments')).items).toHaveLength(2);
      },
    };
  },
  async "Fix a tournament's name"(world) {
    const { scene, read, edit } = await withTournament(world);
    const theirs = { rulesText: '새 요강', fee: 30_000, published: false };
    return {
      ...{ ...scene, ...typing('Name', '고친 이름') },
      async beside() {
        await edit(theirs);
        return async () => expect(await read()).toMatchObject({ ...theirs, name: '고친 이름' });
      },
    };
  },
  async "Edit a tournament's rules"(world) {
    const { scene, edit } = await withTournament(world);
    return {
      ...scene,
      ...typing('Rules', '내 요강'),
      rival: () => edit({ rulesText: '남의 요강' }),
      refusal: CONFLICT,
    };
  },
  async Follow(world) {
    const { id, edit } = await withTournament(world);
    const rival = () => edit({ published: false });
    return { person: await world.person(), path: `/tournament/${id}`, tap: first('Follow'), rival };
  },
  async 'Decide a dispute'(world) {
    const [{ id, result }, { person, other }] = [await disputed(world), await twoCurators(world)];
    const rival = () => other.post(`/results/${result.id}/review`, { decision: 'confirm' });
    return { person, path: `/match/${id}`, tap: first('Void the match'), asks: true, rival };
  },
  'Correct a match': (world) => repairing(world, 'correct', (page) => typeSets(page, '20-25 20-25')),
  'Void a match': (world) => repairing(world, 'void', undefined),
  async 'Dismiss a report'(world) {
    const { person, other } = await twoCurators(world);
    const reports = [];
    for (const { id } of await world.bareTeams(['에이팀', '비팀']))
      reports.push(await (await world.person()).post('/reports', { teamId: id, reason }));
    return {
      ...{ person, path: '/curator/disputes', tap: first('Dismiss'), asks: true },
      beside: alike(
        () => Promise.all(reports.map(({ id }) => other.post(`/reports/${id}/dismiss`))),
        async () => expect((await other.get('/reports')).items).toEqual([]),
      ),
    };
  },
  async "Reset a team's name"(world) {
    const { scene, team } = await remedy(world, 'Reset name');
    return { ...scene, rival: () => team.manager.patch(`/teams/${team.id}`, { name: '고친 이름' }) };
  },
  async "Change a team's division"(world) {
    const { scene, team, other } = await remedy(world, '');
    return {
      ...{ ...scene, typed: undefined, refusal: CONFLICT },
      fill: (page) => page.getByRole('radio', { name: /Women/ }).click(),
      rival: () => other.patch(`/teams/${team.id}`, { division: 'mixed' }),
    };
  },
  async 'Remove a team'(world) {
    const { scene, team, other } = await remedy(world, 'Remove team');
    return {
      ...scene,
      beside: alike(
        () => other.post(`/teams/${team.id}/remove`, { reason }),
        async () => expect((await other.call('GET', `/teams/${team.id}`)).status).toBe(404),
      ),
    };
  },
  async 'Lift a block'(world) {
    const [{ person, other }, team] = [await twoCurators(world), await world.team('에이팀')];
    const block = `/users/${team.manager.id}/block`;
    await other.put(block, { reason });
    return {
      ...{ person, path: `/curator/team/${team.id}`, tap: first('Lift block'), asks: true },
      beside: alike(
        () => other.delete(block),
        async () =>
          expect((await other.get(`/teams/${team.id}/case`)).people).toMatchObject([{ isBlocked: false }]),
      ),
    };
  },
  async 'Block an account'(world) {
    const { scene, team, other } = await remedy(world, 'Block account');
    return {
      ...scene,
      beside: alike(
        () => other.put(`/users/${team.manager.id}/block`, { reason }),
        async () => expect((await team.manager.call('GET', '/me')).status).toBe(401),
      ),
    };
  },
};
