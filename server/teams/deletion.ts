import { toIso } from '@/domain/koreaTime';
import { UNDER_WAY } from '@/domain/offer';

import type { Tx } from '../db/database';
import { callOff } from '../matches/booking';
import { offersOfTeam } from '../matches/teamOffers';
import { Refusal } from '../refusal';
import { announceTeam, CURRENT } from './roster';
import { loadManagedTeam, updateTeam } from './teams';

/** The team leaves every list. Its ledger stays, so its opponents keep their points and history. */
export async function deleteTeam(tx: Tx, userId: string, id: string): Promise<void> {
  const team = await loadManagedTeam(tx, userId, id);
  const offers = await offersOfTeam(tx, id, UNDER_WAY);
  if (offers.some((offer) => offer.status !== 'open')) {
    throw new Refusal(409, {
      code: 'team_has_matches',
      en: 'This team has a booked match or an unsettled result. Cancel or finish it before deleting the team.',
      ko: '예약된 경기나 확정되지 않은 결과가 있어 삭제할 수 없습니다. 경기를 취소하거나 마무리한 뒤 삭제하세요.',
    });
  }
  for (const offer of offers) await callOff(tx, userId, offer, id);

  const now = toIso(tx.now);
  const members = await tx.db
    .updateTable('memberships')
    .set({ status: 'removed', leftAt: now })
    .where('teamId', '=', id)
    .where('status', 'in', CURRENT)
    .returning('userId')
    .execute();
  await tx.db.deleteFrom('logos').where('teamId', '=', id).execute();
  // A team that played keeps its name, so deleting is no way to reset a score.
  await updateTeam(tx, id, {
    deletedAt: now,
    logoId: null,
    nameKey: team.matchesPlayed > 0 ? team.nameKey : null,
  });
  announceTeam(
    tx,
    id,
    members.map((member) => member.userId),
  );
}
