import { describe, expect, it } from 'vitest';

import { DAY, koreaDay, startOfDay } from '@/domain/koreaTime';
import { setsFromText } from '@/domain/sets';
import { OPERATOR } from '@/server/audit';
import { mergeTeams } from '@/server/record/merge';
import { verifyLedger } from '@/server/record/verify';

import { scoresOf, twoTeams } from '../support/scenes';
import { SWEEP } from '../support/world';

const reason = '기록 오류';

/** The host has entered a sweep, and a sheet has brought `text` for that day, with the guest's figures first. */
async function sheetBeforeApp(text) {
  const scene = await twoTeams();
  const { world, host, guest } = scene;
  const curator = await world.curator();
  const { id, offerId } = await world.entered(host, guest);
  await world.record([guest, host, text, startOfDay(koreaDay(world.now()))]);
  async function confirm() {
    await guest.manager.post(`/results/${id}/confirm`, {});
    expect((await verifyLedger(world.db())).differences).toEqual([]);
  }
  return { ...scene, curator, offerId, confirm };
}

describe('a confirmation that meets an imported match', () => {
  it.each(['20-25 20-25', '0-2'])('counts once when the sheet has %s', async (text) => {
    const { host, guest, curator, offerId, confirm } = await sheetBeforeApp(text);
    await confirm();
    expect(await scoresOf(host, guest)).toEqual([1020, 980]);
    expect(await host.manager.get(`/offers/${offerId}`)).toMatchObject({
      status: 'confirmed',
      result: { hostScoreDelta: 20 },
    });
    expect((await curator.get(`/teams/${host.id}/history`)).items).toMatchObject([
      { matchId: 'm1', offerId, sets: setsFromText(SWEEP) },
    ]);
    expect((await curator.get('/reports')).items).toEqual([]);

    await curator.post(`/matches/${offerId}/void`, { reason });
    expect((await curator.get('/matches/m1')).isVoid).toBe(true);
  });

  it.each([
    ['void', undefined, [1000, 1000]],
    ['correct', setsFromText(SWEEP), [980, 1020]],
  ])('does not undo a %s of it', async (step, sets, scores) => {
    const { host, guest, curator, offerId, confirm } = await sheetBeforeApp('20-25 20-25');
    await curator.post(`/matches/m1/${step}`, { reason, sets });
    await confirm();
    expect(await scoresOf(host, guest)).toEqual(scores);
    expect(await host.manager.get(`/matches/${offerId}`)).toMatchObject({
      isVoid: true,
      repairs: [{ kind: 'duplicate', sameMatchId: 'm1' }],
    });
  });

  it('counts when the figures differ, and curators are shown both', async () => {
    const { host, curator, offerId, confirm } = await sheetBeforeApp('20-25 19-25');
    await confirm();
    expect(await scoresOf(host)).toEqual([1038]);
    const { items } = await curator.get('/reports');
    expect(items).toMatchObject([{ kind: 'differs', teamId: host.id }]);
    for (const id of [offerId, 'm1']) expect(JSON.stringify(items)).toContain(`"${id}"`);
  });
});

describe('two results from the app, with one day and the same points', () => {
  it('are two matches if both were booked', async () => {
    const { world, host, guest } = await twoTeams();
    for (let match = 0; match < 2; match += 1)
      await guest.manager.post(`/results/${(await world.entered(host, guest)).id}/confirm`, {});
    expect(await scoresOf(host)).toEqual([1038]);
  });

  it('are one if either was recorded as arranged elsewhere', async () => {
    const { world, host, guest } = await twoTeams();
    const { id } = await world.booked(host, guest);
    const recorded = await guest.manager.post('/offers/played', {
      ...{ teamId: guest.id, opponentId: host.id, day: koreaDay(world.now()) },
      ...{ format: 'bo3', sets: setsFromText('20-25 20-25') },
    });
    await host.manager.post(`/results/${recorded.result.id}/confirm`, {});
    world.skip(DAY / 4);
    const result = await host.manager.post(`/offers/${id}/result`, {
      teamId: host.id,
      sets: setsFromText(SWEEP),
    });
    await guest.manager.post(`/results/${result.id}/confirm`, {});
    expect(await scoresOf(host, guest)).toEqual([1020, 980]);
  });
});

describe('a merge', () => {
  it('moves matches and people, voids those between the two, and counts once a match that both had', async () => {
    const { world, host: from, guest } = await twoTeams();
    const into = await world.team('강남배구회');
    const result = await world.entered(from, guest, SWEEP, { playerIds: [from.manager.id] });
    await guest.manager.post(`/results/${result.id}/confirm`, {});
    await world.record([into, guest, '2-0'], [from, into]);

    expect(await world.write((tx) => mergeTeams(tx, OPERATOR, from.id, into.id))).toMatchObject({
      matchesMoved: 1,
      matchesVoided: 2,
    });
    expect(await scoresOf(into, guest)).toEqual([1020, 980]);
    expect(await guest.manager.get(`/offers/${result.offerId}`)).toMatchObject({
      host: { id: into.id },
      result: { enteredBy: into.id },
      appearances: [{ teamId: into.id }],
    });
    expect((await from.manager.get('/me/matches')).items).toMatchObject([{ teamId: into.id }]);
    expect((await verifyLedger(world.db())).differences).toEqual([]);

    const curator = await world.curator();
    expect(await curator.get('/matches/m3')).toMatchObject({
      ...{ host: { name: '강남배구' }, guest: { name: '강남배구회' } },
      ...{ isVoid: true, mayRepair: 'no', repairs: [{ kind: 'merge' }] },
    });
    const revival = await curator.call('POST', '/matches/m3/correct', { reason, sets: setsFromText(SWEEP) });
    expect(revival.body.code).toBe('match_against_itself');
  });
});
