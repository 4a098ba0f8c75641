import { expect, it } from 'vitest';

import { DAY, HOUR, startOfDay } from '@/domain/koreaTime';
import { setsFromText } from '@/domain/sets';

import { refused } from '../support/openWorld';
import { alertsOf, enter, pageOf, scoresOf, statusOf, twoTeams } from '../support/scenes';
import { SWEEP } from '../support/world';

const record = (team, opponent, { sets = SWEEP, ...fields } = {}) =>
  team.manager.call('POST', '/offers/played', {
    teamId: team.id,
    opponentId: opponent.id,
    day: '2026-08-30',
    format: 'bo3',
    sets: setsFromText(sets),
    ...fields,
  });
const answer = (team, step, { result }, body?) =>
  team.manager.call('POST', `/results/${result.id}/${step}`, body);

it('counts once the other team confirms it, on the day that it was played', async () => {
  const { host, guest } = await twoTeams();
  const { status, body: match } = await record(host, guest, { sets: '21-15 21-19', setPoints: 21 });
  expect(status).toBe(201);
  expect(await alertsOf(guest.manager)).toEqual(['matchRecorded 강남배구']);
  expect((await guest.manager.get('/home')).awaiting).toMatchObject([
    { id: match.id, awaits: 'answerResult' },
  ]);
  expect(await answer(host, 'confirm', match)).toMatchObject(refused(403, 'own_result'));

  await answer(guest, 'confirm', match);
  expect(await scoresOf(host, guest)).toEqual([1020, 980]);
  expect((await pageOf(host)).lastPlayedAt).toBe('2026-08-29T15:00:00.000Z');
});

it('never confirms itself, and lapses after seven days', async () => {
  const { world, host, guest } = await twoTeams();
  const { body: match } = await record(host, guest);
  await world.pass(7 * DAY - 1);
  expect(await statusOf(match.id, host.manager)).toBe('resultPending');

  world.skip(1);
  expect(await answer(guest, 'confirm', match)).toMatchObject(refused(409, 'result_not_pending'));
  await world.pass(0);
  expect(await statusOf(match.id, host.manager)).toBe('void');
  expect(await scoresOf(host, guest)).toEqual([1000, 1000]);
  expect(await alertsOf(host.manager)).toEqual(['matchLapsed 마포배구']);
});

it('ends with a dispute, which no curator can overrule, and can then be recorded afresh', async () => {
  const { world, host, guest } = await twoTeams();
  const curator = await world.curator();
  const { body: match } = await record(host, guest);
  await answer(guest, 'dispute', match, { reason: '2세트가 다릅니다' });

  expect(await host.manager.get(`/offers/${match.id}`)).toMatchObject({
    status: 'void',
    result: { disputeReason: '2세트가 다릅니다' },
  });
  expect((await answer({ manager: curator }, 'review', match, { decision: 'confirm' })).status).toBe(409);
  expect((await record(host, guest, { sets: '25-20 25-23' })).status).toBe(201);
});

it('is refused with the cause', async () => {
  const { world, host, guest } = await twoTeams();
  const ownSecond = await world.team('둘째팀', undefined, host.manager);
  for (const [fields, status, code] of [
    [{ day: '2026-09-02' }, 400, 'day_not_recent'],
    [{ day: '2026-08-17' }, 400, 'day_not_recent'],
    [{ sets: '21-15 21-19' }, 400, 'set_unfinished'],
    [{ opponentId: host.id }, 400, 'own_opponent'],
    [{ opponentId: ownSecond.id }, 400, 'own_opponent'],
    [{ opponentId: 'nobody' }, 404, 'not_found'],
  ])
    expect(await record(host, guest, fields)).toMatchObject(refused(status, code));
  for (const day of ['2026-08-18', '2026-09-01'])
    expect((await record(host, guest, { day })).status).toBe(201);
});

it('is refused when the other captain, a sheet or a booking has the same match', async () => {
  const { world, host, guest } = await twoTeams();
  const mirrored = { sets: '20-25 20-25' };
  await record(host, guest);
  expect(await record(guest, host, mirrored)).toMatchObject(refused(409, 'already_recorded'));

  await world.record([host, guest, SWEEP, startOfDay('2026-08-25')]);
  expect(await record(guest, host, { ...mirrored, day: '2026-08-25' })).toMatchObject(
    refused(409, 'already_recorded'),
  );

  const { id } = await world.booked(host, guest);
  world.skip(3 * HOUR);
  const today = { day: '2026-09-01', sets: '25-10 25-10' };
  expect(await record(host, guest, today)).toMatchObject(refused(409, 'booked_that_day'));
  await enter(host, id);
  expect((await record(host, guest, today)).status).toBe(201);
});

it('is outside the two-hour rule, and shows no contact link', async () => {
  const { world, host, guest } = await twoTeams({ at: '2026-09-01T00:10:00+09:00' });
  await guest.manager.patch(`/teams/${guest.id}`, { contactUrl: 'https://open.kakao.com/o/mapo' });
  expect((await record(host, guest, { day: '2026-09-01' })).body.contactUrl).toBeNull();
  expect((await world.booked(host, guest, { startAt: '2026-09-01T01:00:00+09:00' })).status).toBe('booked');
});
