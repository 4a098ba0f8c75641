import { describe, expect, it } from 'vitest';

import { DAY, HOUR, toIso } from '@/domain/koreaTime';
import { CLOSE } from '@/domain/liveProtocol';

import { apiClient } from '../support/client';
import { formWith, redImage } from '../support/images';
import { refused } from '../support/openWorld';
import { alertsOf, pageOf, scoresOf, statusOf, tally, twoTeams } from '../support/scenes';
import { answerCode, askForCode, signIn } from '../support/signIn';
import { GANGNAM, regionOf, SWEEP } from '../support/world';

const reason = '허위 기록입니다';

async function withCurator() {
  const scene = await twoTeams();
  const curator = await scene.world.curator();
  const audited = () =>
    scene.world.db().selectFrom('auditLog').selectAll().where('actorId', '=', curator.id).execute();
  return {
    ...scene,
    curator,
    list: async () => (await curator.get('/reports')).items,
    actions: async () => (await audited()).map(({ action }) => action).sort(),
  };
}

async function trySignIn(world, contact) {
  await askForCode(world, contact);
  return answerCode(world, contact, world.lastCode());
}

describe('a report', () => {
  it('reaches the curators with one alert, and once however often it is sent', async () => {
    const { host, guest, curator, list } = await withCurator();
    const report = await guest.manager.post('/reports', { teamId: host.id, reason });
    expect(await guest.manager.post('/reports', { teamId: host.id, reason })).toEqual(report);
    await guest.manager.post('/reports', { teamId: host.id, reason: '로고도 문제입니다' });

    expect(await list()).toHaveLength(2);
    expect(await list()).toContainEqual(
      expect.objectContaining({
        id: report.id,
        kind: 'report',
        teamId: host.id,
        reason,
        reporter: { userId: guest.manager.id, nickname: '선수2' },
      }),
    );
    expect(await alertsOf(curator)).toEqual(['reviewNeeded 강남배구']);
    expect(await alertsOf(host.manager)).toEqual([]);
  });

  it('of a match, played or not, is about the side that the reporter is not on', async () => {
    const { world, host, guest, curator, list } = await withCurator();
    await world.record([host, guest]);
    const [{ matchId }] = (await curator.get(`/teams/${host.id}/history`)).items;
    const offer = await world.offer(host);

    expect(await host.manager.post('/reports', { matchId, reason })).toMatchObject({ teamId: guest.id });
    world.skip(1000);
    expect(await guest.manager.post('/reports', { matchId: offer.id, reason })).toMatchObject({
      teamId: host.id,
    });
    expect((await list()).map((item) => item.matches)).toMatchObject([
      [{ id: offer.id, teams: [{ name: '강남배구' }], sets: null }],
      [{ id: matchId, teams: [{ name: '강남배구' }, { name: '마포배구' }], sets: SWEEP }],
    ]);
  });

  it('is refused with the cause', async () => {
    const { world, host, guest } = await twoTeams();
    const stranger = await world.person();
    const proposal = await world.offer(host, { invitedTeamId: guest.id });
    const send = (body) => stranger.call('POST', '/reports', body);
    expect((await send({ reason })).status).toBe(400);
    expect(await send({ teamId: host.id, reason: ' ' })).toMatchObject(refused(400, 'reason_length'));
    expect(await send({ teamId: 'nobody', reason })).toMatchObject(refused(404, 'not_found'));
    expect(await send({ matchId: proposal.id, reason })).toMatchObject(refused(404, 'not_found'));
  });

  it('is one of at most 20 a day from an account', async () => {
    const { world, host, guest } = await twoTeams();
    const send = (number) => guest.manager.call('POST', '/reports', { teamId: host.id, reason: `${number}` });
    const replies = await Promise.all(Array.from({ length: 22 }, (_, number) => send(number)));
    expect(tally(replies)).toEqual({ 201: 20, daily_limit: 2 });
    world.skip(DAY);
    expect((await send(99)).status).toBe(201);
  });
});

describe("the curators' list", () => {
  it('leads with disputes, stops at its limit, and drops what is dismissed', async () => {
    const { world, host, guest, curator, list, actions } = await withCurator();
    const result = await world.entered(host, guest);
    await guest.manager.post(`/results/${result.id}/dispute`, { reason: '점수가 다릅니다' });
    expect(await alertsOf(curator)).toEqual(['reviewNeeded 강남배구']);
    const report = await host.manager.post('/reports', { teamId: guest.id, reason });

    expect(await curator.get('/reports?limit=1')).toMatchObject({
      items: [{ kind: 'dispute', teamId: host.id, matchId: result.offerId, reason: '점수가 다릅니다' }],
      more: true,
    });
    await curator.post(`/reports/${report.id}/dismiss`);
    await curator.post(`/reports/${report.id}/dismiss`);
    expect(await actions()).toEqual(['dismiss']);
    await curator.post(`/results/${result.id}/review`, { decision: 'void' });
    expect(await list()).toEqual([]);
  });

  it('shows both results where the app and a sheet differ, until one is void', async () => {
    const { world, host, guest, curator, list } = await withCurator();
    await world.record([host, guest, '20-25 20-25']);
    const result = await world.entered(host, guest);
    await guest.manager.post(`/results/${result.id}/confirm`);

    const [item] = await list();
    expect(item).toMatchObject({ kind: 'differs', matches: [{ sets: SWEEP }, { sets: '20-25 20-25' }] });
    await curator.post(`/matches/${item.matches[1].id}/void`, { reason });
    expect(await list()).toEqual([]);
  });

  it('keeps a curator out of decisions about their own team, also after leaving it', async () => {
    const { world, host, guest, curator, list } = await withCurator();
    const membership = await world.join(host, curator);
    await curator.patch(`/members/${membership.id}`, { status: 'left' });
    const report = await guest.manager.post('/reports', { teamId: host.id, reason });

    expect(await list()).toMatchObject([{ isOwnTeam: true, reporter: null }]);
    const replies = [
      await curator.call('POST', `/reports/${report.id}/dismiss`),
      await curator.call('POST', `/teams/${host.id}/reset`, { part: 'name', reason }),
      await curator.call('POST', `/teams/${host.id}/remove`, { reason }),
      await curator.call('PUT', `/users/${host.manager.id}/block`, { reason }),
    ];
    expect(tally(replies)).toEqual({ own_team: 4 });
  });
});

describe('a reset', () => {
  it('clears the name, logo or intro alone, and tells the managers', async () => {
    const { host, curator, actions } = await withCurator();
    await host.manager.patch(`/teams/${host.id}`, { intro: '나쁜 소개' });
    await host.manager.post(`/teams/${host.id}/logo`, formWith(await redImage().png().toBuffer()));
    const reset = (part) => curator.post(`/teams/${host.id}/reset`, { part, reason });

    expect(await reset('logo')).toMatchObject({ name: '강남배구', intro: '나쁜 소개', logoUrl: null });
    expect(await reset('intro')).toMatchObject({ name: '강남배구', intro: '' });
    const { name } = await reset('name');
    expect((await curator.get('/rankings')).rows.map((row) => row.name)).toEqual([name, '마포배구']);
    expect((await alertsOf(host.manager)).at(-1)).toBe(`teamReset ${name}`);
    expect(await actions()).toEqual(['resetTeam', 'resetTeam', 'resetTeam']);
  });

  it('bars the name for every team, and shows it nowhere on the page', async () => {
    const { world, host, guest, curator } = await withCurator();
    await world.record([host, guest]);
    await curator.post(`/teams/${host.id}/reset`, { part: 'name', reason });
    expect(JSON.stringify(await pageOf(host))).not.toContain('강남배구');
    for (const team of [host, guest]) {
      const reply = await team.manager.call('PATCH', `/teams/${team.id}`, { name: '강남 배구' });
      expect(reply).toMatchObject(refused(409, 'team_name_taken'));
    }
  });

  it('is refused once the managers have mended what the curator saw', async () => {
    const { host, curator } = await withCurator();
    await host.manager.patch(`/teams/${host.id}`, { name: '고친이름' });
    const reply = await curator.call('POST', `/teams/${host.id}/reset`, {
      part: 'name',
      reason,
      expected: { name: '강남배구' },
    });
    expect(reply).toMatchObject(refused(409, 'edit_conflict'));
  });
});

describe('removing a team', () => {
  it("ends its matches under way and its reports, tells its members, and leaves its opponents' points", async () => {
    const { world, host, guest, curator, list, actions } = await withCurator();
    await world.record([guest, host, SWEEP, world.now() - DAY]);
    const pending = await world.entered(host, guest);
    const booked = await world.booked(guest, host, { startAt: toIso(world.now() + 5 * HOUR) });
    await guest.manager.post('/reports', { teamId: host.id, reason });

    await curator.post(`/teams/${host.id}/remove`, { reason, voidMatches: false });
    expect((await curator.get('/rankings')).rows).toMatchObject([{ name: '마포배구', score: 1020 }]);
    expect(await statusOf(pending.offerId, guest.manager)).toBe('void');
    expect(await statusOf(booked.id, guest.manager)).toBe('cancelled');
    expect((await pageOf(guest)).lateCancels).toBe(0);
    expect(await alertsOf(host.manager)).toContain('teamRemoved 강남배구');
    expect(await list()).toEqual([]);
    expect(await actions()).toEqual(['removeTeam']);
  });

  it.each(['standing', 'deleted'])(
    'can void the matches of a %s dummy, whose name stays reserved',
    async (state) => {
      const { world, host, guest, curator, list } = await withCurator();
      await world.record(...Array.from({ length: 23 }, () => [host, guest]));
      expect(await list()).toMatchObject([{ kind: 'narrow', teamId: host.id }]);
      if (state === 'deleted') await guest.manager.delete(`/teams/${guest.id}`);

      await curator.post(`/teams/${guest.id}/remove`, { reason, voidMatches: true });
      expect(await scoresOf(host)).toEqual([1000]);
      expect(await list()).toEqual([]);
      const again = await guest.manager.call('POST', '/teams', { name: '마포배구', ...regionOf(GANGNAM) });
      expect(again).toMatchObject(refused(409, 'team_name_taken'));
    },
  );
});

describe('a block', () => {
  it('ends sessions, memberships, offers and reports, and refuses sign-in until it is lifted', async () => {
    const { world, host, guest, curator, list, actions } = await withCurator();
    const offer = await world.offer(host);
    await host.manager.post('/reports', { teamId: guest.id, reason });
    const socket = await host.manager.socket();

    await curator.put(`/users/${host.manager.id}/block`, { reason });
    expect(await socket.closed).toBe(CLOSE.signedOut);
    expect(await host.manager.call('DELETE', '/me')).toMatchObject(refused(401, 'signed_out'));
    expect(await trySignIn(world, host.manager.contact.toUpperCase())).toMatchObject(
      refused(403, 'account_blocked'),
    );
    expect(await statusOf(offer.id, curator)).toBe('cancelled');
    expect(await list()).toEqual([]);
    expect((await curator.get(`/teams/${host.id}/case`)).people).toMatchObject([
      { userId: host.manager.id, isManager: true, isPresent: false, isBlocked: true },
    ]);

    await curator.delete(`/users/${host.manager.id}/block`);
    expect((await trySignIn(world, host.manager.contact)).status).toBe(200);
    expect(await actions()).toEqual(['blockAccount', 'unblockAccount']);
  });

  it('still reaches a reported manager who deleted the team and the account, and signed up again', async () => {
    const { world, host, guest, curator } = await withCurator();
    await guest.manager.post('/reports', { teamId: host.id, reason });
    await host.manager.delete(`/teams/${host.id}`);
    await host.manager.delete('/me');
    const again = apiClient(world.url, (await signIn(world, host.manager.contact)).token);

    const [person] = (await curator.get(`/teams/${host.id}/case`)).people;
    await curator.put(`/users/${person.userId}/block`, { reason });
    expect(await again.call('GET', '/me')).toMatchObject(refused(401, 'signed_out'));
    expect(await trySignIn(world, host.manager.contact)).toMatchObject(refused(403, 'account_blocked'));
  });

  it('is refused for a curator, and for a deleted account that nobody had reported', async () => {
    const { world, host, curator } = await withCurator();
    const colleague = await world.curator();
    await host.manager.delete(`/teams/${host.id}`);
    await host.manager.delete('/me');
    const block = ({ id }) => curator.call('PUT', `/users/${id}/block`, { reason });
    expect(await block(colleague)).toMatchObject(refused(409, 'curator_not_blockable'));
    expect(await block(host.manager)).toMatchObject(refused(404, 'not_found'));
    expect(await world.db().selectFrom('heldContacts').selectAll().execute()).toEqual([]);
  });
});
