import { describe, expect, it } from 'vitest';

import { DAY, HOUR, MINUTE, toIso } from '@/domain/koreaTime';

import { refused } from '../support/openWorld';
import { attempt, pageOf, setDivision, tally, twoTeams } from '../support/scenes';
import { SUWON } from '../support/world';

describe('posting an offer', () => {
  it('answers with the open offer, its start in UTC', async () => {
    const { world, host } = await twoTeams();
    const offer = await world.offer(host, { startAt: '2026-09-05T19:00:00+09:00', note: ' 대관비 반반 ' });
    expect(offer).toMatchObject({
      status: 'open',
      startAt: '2026-09-05T10:00:00.000Z',
      note: '대관비 반반',
      guestTeamId: null,
      setPoints: 25,
      decidingSetPoints: 15,
      host: { name: '강남배구', score: 1000 },
    });
  });

  it('is refused with the cause', async () => {
    const { world, host } = await twoTeams();
    for (const [fields, status, code] of [
      [{ startAt: toIso(world.now()) }, 400, 'start_passed'],
      [{ startAt: '2030-01-01T00:00:00Z' }, 400, 'start_too_far'],
      [{ startAt: '2026-09-05T19:00:00' }, 400, 'invalid_request'],
      [{ venue: ' ' }, 400, 'venue_length'],
      [{ note: '글'.repeat(201) }, 400, 'note_length'],
      [{ setPoints: 20 }, 400, 'set_rule'],
      [{ setPoints: 21, decidingSetPoints: 25 }, 400, 'set_rule'],
      [{ districtCode: SUWON }, 400, 'district_unknown'],
      [{ invitedTeamId: host.id }, 400, 'own_offer'],
      [{ invitedTeamId: 'nobody' }, 404, 'not_found'],
    ]) {
      const reply = await host.manager.call('POST', '/offers', world.offerFields(host, fields));
      expect(reply).toMatchObject(refused(status, code));
    }
  });

  it("gives the team's next form the set length that it chose last", async () => {
    const { world, host } = await twoTeams();
    const lastRule = async () => (await host.manager.get(`/teams/${host.id}/offers`)).lastRule;
    expect(await lastRule()).toEqual({ setPoints: 25, decidingSetPoints: 15 });
    await world.offer(host, { setPoints: 15, startAt: toIso(world.now() + 9 * DAY) });
    world.skip(MINUTE);
    await world.offer(host, { setPoints: 21 });
    expect(await lastRule()).toEqual({ setPoints: 21, decidingSetPoints: 15 });
  });

  it('says which teams have a match too near it', async () => {
    const { world, host, guest } = await twoTeams();
    await world.booked(host, guest);
    expect((await world.offer(host)).clashingTeamIds).toEqual([host.id]);
    const { id, clashingTeamIds } = await world.offer(await world.team('셋째팀'));
    expect(clashingTeamIds).toEqual([]);
    expect((await guest.manager.get(`/offers/${id}`)).clashingTeamIds).toEqual([guest.id]);
  });
});

describe('booking', () => {
  async function race(managers) {
    const { world, host } = await twoTeams();
    const rivals = [];
    while (rivals.length < managers) rivals.push(await world.team(`도전팀${rivals.length}`));
    const offer = await world.offer(host);
    const replies = await Promise.all(rivals.map((rival) => attempt('book', offer, rival)));
    const winner = rivals[replies.findIndex((reply) => reply.status === 200)];
    expect(await host.manager.get(`/offers/${offer.id}`)).toMatchObject({
      status: 'booked',
      guestTeamId: winner.id,
    });
    return replies;
  }

  it('acceptance check 4: of two managers who tap together, one books and one sees "Already booked"', async () => {
    expect((await race(2)).filter((reply) => reply.status !== 200)).toMatchObject([
      { status: 409, body: { message: 'Already booked' } },
    ]);
  });

  it('lets one of twenty managers win', async () => {
    expect(tally(await race(20))).toEqual({ 200: 1, already_booked: 19 });
  });

  it('gives one team only one of two overlapping offers that it books at once', async () => {
    const { world, host, guest } = await twoTeams();
    const offers = [await world.offer(host), await world.offer(await world.team('셋째팀'))];
    const replies = await Promise.all(offers.map((offer) => attempt('book', offer, guest)));
    expect(tally(replies)).toEqual({ 200: 1, overlap: 1 });
  });

  it("keeps both teams' starts 120 minutes apart, until a match is cancelled", async () => {
    const { world, host, guest } = await twoTeams();
    const third = await world.team('셋째팀');
    const at = (minutes) => ({ startAt: toIso(world.now() + DAY + minutes * MINUTE) });
    const book = async (poster, booker, minutes) =>
      attempt('book', await world.offer(poster, at(minutes)), booker);
    const match = await world.booked(host, guest, at(0));

    expect((await book(third, guest, 119)).body.message).toMatch(/^마포배구 already has a match/);
    expect((await book(host, third, -119)).body.message).toMatch(/^강남배구 already has a match/);
    expect((await book(third, guest, 120)).status).toBe(200);
    expect((await book(host, third, -120)).status).toBe(200);

    await attempt('cancel', match, host);
    expect((await book(host, guest, 0)).status).toBe(200);
  });

  it('is not for the host, nor for a manager of the host on behalf of another team', async () => {
    const { world, host, guest } = await twoTeams();
    await world.join(guest, host.manager, 'manager');
    const offer = await world.offer(host);
    expect(await attempt('book', offer, host)).toMatchObject(refused(403, 'own_offer'));
    expect(await attempt('book', offer, guest, host.manager)).toMatchObject(refused(403, 'own_offer'));
  });

  it('keeps a proposal to the invited team', async () => {
    const { world, host, guest } = await twoTeams();
    const third = await world.team('셋째팀');
    const proposal = await world.offer(host, { invitedTeamId: guest.id });

    expect(await third.manager.call('GET', `/offers/${proposal.id}`)).toMatchObject(
      refused(404, 'not_found'),
    );
    expect(await attempt('book', proposal, third)).toMatchObject(refused(403, 'not_invited'));
    expect((await attempt('book', proposal, guest)).body.status).toBe('booked');
  });

  it.each([
    ['women', 'women', 200],
    ['women', null, 200],
    [null, 'men', 200],
    ['women', 'men', 403],
    ['mixed', 'women', 403],
  ])(
    "of a %s host's open offer by a %s team answers %i, and a proposal always works",
    async (ours, theirs, status) => {
      const { world, host, guest } = await twoTeams();
      await setDivision(host, ours);
      await setDivision(guest, theirs);
      expect((await attempt('book', await world.offer(host), guest)).status).toBe(status);
      const proposal = await world.offer(host, {
        invitedTeamId: guest.id,
        startAt: toIso(world.now() + DAY),
      });
      expect((await attempt('book', proposal, guest)).status).toBe(200);
    },
  );

  it("shows each team the other's contact link, and nobody else, while the match stands", async () => {
    const { world, host, guest } = await twoTeams();
    for (const team of [host, guest])
      await team.manager.patch(`/teams/${team.id}`, { contactUrl: `https://open.kakao.com/o/${team.id}` });
    const people = [host.manager, guest.manager, await world.curator()];
    const offer = await world.offer(host, { invitedTeamId: guest.id });
    const links = (among = people) =>
      Promise.all(among.map(async (person) => (await person.get(`/offers/${offer.id}`)).contactUrl));

    expect(await links(people.slice(0, 2))).toEqual([null, null]);
    await attempt('book', offer, guest);
    expect(await links()).toEqual([
      `https://open.kakao.com/o/${guest.id}`,
      `https://open.kakao.com/o/${host.id}`,
      null,
    ]);
    await attempt('cancel', offer, guest);
    expect(await links()).toEqual([null, null, null]);
  });

  it('ends at the start', async () => {
    const { world, host, guest } = await twoTeams();
    const offer = await world.offer(host);
    world.skip(3 * HOUR);
    expect(await attempt('book', offer, guest)).toMatchObject(refused(409, 'offer_closed'));
  });
});

describe('cancelling', () => {
  it.each([
    [24 * HOUR, false],
    [24 * HOUR - 1, true],
  ])('with %i ms left is a late cancel: %s', async (left, lateCancel) => {
    const { world, host, guest } = await twoTeams();
    const match = await world.booked(host, guest, { startAt: toIso(world.now() + left) });

    const { body } = await attempt('cancel', match, guest);
    expect(body).toMatchObject({ status: 'cancelled', cancelledBy: guest.id, lateCancel });
    expect((await pageOf(guest)).lateCancels).toBe(Number(lateCancel));
    expect((await pageOf(host)).lateCancels).toBe(0);
  });

  it('is never late for an offer that nobody booked, or a declined proposal', async () => {
    const { world, host, guest } = await twoTeams();
    const withdrawn = await attempt('cancel', await world.offer(host), host);
    const declined = await attempt('cancel', await world.offer(host, { invitedTeamId: guest.id }), guest);
    for (const { body } of [withdrawn, declined])
      expect(body).toMatchObject({ status: 'cancelled', lateCancel: false });
  });

  it('does not reopen the offer, and happens once', async () => {
    const { world, host, guest } = await twoTeams();
    const match = await world.booked(host, guest);
    await attempt('cancel', match, guest);
    expect(await attempt('book', match, guest)).toMatchObject(refused(409, 'offer_closed'));
    expect(await attempt('cancel', match, host)).toMatchObject(refused(409, 'offer_closed'));
  });

  it('is refused when the offer that was seen open has been booked', async () => {
    const { world, host, guest } = await twoTeams();
    const { id } = await world.booked(host, guest);
    const cancel = (status) =>
      host.manager.call('POST', `/offers/${id}/cancel`, { teamId: host.id, expected: { status } });
    expect(await cancel('open')).toMatchObject(refused(409, 'offer_changed'));
    expect((await pageOf(host)).lateCancels).toBe(0);
    expect((await cancel('booked')).body.status).toBe('cancelled');
  });

  it('lets the host alone post the match again, once, for any team', async () => {
    const { world, host, guest } = await twoTeams();
    const terms = { venue: '마포 체육관', format: 'bo5', setPoints: 21, decidingSetPoints: 21, note: '반반' };
    const match = await world.booked(host, guest, { ...terms, invitedTeamId: guest.id });
    expect(await attempt('repost', match, host)).toMatchObject(refused(409, 'not_repostable'));
    await attempt('cancel', match, guest);
    expect(await attempt('repost', match, guest)).toMatchObject(refused(409, 'not_repostable'));

    const { status, body } = await attempt('repost', match, host);
    expect(status).toBe(201);
    expect(body).toMatchObject({
      ...terms,
      startAt: match.startAt,
      status: 'open',
      opponent: null,
      cancelledBy: null,
    });
    expect(await host.manager.get(`/offers/${match.id}`)).toMatchObject({
      status: 'cancelled',
      repostedAs: body.id,
    });
    expect(await attempt('repost', match, host)).toMatchObject(refused(409, 'already_reposted'));
  });

  it('is for the two teams alone, and only until the start', async () => {
    const { world, host, guest } = await twoTeams();
    const match = await world.booked(host, guest);
    expect(await attempt('cancel', match, await world.team('셋째팀'))).toMatchObject(
      refused(403, 'not_playing'),
    );
    world.skip(3 * HOUR);
    expect(await attempt('cancel', match, host)).toMatchObject(refused(409, 'match_started'));
  });
});

it("lists a team's offers and matches, those that await it first and those that are over last", async () => {
  const { world, host, guest } = await twoTeams();
  const inDays = (days) => ({ startAt: toIso(world.now() + days * DAY) });
  await attempt('cancel', await world.offer(guest), guest);
  await world.booked(host, guest, { startAt: toIso(world.now() + HOUR) });
  await world.entered(host, guest);
  await world.offer(guest, inDays(1));
  await world.booked(guest, host, inDays(2));
  await world.offer(host, { ...inDays(3), invitedTeamId: guest.id });

  const { items } = await guest.manager.get(`/teams/${guest.id}/offers`);
  expect(items.map((offer) => [offer.status, offer.awaits])).toEqual([
    ['booked', 'enterResult'],
    ['resultPending', 'answerResult'],
    ['open', 'book'],
    ['open', null],
    ['booked', null],
    ['cancelled', null],
  ]);
});
