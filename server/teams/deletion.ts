import { toIso } from '@/domain/koreaTime';
import { UNDER_WAY } from '@/domain/offer';
import type { Problem } from '@/domain/problem';

import { spendAllowance } from './allowance';
import { reserveName } from './names';
import { alertAbout, announceTeam, CURRENT } from './roster';
import { loadManagedTeam, updateTeam } from './teams';
import type { Tx } from '../db/database';
import type { TeamRow } from '../db/schema';
import { callOff } from '../matches/booking';
import { offersOfTeam } from '../matches/teamOffers';
import { announceReviewList } from '../moderation/curators';
import { Refusal } from '../refusal';

/** Cancels a team's open offers and proposals, or refuses with `whenBooked` if it has a match under way. */
export async function closeOffers(
  tx: Tx,
  userId: string,
  teamId: string,
  whenBooked: Problem,
): Promise<void> {
  const offers = await offersOfTeam(tx, teamId, UNDER_WAY);
  if (offers.some((offer) => offer.status !== 'open')) throw new Refusal(409, whenBooked);
  for (const offer of offers) await callOff(tx, userId, offer, teamId);
}

/**
 * Takes a team out of every list, and gives the people who were in it or had asked to be. Its matches stay, so
 * its opponents keep their points and history, and a team that played keeps its name.
 */
export async function retireTeam(tx: Tx, team: TeamRow): Promise<string[]> {
  const { db } = tx;
  const now = toIso(tx.now);
  const members = await db
    .updateTable('memberships')
    .set({ status: 'removed', leftAt: now })
    .where('teamId', '=', team.id)
    .where('status', 'in', CURRENT)
    .returning('userId')
    .execute();
  await db.deleteFrom('logos').where('teamId', '=', team.id).execute();
  const narrow = await db
    .deleteFrom('reviewItems')
    .where('teamId', '=', team.id)
    .where('kind', '=', 'narrow')
    .executeTakeFirst();
  if (narrow.numDeletedRows > 0) announceReviewList(tx);
  if (team.playedUnderName || team.matchesPlayed > 0) await reserveName(tx, team);
  await updateTeam(tx, team.id, { deletedAt: now, logoId: null, nameKey: null, contactUrl: null });

  const userIds = members.map((member) => member.userId);
  announceTeam(tx, team.id, userIds);
  return userIds;
}

export async function deleteTeam(tx: Tx, userId: string, id: string): Promise<void> {
  const team = await loadManagedTeam(tx, userId, id);
  await spendAllowance(tx, userId, 'teamDeletions');
  await closeOffers(tx, userId, id, {
    code: 'team_has_matches',
    en: 'This team has a booked match or an unsettled result. Cancel or finish it before deleting the team.',
    ko: '예약된 경기나 확정되지 않은 결과가 있어 삭제할 수 없습니다. 경기를 취소하거나 마무리한 뒤 삭제하세요.',
  });
  const others = (await retireTeam(tx, team)).filter((memberId) => memberId !== userId);
  await alertAbout(tx, others, 'teamDeleted', team);
}
