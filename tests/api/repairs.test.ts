import { describe, expect, it } from 'vitest';

import { DAY } from '@/domain/koreaTime';
import { setsFromText } from '@/domain/sets';
import { verifyLedger } from '@/server/record/verify';

import { refused } from '../support/openWorld';
import { alertsOf, fourTeams, scoresOf, twoTeams } from '../support/scenes';
import { SWEEP } from '../support/world';

const reason = '승패가 뒤바뀌었습니다';
const REVERSED = { reason, sets: setsFromText('20-25 20-25') };

/** A match that two teams confirmed in the app, 2-0 to the host. */
async function confirmedMatch() {
  const scene = await twoTeams();
  const result = await scene.world.entered(scene.host, scene.guest);
  await scene.guest.manager.post(`/results/${result.id}/confirm`, {});
  return { ...scene, id: result.offerId, curator: await scene.world.curator() };
}

/** 가람 beat 나래 a month ago, and 다온 then beat 가람. */
async function importedMatches() {
  const scene = await fourTeams();
  const { world, teams } = scene;
  await world.record(
    [teams[0], teams[1], SWEEP, world.now() - 30 * DAY],
    [teams[2], teams[0], SWEEP, world.now() - 20 * DAY],
  );
  return { ...scene, curator: await world.curator() };
}

const listOf = async (person) =>
  (await person.get('/rankings')).rows.map(({ name, score, trend }) => `${name} ${score} ${trend}`);

describe('a correction', () => {
  it('changes both scores, the result and the offer, keeps the earlier figures, and tells both teams', async () => {
    const { world, host, guest, id, curator } = await confirmedMatch();
    await curator.post(`/matches/${id}/correct`, REVERSED);

    expect(await scoresOf(host, guest)).toEqual([980, 1020]);
    expect(await host.manager.get(`/offers/${id}`)).toMatchObject({
      status: 'confirmed',
      result: { sets: REVERSED.sets, hostScoreDelta: -20, guestScoreDelta: 20 },
    });
    expect(await host.manager.get(`/matches/${id}`)).toMatchObject({
      tally: { host: 0, guest: 2 },
      revision: 1,
      mayRepair: 'no',
      repairs: [{ kind: 'correct', reason, earlier: { sets: setsFromText(SWEEP), isVoid: false } }],
    });
    expect((await alertsOf(host.manager)).at(-1)).toBe('matchCorrected 마포배구');
    expect((await alertsOf(guest.manager)).at(-1)).toBe('matchCorrected 강남배구');
    expect(await world.db().selectFrom('auditLog').selectAll().execute()).toMatchObject([
      { actorId: curator.id, action: 'correctMatch', subjectId: id, detail: expect.stringContaining(reason) },
    ]);
  });

  it('moves a bystander, says so in its history, and makes no false arrow', async () => {
    const { curator, teams } = await importedMatches();
    expect(await listOf(curator)).toEqual(['다온 1021 0', '가람 999 0', '나래 980 0', '라온 1000 null']);
    await curator.post('/matches/m1/correct', REVERSED);

    expect(await listOf(curator)).toEqual(['나래 1020 0', '다온 1019 0', '가람 961 0', '라온 1000 null']);
    expect(await curator.get(`/teams/${teams[2].id}/history`)).toMatchObject({
      items: [{ matchId: 'm2', opponentScoreBefore: 980, change: 19 }],
      adjustments: [
        { cause: 'correct', reason, change: -2, match: { id: 'm1', hostName: '가람', guestName: '나래' } },
      ],
    });
  });

  it("holds a match from the app to its offer's rule, and lets an imported one take any rule or a tally", async () => {
    const { id, curator, world, host, guest } = await confirmedMatch();
    const correct = (matchId, text) =>
      curator.call('POST', `/matches/${matchId}/correct`, { reason, sets: setsFromText(text) });
    expect(await correct(id, '25-20 21-15')).toMatchObject({
      status: 400,
      body: { code: 'set_unfinished', setIndex: 1 },
    });
    expect(await correct(id, '0-2')).toMatchObject(refused(400, 'points_needed'));
    expect(await correct(id, SWEEP)).toMatchObject(refused(409, 'match_unchanged'));

    await world.record([host, guest, SWEEP, world.now() - 9 * DAY]);
    expect((await correct('m2', '21-15 21-19')).body).toMatchObject({ setPoints: 21, decidingSetPoints: 15 });
    expect((await correct('m2', '1-3')).body).toMatchObject({ sets: [], tally: { host: 1, guest: 3 } });
    expect(await correct('m2', '21-20 21-19')).toMatchObject(refused(400, 'set_margin'));
    expect((await verifyLedger(world.db())).differences).toEqual([]);
  });
});

describe('a void', () => {
  it('takes the match out of both histories, until a correction brings it back', async () => {
    const { host, guest, id, curator } = await confirmedMatch();
    expect(await curator.post(`/matches/${id}/void`, { reason })).toMatchObject({
      isVoid: true,
      hostScoreDelta: null,
    });
    expect(await scoresOf(host, guest)).toEqual([1000, 1000]);
    expect((await host.manager.get(`/offers/${id}`)).status).toBe('void');
    expect(await curator.get(`/teams/${host.id}/history`)).toMatchObject({
      items: [],
      adjustments: [{ cause: 'void', change: -20, match: { id } }],
    });
    expect((await alertsOf(guest.manager)).at(-1)).toBe('matchVoided 강남배구');
    expect(await curator.call('POST', `/matches/${id}/void`, { reason })).toMatchObject(
      refused(409, 'match_void'),
    );

    await curator.post(`/matches/${id}/correct`, { reason, sets: setsFromText(SWEEP) });
    expect(await scoresOf(host, guest)).toEqual([1020, 980]);
    expect((await host.manager.get(`/offers/${id}`)).status).toBe('confirmed');
  });
});

describe('a preview', () => {
  it('tells what would happen, and changes nothing', async () => {
    const { curator } = await importedMatches();
    const { version } = await curator.get('/rankings');
    expect(await curator.get('/matches/m1/preview?sets=20-25+20-25')).toEqual({
      revision: 0,
      teamsMoved: 3,
      host: {
        name: '가람',
        before: { score: 999, wins: 1, losses: 1 },
        after: { score: 961, wins: 0, losses: 2 },
      },
      guest: {
        name: '나래',
        before: { score: 980, wins: 0, losses: 1 },
        after: { score: 1020, wins: 1, losses: 0 },
      },
    });
    expect((await curator.get('/rankings')).version).toBe(version);
    expect((await curator.get('/matches/m1')).revision).toBe(0);
  });
});

describe('who may repair', () => {
  it('is a curator from neither team, with a reason', async () => {
    const { world, host, id, curator } = await confirmedMatch();
    const insider = await world.curator();
    await world.join(host, insider);
    for (const [person, code] of [
      [host.manager, 'curators_only'],
      [insider, 'own_match'],
    ]) {
      for (const step of ['correct', 'void'])
        expect(await person.call('POST', `/matches/${id}/${step}`, REVERSED)).toMatchObject(
          refused(403, code),
        );
      expect(await person.call('GET', `/matches/${id}/preview`)).toMatchObject(refused(403, code));
    }
    expect((await insider.get(`/matches/${id}`)).mayRepair).toBe('ownMatch');
    expect(await curator.call('POST', `/matches/${id}/void`, { reason: ' ' })).toMatchObject(
      refused(400, 'reason_length'),
    );
    expect(await curator.call('POST', '/matches/m9/void', { reason })).toMatchObject(
      refused(404, 'not_found'),
    );
    expect(await scoresOf(host)).toEqual([1020]);
  });

  it("is refused on a screen that missed another curator's repair, and not for sending the same one twice", async () => {
    const { world, id, curator } = await confirmedMatch();
    const first = [
      `/matches/${id}/correct`,
      { ...REVERSED, expected: { revision: 0 } },
      { 'idempotency-key': 'one' },
    ];
    await curator.post(...first);
    expect((await curator.post(...first)).revision).toBe(1);

    const second = await world.curator();
    expect(
      await second.call('POST', `/matches/${id}/void`, { reason, expected: { revision: 0 } }),
    ).toMatchObject({
      status: 409,
      body: { code: 'edit_conflict', current: { revision: 1 } },
    });
  });
});

describe('a late result', () => {
  it('goes in at its own date, and leaves a line for a team that it moves', async () => {
    const { world, curator, teams } = await importedMatches();
    await world.record([teams[3], teams[0], SWEEP, world.now() - 40 * DAY]);
    const historyOf = (team) => curator.get(`/teams/${team.id}/history`);
    expect(await historyOf(teams[0])).toMatchObject({
      items: [{ matchId: 'm2' }, { matchId: 'm1' }, { matchId: 'm3' }],
      adjustments: [],
    });
    expect((await historyOf(teams[1])).adjustments).toMatchObject([
      { cause: 'lateResult', change: -1, match: null },
    ]);
  });
});

it('gives a history a page at a time', async () => {
  const { world, reader, teams } = await fourTeams();
  await world.record(...Array(5).fill([teams[0], teams[1]]));
  const page = async (query) => {
    const { items, more } = await reader.get(`/teams/${teams[0].id}/history?${query}`);
    return [items.map((item) => item.matchId), more];
  };
  expect(await page('limit=2')).toEqual([['m5', 'm4'], true]);
  expect(await page('limit=2&before=3')).toEqual([['m2', 'm1'], false]);
});
