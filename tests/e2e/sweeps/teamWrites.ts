import { expect } from '@playwright/test';

import { formWith, redImage } from '../../support/images';
import { button, byId, field } from '../support/actions';

export const submit = (page) => byId(page, 'submit');
export const first = (name) => (page) => button(page, name).first();
export const CONFLICT = 'This was changed while you were editing';

/** Types a text that must then never be lost. */
export const typing = (label, typed) => ({ typed, fill: (page) => field(page, label).fill(typed) });

export async function withCoManager(world, name = '에이팀') {
  const [team, other] = [await world.team(name), await world.person()];
  await world.join(team, other, 'manager');
  return { ...team, other };
}

/** Team Edit, with three people waiting and three members, so that a row is always there to slide under a thumb. */
async function editing(world) {
  const team = await withCoManager(world);
  const [requests, members] = [[], []];
  for (let count = 0; count < 3; count += 1) {
    requests.push(await (await world.person()).post(`/teams/${team.id}/members`));
    members.push(await world.join(team, await world.person()));
  }
  const path = `/teams/${team.id}`;
  const scene = { person: team.manager, path: `/team/${team.id}/edit` };
  const change = (edit, ...memberships) =>
    Promise.all(memberships.map(({ id }) => team.other.patch(`/members/${id}`, edit)));
  return {
    team,
    requests,
    members,
    change,
    scene,
    read: () => team.other.get(path),
    edit: (to) => team.other.patch(path, to),
  };
}

const uploadAs = async (person, team, width = 64) =>
  person.post(
    `/teams/${team.id}/logo`,
    formWith(await redImage(width).extend({ left: 8, background: 'blue' }).png().toBuffer()),
  );

async function visiting(world) {
  const [team, person] = [await world.team('에이팀'), await world.person()];
  return { team, person, scene: { person, path: `/team/${team.id}` } };
}

export const TEAM_WRITES = {
  async 'Profile Setup'(world) {
    const person = await world.person();
    await world.write(({ db }) => db.updateTable('users').set({ nickname: null }).execute());
    return {
      ...{ person, path: '/profile-setup', tap: submit, endsOn: '/', ...typing('Nickname', '새사람') },
      rival: () => person.patch('/me', { nickname: '다른폰' }),
      refusal: CONFLICT,
    };
  },
  async 'Edit profile'(world) {
    const person = await world.person();
    return {
      ...{ person, path: '/profile', tap: submit, endsOn: '/me', ...typing('Nickname', '새이름') },
      async beside() {
        await person.patch('/me', { yearsPlayed: 7 });
        return async () =>
          expect(await person.get('/me')).toMatchObject({ nickname: '새이름', yearsPlayed: 7 });
      },
    };
  },
  async 'Delete account'(world) {
    const person = await world.person();
    return {
      ...{ person, path: '/me', tap: first('Delete account'), asks: true, endsOn: '/sign-in' },
      ...{ says: 'Your account has been deleted', replayStatus: 401 },
      rival: () => world.team('막 만든 팀', undefined, person),
    };
  },
  async 'Create a team'(world) {
    return {
      ...{ person: await world.person(), path: '/team/new', tap: submit, ...typing('Team name', '새팀') },
      ...{ endsOn: /\/team\/\w{6}$/, says: 'Your team is ready' },
      rival: () => world.team('새팀'),
    };
  },
  async 'Rename a team'(world) {
    const { scene, read, edit } = await editing(world);
    return {
      ...{ ...scene, tap: submit, says: 'Saved', ...typing('Team name', '새이름') },
      async beside() {
        await edit({ intro: '남의 소개' });
        return async () => expect(await read()).toMatchObject({ name: '새이름', intro: '남의 소개' });
      },
    };
  },
  async "Edit a team's intro"(world) {
    const { scene, edit } = await editing(world);
    return {
      ...{ ...scene, tap: submit, ...typing('Intro (optional)', '내 소개') },
      rival: () => edit({ intro: '남의 소개' }),
      refusal: CONFLICT,
    };
  },
  async 'Change logo'(world) {
    const { scene, read, edit } = await editing(world);
    const upload = { name: 'logo.png', mimeType: 'image/png', buffer: await redImage().png().toBuffer() };
    return {
      ...{ ...scene, tap: first('Change logo'), upload },
      async beside() {
        await edit({ intro: '남의 소개' });
        return async () =>
          expect(await read()).toMatchObject({ logoUrl: expect.any(String), intro: '남의 소개' });
      },
    };
  },
  async 'Remove logo'(world) {
    const { scene, team } = await editing(world);
    await uploadAs(team.other, team);
    return { ...scene, tap: first('Remove logo'), asks: true, rival: () => uploadAs(team.other, team, 16) };
  },
  async Approve(world) {
    const { scene, requests, change } = await editing(world);
    return { ...scene, tap: first('Approve'), rival: () => change({ status: 'removed' }, ...requests) };
  },
  async Reject(world) {
    const { scene, requests, change } = await editing(world);
    return { ...scene, tap: first('Reject'), rival: () => change({ status: 'active' }, ...requests) };
  },
  async 'Make manager'(world) {
    const { scene, members, change } = await editing(world);
    const tap = (page) => button(page, 'Make manager').last();
    return { ...scene, tap, rival: () => change({ status: 'removed' }, ...members) };
  },
  async 'Remove a member'(world) {
    const { scene, members, change } = await editing(world);
    const tap = (page) => button(page, 'Remove').last();
    return { ...scene, tap, asks: true, rival: () => change({ role: 'manager' }, ...members) };
  },
  async 'Step down'(world) {
    const { scene, team, change } = await editing(world);
    const { memberships } = await team.other.get('/me');
    return {
      ...scene,
      tap: first('Step down'),
      asks: true,
      rival: () => change({ role: 'member' }, ...memberships),
    };
  },
  async 'Delete team'(world) {
    const { scene, team } = await editing(world);
    const rival = async () => world.booked(team, await world.team('비팀'));
    return { ...scene, tap: first('Delete team'), asks: true, endsOn: '/', rival };
  },
  async 'Request to join'(world) {
    const { scene, team } = await visiting(world);
    const rival = () => team.manager.delete(`/teams/${team.id}`);
    return { ...scene, tap: first('Request to join'), says: 'Your request is with the managers', rival };
  },
  async 'Withdraw a request'(world) {
    const { scene, team, person } = await visiting(world);
    const { id } = await person.post(`/teams/${team.id}/members`);
    const rival = () => team.manager.patch(`/members/${id}`, { status: 'active' });
    return { ...scene, tap: first('Withdraw request'), rival };
  },
  async 'Leave a team'(world) {
    const { scene, team, person } = await visiting(world);
    const { id } = await world.join(team, person);
    const rival = () => team.manager.patch(`/members/${id}`, { status: 'removed' });
    return { ...scene, tap: first('Leave team'), asks: true, rival };
  },
  async 'Report a team'(world) {
    const { team, person } = await visiting(world);
    return {
      ...{
        person,
        path: `/report?teamId=${team.id}`,
        tap: submit,
        endsOn: '/',
        ...typing('What is wrong?', '가짜 팀'),
      },
      async beside() {
        await (await world.person()).post('/reports', { teamId: team.id, reason: '남의 신고' });
        return async () => expect((await (await world.curator()).get('/reports')).items).toHaveLength(2);
      },
    };
  },
};
