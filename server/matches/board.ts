import { DAY, startOfDay, toIso } from '@/domain/koreaTime';
import { sidesOf, USUAL_GAP, WIDE_GAP } from '@/domain/offer';
import { provinceOf } from '@/domain/regions';
import { compareCodePoints } from '@/domain/text';
import type { Page } from '@/types/common';
import type { BoardQuery, Offer } from '@/types/matches';

import { completeOffers } from './offerRecords';
import { selectOffersOfTeam, type OfferQuery } from './teamOffers';
import type { Reader } from '../db/database';
import type { OfferRow } from '../db/schema';
import { chosenMembership, managedTeamIds } from '../teams/roster';
import { loadTeam } from '../teams/teams';
import { toPage } from '../util/paging';

const REMATCH_AFTER = 14 * DAY;
const MIN_RECOMMENDED = 3;
const MAX_RECOMMENDED = 10;
const MAX_OPPONENTS = 3;
/** Past this, a time is written with a sign and no longer compares as text. */
const LAST_DAY = '9999-12-30';

function openOffers(
  { db, now }: Reader,
  { from, to, code }: Pick<BoardQuery, 'from' | 'to' | 'code'> = {},
): OfferQuery {
  let query = db
    .selectFrom('offers')
    .selectAll()
    .where('status', '=', 'open')
    .where('startAt', '>', toIso(now));
  if (from) query = query.where('startAt', '>=', toIso(startOfDay(from)));
  if (to && to < LAST_DAY) query = query.where('startAt', '<', toIso(startOfDay(to) + DAY));
  return code ? query.where(provinceOf(code) === code ? 'provinceCode' : 'districtCode', '=', code) : query;
}

/** Not `is null`, which tempts SQLite away from the score index to the one on invited teams. */
const forAnyone = (query: OfferQuery): OfferQuery =>
  query.where((eb) => eb.fn.coalesce('invitedTeamId', eb.val('')), '=', '');

/**
 * Closest score first, then soonest. Walks the score index up and down from `score`, so the cost
 * follows `limit` and not the size of the board.
 */
async function closest(query: OfferQuery, score: number, gap: number, limit: number): Promise<OfferRow[]> {
  const [above, below] = await Promise.all([
    query.where('hostScore', '>=', score).orderBy('hostScore').orderBy('startAt').limit(limit).execute(),
    query
      .where('hostScore', '<', score)
      .orderBy('hostScore', 'desc')
      .orderBy('startAt')
      .limit(limit)
      .execute(),
  ]);
  const distance = (offer: OfferRow): number => Math.abs(offer.hostScore - score);
  // The gap is applied here: a second bound on the score would turn SQLite from the regions' indexes.
  return [...above, ...below]
    .filter((offer) => distance(offer) <= gap)
    .sort((a, b) => distance(a) - distance(b) || compareCodePoints(a.startAt, b.startAt))
    .slice(0, limit);
}

/** Proposals to the team come first, whatever their gap. With no team, offers come by start. */
export async function listBoard(reader: Reader, userId: string, query: BoardQuery): Promise<Page<Offer>> {
  const membership = await chosenMembership(reader, userId, query.teamId);
  const open = openOffers(reader, query);
  const wanted = query.limit + 1;

  let rows: OfferRow[];
  if (membership) {
    const team = await loadTeam(reader, membership.teamId);
    const proposals = await open
      .where('invitedTeamId', '=', team.id)
      .orderBy('startAt')
      .limit(wanted)
      .execute();
    rows = [
      ...proposals,
      ...(await closest(forAnyone(open), team.score, query.gap === 'any' ? Infinity : query.gap, wanted)),
    ];
  } else {
    rows = await forAnyone(open).orderBy('startAt').limit(wanted).execute();
  }
  return toPage(await completeOffers(reader, rows.slice(0, wanted)), query.limit);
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
    selectOffersOfTeam(reader, teamId, ['booked', 'resultPending', 'disputed'])
      .where('startAt', '>', since)
      .where('startAt', '<=', toIso(reader.now))
      .execute(),
  ]);
  return [...confirmed.map((row) => row.opponentId), ...unsettled.flatMap(sidesOf)];
}

/** Leaves out recent opponents first, and widens the gap only if too few offers remain. */
async function recommendable(
  reader: Reader,
  userId: string,
  teamId: string,
): Promise<{ offers: OfferQuery; score: number; gap: number }> {
  const { score } = await loadTeam(reader, teamId);
  const leftOut = [
    teamId,
    ...(await managedTeamIds(reader, userId)),
    ...(await recentOpponentIds(reader, teamId)),
  ];
  const offers = forAnyone(openOffers(reader)).where('hostTeamId', 'not in', leftOut);
  const usual = await closest(offers, score, USUAL_GAP, MIN_RECOMMENDED);
  return { offers, score, gap: usual.length >= MIN_RECOMMENDED ? USUAL_GAP : WIDE_GAP };
}

export async function recommendOffers(reader: Reader, userId: string, teamId: string): Promise<Offer[]> {
  const { offers, score, gap } = await recommendable(reader, userId, teamId);
  return completeOffers(reader, await closest(offers, score, gap, MAX_RECOMMENDED));
}

/** The soonest offer of each of the closest teams, so that one team's many offers crowd nobody out. */
export async function recommendOpponents(reader: Reader, userId: string, teamId: string): Promise<Offer[]> {
  const { offers, score, gap } = await recommendable(reader, userId, teamId);
  const picks: OfferRow[] = [];
  let rest = offers;
  while (picks.length < MAX_OPPONENTS) {
    const [next] = await closest(rest, score, gap, 1);
    if (!next) break;
    picks.push(next);
    rest = rest.where('hostTeamId', '!=', next.hostTeamId);
  }
  return completeOffers(reader, picks);
}
