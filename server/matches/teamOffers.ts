import type { SelectQueryBuilder } from 'kysely';

import { toIso } from '@/domain/koreaTime';
import { awaitedStep, UNSETTLED, type OfferStatus } from '@/domain/offer';
import { DEFAULT_SET_RULE, type SetRule } from '@/domain/sets';
import { compareCodePoints } from '@/domain/text';
import type { Offer, TeamOffer, TeamOffers } from '@/types/matches';

import { completeOffers } from './offerRecords';
import type { Viewer } from './viewer';
import type { Reader } from '../db/database';
import type { OfferRow, Schema } from '../db/schema';
import { toPage } from '../util/paging';

const OVER: readonly OfferStatus[] = ['confirmed', 'cancelled', 'void'];

export type OfferQuery = SelectQueryBuilder<Schema, 'offers', OfferRow>;

/** Found through the team's own indexes, one a column, so other teams' offers cost nothing. */
export function selectOffersOfTeam(
  { db }: Reader,
  teamId: string,
  statuses: readonly OfferStatus[],
  startsAfter = '',
): OfferQuery {
  const idsAs = (
    column: 'hostTeamId' | 'guestTeamId' | 'invitedTeamId',
  ): SelectQueryBuilder<Schema, 'offers', { id: string }> =>
    db
      .selectFrom('offers')
      .select('id')
      .where(column, '=', teamId)
      .where('status', 'in', statuses)
      .where('startAt', '>', startsAfter);
  return db
    .selectFrom('offers')
    .selectAll()
    .where('id', 'in', idsAs('hostTeamId').unionAll(idsAs('guestTeamId')).unionAll(idsAs('invitedTeamId')));
}

/** The open proposals that the team has received, soonest first. */
export const selectProposalsTo = ({ db, now }: Reader, teamId: string): OfferQuery =>
  db
    .selectFrom('offers')
    .selectAll()
    .where('invitedTeamId', '=', teamId)
    .where('status', '=', 'open')
    .where('startAt', '>', toIso(now))
    .orderBy('startAt');

export const offersOfTeam = async (
  reader: Reader,
  teamId: string,
  statuses: readonly OfferStatus[],
): Promise<Offer[]> =>
  completeOffers(reader, await selectOffersOfTeam(reader, teamId, statuses).orderBy('startAt').execute());

const awaitingFirst = (a: TeamOffer, b: TeamOffer): number =>
  Number(b.awaits !== null) - Number(a.awaits !== null) || compareCodePoints(a.startAt, b.startAt);

/** Adds what each offer awaits of this reader. */
export async function toTeamOffers(
  reader: Reader,
  { team, managedIds }: Viewer,
  rows: readonly OfferRow[],
): Promise<TeamOffer[]> {
  const offers = await completeOffers(reader, rows);
  return offers.map((offer) => ({ ...offer, awaits: awaitedStep(offer, team.id, managedIds, reader.now) }));
}

async function lastRuleOf({ db }: Reader, teamId: string): Promise<SetRule> {
  const last = await db
    .selectFrom('offers')
    .select(['setPoints', 'decidingSetPoints'])
    .where('hostTeamId', '=', teamId)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last ?? DEFAULT_SET_RULE;
}

/**
 * Those that await this reader, then the rest under way by start, then those that are over, newest
 * first. When they do not all fit, agreed matches are kept before offers, so no flood of those hides one.
 */
export async function listTeamOffers(reader: Reader, viewer: Viewer, limit: number): Promise<TeamOffers> {
  const rows: OfferRow[] = [];
  for (const statuses of [UNSETTLED, ['open'] as const, OVER]) {
    if (rows.length > limit) break;
    const offers = selectOffersOfTeam(reader, viewer.team.id, statuses)
      .orderBy('startAt', statuses === OVER ? 'desc' : 'asc')
      .limit(limit + 1 - rows.length);
    rows.push(...(await offers.execute()));
  }
  const page = toPage(rows, limit);
  const offers = await toTeamOffers(reader, viewer, page.items);
  const isOver = (offer: Offer): boolean => OVER.includes(offer.status);
  return {
    ...page,
    lastRule: await lastRuleOf(reader, viewer.team.id),
    items: [...offers.filter((offer) => !isOver(offer)).sort(awaitingFirst), ...offers.filter(isOver)],
  };
}
