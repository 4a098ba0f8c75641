import { describe, expect, it } from 'vitest';

import { DAY, toIso } from '@/domain/koreaTime';

import { openWorld, refused } from '../support/openWorld';
import { alertsOf, attempt, pageOf, tally, twoTeams } from '../support/scenes';
import { GANGNAM, regionOf, SUWON, SWEEP } from '../support/world';

const create = (person, name, fields = {}) =>
  person.call('POST', '/teams', { name, ...regionOf(GANGNAM), ...fields });
const remove = (team) => team.manager.call('DELETE', `/teams/${team.id}`);

describe('a new team', () => {
  it('starts unranked on 1000, with its founder as manager', async () => {
    const founder = await (await openWorld()).person();
    expect(await create(founder, ' 강남배구 ', { intro: '화요일 저녁', score: 2000 })).toMatchObject({
      status: 201,
      body: {
        name: '강남배구',
        intro: '화요일 저녁',
        score: 1000,
        nationalRank: null,
        createdBy: founder.id,
        roster: [{ userId: founder.id, role: 'manager' }],
      },
    });
  });

  it('is refused with the cause', async () => {
    const founder = await (await openWorld()).person();
    for (const [fields, code] of [
      [{ name: '팀' }, 'team_name_length'],
      [{ name: '팀'.repeat(21) }, 'team_name_length'],
      [{ intro: '글'.repeat(501) }, 'intro_length'],
      [{ districtCode: SUWON }, 'district_unknown'],
    ]) {
      expect(await create(founder, '강남배구', fields)).toMatchObject(refused(400, code));
    }
  });
});

describe('names', () => {
  it('counts four decomposed syllables as four, and collides with their composed twin', async () => {
    const founder = await (await openWorld()).person();
    const decomposed = '강남클럽'.normalize('NFD');

    expect((await create(founder, decomposed)).body.name).toBe('강남클럽');
    expect((await create(founder, decomposed.repeat(5))).status).toBe(201);
    expect(await create(founder, '강남클럽')).toMatchObject(refused(409, 'team_name_taken'));
  });

  it('gives a name to one of many who want it, ignoring case and spaces', async () => {
    const founder = await (await openWorld()).person();
    const replies = await Promise.all(['Ace VC', 'acevc', 'A C E  vc'].map((name) => create(founder, name)));
    expect(tally(replies)).toEqual({ 201: 1, team_name_taken: 2 });
  });

  it("lets a team respell its own name, but not take another's", async () => {
    const { host } = await twoTeams();
    const rename = (name) => host.manager.call('PATCH', `/teams/${host.id}`, { name });
    expect((await rename('강남 배구')).body).toMatchObject({ name: '강남 배구', districtCode: GANGNAM });
    expect(await rename('마포 배구')).toMatchObject(refused(409, 'team_name_taken'));
  });
});

it('shows the last five results, the opponents met and the last match date on the Team Page', async () => {
  const { world, host, guest } = await twoTeams();
  const [third] = await world.bareTeams(['셋째팀']);
  const daysAgo = (days) => world.now() - days * DAY;
  await world.record(...[6, 5, 4, 3, 2].map((days) => [host, guest, SWEEP, daysAgo(days)]), [
    third,
    host,
    SWEEP,
    daysAgo(1),
  ]);

  const page = await pageOf(host);
  expect(page).toMatchObject({ wins: 5, losses: 1, opponentsMet: 2, lastPlayedAt: toIso(daysAgo(1)) });
  expect(page.lastResults.map((result) => result.matchesPlayed)).toEqual([6, 5, 4, 3, 2]);
});

describe('deleting a team', () => {
  it('acceptance check 10: is blocked with an explanation while a match is booked', async () => {
    const { world, host, guest } = await twoTeams();
    const offer = await world.booked(host, guest);

    for (const reply of [await remove(host), await remove(guest)]) {
      expect(reply).toMatchObject(refused(409, 'team_has_matches'));
      expect(reply.body.message).toContain('booked match');
    }
    await attempt('cancel', offer, host);
    expect((await remove(host)).status).toBe(204);
  });

  it('is blocked by a pending result and by a dispute', async () => {
    const { world, host, guest } = await twoTeams();
    const result = await world.entered(host, guest);
    expect(await remove(guest)).toMatchObject(refused(409, 'team_has_matches'));
    await guest.manager.post(`/results/${result.id}/dispute`, { reason: '점수가 다릅니다' });
    expect(await remove(guest)).toMatchObject(refused(409, 'team_has_matches'));
  });

  it('leaves the winner its 1020 and its history, and keeps the name reserved', async () => {
    const { world, host, guest } = await twoTeams();
    await guest.manager.post(`/results/${(await world.entered(host, guest)).id}/confirm`);
    await remove(guest);

    expect((await host.manager.get('/rankings')).rows).toMatchObject([{ teamId: host.id, score: 1020 }]);
    expect((await host.manager.get(`/teams/${host.id}/history`)).items).toMatchObject([
      { opponentName: '마포배구', opponentDeleted: true, change: 20 },
    ]);
    expect(await host.manager.call('GET', `/teams/${guest.id}`)).toMatchObject(refused(404, 'not_found'));
    expect(await create(guest.manager, '마포배구')).toMatchObject(refused(409, 'team_name_taken'));
  });

  it('ends its memberships, and frees the name of a team that never played', async () => {
    const { world, host } = await twoTeams();
    await remove(host);
    expect((await host.manager.get('/me')).memberships).toMatchObject([
      { teamName: '강남배구', status: 'removed', leftAt: toIso(world.now()) },
    ]);
    expect((await create(host.manager, '강남배구')).status).toBe(201);
  });

  it('cancels its open offers and the proposals made to it, and tells the proposer', async () => {
    const { world, host, guest } = await twoTeams();
    const offers = [await world.offer(host), await world.offer(guest, { invitedTeamId: host.id })];
    await remove(host);

    for (const { id } of offers) expect((await guest.manager.get(`/offers/${id}`)).status).toBe('cancelled');
    expect(await alertsOf(guest.manager)).toEqual(['proposalDeclined 강남배구']);
  });
});
