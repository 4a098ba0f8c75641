import type { Reach } from '@/domain/boardReach';
import { DAY, toIso } from '@/domain/koreaTime';
import { sidesOf, UNSETTLED, USUAL_GAP, WIDE_GAP } from '@/domain/offer';

import { loadClashes } from './clashes';
import { closest, distanceFrom, openOffers, openTo, scoresAround } from './openOffers';
import { selectOffersOfTeam, type OfferQuery } from './teamOffers';
import type { Viewer } from './viewer';
import type { Reader } from '../db/database';
import type { OfferRow } from '../db/schema';

const REMATCH_AFTER = 14 * DAY;
const MIN_RECOMMENDED = 3;
const MAX_OFFERS = 10;
const MAX_OPPONENTS = 3;
/** How many of the closest offers to read: more only while too few of them turn out to be of use. */
const SEARCH_DEPTHS = [12, 60, 500];

export interface Recommendations {
  rows: OfferRow[];
  reach: Reach[];
}

/** How a list is cut from offers in order of preference. */
interface Selection {
  length: number;
  pick(offers: OfferRow[]): OfferRow[];
}

/** The teams met in the last 14 days, whether or not the result is in yet. */
async function recentOpponentIds(reader: Reader, teamId: string): Promise<string[]> {
  const since = toIso(reader.now - REMATCH_AFTER);
  const [confirmed, unsettled] = await Promise.all([
    reader.db
      .selectFrom('ledger')
      .select('opponentId')
      .where('teamId', '=', teamId)
      .where('playedAt', '>', since)
      .execute(),
    selectOffersOfTeam(reader, teamId, UNSETTLED)
      .where('startAt', '>', since)
      .where('startAt', '<=', toIso(reader.now))
      .execute(),
  ]);
  return [...confirmed.map((row) => row.opponentId), ...unsettled.flatMap(sidesOf)];
}

/** The closest offers within the wide gap for which both teams are free, enough to fill the list if there are. */
async function closestBookable(
  reader: Reader,
  { team }: Viewer,
  offers: OfferQuery,
  { length, pick }: Selection,
): Promise<OfferRow[]> {
  let bookable: OfferRow[] = [];
  for (const depth of SEARCH_DEPTHS) {
    const rows = await closest(offers, team.score, WIDE_GAP, depth);
    if (rows.length === 0) break;
    const isBusy = await loadClashes(
      reader,
      [team.id, ...rows.map((row) => row.hostTeamId)],
      rows.map((row) => row.startAt),
    );
    bookable = rows.filter((row) => !isBusy(team.id, row.startAt) && !isBusy(row.hostTeamId, row.startAt));
    if (rows.length < depth || pick(bookable).length >= length) break;
  }
  return bookable;
}

/** Leaves out recent opponents first, widens the gap only if too few offers remain, and leads with the team's province. */
async function recommend(reader: Reader, viewer: Viewer, selection: Selection): Promise<Recommendations> {
  const { id, score, division, provinceCode } = viewer.team;
  const leftOut = new Set([id, ...viewer.managedIds, ...(await recentOpponentIds(reader, id))]);
  const offers = openTo(openOffers(reader), division).where('hostTeamId', 'not in', [...leftOut]);
  const isUsual = (row: OfferRow): boolean => distanceFrom(score, row) <= USUAL_GAP;
  const around = (gap: number, code?: string): Reach => ({ code, division, ...scoresAround(score, gap) });

  let found = await closestBookable(
    reader,
    viewer,
    offers.where('provinceCode', '=', provinceCode),
    selection,
  );
  if (selection.pick(found.filter(isUsual)).length < selection.length) {
    const elsewhere = offers.where('provinceCode', '!=', provinceCode);
    found = [...found, ...(await closestBookable(reader, viewer, elsewhere, selection))];
  }

  const usual = found.filter(isUsual);
  const isWidened = usual.length < MIN_RECOMMENDED;
  const rows = selection.pick(isWidened ? found : usual).slice(0, selection.length);
  const last = rows[selection.length - 1];
  if (isWidened || !last) return { rows, reach: [around(isWidened ? WIDE_GAP : USUAL_GAP)] };
  const farthest = distanceFrom(score, last);
  return last.provinceCode === provinceCode
    ? { rows, reach: [around(farthest, provinceCode)] }
    : { rows, reach: [around(USUAL_GAP, provinceCode), around(farthest)] };
}

export const recommendOffers = (reader: Reader, viewer: Viewer): Promise<Recommendations> =>
  recommend(reader, viewer, { length: MAX_OFFERS, pick: (offers) => offers });

/** One offer from each team, so that one team's many offers crowd nobody out. */
export const recommendOpponents = (reader: Reader, viewer: Viewer): Promise<Recommendations> =>
  recommend(reader, viewer, {
    length: MAX_OPPONENTS,
    pick: (offers) =>
      offers.filter((offer) => offer === offers.find((other) => other.hostTeamId === offer.hostTeamId)),
  });
