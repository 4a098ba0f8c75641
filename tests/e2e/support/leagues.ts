import { DAY } from '@/domain/koreaTime';

import { GANGNAM, MAPO, regionOf, SUWON, SWEEP } from '../../support/world';

/** Nationwide: 수원스파이크 1020, 마포클럽 1017, 강남블루 983, 강남배구 980 (`mine`), then 강남새내기, unranked. */
export async function smallLeague(world, playedAt = world.now()) {
  const mine = await world.team('강남배구', GANGNAM);
  const [suwon, mapo, blue] = await world.bareTeams(
    ['수원스파이크', '마포클럽', '강남블루', '강남새내기'],
    (index) => [SUWON, MAPO, GANGNAM, GANGNAM][index],
  );
  await world.record([suwon, mine, SWEEP, playedAt], [mapo, blue, '25-20 20-25 15-10', playedAt]);
  return { mine, suwon, mapo, blue };
}

/** `count` teams in Suwon, of which the first half beat the second, last week: two long runs of shared ranks. */
export async function longLeague(world, count) {
  const teams = await world.bareTeams(
    Array.from({ length: count }, (_, index) => `클럽 ${String(index).padStart(5, '0')}`),
    () => SUWON,
  );
  const half = count / 2;
  await world.record(
    ...teams
      .slice(0, half)
      .map((winner, index) => [winner, teams[half + index], SWEEP, world.now() - 10 * DAY]),
  );
  return teams;
}

/** A team made in the app, in a division. */
export async function teamIn(world, division, name, districtCode = GANGNAM) {
  const manager = await world.person();
  const { id } = await manager.post('/teams', { name, division, ...regionOf(districtCode) });
  return { id, name, manager };
}

/**
 * Nationwide: 강남남성 1020 (men), 수원여성 1017, 강남어머니 983, 강남여성 980 (`mine`), all three women's,
 * then 마포무소속, unranked and in no division.
 */
export async function divisionLeague(world, playedAt = world.now()) {
  const mine = await teamIn(world, 'women', '강남여성');
  const mothers = await teamIn(world, 'women', '강남어머니');
  const suwon = await teamIn(world, 'women', '수원여성', SUWON);
  const men = await teamIn(world, 'men', '강남남성');
  await world.bareTeams(['마포무소속'], () => MAPO);
  await world.record([men, mine, SWEEP, playedAt], [suwon, mothers, '21-15 15-21 15-10', playedAt]);
  return { mine, mothers, suwon, men };
}
