import { describe, expect, it } from 'vitest';

import { DAY, toIso } from '@/domain/koreaTime';
import { ensureUser } from '@/server/accounts/users';
import { addMembership } from '@/server/teams/roster';

import { openWorld, refused } from '../support/openWorld';
import { alertsOf, pageOf, tally, twoTeams } from '../support/scenes';

const edit = (person, membership, fields) => person.call('PATCH', `/members/${membership.id}`, fields);

async function requestMade() {
  const world = await openWorld();
  const team = await world.team('강남배구');
  const [founding] = (await pageOf(team)).roster;
  const player = await world.person({ nickname: '김세터', position: 'setter', vbti: 'enfp' });
  const askToJoin = () => player.call('POST', `/teams/${team.id}/members`);
  return { world, team, founding, player, askToJoin, request: (await askToJoin()).body };
}

describe('a request to join', () => {
  it('acceptance check 11: once approved, puts the position and VBTI on the roster', async () => {
    const { team, request } = await requestMade();
    const entry = { nickname: '김세터', position: 'setter', vbti: 'ENFP', role: 'member' };
    expect(await pageOf(team)).toMatchObject({ roster: [{ role: 'manager' }], joinRequests: [entry] });

    await edit(team.manager, request, { status: 'active' });
    expect(await pageOf(team)).toMatchObject({ roster: [{ role: 'manager' }, entry], joinRequests: [] });
  });

  it('is seen by the managers alone, and cannot be approved by its maker', async () => {
    const { team, player, request } = await requestMade();
    expect((await player.get(`/teams/${team.id}`)).joinRequests).toEqual([]);
    expect(await edit(player, request, { status: 'active' })).toMatchObject(refused(403, 'managers_only'));
  });

  it('cannot be made twice, or by a member', async () => {
    const { team, askToJoin, request } = await requestMade();
    expect(await askToJoin()).toMatchObject(refused(409, 'already_member'));
    await edit(team.manager, request, { status: 'active' });
    expect(await askToJoin()).toMatchObject(refused(409, 'already_member'));
  });

  it("becomes `removed` when rejected, stays out of the person's history, and may be made again", async () => {
    const { team, player, askToJoin, request } = await requestMade();
    const { body } = await edit(team.manager, request, { status: 'removed' });
    expect(body).toMatchObject({ status: 'removed', joinedAt: null });
    expect((await player.get('/me')).memberships).toEqual([]);
    expect((await askToJoin()).status).toBe(201);
  });

  it('is refused for someone in 100 teams, counting other requests', async () => {
    const { world, player } = await requestMade();
    const teams = await world.bareTeams(Array.from({ length: 100 }, (_, index) => `팀${index}`));
    const replies = [];
    for (const { id } of teams) replies.push(await player.call('POST', `/teams/${id}/members`));
    expect(tally(replies)).toEqual({ 201: 99, too_many_teams: 1 });
  });

  it('cannot be approved once withdrawn', async () => {
    const { team, player, request } = await requestMade();
    await edit(player, request, { status: 'left' });
    expect(await edit(team.manager, request, { status: 'active' })).toMatchObject(
      refused(409, 'membership_ended'),
    );
  });
});

describe('a member', () => {
  it('who leaves and rejoins has two memberships, each with its dates', async () => {
    const { world, team, player, request } = await requestMade();
    const day = (count) => toIso(Date.parse('2026-09-01T03:00:00Z') + count * DAY);
    world.skip(DAY);
    await edit(team.manager, request, { status: 'active' });
    world.skip(DAY);
    await edit(player, request, { status: 'left' });
    world.skip(DAY);
    await world.join(team, player);

    expect((await player.get('/me')).memberships).toMatchObject([
      { id: request.id, teamName: '강남배구', status: 'left', joinedAt: day(1), leftAt: day(2) },
      { status: 'active', joinedAt: day(3), leftAt: null },
    ]);
  });

  it('cannot promote themselves or make someone else leave', async () => {
    const { team, founding, player, request } = await requestMade();
    await edit(team.manager, request, { status: 'active' });
    expect(await edit(player, request, { role: 'manager' })).toMatchObject(refused(403, 'managers_only'));
    expect(await edit(player, founding, { status: 'left' })).toMatchObject(refused(403, 'managers_only'));
  });
});

describe('the last manager', () => {
  it('cannot leave or step down before handing over, and a request is no handover', async () => {
    const { team, founding, player, request } = await requestMade();
    await edit(team.manager, request, { role: 'manager' });
    for (const fields of [{ status: 'left' }, { status: 'removed' }, { role: 'member' }]) {
      expect(await edit(team.manager, founding, fields)).toMatchObject(refused(409, 'last_manager'));
    }

    await edit(team.manager, request, { status: 'active' });
    await edit(team.manager, founding, { status: 'left' });
    expect((await pageOf(team)).roster).toMatchObject([{ userId: player.id, role: 'manager' }]);
  });

  it('is whichever of two is slower to leave', async () => {
    const { team, founding, player, request } = await requestMade();
    await edit(team.manager, request, { status: 'active', role: 'manager' });
    const replies = await Promise.all([
      edit(team.manager, founding, { status: 'left' }),
      edit(player, request, { status: 'left' }),
    ]);
    expect(tally(replies)).toEqual({ 200: 1, last_manager: 1 });
  });
});

describe('a step from an old screen', () => {
  it('neither rejects nor withdraws a request that has been approved, and approves it again harmlessly', async () => {
    const { world, host } = await twoTeams();
    const player = await world.person();
    const { id } = await world.join(host, player);
    const step = (person, status) =>
      person.call('PATCH', `/members/${id}`, { status, expected: { status: 'pending' } });

    expect(await step(host.manager, 'removed')).toMatchObject(refused(409, 'edit_conflict'));
    expect(await step(player, 'left')).toMatchObject(refused(409, 'edit_conflict'));
    expect((await step(host.manager, 'active')).status).toBe(200);
    expect(await alertsOf(player)).toEqual(['joinApproved 강남배구']);
    expect((await pageOf(host)).roster).toHaveLength(2);
  });

  it('does not remove a member who has been made a manager', async () => {
    const { world, host } = await twoTeams();
    const { id } = await world.join(host, await world.person(), 'manager');
    const reply = await host.manager.call('PATCH', `/members/${id}`, {
      status: 'removed',
      expected: { status: 'active', role: 'member' },
    });
    expect(reply).toMatchObject(refused(409, 'edit_conflict'));
  });
});

it('tells people of a rejection, a removal and a deleted team, but not of what they did themselves', async () => {
  const { world, host } = await twoTeams();
  const player = await world.person();
  const end = ({ id }) => host.manager.patch(`/members/${id}`, { status: 'removed' });
  await end(await player.post(`/teams/${host.id}/members`));
  await end(await world.join(host, player));
  await player.post(`/teams/${host.id}/members`);
  await host.manager.delete(`/teams/${host.id}`);

  const kinds = (await alertsOf(player)).map((alert) => alert.replace(' 강남배구', ''));
  expect(kinds).toEqual(['joinRejected', 'joinApproved', 'memberRemoved', 'teamDeleted']);
  expect(await alertsOf(host.manager)).not.toContain('teamDeleted 강남배구');
});

it('stops a loop of asking and withdrawing at five a day, with one alert for the managers', async () => {
  const { world, host } = await twoTeams();
  const player = await world.person();
  const ask = () => player.call('POST', `/teams/${host.id}/members`);
  for (let count = 0; count < 5; count += 1)
    await player.patch(`/members/${(await ask()).body.id}`, { status: 'left' });
  expect(await ask()).toMatchObject(refused(429, 'daily_limit'));
  expect(await alertsOf(host.manager)).toEqual(['joinRequested 강남배구']);
});

it('holds a team to 100 waiting requests and 300 members', async () => {
  const { world, host } = await twoTeams();
  await world.write(async (tx) => {
    for (let index = 1; index < 400; index += 1) {
      const userId = await ensureUser(tx, `crowd${index}@example.com`);
      await addMembership(tx, {
        teamId: host.id,
        userId,
        role: 'member',
        status: index < 300 ? 'active' : 'pending',
      });
    }
  });
  const asking = await (await world.person()).call('POST', `/teams/${host.id}/members`);
  expect(asking).toMatchObject(refused(409, 'too_many_requests_to_join'));
  const [{ id }] = (await pageOf(host)).joinRequests;
  expect(await host.manager.call('PATCH', `/members/${id}`, { status: 'active' })).toMatchObject(
    refused(409, 'team_full'),
  );
});
