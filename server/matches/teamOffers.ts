import type { SelectQueryBuilder } from 'kysely';

import { awaitedStep, UNDER_WAY, type OfferStatus } from '@/domain/offer';
import type { Page } from '@/types/common';
import type { Offer, TeamOffer } from '@/types/matches';

import { completeOffers } from './offerRecords';
import type { Reader } from '../db/database';
import type { OfferRow, Schema } from '../db/schema';
import { managedTeamIds } from '../teams/roster';
import { toPage } from '../util/paging';

const OVER: readonly OfferStatus[] = ['confirmed', 'cancelled', 'void'];

export type OfferQuery = SelectQueryBuilder<Schema, 'offers', OfferRow>;

/** Found through the team's own indexes, one a column, so other teams' offers cost nothing. */
export function selectOffersOfTeam(
  { db }: Reader,
  teamId: string,
  statuses: readonly OfferStatus[],
): OfferQuery {
  const idsAs = (
    column: 'hostTeamId' | 'guestTeamId' | 'invitedTeamId',
  ): SelectQueryBuilder<Schema, 'offers', { id: string }> =>
    db.selectFrom('offers').select('id').where(column, '=', teamId).where('status', 'in', statuses);
  return db
    .selectFrom('offers')
    .selectAll()
    .where('id', 'in', idsAs('hostTeamId').unionAll(idsAs('guestTeamId')).unionAll(idsAs('invitedTeamId')));
}

export const offersOfTeam = async (
  reader: Reader,
  teamId: string,
  statuses: readonly OfferStatus[],
): Promise<Offer[]> =>
  completeOffers(reader, await selectOffersOfTeam(reader, teamId, statuses).orderBy('startAt').execute());

/** Those that await this person first, then the rest by start. */
export async function offersUnderWay(reader: Reader, userId: string, teamId: string): Promise<TeamOffer[]> {
  const offers = await offersOfTeam(reader, teamId, UNDER_WAY);
  const managedIds = await managedTeamIds(reader, userId);
  return offers
    .map((offer) => ({ ...offer, awaits: awaitedStep(offer, teamId, managedIds, reader.now) }))
    .sort((a, b) => Number(b.awaits !== null) - Number(a.awaits !== null));
}

/** All that are under way, then up to `limit` that are over, newest first. */
export async function listTeamOffers(
  reader: Reader,
  userId: string,
  teamId: string,
  limit: number,
): Promise<Page<TeamOffer>> {
  const underWay = await offersUnderWay(reader, userId, teamId);
  const rows = await selectOffersOfTeam(reader, teamId, OVER)
    .orderBy('startAt', 'desc')
    .limit(limit + 1)
    .execute();
  const over = (await completeOffers(reader, rows)).map((offer) => ({ ...offer, awaits: null }));
  return toPage([...underWay, ...over], underWay.length + limit);
}
