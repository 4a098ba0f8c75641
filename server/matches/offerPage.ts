import { otherSide, sidesOf, UNSETTLED } from '@/domain/offer';
import type { Page } from '@/types/common';
import type { Offer, OfferDetail } from '@/types/matches';

import { isCurator, requireCurator } from '../accounts/users';
import type { Reader } from '../db/database';
import { isNeutral } from '../moderation/neutral';
import { MATCH } from '../record/matches';
import { found } from '../refusal';
import { loadClashes } from './clashes';
import { completeOffers, loadOffer } from './offerRecords';
import { teamIdsOf } from '../teams/roster';
import { toPage } from '../util/paging';

async function clashingTeamIds(reader: Reader, offer: Offer, ownTeamIds: string[]): Promise<string[]> {
  if (offer.status !== 'open') return [];
  const teamIds = [...new Set([offer.hostTeamId, ...ownTeamIds])];
  const isBusy = await loadClashes(reader, teamIds, [offer.startAt]);
  return teamIds.filter((teamId) => isBusy(teamId, offer.startAt));
}

/** Not for a match arranged elsewhere, which any team could record just to see the link. */
async function opponentLink({ db }: Reader, offer: Offer, ownSide?: string): Promise<string | null> {
  const opponentId = ownSide && otherSide(offer, ownSide);
  if (!opponentId || offer.arrangedElsewhere || !UNSETTLED.includes(offer.status)) return null;
  const team = await db
    .selectFrom('teams')
    .select('contactUrl')
    .where('id', '=', opponentId)
    .executeTakeFirst();
  return team?.contactUrl || null;
}

const playersOf = ({ db }: Reader, offerId: string): Promise<OfferDetail['appearances']> =>
  db
    .selectFrom('appearances')
    .innerJoin('users', 'users.id', 'appearances.userId')
    .select(['teamId', 'userId', 'nickname'])
    .where('offerId', '=', offerId)
    .execute();

/** A proposal is private to its two teams until it is booked, and so is a dispute's reason. */
export async function viewOffer(reader: Reader, userId: string, id: string): Promise<OfferDetail> {
  const stored = await loadOffer(reader, id);
  const ownTeamIds = await teamIdsOf(reader, userId);
  const ownSide = sidesOf(stored).find((teamId) => ownTeamIds.includes(teamId));
  const isPublic = stored.invitedTeamId === null || stored.guestTeamId !== null;
  const offer = found(isPublic || ownSide ? stored : null, MATCH);
  const { result } = offer;
  const isOutsideCurator = Boolean(result?.disputeReason) && !ownSide && (await isCurator(reader, userId));

  return {
    ...offer,
    result: result && (ownSide || isOutsideCurator ? result : { ...result, disputeReason: null }),
    appearances: result ? await playersOf(reader, id) : [],
    clashingTeamIds: await clashingTeamIds(reader, offer, ownTeamIds),
    contactUrl: await opponentLink(reader, offer, ownSide),
    canReview:
      isOutsideCurator &&
      offer.status === 'disputed' &&
      (await isNeutral(reader, userId, sidesOf(offer), offer.startAt)),
  };
}

/** The curators' review list, oldest match first. */
export async function listDisputes(reader: Reader, userId: string, limit: number): Promise<Page<Offer>> {
  await requireCurator(reader, userId);
  const rows = await reader.db
    .selectFrom('offers')
    .selectAll()
    .where('status', '=', 'disputed')
    .orderBy('startAt')
    .limit(limit + 1)
    .execute();
  return toPage(await completeOffers(reader, rows), limit);
}
