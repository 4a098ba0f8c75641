import type { Reach } from '@/domain/boardReach';
import type { Division } from '@/domain/division';
import { toIso } from '@/domain/koreaTime';
import { compareCodePoints } from '@/domain/text';

import type { OfferQuery } from './teamOffers';
import type { Reader } from '../db/database';
import type { OfferRow } from '../db/schema';

export const openOffers = ({ db, now }: Reader): OfferQuery =>
  db.selectFrom('offers').selectAll().where('status', '=', 'open').where('startAt', '>', toIso(now));

/** Leaves out proposals, and the offers of hosts in another division. */
export function openTo(query: OfferQuery, division: Division | null): OfferQuery {
  // Not `is null`, which tempts SQLite away from the score index to the one on invited teams.
  const forAnyone = query.where((eb) => eb.fn.coalesce('invitedTeamId', eb.val('')), '=', '');
  if (!division) return forAnyone;
  return forAnyone.where(({ not, exists, selectFrom }) =>
    not(
      exists(
        selectFrom('teams')
          .select('teams.id')
          .whereRef('teams.id', '=', 'offers.hostTeamId')
          .where('teams.division', '!=', division),
      ),
    ),
  );
}

export const distanceFrom = (score: number, offer: OfferRow): number => Math.abs(offer.hostScore - score);

export const scoresAround = (score: number, gap: number): Reach =>
  gap === Infinity ? {} : { minScore: score - gap, maxScore: score + gap };

/**
 * Closest score first, then soonest. Walks the score index up and down from `score`, so the cost
 * follows `limit` and not the size of the board.
 */
export async function closest(
  query: OfferQuery,
  score: number,
  gap: number,
  limit: number,
): Promise<OfferRow[]> {
  const [above, below] = await Promise.all([
    query.where('hostScore', '>=', score).orderBy('hostScore').orderBy('startAt').limit(limit).execute(),
    query
      .where('hostScore', '<', score)
      .orderBy('hostScore', 'desc')
      .orderBy('startAt')
      .limit(limit)
      .execute(),
  ]);
  // The gap is applied here: a second bound on the score would turn SQLite from the regions' indexes.
  return [...above, ...below]
    .filter((offer) => distanceFrom(score, offer) <= gap)
    .sort(
      (a, b) => distanceFrom(score, a) - distanceFrom(score, b) || compareCodePoints(a.startAt, b.startAt),
    )
    .slice(0, limit);
}
