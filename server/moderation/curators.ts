import { toIso } from '@/domain/koreaTime';

import { inboxOf } from '../alerts/inbox';
import type { Tx } from '../db/database';
import type { ReviewItemRow } from '../db/schema';
import { chunksOf, STATEMENT_ROWS } from '../util/chunks';
import { newId } from '../util/ids';

/** An import may bring hundreds of items at once, and a few alerts are enough to send curators to the list. */
const MAX_ALERTS_PER_WRITE = 3;

export type NewReviewItem = Pick<ReviewItemRow, 'kind' | 'teamId'> &
  Partial<Pick<ReviewItemRow, 'matchId' | 'otherMatchId' | 'reporterId' | 'reason'>>;

/** Tells curators' open lists to refresh. */
export const announceReviewList = (tx: Tx): void =>
  tx.announce({ kind: 'stale', topics: ['reports', 'disputes'] });

/** Says that the list has something new about this team, to each curator who has no such alert unread. */
export async function alertCurators(tx: Tx, teamId: string): Promise<void> {
  const { db } = tx;
  const team = await db.selectFrom('teams').select('name').where('id', '=', teamId).executeTakeFirstOrThrow();
  const unaware = await db
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'curator')
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('alerts')
            .select('alerts.id')
            .whereRef('alerts.userId', '=', 'users.id')
            .where('kind', '=', 'reviewNeeded')
            .where('targetId', '=', teamId)
            .where('read', '=', 0),
        ),
      ),
    )
    .execute();
  await inboxOf(
    tx,
    unaware.map(({ id }) => id),
  ).notify({ kind: 'reviewNeeded', subject: team.name, targetId: teamId });
  announceReviewList(tx);
}

/** Adds to the curators' list and alerts them. Gives the new items' ids, in order. */
export async function putBeforeCurators(tx: Tx, items: readonly NewReviewItem[]): Promise<string[]> {
  const rows = items.map((item) => ({ ...item, id: newId(), createdAt: toIso(tx.now) }));
  for (const batch of chunksOf(rows, STATEMENT_ROWS))
    await tx.db.insertInto('reviewItems').values(batch).execute();
  for (const { teamId } of items.slice(0, MAX_ALERTS_PER_WRITE)) await alertCurators(tx, teamId);
  return rows.map(({ id }) => id);
}
