import { teamInKorean } from '@/domain/korean';

import { closeOffers, retireTeam } from './deletion';
import { alertAbout, announceTeam, CURRENT } from './roster';
import { loadAnyTeam, loadTeam } from './teams';
import type { Tx } from '../db/database';

/** Someone in both teams keeps one membership, with the higher standing of the two. */
async function moveMemberships({ db }: Tx, fromId: string, intoId: string): Promise<string[]> {
  const current = await db
    .selectFrom('memberships')
    .selectAll()
    .where('teamId', 'in', [fromId, intoId])
    .where('status', 'in', CURRENT)
    .execute();
  const staying = new Map(current.filter(({ teamId }) => teamId === intoId).map((row) => [row.userId, row]));
  const moving = current.filter(({ teamId }) => teamId === fromId);

  for (const one of moving) {
    const other = staying.get(one.userId);
    if (!other) continue;
    const keepsOther = other.status === 'active' && (other.role === 'manager' || one.status === 'pending');
    await db
      .deleteFrom('memberships')
      .where('id', '=', (keepsOther ? one : other).id)
      .execute();
  }
  await db.updateTable('memberships').set({ teamId: intoId }).where('teamId', '=', fromId).execute();
  return moving.map(({ userId }) => userId);
}

/**
 * The team's side of a merge: `into` gets the other's people, names and reports, and the other is retired.
 * `from` may already be deleted. Its matches are the record's to move.
 */
export async function absorbTeam(
  tx: Tx,
  actorId: string | null,
  fromId: string,
  intoId: string,
): Promise<void> {
  const from = await loadAnyTeam(tx, fromId);
  const into = await loadTeam(tx, intoId);
  await closeOffers(tx, actorId ?? '', fromId, {
    code: 'team_has_matches',
    en: `${from.name} has a booked match or an unsettled result. Merge it once that is over.`,
    ko: `${teamInKorean(from.name)}에 예약된 경기나 확정되지 않은 결과가 있습니다. 끝난 뒤에 합치세요.`,
  });

  const userIds = await moveMemberships(tx, fromId, intoId);
  if (from.deletedAt === null) await retireTeam(tx, from);
  for (const table of ['reservedNames', 'reviewItems'] as const)
    await tx.db.updateTable(table).set({ teamId: intoId }).where('teamId', '=', fromId).execute();

  announceTeam(tx, intoId, userIds);
  await alertAbout(tx, userIds, 'teamMerged', into);
}
