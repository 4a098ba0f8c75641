import { expect } from '@playwright/test';

import { addDays, HOUR, koreaDay } from '@/domain/koreaTime';
import { setsFromText } from '@/domain/sets';

import { first, submit, typing, withCoManager } from './teamWrites';
import { button, byId, field, pickDay, typeSets } from '../support/actions';

const LOSS = setsFromText('25-20 20-25 10-15');
const TYPED_SETS = { fill: (page) => typeSets(page, '25-17 25-19'), typed: /25\D17\D25\D19/ };

async function twoSides(world) {
  const [ours, theirs] = [await withCoManager(world), await world.team('비팀')];
  return { ours, theirs, person: ours.manager };
}

/** A match of ours that has started, with a result if `enteredBy` names a side. */
async function played(world, enteredBy?) {
  const sides = await twoSides(world);
  world.skip(-4 * HOUR);
  const { id } = await world.booked(sides.ours, sides.theirs);
  world.skip(4 * HOUR);
  const enter = (team, person, sets) => person.post(`/offers/${id}/result`, { teamId: team.id, sets });
  const team = sides[enteredBy];
  const result = team && (await enter(team, team.manager, setsFromText('25-20 25-20')));
  const scene = {
    person: sides.person,
    path: `/match/${id}/result`,
    endsOn: `/match/${id}`,
    tap: submit,
    isQueued: true,
  };
  return { ...sides, id, result, enter, scene };
}

async function demote(team) {
  const { memberships } = await team.manager.get('/me');
  await team.other.patch(`/members/${memberships[0].id}`, { role: 'member' });
}

export async function disputed(world) {
  const match = await played(world, 'ours');
  await match.theirs.manager.post(`/results/${match.result.id}/dispute`, { reason: '점수가 다릅니다' });
  return match;
}

export const MATCH_WRITES = {
  async 'Post an offer'(world) {
    const { ours, person } = await twoSides(world);
    return {
      ...{ person, path: '/match/new', endsOn: '/matches', tap: submit, isQueued: true, typed: '새 체육관' },
      async fill(page) {
        await pickDay(page, 'Date', addDays(koreaDay(world.now()), 2));
        await field(page, 'Venue').fill('새 체육관');
      },
      rival: () => demote(ours),
    };
  },
  async 'Record a played match'(world) {
    const { theirs, person } = await twoSides(world);
    return {
      ...{ ...TYPED_SETS, person, path: '/match/played', endsOn: '/matches', tap: submit, isQueued: true },
      async fill(page) {
        await field(page, 'Search by team name').fill('비팀');
        await button(page, /비팀/).click();
        await pickDay(page, 'Date', koreaDay(world.now()));
        await TYPED_SETS.fill(page);
      },
      rival: () => theirs.manager.delete(`/teams/${theirs.id}`),
    };
  },
  async Book(world) {
    const { theirs, person } = await twoSides(world);
    const [{ id }, third] = [await world.offer(theirs), await world.team('씨팀')];
    return {
      ...{ person, path: `/match/${id}`, tap: (page) => byId(page, 'book'), says: 'Booked' },
      rival: () => third.manager.post(`/offers/${id}/book`, { teamId: third.id }),
      refusal: 'Already booked',
    };
  },
  async 'Cancel an offer'(world) {
    const { ours, theirs, person } = await twoSides(world);
    const { id } = await world.offer(ours);
    const rival = () => theirs.manager.post(`/offers/${id}/book`, { teamId: theirs.id });
    return { person, path: `/match/${id}`, tap: first('Cancel'), asks: true, rival };
  },
  async 'Decline a proposal'(world) {
    const { ours, theirs, person } = await twoSides(world);
    const { id } = await world.offer(theirs, { invitedTeamId: ours.id });
    const rival = () => ours.other.post(`/offers/${id}/book`, { teamId: ours.id });
    return { person, path: `/match/${id}`, tap: first('Decline'), asks: true, rival };
  },
  async 'Post again'(world) {
    const { ours, theirs, person } = await twoSides(world);
    const { id } = await world.booked(ours, theirs);
    await theirs.manager.post(`/offers/${id}/cancel`, { teamId: theirs.id });
    const rival = () => ours.other.post(`/offers/${id}/repost`, { teamId: ours.id });
    return { person, path: `/match/${id}`, tap: first('Post again'), rival };
  },
  async 'Enter a result'(world) {
    const { scene, ours, enter } = await played(world);
    return { ...scene, ...TYPED_SETS, rival: () => enter(ours, ours.other, LOSS) };
  },
  async 'Correct our result'(world) {
    const { scene, ours, enter } = await played(world, 'ours');
    return { ...scene, ...TYPED_SETS, rival: () => enter(ours, ours.other, LOSS) };
  },
  async 'Confirm a result'(world) {
    const { scene, theirs, enter } = await played(world, 'theirs');
    return { ...scene, rival: () => enter(theirs, theirs.manager, LOSS) };
  },
  async 'Dispute a result'(world) {
    const { scene, ours, result } = await played(world, 'theirs');
    const reason = typing('Reason', '둘째 세트가 다릅니다');
    return {
      ...{ ...scene, ...reason },
      async fill(page) {
        await button(page, 'Dispute').click();
        await reason.fill(page);
      },
      rival: () => ours.other.post(`/results/${result.id}/confirm`),
    };
  },
  async 'List our players'(world) {
    const { scene, id, ours, result } = await played(world, 'theirs');
    await ours.other.post(`/results/${result.id}/confirm`);
    return {
      ...{ ...scene, path: `/match/${id}/players` },
      fill: (page) => page.getByRole('checkbox', { name: /선수1/ }).click(),
      async beside() {
        await ours.other.post(`/offers/${id}/players`, { teamId: ours.id, playerIds: [ours.other.id] });
        return async () => expect((await ours.other.get(`/offers/${id}`)).appearances).toHaveLength(2);
      },
    };
  },
};
