import { sidesOf } from '@/domain/offer';
import type { Page } from '@/types/common';
import type { Offer, OfferDetail } from '@/types/matches';

import { isCurator, requireCurator } from '../accounts/users';
import type { Reader } from '../db/database';
import { found } from '../refusal';
import { completeOffers, loadOffer, MATCH } from './offerRecords';
import { teamIdsOf } from '../teams/roster';
import { toPage } from '../util/paging';

/** A proposal is private to its two teams until it is booked, and so is a dispute's reason. */
export async function viewOffer(reader: Reader, userId: string, id: string): Promise<OfferDetail> {
  const stored = await loadOffer(reader, id);
  const ownTeamIds = await teamIdsOf(reader, userId);
  const isInvolved = sidesOf(stored).some((teamId) => ownTeamIds.includes(teamId));
  const isPublic = stored.invitedTeamId === null || stored.guestTeamId !== null;
  const offer = found(isPublic || isInvolved ? stored : null, MATCH);
  if (!offer.result) return { ...offer, appearances: [] };

  const appearances = await reader.db
    .selectFrom('appearances')
    .innerJoin('users', 'users.id', 'appearances.userId')
    .select(['teamId', 'userId', 'nickname'])
    .where('offerId', '=', id)
    .execute();
  const seesReason = isInvolved || (await isCurator(reader, userId));
  return { ...offer, appearances, result: { ...offer.result, ...(!seesReason && { disputeReason: null }) } };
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
