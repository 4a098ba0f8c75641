import { addDays, koreaDay } from '@/domain/koreaTime';
import { checkFollowing, REMIND_DAYS_BEFORE } from '@/domain/tournament';

import { viewTournament } from './listing';
import { inboxOf } from '../alerts/inbox';
import type { Reader, Tx } from '../db/database';
import { refuseIf } from '../refusal';

export interface DueReminder {
  userId: string;
  tournamentId: string;
  name: string;
  entryEnd: string;
}

/** Followers of a published tournament in its last days of entry, who have not heard of this deadline. */
export function dueReminders({ db, now }: Reader, limit: number, userId?: string): Promise<DueReminder[]> {
  const today = koreaDay(now);
  const query = db
    .selectFrom('tournaments')
    .innerJoin('follows', 'follows.tournamentId', 'tournaments.id')
    .select(['userId', 'tournamentId', 'name', 'entryEnd'])
    .where('published', '=', 1)
    .where('entryEnd', '>=', today)
    .where('entryEnd', '<=', addDays(today, REMIND_DAYS_BEFORE))
    .whereRef('remindedFor', '!=', 'entryEnd')
    .limit(limit);
  return (userId ? query.where('userId', '=', userId) : query).execute();
}

/** The inbox has the last word on "once": a follow can be undone and a deadline moved back. */
export async function remind(tx: Tx, { userId, tournamentId, name, entryEnd }: DueReminder): Promise<void> {
  await tx.db
    .updateTable('follows')
    .set({ remindedFor: entryEnd })
    .where('userId', '=', userId)
    .where('tournamentId', '=', tournamentId)
    .execute();
  const earlier = await tx.db
    .selectFrom('alerts')
    .select('id')
    .where('userId', '=', userId)
    .where('targetId', '=', tournamentId)
    .where('deadline', '=', entryEnd)
    .executeTakeFirst();
  if (!earlier)
    await inboxOf(tx, [userId]).notify({
      kind: 'entryClosing',
      subject: name,
      targetId: tournamentId,
      deadline: entryEnd,
    });
}

export async function followerIds({ db }: Reader, tournamentId: string): Promise<string[]> {
  const follows = await db
    .selectFrom('follows')
    .select('userId')
    .where('tournamentId', '=', tournamentId)
    .execute();
  return follows.map(({ userId }) => userId);
}

export async function follow(tx: Tx, userId: string, tournamentId: string): Promise<void> {
  refuseIf(409, checkFollowing(await viewTournament(tx, userId, tournamentId), koreaDay(tx.now)));
  await tx.db
    .insertInto('follows')
    .values({ userId, tournamentId, remindedFor: '' })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  for (const reminder of await dueReminders(tx, 100, userId)) await remind(tx, reminder);
  tx.announce({ kind: 'stale', topics: ['tournaments'], userIds: [userId] });
}

export async function unfollow(tx: Tx, userId: string, tournamentId: string): Promise<void> {
  await tx.db
    .deleteFrom('follows')
    .where('userId', '=', userId)
    .where('tournamentId', '=', tournamentId)
    .execute();
  tx.announce({ kind: 'stale', topics: ['tournaments'], userIds: [userId] });
}
