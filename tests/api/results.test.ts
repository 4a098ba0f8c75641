import { describe, expect, it } from 'vitest';

import { DAY, HOUR, toIso } from '@/domain/koreaTime';
import { setsFromText } from '@/domain/sets';

import { refused } from '../support/openWorld';
import { enter, matchStarted, pageOf, scoresOf, statusOf, tally, twoTeams } from '../support/scenes';
import { SWEEP } from '../support/world';

const confirm = (person, result, body?) => person.call('POST', `/results/${result.id}/confirm`, body);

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

  it("follows the offer's set length", async () => {
    const { host, offerId } = await matchStarted({ setPoints: 21, decidingSetPoints: 21 });
    expect((await enter(host, offerId, '25-20 25-20')).body).toMatchObject({
      code: 'set_overrun',
      setIndex: 0,
    });
    expect((await enter(host, offerId, '21-19 19-21 15-10')).body.message).toBe(
      'This set is played to 21 points.',
    );
    expect((await enter(host, offerId, '21-19 19-21 21-10')).status).toBe(201);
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

describe('a result that says what it expects', () => {
  const LOSS = '25-20 20-25 10-15';
  const first = { expected: { resultId: null } };

  it("does not replace a co-manager's, until it names that one", async () => {
    const { host, guest, offerId } = await matchStarted();
    const { body: loss } = await enter(host, offerId, LOSS, first);

    expect(await enter(host, offerId, SWEEP, first)).toMatchObject({
      status: 409,
      body: {
        code: 'result_changed',
        message: expect.stringContaining(LOSS),
        current: { resultId: loss.id },
      },
    });
    expect((await guest.manager.get(`/offers/${offerId}`)).result.id).toBe(loss.id);

    const replacing = { expected: { resultId: loss.id } };
    expect((await enter(host, offerId, SWEEP, replacing)).status).toBe(201);
    expect(await enter(host, offerId, '25-10 25-10', replacing)).toMatchObject(
      refused(409, 'result_changed'),
    );
  });

  it('replaces an entry whose reply never came, known by its figures', async () => {
    const { host, offerId } = await matchStarted();
    await enter(host, offerId, LOSS, first);
    const after = (sets) =>
      enter(host, offerId, SWEEP, { expected: { resultId: null, sets: setsFromText(sets) } });
    expect(await after('25-1 25-1')).toMatchObject(refused(409, 'result_changed'));
    expect((await after(LOSS)).status).toBe(201);
  });

  it('changes nothing but the players when the figures are the same', async () => {
    const { world, host, offerId } = await matchStarted();
    const { body: result } = await enter(host, offerId, SWEEP, first);
    world.skip(HOUR);
    expect((await enter(host, offerId, SWEEP, { ...first, playerIds: [host.manager.id] })).body).toEqual(
      result,
    );
    expect((await host.manager.get(`/offers/${offerId}`)).appearances).toHaveLength(1);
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

  it('take a player who has left since the match began, so the result is not lost', async () => {
    const { world, host, guest, offerId } = await matchStarted();
    const player = await world.person();
    const membership = await world.join(host, player);
    world.skip(HOUR);
    await player.patch(`/members/${membership.id}`, { status: 'left' });

    await confirm(guest.manager, (await enter(host, offerId, SWEEP, { playerIds: [player.id] })).body);
    expect((await player.get('/me/matches')).items).toHaveLength(1);
  });

  it('change only where the sender changed what they saw', async () => {
    const { world, host, offerId } = await matchStarted();
    const [a, b, c] = [host.manager, await world.person(), await world.person()];
    for (const person of [b, c]) await world.join(host, person);
    await enter(host, offerId, SWEEP, { playerIds: [a.id, b.id] });
    async function list(playerIds, seen) {
      const body = { teamId: host.id, playerIds, expected: { playerIds: seen } };
      const { appearances } = await a.post(`/offers/${offerId}/players`, body);
      return new Set(appearances.map(({ userId }) => userId));
    }

    expect(await list([c.id], [])).toEqual(new Set([a.id, b.id, c.id]));
    expect(await list([a.id], [a.id, b.id])).toEqual(new Set([a.id, c.id]));
  });

  it('can be listed on disputing', async () => {
    const { world, host, guest } = await twoTeams();
    const { id } = await world.entered(host, guest);
    await guest.manager.post(`/results/${id}/dispute`, { reason: '다릅니다', playerIds: [guest.manager.id] });
    await (await world.curator()).post(`/results/${id}/review`, { decision: 'confirm' });
    expect((await guest.manager.get('/me/matches')).items).toHaveLength(1);
  });

  it('can be listed for 14 days after a result confirms itself', async () => {
    const { world, host, guest } = await twoTeams();
    const { offerId } = await world.entered(host, guest);
    const list = () =>
      guest.manager.call('POST', `/offers/${offerId}/players`, {
        teamId: guest.id,
        playerIds: [guest.manager.id],
      });
    expect(await list()).toMatchObject(refused(409, 'players_closed'));

    await world.pass(72 * HOUR);
    await world.pass(14 * DAY - 1);
    expect((await list()).status).toBe(200);
    expect((await guest.manager.get('/me/matches')).items).toHaveLength(1);
    await world.pass(1);
    expect(await list()).toMatchObject(refused(409, 'players_closed'));
  });
});
