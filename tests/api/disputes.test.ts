import { describe, expect, it } from 'vitest';

import { DAY, HOUR } from '@/domain/koreaTime';

import { refused } from '../support/openWorld';
import { alertsOf, pageOf, scoresOf, statusOf, twoTeams } from '../support/scenes';

const REASON = '2세트는 우리가 이겼습니다';

async function disputed() {
  const scene = await twoTeams();
  const { world, host, guest } = scene;
  const result = await world.entered(host, guest);
  await guest.manager.post(`/results/${result.id}/dispute`, { reason: REASON });
  const curator = await world.curator();
  const review = (decision, person = curator) =>
    person.call('POST', `/results/${result.id}/review`, { decision });
  return { ...scene, result, curator, review };
}

describe('a dispute', () => {
  it('needs a reason', async () => {
    const { world, host, guest } = await twoTeams();
    const { id } = await world.entered(host, guest);
    expect(await guest.manager.call('POST', `/results/${id}/dispute`, { reason: ' ' })).toMatchObject(
      refused(400, 'reason_length'),
    );
  });

  it('stops the 72 hours, the 14 days, and both teams', async () => {
    const { world, host, guest, result } = await disputed();
    await world.pass(30 * DAY);

    const correction = { teamId: host.id, sets: result.sets };
    expect((await host.manager.call('POST', `/offers/${result.offerId}/result`, correction)).status).toBe(
      409,
    );
    expect((await guest.manager.call('POST', `/results/${result.id}/confirm`)).status).toBe(409);
    expect(await statusOf(result.offerId, host.manager)).toBe('disputed');
  });

  it('shows its reason to the two teams and to curators alone', async () => {
    const { world, host, guest, result, curator } = await disputed();
    const reasons = [];
    for (const person of [host.manager, guest.manager, curator, await world.person()]) {
      reasons.push((await person.get(`/offers/${result.offerId}`)).result.disputeReason);
    }
    expect(reasons).toEqual([REASON, REASON, REASON, null]);
  });

  it('alerts the curators, and offers a decision only to one from neither team', async () => {
    const { world, host, guest } = await twoTeams();
    const [outsider, insider] = [await world.curator(), await world.curator()];
    await world.join(guest, insider);
    const { id, offerId } = await world.entered(host, guest);
    await guest.manager.post(`/results/${id}/dispute`, { reason: REASON });

    expect(await alertsOf(outsider)).toEqual(['reviewNeeded 강남배구']);
    const canReview = async (person) => (await person.get(`/offers/${offerId}`)).canReview;
    expect(await Promise.all([outsider, insider, await world.person()].map(canReview))).toEqual([
      true,
      false,
      false,
    ]);
  });

  it('is on the review list, with its reason, until it is reviewed', async () => {
    const { result, curator, review } = await disputed();
    expect((await curator.get('/disputes')).items).toMatchObject([
      { result: { id: result.id, disputeReason: REASON } },
    ]);
    await review('void');
    expect((await curator.get('/disputes')).items).toEqual([]);
  });
});

describe("a curator's review", () => {
  it('voids a match for good: both teams are still 0-0 and unranked', async () => {
    const { world, host, result, review } = await disputed();
    await review('void');
    expect(await review('confirm')).toMatchObject(refused(409, 'result_not_pending'));
    await world.pass(72 * HOUR);

    const untouched = { rank: null, score: 1000, wins: 0, losses: 0 };
    expect((await host.manager.get('/rankings')).rows).toMatchObject([untouched, untouched]);
    expect(await statusOf(result.offerId, host.manager)).toBe('void');
  });

  it('confirms a result as entered, and goes in the audit log', async () => {
    const { world, host, guest, result, curator, review } = await disputed();
    await review('confirm');

    expect(await scoresOf(host, guest)).toEqual([1020, 980]);
    expect(await world.db().selectFrom('auditLog').selectAll().execute()).toMatchObject([
      {
        actorId: curator.id,
        action: 'reviewResult',
        subjectId: result.offerId,
        detail: '{"decision":"confirm"}',
      },
    ]);
  });

  it('is only of a disputed result', async () => {
    const { world, host, guest, curator } = await disputed();
    const { id } = await world.entered(host, guest);
    expect(await curator.call('POST', `/results/${id}/review`, { decision: 'void' })).toMatchObject(
      refused(409, 'result_not_pending'),
    );
  });

  it("is never of their own team's match, even if they leave it first", async () => {
    const { world, guest, curator, review } = await disputed();
    const membership = await world.join(guest, curator);
    expect(await review('void')).toMatchObject(refused(403, 'own_match'));
    await curator.patch(`/members/${membership.id}`, { status: 'left' });
    expect(await review('void')).toMatchObject(refused(403, 'own_match'));

    expect((await review('confirm', await world.curator())).status).toBe(200);
    expect((await pageOf(guest)).losses).toBe(1);
  });
});
