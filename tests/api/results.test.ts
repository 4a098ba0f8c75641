import { describe, expect, it } from 'vitest';

import { HOUR, toIso } from '@/domain/koreaTime';
import { setsFromText } from '@/domain/sets';

import { refused } from '../support/openWorld';
import { pageOf, scoresOf, statusOf, tally, twoTeams } from '../support/scenes';
import { SWEEP } from '../support/world';

const enter = (team, offerId, sets = SWEEP, fields = {}) =>
  team.manager.call('POST', `/offers/${offerId}/result`, {
    teamId: team.id,
    sets: setsFromText(sets),
    ...fields,
  });
const confirm = (person, result, body?) => person.call('POST', `/results/${result.id}/confirm`, body);

async function matchStarted(fields?) {
  const scene = await twoTeams();
  const { id } = await scene.world.booked(scene.host, scene.guest, fields);
  scene.world.skip(3 * HOUR);
  return { ...scene, offerId: id };
}

describe('entering a result', () => {
  it('acceptance check 5: a set of 25-24 is rejected with the 2-point margin message', async () => {
    const { host, offerId } = await matchStarted();
    expect(await enter(host, offerId, '25-20 25-24')).toMatchObject({
      status: 400,
      body: { message: 'A set must be won by a 2-point margin.', setIndex: 1 },
    });
    expect(await statusOf(offerId, host.manager)).toBe('booked');
  });

  it("follows the offer's format", async () => {
    const { host, offerId } = await matchStarted({ format: 'bo5' });
    expect(await enter(host, offerId)).toMatchObject(refused(400, 'match_unfinished'));
  });

  it('is for the two teams of a booked match that has started', async () => {
    const { world, host, guest } = await twoTeams();
    const [match, unbooked] = [await world.booked(host, guest), await world.offer(host)];
    expect(await enter(host, match.id)).toMatchObject(refused(409, 'match_not_started'));
    world.skip(3 * HOUR);
    expect(await enter(host, unbooked.id)).toMatchObject(refused(409, 'result_closed'));
    expect(await enter(await world.team('셋째팀'), match.id)).toMatchObject(refused(403, 'not_playing'));
  });

  it('lets the first stand when both teams enter at once', async () => {
    const { host, guest, offerId } = await matchStarted();
    const replies = await Promise.all([enter(host, offerId), enter(guest, offerId, '20-25 20-25')]);
    expect(tally(replies)).toEqual({ 201: 1, result_entered: 1 });
  });

  it('gives a correction a new id, so that the old figures cannot be confirmed', async () => {
    const { host, guest, offerId } = await matchStarted();
    const { body: first } = await enter(host, offerId);
    const { body: corrected } = await enter(host, offerId, '25-20 20-25 15-10');

    expect(await confirm(guest.manager, first)).toMatchObject(refused(404, 'result_replaced'));
    await confirm(guest.manager, corrected);
    expect(await scoresOf(host, guest)).toEqual([1017, 983]);
  });

  it('is refused for a confirmed match', async () => {
    const { host, guest, offerId } = await matchStarted();
    await confirm(guest.manager, (await enter(host, offerId)).body);
    for (const team of [host, guest])
      expect(await enter(team, offerId)).toMatchObject(refused(409, 'result_closed'));
  });
});

describe('confirming', () => {
  it('acceptance check 2: a confirmed 2-0 between new teams makes them 1020 and 980', async () => {
    const { world, host, guest } = await twoTeams();
    const result = await world.entered(host, guest);
    expect(await scoresOf(host, guest)).toEqual([1000, 1000]);

    expect((await confirm(guest.manager, result)).body).toMatchObject({
      confirmedAt: toIso(world.now()),
      hostScoreDelta: 20,
      guestScoreDelta: -20,
    });
    expect(await statusOf(result.offerId, host.manager)).toBe('confirmed');
    expect((await host.manager.get('/rankings')).rows).toMatchObject([
      { rank: 1, teamId: host.id, score: 1020, wins: 1, losses: 0 },
      { rank: 2, teamId: guest.id, score: 980, wins: 0, losses: 1 },
    ]);
  });

  it("reads the sets as the host's and the guest's, whichever of them entered them", async () => {
    const { host, guest, offerId } = await matchStarted();
    await confirm(host.manager, (await enter(guest, offerId, '20-25 18-25')).body);
    expect(await pageOf(guest)).toMatchObject({ score: 1020, setsWon: 2, pointsFor: 50, pointsAgainst: 38 });
  });

  it('uses the scores of the moment of confirmation, not of the match', async () => {
    const { world, host, guest } = await twoTeams();
    const [earlier, later] = [await world.entered(host, guest), await world.entered(host, guest)];
    expect((await confirm(guest.manager, later)).body.hostScoreDelta).toBe(20);
    expect((await confirm(guest.manager, earlier)).body.hostScoreDelta).toBe(18);
  });

  it('counts once, however many taps arrive together', async () => {
    const { world, host, guest } = await twoTeams();
    const result = await world.entered(host, guest);
    const replies = await Promise.all(Array.from({ length: 5 }, () => confirm(guest.manager, result)));
    expect(tally(replies)).toEqual({ 200: 1, result_not_pending: 4 });
    expect(await scoresOf(host, guest)).toEqual([1020, 980]);
  });

  it('is not for a manager of both teams, nor for the person who entered and then changed sides', async () => {
    const { world, host, guest } = await twoTeams();
    const result = await world.entered(host, guest);
    const [founding] = (await pageOf(host)).roster;
    const both = await world.person();
    await world.join(host, both, 'manager');
    await world.join(guest, both, 'manager');
    await world.join(guest, host.manager, 'manager');
    await host.manager.patch(`/members/${founding.id}`, { status: 'left' });

    for (const person of [both, host.manager])
      expect(await confirm(person, result)).toMatchObject(refused(403, 'own_result'));
  });
});

describe('appearances', () => {
  it("take only a team's own active members", async () => {
    const { world, host, guest, offerId } = await matchStarted();
    const [applicant, leaver] = [await world.person(), await world.person()];
    await applicant.post(`/teams/${host.id}/members`);
    world.skip(-HOUR);
    await leaver.patch(`/members/${(await world.join(host, leaver)).id}`, { status: 'left' });
    world.skip(HOUR);

    for (const { id } of [applicant, leaver, guest.manager]) {
      expect(await enter(host, offerId, SWEEP, { playerIds: [id] })).toMatchObject(
        refused(400, 'not_a_member'),
      );
    }
    const { body: result } = await enter(host, offerId);
    expect(await confirm(guest.manager, result, { playerIds: [host.manager.id] })).toMatchObject(
      refused(400, 'not_a_member'),
    );
    expect(await statusOf(offerId, host.manager)).toBe('resultPending');
  });

  it("reach each listed player's history on confirmation, and stay when they leave", async () => {
    const { world, host, guest, offerId } = await matchStarted();
    const player = await world.person();
    const membership = await world.join(host, player);
    const matchesOf = async (person) => (await person.get('/me/matches')).items;
    await enter(host, offerId, SWEEP, { playerIds: [host.manager.id] });
    const { body: result } = await enter(host, offerId, SWEEP, { playerIds: [player.id, player.id] });
    expect(await matchesOf(player)).toEqual([]);

    await confirm(guest.manager, result, { playerIds: [guest.manager.id] });
    await player.patch(`/members/${membership.id}`, { status: 'left' });
    expect(await matchesOf(player)).toMatchObject([
      { teamId: host.id, opponent: { name: '마포배구' }, result: { sets: setsFromText(SWEEP) } },
    ]);
    expect(await matchesOf(guest.manager)).toMatchObject([{ teamId: guest.id }]);
    expect(await matchesOf(host.manager)).toEqual([]);
  });
});
