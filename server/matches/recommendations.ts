import type { Reach } from '@/domain/boardReach';
import { divisionsMeet } from '@/domain/division';
import { DAY, toIso } from '@/domain/koreaTime';
import { AGREED, overlaps, sidesOf, USUAL_GAP, WIDE_GAP } from '@/domain/offer';
import type { Offer } from '@/types/matches';

import { scoresAround, take, type Listed, type OpenOffers } from './openOffers';
import { selectOffersOfTeam } from './teamOffers';
import type { Viewer } from './viewer';
import type { Reader } from '../db/database';

const REMATCH_AFTER = 14 * DAY;
const MIN_RECOMMENDED = 3;
const MAX_OFFERS = 10;
const MAX_OPPONENTS = 3;

export interface Recommendations {
  offers: Offer[];
  reach: Reach[];
}

/** Passes the offers that the team could book, from teams that it has not met in the last 14 days. */
async function suitsTeam(reader: Reader, { team, managedIds }: Viewer): Promise<(listed: Listed) => boolean> {
  const [now, since] = [toIso(reader.now), toIso(reader.now - REMATCH_AFTER)];
  const [counted, matches] = await Promise.all([
    reader.db
      .selectFrom('ledger')
      .select('opponentId')
      .where('teamId', '=', team.id)
      .where('playedAt', '>', since)
      .execute(),
    selectOffersOfTeam(reader, team.id, AGREED, since)
      .clearSelect()
      .select(['hostTeamId', 'guestTeamId', 'invitedTeamId', 'startAt', 'arrangedElsewhere'])
      .execute(),
  ]);
  const leftOut = new Set([
    team.id,
    ...managedIds,
    ...counted.map((row) => row.opponentId),
    ...matches.filter((match) => match.startAt <= now).flatMap(sidesOf),
  ]);
  const starts = matches
    .filter((match) => !match.arrangedElsewhere)
    .map((match) => Date.parse(match.startAt));

  return ({ offer: { host, startAt }, isBlocked }) =>
    !isBlocked &&
    startAt > now &&
    !leftOut.has(host.id) &&
    divisionsMeet(host.division, team.division) &&
    !starts.some((start) => overlaps(start, Date.parse(startAt)));
}

/** Widens the gap only if too few offers suit the team, and leads with its own province. */
async function recommend(
  reader: Reader,
  open: OpenOffers,
  viewer: Viewer,
  { length, isOnePerHost }: { length: number; isOnePerHost: boolean },
): Promise<Recommendations> {
  const { score, division, provinceCode } = viewer.team;
  const suits = await suitsTeam(reader, viewer);
  const isWidened = take(open.closestTo(score, USUAL_GAP), MIN_RECOMMENDED, suits).length < MIN_RECOMMENDED;
  const gap = isWidened ? WIDE_GAP : USUAL_GAP;

  const offers: Offer[] = [];
  const isShown = ({ hostTeamId }: Offer): boolean => offers.some((other) => other.hostTeamId === hostTeamId);
  for (const isNear of [true, false]) {
    for (const listed of open.closestTo(score, gap)) {
      if (offers.length === length) break;
      const { offer } = listed;
      if (
        (offer.provinceCode === provinceCode) === isNear &&
        suits(listed) &&
        !(isOnePerHost && isShown(offer))
      )
        offers.push(offer);
    }
  }

  // Once the list is full, only an offer that would come before its last can change it.
  const around = (distance: number, code?: string): Reach => ({
    code,
    division,
    ...scoresAround(score, distance),
  });
  const last = offers[length - 1];
  if (isWidened || !last) return { offers, reach: [around(gap)] };
  const farthest = Math.abs(last.host.score - score);
  return last.provinceCode === provinceCode
    ? { offers, reach: [around(farthest, provinceCode)] }
    : { offers, reach: [around(gap, provinceCode), around(farthest)] };
}

export const recommendOffers = (reader: Reader, open: OpenOffers, viewer: Viewer): Promise<Recommendations> =>
  recommend(reader, open, viewer, { length: MAX_OFFERS, isOnePerHost: false });

/** One offer from each team, so that one team's many offers crowd nobody out. */
export const recommendOpponents = (
  reader: Reader,
  open: OpenOffers,
  viewer: Viewer,
): Promise<Recommendations> => recommend(reader, open, viewer, { length: MAX_OPPONENTS, isOnePerHost: true });
