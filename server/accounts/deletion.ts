import { forgetSignIns } from './signIn';
import { BLANK_PROFILE, loadUser } from './users';
import type { Tx } from '../db/database';
import { holdContactIfUnderReview } from '../moderation/heldContacts';
import { editMembership } from '../teams/joining';
import { CURRENT, membershipsOf } from '../teams/roster';

/** Keeps a nameless record for past matches to point at, and removes all else about the person but what a curator may need to block them. */
export async function deleteAccount(tx: Tx, userId: string): Promise<void> {
  const { db } = tx;
  const { contact } = await loadUser(tx, userId);
  if (contact) await holdContactIfUnderReview(tx, userId, contact);

  for (const { id } of await membershipsOf(tx, userId, CURRENT))
    await editMembership(tx, userId, id, { status: 'left' });
  for (const table of ['sessions', 'idempotencyKeys', 'follows', 'alerts', 'dailyCounts'] as const) {
    await db.deleteFrom(table).where('userId', '=', userId).execute();
  }
  if (contact) await forgetSignIns(tx, contact);
  await db
    .updateTable('users')
    .set({ ...BLANK_PROFILE, contact: null, deleted: 1 })
    .where('id', '=', userId)
    .execute();
  tx.announce({ kind: 'sessions', userId });
}
