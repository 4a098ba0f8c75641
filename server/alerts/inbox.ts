import type { Notifier } from '@/domain/alerts';
import { alertText } from '@/domain/alertText';
import { toIso } from '@/domain/koreaTime';
import type { Language } from '@/domain/problem';
import type { Alert } from '@/types/alerts';

import type { Reader, Tx } from '../db/database';
import { chunksOf, STATEMENT_ROWS } from '../util/chunks';

const INBOX_LENGTH = 100;
const IDS_START = Date.UTC(2026, 0);

/** Ids keep pace with the seconds, so they rise past any that a phone has seen even after an inbox is pruned empty. */
const nextId = (lastId: number, now: number): number =>
  Math.max(lastId + 1, Math.floor((now - IDS_START) / 1000));

/** The server's side of the `Notifier`: it stores an alert for each person and wakes their sockets. */
export const inboxOf = (tx: Tx, userIds: string[]): Pick<Notifier, 'notify'> => ({
  async notify(message) {
    for (const batch of chunksOf(userIds, STATEMENT_ROWS)) {
      const newest = await tx.db
        .selectFrom('alerts')
        .select(['userId', (eb) => eb.fn.max('id').as('id')])
        .where('userId', 'in', batch)
        .groupBy('userId')
        .execute();
      const lastIds = new Map(newest.map(({ userId, id }) => [userId, id]));
      const rows = batch.map((userId) => ({
        ...message,
        userId,
        id: nextId(lastIds.get(userId) ?? 0, tx.now),
        createdAt: toIso(tx.now),
        read: 0 as const,
      }));
      await tx.db.insertInto('alerts').values(rows).execute();
      tx.announce({ kind: 'stale', topics: ['alerts'], userIds: batch });
    }
  },
});

export async function listAlerts({ db }: Reader, userId: string, language: Language): Promise<Alert[]> {
  const alerts = await db
    .selectFrom('alerts')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('id', 'desc')
    .limit(INBOX_LENGTH)
    .execute();
  return alerts.map((alert) => ({ ...alert, read: alert.read === 1, message: alertText(alert, language) }));
}

export async function markAlertsRead(tx: Tx, userId: string, upTo: number): Promise<void> {
  await tx.db
    .updateTable('alerts')
    .set({ read: 1 })
    .where('userId', '=', userId)
    .where('id', '<=', upTo)
    .where('read', '=', 0)
    .execute();
  tx.announce({ kind: 'stale', topics: ['alerts'], userIds: [userId] });
}
