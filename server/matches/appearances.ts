import { checkListingPlayers } from '@/domain/offer';
import type { Page } from '@/types/common';
import type { MyMatch, Offer, PlayerList } from '@/types/matches';

import type { Reader, Tx } from '../db/database';
import { Refusal } from '../refusal';
import { announceOffer, completeOffers, loadOffer, refuseStep } from './offerRecords';
import { requireManager } from '../teams/roster';
import { newId } from '../util/ids';
import { toPage } from '../util/paging';

/** One who has left since the match began was a member when it was played, and keeps it in their history. */
async function requireMembers(
  { db }: Reader,
  offer: Offer,
  teamId: string,
  userIds: string[],
): Promise<void> {
  const members = await db
    .selectFrom('memberships')
    .select('userId')
    .distinct()
    .where('teamId', '=', teamId)
    .where('userId', 'in', userIds)
    .where('joinedAt', 'is not', null)
    .where((eb) => eb.or([eb('status', '=', 'active'), eb('leftAt', '>=', offer.startAt)]))
    .execute();
  if (members.length === userIds.length) return;
  throw new Refusal(400, {
    code: 'not_a_member',
    en: "Only your own team's active members can be listed as players.",
    ko: '우리 팀의 현재 팀원만 출전 명단에 넣을 수 있습니다.',
  });
}

/**
 * Saves one team's list of who played. Given the list that the sender saw, it applies only their
 * differences from it, so players whom they did not know of stay listed.
 */
export async function saveAppearances(
  tx: Tx,
  offer: Offer,
  { teamId, playerIds, expected }: Omit<PlayerList, 'playerIds'> & { playerIds?: string[] },
): Promise<void> {
  if (!playerIds) return;
  const rows = await tx.db
    .selectFrom('appearances')
    .select(['id', 'userId'])
    .where('offerId', '=', offer.id)
    .where('teamId', '=', teamId)
    .execute();
  const listed = rows.map(({ userId }) => userId);
  const seen = expected?.playerIds ?? listed;
  const added = [...new Set(playerIds)].filter((id) => !seen.includes(id) && !listed.includes(id));
  const removed = rows.filter(({ userId }) => seen.includes(userId) && !playerIds.includes(userId));

  if (removed.length > 0) {
    const ids = removed.map(({ id }) => id);
    await tx.db.deleteFrom('appearances').where('id', 'in', ids).execute();
  }
  if (added.length > 0) {
    await requireMembers(tx, offer, teamId, added);
    const values = added.map((userId) => ({ id: newId(), offerId: offer.id, teamId, userId }));
    await tx.db.insertInto('appearances').values(values).execute();
  }
}

/** For a team that disputed, let the result confirm itself, or left someone out. */
export async function savePlayerList(
  tx: Tx,
  userId: string,
  offerId: string,
  list: PlayerList,
): Promise<void> {
  const offer = await loadOffer(tx, offerId);
  await requireManager(tx, userId, list.teamId);
  refuseStep(checkListingPlayers(offer, list.teamId, tx.now));
  await saveAppearances(tx, offer, list);
  await announceOffer(tx, offer);
}

/** The confirmed matches that a person appeared in, newest first, whether or not they are still in the team. */
export async function matchesPlayedBy(reader: Reader, userId: string, limit: number): Promise<Page<MyMatch>> {
  const rows = await reader.db
    .selectFrom('appearances')
    .innerJoin('offers', 'offers.id', 'appearances.offerId')
    .selectAll('offers')
    .select('appearances.teamId')
    .where('userId', '=', userId)
    .where('status', '=', 'confirmed')
    .orderBy('startAt', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(await completeOffers(reader, rows), limit);
}
