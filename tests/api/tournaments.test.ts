import { describe, expect, it } from 'vitest';

import { DAY } from '@/domain/koreaTime';

import { openWorld, refused } from '../support/openWorld';
import { alertsOf } from '../support/scenes';
import { tournamentFields } from '../support/tournament';

const REMINDER = 'entryClosing 가을 배구 축제';
const CHANGED = 'tournamentChanged 가을 배구 축제';
const UNPUBLISHED = 'tournamentUnpublished 가을 배구 축제';

async function calendar(options?) {
  const world = await openWorld(options);
  const [curator, fan] = [await world.curator(), await world.person()];
  return {
    world,
    curator,
    fan,
    add: (daysLeft, fields?) => curator.post('/tournaments', tournamentFields(world, daysLeft, fields)),
    names: async (query = '', person = fan) =>
      (await person.get(`/tournaments?${query}`)).items.map((tournament) => tournament.name),
  };
}

describe('editing', () => {
  it('refuses to overwrite a field that another curator changed, and takes one that they did not', async () => {
    const { world, curator, add } = await calendar();
    const path = `/tournaments/${(await add(10, { fee: 1000 })).id}`;
    await (await world.curator()).patch(path, { fee: 2000, divisions: ['남자부'] });

    expect(await curator.call('PATCH', path, { fee: 3000, expected: { fee: 1000 } })).toMatchObject({
      status: 409,
      body: { code: 'edit_conflict', current: { fee: 2000 } },
    });
    expect(
      await curator.patch(path, { name: '가을 축제', expected: { name: '가을 배구 축제' } }),
    ).toMatchObject({
      name: '가을 축제',
      fee: 2000,
      divisions: ['남자부'],
      published: true,
    });
  });

  it('says in words that 31 divisions are too many', async () => {
    const { world, curator } = await calendar();
    const divisions = Array.from({ length: 31 }, (_, index) => `${index}부`);
    const reply = await curator.call('POST', '/tournaments', tournamentFields(world, 9, { divisions }));
    expect(reply.body).toEqual({
      code: 'too_many_divisions',
      message: 'A tournament can list at most 30 divisions.',
    });
  });

  it('keeps every field, and those that an edit leaves out, with an audit trail', async () => {
    const { world, curator, fan, add } = await calendar();
    const details = { divisions: ['남자부', '혼성부'], fee: 150_000, rulesText: '# 요강\n- 9인제' };
    const { id } = await add(10, details);
    const second = await world.curator();
    await second.patch(`/tournaments/${id}`, { venue: '시민 체육관' });

    expect(await fan.get(`/tournaments/${id}`)).toEqual({
      ...tournamentFields(world, 10, details),
      ...{ id, venue: '시민 체육관', updatedBy: second.id, status: 'open', following: false },
    });
    expect((await curator.patch(`/tournaments/${id}`, { fee: null })).fee).toBeNull();
    const trail = await world
      .db()
      .selectFrom('auditLog')
      .selectAll()
      .where('actorId', '=', second.id)
      .execute();
    expect(trail).toMatchObject([
      { action: 'editTournament', subjectId: id, detail: '{"fields":["venue"]}' },
    ]);
  });

  it('refuses dates out of order with the cause, against the stored dates too', async () => {
    const { curator, add } = await calendar();
    const { id } = await add(10);
    for (const [edit, code] of [
      [{ entryEnd: '2026-01-01' }, 'entry_dates_order'],
      [{ eventEnd: '2026-01-01' }, 'event_dates_order'],
      [{ entryEnd: '2027-01-01' }, 'entry_after_event'],
      [{ eventEnd: '2027-02-30' }, 'invalid_request'],
    ]) {
      expect(await curator.call('PATCH', `/tournaments/${id}`, edit)).toMatchObject(refused(400, code));
    }
  });

  it('starts as a draft that only curators see', async () => {
    const { curator, fan, add, names } = await calendar();
    const { id, name, eventStart } = await add(10, { published: undefined });

    expect([await names(), await names('', curator)]).toEqual([[], [name]]);
    expect((await fan.get(`/tournaments/days?month=${eventStart}`)).items).toEqual([]);
    expect(await fan.call('GET', `/tournaments/${id}`)).toMatchObject(refused(404, 'not_found'));
    expect(await fan.call('PUT', `/tournaments/${id}/follow`)).toMatchObject(refused(404, 'not_found'));
    await curator.patch(`/tournaments/${id}`, { published: true });
    expect(await names()).toEqual([name]);
  });
});

describe('listing', () => {
  it('flips entry status, and its filter, at Korean midnight', async () => {
    const { world, fan, add, names } = await calendar({ at: '2026-09-01T23:59:59.999+09:00' });
    const { id, name } = await add(1, { entryStart: '2026-09-02' });

    for (const [wait, status] of [
      [0, 'upcoming'],
      [1, 'open'],
      [DAY - 1, 'open'],
      [1, 'closed'],
    ]) {
      world.skip(wait);
      expect((await fan.get(`/tournaments/${id}`)).status).toBe(status);
      for (const filter of ['upcoming', 'open', 'closed']) {
        expect(await names(`status=${filter}`)).toEqual(filter === status ? [name] : []);
      }
    }
  });

  it('lists by event date and region, and puts a dot on every event day of a month', async () => {
    const { fan, add, names } = await calendar();
    await add(1, { name: '경기', provinceCode: '41', eventStart: '2026-10-31', eventEnd: '2026-11-01' });
    await add(1, { name: '서울', eventStart: '2026-09-29', eventEnd: '2026-10-02' });
    const dots = async (query) => (await fan.get(`/tournaments/days?${query}`)).items;

    expect(await names()).toEqual(['서울', '경기']);
    expect(await names('provinceCode=41')).toEqual(['경기']);
    expect(await names('from=2026-10-02&to=2026-10-30')).toEqual(['서울']);
    expect(await dots('month=2026-10-15')).toEqual(['2026-10-01', '2026-10-02', '2026-10-31']);
    expect(await dots('month=2026-10-15&provinceCode=41')).toEqual(['2026-10-31']);
    expect(await dots('month=9999-12-31')).toEqual([]);
  });
});

describe('a follower', () => {
  async function following(daysLeft) {
    const scene = await calendar();
    const { id } = await scene.add(daysLeft);
    const path = `/tournaments/${id}`;
    await scene.fan.put(`${path}/follow`);
    const toSchedule = async () =>
      (await scene.fan.get('/tournaments/followed')).items.map((one) => one.entryEnd);
    return { ...scene, id, path, toSchedule };
  }

  it('acceptance check 8: is reminded by the job when entry closes in 3 days, and only once', async () => {
    const { world, curator, fan, id } = await following(4);
    await world.pass(0);
    expect(await alertsOf(fan)).toEqual([]);

    await world.pass(DAY);
    await world.pass(DAY);
    expect((await fan.get('/notifications')).items).toMatchObject([
      {
        targetId: id,
        createdAt: '2026-09-02T03:00:00.000Z',
        message: 'Entry for 가을 배구 축제 closes on 5 Sep.',
      },
    ]);
    expect(await alertsOf(curator)).toEqual([]);
  });

  it('is reminded at once when following late, but not again for following anew', async () => {
    const { world, fan, path } = await following(0);
    expect(await alertsOf(fan)).toEqual([REMINDER]);
    await fan.delete(`${path}/follow`);
    await fan.put(`${path}/follow`);
    await fan.put(`${path}/follow`);
    await world.pass(0);
    expect(await alertsOf(fan)).toEqual([REMINDER]);
    expect((await fan.get(path)).following).toBe(true);
  });

  it('is not reminded of a deadline that has passed', async () => {
    const { fan, toSchedule } = await following(-1);
    expect([await alertsOf(fan), await toSchedule()]).toEqual([[], []]);
  });

  it('is reminded again of a moved deadline, three days before the new one', async () => {
    const { world, curator, fan, path, toSchedule } = await following(3);
    await curator.patch(path, { entryEnd: '2026-09-11' });
    expect(await toSchedule()).toEqual(['2026-09-11']);

    await world.pass(6 * DAY);
    expect(await alertsOf(fan)).toEqual([REMINDER, CHANGED]);
    await world.pass(DAY);
    expect(await alertsOf(fan)).toEqual([REMINDER, CHANGED, REMINDER]);
  });

  it.each([
    ['an unfollow', ({ fan, path }) => fan.delete(`${path}/follow`), []],
    ['an unpublish', ({ curator, path }) => curator.patch(path, { published: false }), [UNPUBLISHED]],
  ])('is not reminded after %s', async (_name, withdraw, alerts) => {
    const scene = await following(4);
    await withdraw(scene);
    await scene.world.pass(DAY);
    expect([await alertsOf(scene.fan), await scene.toSchedule()]).toEqual([alerts, []]);
  });

  it('hears of a move, a withdrawal and a return, but not of a typo or a draft', async () => {
    const { curator, fan, path } = await following(10);
    await curator.patch(path, { organiser: '시 배구협회', venue: '구민 체육관' });
    await curator.patch(path, { eventStart: '2026-10-30' });
    await curator.patch(path, { published: false, name: '비밀 초안' });
    await curator.patch(path, { venue: '시민 체육관', name: '가을 배구 축제' });
    await curator.patch(path, { published: true });
    expect((await fan.get('/notifications')).items.map(({ message }) => message).reverse()).toEqual([
      'The dates or venue of 가을 배구 축제 changed. It starts on 30 Oct.',
      '가을 배구 축제 on 30 Oct is no longer listed.',
      '가을 배구 축제 is listed again. It starts on 30 Oct.',
    ]);
  });

  it('cannot follow a tournament that is over, and can still unfollow it', async () => {
    const { world, fan, path } = await following(10);
    world.skip(61 * DAY);
    await fan.put(`${path}/follow`);
    world.skip(DAY);
    await fan.delete(`${path}/follow`);
    expect(await fan.call('PUT', `${path}/follow`)).toMatchObject(refused(409, 'tournament_over'));
  });

  it('finds their own deadline on Home, however many close sooner', async () => {
    const { fan, add, id } = await following(7);
    for (const daysLeft of [1, 2, 3]) await add(daysLeft);
    expect((await fan.get('/home')).closingSoon).toMatchObject([{ id }, {}, {}]);
  });
});

it('keeps a script tag and a javascript: link as text, and serves them as JSON', async () => {
  const { world, fan, add } = await calendar();
  const text = `<script>alert(1)</script> [x](javascript:alert(1)) '; --`;
  const team = await world.team('<script>팀</script>');
  await team.manager.patch(`/teams/${team.id}`, { intro: text });

  for (const [path, fields] of [
    [`/teams/${team.id}`, { name: team.name, intro: text }],
    [`/offers/${(await world.offer(team, { note: text })).id}`, { note: text }],
    [`/tournaments/${(await add(5, { rulesText: text })).id}`, { rulesText: text }],
  ]) {
    const { headers, body } = await fan.call('GET', path);
    expect(headers.get('content-type')).toMatch(/^application\/json/);
    expect(body).toMatchObject(fields);
  }
});
