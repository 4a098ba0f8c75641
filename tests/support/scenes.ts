import { HOUR } from '@/domain/koreaTime';

import { openWorld } from './openWorld';
import { pageOf } from './steps';
import { GANGNAM, MAPO, SUWON } from './world';

export * from './steps';

/** A world with two new teams, `host` and `guest`. */
export async function twoTeams(options?) {
  const world = await openWorld(options);
  return { world, host: await world.team('강남배구'), guest: await world.team('마포배구') };
}

/** A world with four teams that have no members, in three districts, and a `reader` who is in none. */
export async function fourTeams(options?) {
  const world = await openWorld(options);
  const teams = await world.bareTeams(
    ['가람', '나래', '다온', '라온'],
    (index) => [GANGNAM, MAPO, SUWON, MAPO][index],
  );
  return { world, reader: await world.person(), teams };
}

export const statusOf = async (offerId, person) => (await person.get(`/offers/${offerId}`)).status;

export const scoresOf = (...teams) => Promise.all(teams.map(async (team) => (await pageOf(team)).score));

/** Someone's inbox as `kind subject`, oldest first. */
export async function alertsOf(person) {
  const { items } = await person.get('/notifications');
  return items.map(({ kind, subject }) => `${kind} ${subject}`).reverse();
}

/** How many replies had each outcome: a refusal's code, or else the status. */
export function tally(replies) {
  const counts = {};
  for (const { status, body } of replies)
    counts[body?.code ?? status] = (counts[body?.code ?? status] ?? 0) + 1;
  return counts;
}

/** Two teams whose booked match has started. */
export async function matchStarted(fields?) {
  const scene = await twoTeams();
  const { id } = await scene.world.booked(scene.host, scene.guest, fields);
  scene.world.skip(3 * HOUR);
  return { ...scene, offerId: id };
}
