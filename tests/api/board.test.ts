import { describe, expect, it } from 'vitest';

import { DAY, HOUR, toIso } from '@/domain/koreaTime';
import { Board } from '@/types/matches';

import { openWorld } from '../support/openWorld';
import { attempt, setDivision } from '../support/scenes';
import { MAPO, regionOf, SUWON, SWEEP } from '../support/world';

/** My team on 1000, and a rival with one open offer on each score. An offer's venue is its host's score. */
async function boardOf(...scores) {
  const world = await openWorld();
  const mine = await world.team('우리팀');
  const rivals = {};
  for (const score of scores) {
    const rival = (rivals[score] = await world.team(`점수${score}`));
    await world.write(({ db }) =>
      db.updateTable('teams').set({ score }).where('id', '=', rival.id).execute(),
    );
    await world.offer(rival, { venue: `${score}`, startAt: toIso(world.now() + 30 * DAY) });
  }
  const venues = async (path, person = mine.manager) =>
    (await person.get(path)).items.map((offer) => offer.venue).join(' ');
  return { world, mine, rivals, venues };
}

describe('the Match Board', () => {
  it('lists offers within 150 points unless told otherwise, closest first', async () => {
    const { venues } = await boardOf(849, 860, 990, 1020, 1150, 1500);
    expect(await venues('/offers')).toBe('990 1020 860 1150');
    expect(await venues('/offers?gap=10')).toBe('990');
    expect(await venues('/offers?gap=any')).toBe('990 1020 860 1150 849 1500');
  });

  it('gives the soonest of equally close offers, and says when there are more', async () => {
    const { world, mine, rivals, venues } = await boardOf(1000);
    for (const days of [4, 3, 2, 1]) {
      await world.offer(rivals[1000], { venue: `${days}일`, startAt: toIso(world.now() + days * DAY) });
    }
    expect(await venues('/offers?limit=2')).toBe('1일 2일');
    expect((await mine.manager.get('/offers?limit=4')).more).toBe(true);
    expect((await mine.manager.get('/offers?limit=5')).more).toBe(false);
  });

  it('filters by Korean days and by the region of the venue', async () => {
    const { world, rivals, venues } = await boardOf(1000);
    const post = (venue, startAt, district) =>
      world.offer(rivals[1000], { venue, startAt, ...regionOf(district) });
    await post('전날', '2026-09-04T23:59:00+09:00', MAPO);
    await post('자정', '2026-09-05T00:00:00+09:00', SUWON);
    await post('다음날', '2026-09-06T00:00:00+09:00', MAPO);

    expect(await venues('/offers?from=2026-09-05&to=2026-09-05')).toBe('자정');
    expect(await venues('/offers?from=2026-09-05&to=9999-12-31')).toBe('자정 다음날 1000');
    expect(await venues('/offers?code=11')).toBe('전날 다음날 1000');
    expect(await venues(`/offers?code=${MAPO}`)).toBe('전날 다음날');
  });

  it("follows a host's score as it changes", async () => {
    const { world, rivals, venues } = await boardOf(1005, 990);
    const [sparring] = await world.bareTeams(['연습상대']);
    await world.record([rivals[1005], sparring]);
    expect(await venues('/offers')).toBe('990 1005');
  });

  it("follows a host's name, and holds nothing but an offer's own fields", async () => {
    const { world, mine, rivals } = await boardOf(1000);
    const first = async () => (await mine.manager.get('/offers')).items[0];
    expect((await first()).host.name).toBe('점수1000');
    await rivals[1000].manager.patch(`/teams/${rivals[1000].id}`, { name: '새이름' });
    await world.offer(rivals[1000], { invitedTeamId: mine.id });

    const board = await mine.manager.get('/offers?recommended=true');
    expect(board.items.map((offer) => offer.host.name)).toEqual(['새이름', '새이름']);
    expect(board).toEqual(Board.parse(board));
  });

  it('drops offers that are booked, cancelled or started', async () => {
    const { world, mine, rivals, venues } = await boardOf(1000);
    await world.booked(rivals[1000], mine);
    await attempt('cancel', await world.offer(rivals[1000]), rivals[1000]);
    await world.offer(rivals[1000], { startAt: toIso(world.now() + HOUR) });
    world.skip(HOUR);
    expect(await venues('/offers')).toBe('1000');
  });

  it('works for someone with no team, by start and whatever the score', async () => {
    const { world, rivals, venues } = await boardOf(1500);
    await world.offer(rivals[1500], { venue: '곧' });
    const visitor = await world.person();
    expect(await venues('/offers', visitor)).toBe('곧 1500');
    expect(await venues('/offers/recommended', visitor)).toBe('');
  });

  it('shows a proposal to the invited team alone, first and whatever the gap', async () => {
    const { world, mine, rivals, venues } = await boardOf(1000, 1500);
    await world.offer(rivals[1500], { venue: '제안', invitedTeamId: mine.id });
    expect(await venues('/offers')).toBe('제안 1000');
    expect(await venues('/offers?gap=any', rivals[1000].manager)).toBe('1000 1500');
    expect(await venues('/offers', await world.person())).not.toContain('제안');
  });

  it("shows a team its own division's offers and those of hosts with none, and any proposal", async () => {
    const { world, mine, rivals, venues } = await boardOf(1000, 1010, 1020);
    await setDivision(rivals[1000], 'men');
    await setDivision(rivals[1010], 'women');
    expect(await venues('/offers')).toBe('1000 1010 1020');

    await setDivision(mine, 'women');
    await world.offer(rivals[1000], { venue: '제안', invitedTeamId: mine.id });
    expect(await venues('/offers')).toBe('제안 1010 1020');
    expect(await venues('/offers/recommended')).toBe('1010 1020');
  });

  it('measures from whichever of my teams I choose', async () => {
    const { world, mine, rivals, venues } = await boardOf(1000, 1500);
    await world.join(rivals[1500], mine.manager);
    expect(await venues(`/offers?teamId=${mine.id}`)).toBe('1000');
    expect(await venues(`/offers?teamId=${rivals[1500].id}`)).toBe('1500');
  });
});

describe('recommendations', () => {
  it("are other teams' offers within 150 points, when there are three", async () => {
    const { world, mine, venues } = await boardOf(850, 990, 1020, 1151);
    await world.offer(mine);
    expect(await venues('/offers/recommended')).toBe('990 1020 850');
  });

  it('widen to 300 when there are fewer', async () => {
    const { venues } = await boardOf(699, 990, 1020, 1300);
    expect(await venues('/offers/recommended')).toBe('990 1020 1300');
  });

  it('leave out opponents of the last 14 days first, and only then widen', async () => {
    const { world, mine, rivals, venues } = await boardOf(1000, 1030, 1050, 1250);
    await world.record([mine, rivals[1000], SWEEP]);
    await world.pass(14 * DAY - 1);
    expect(await venues('/offers/recommended')).toBe('1030 1050 1250');
    await world.pass(1);
    expect(await venues('/offers/recommended')).toBe('1030 1050 1000');
  });

  it('count a match as played from its start, before any result is in', async () => {
    const { world, mine, rivals, venues } = await boardOf(1000);
    await world.booked(mine, rivals[1000]);
    expect(await venues('/offers/recommended')).toBe('1000');
    world.skip(3 * HOUR);
    expect(await venues('/offers/recommended')).toBe('');
  });

  it('lead with my own province, among those that qualify', async () => {
    const { world, mine, rivals, venues } = await boardOf(1100, 1140, 1200);
    await world.offer(await world.team('수원팀'), { venue: '수원', ...regionOf(SUWON) });
    await world.offer(rivals[1200], { venue: '먼 점수' });
    expect(await venues('/offers/recommended')).toBe('1100 1140 수원');

    const venuesIn = async (path) => (await mine.manager.get(path)).recommended.map((offer) => offer.venue);
    for (const path of ['/home', '/offers?recommended=true'])
      expect(await venuesIn(path)).toEqual(['1100', '1140', '수원']);
  });

  it("leave out offers too near my match or the host's, for as long as that match stands", async () => {
    const { world, mine, rivals, venues } = await boardOf(1000, 1010);
    const [third, fourth] = [await world.team('셋째팀'), await world.team('넷째팀')];
    const inDays = (days) => ({ startAt: toIso(world.now() + days * DAY) });
    await world.booked(third, mine, inDays(1));
    await world.booked(fourth, rivals[1000], inDays(2));
    await world.offer(rivals[1000], { venue: '겹침', ...inDays(3) });
    await world.offer(rivals[1000], inDays(2));
    await world.offer(rivals[1010], inDays(1));
    expect(await venues('/offers/recommended')).toBe('겹침 1000 1010');

    const match = await world.booked(fourth, rivals[1000], inDays(3));
    expect(await venues('/offers/recommended')).toBe('1000 1010');
    await attempt('cancel', match, fourth);
    expect(await venues('/offers/recommended')).toBe('겹침 1000 1010');
  });

  it('name three different opponents on Home, however many offers the closest has', async () => {
    const { world, mine, rivals } = await boardOf(1000, 1010, 1020, 1030);
    for (let count = 0; count < 12; count += 1) await world.offer(rivals[1000], { venue: '곧' });
    const { recommended } = await mine.manager.get('/home');
    expect(recommended.map((offer) => offer.venue)).toEqual(['곧', '1010', '1020']);
  });
});
