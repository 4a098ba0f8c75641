import { toIso } from '@/domain/koreaTime';
import type { Reasoned } from '@/types/moderation';

import { announceReviewList } from './curators';
import { holdContact } from './heldContacts';
import { requireOutsideCurator } from './neutral';
import { isCurator, requireCurator } from '../accounts/users';
import { audit } from '../audit';
import type { Tx } from '../db/database';
import { callOff } from '../matches/booking';
import { offersOfTeam } from '../matches/teamOffers';
import { found, Refusal } from '../refusal';
import { announceTeam, CURRENT, managedTeamIds, memberIds } from '../teams/roster';

const ACCOUNT = { en: 'account', ko: '계정' };

/** Marks this account and every other that has had its contact, and gives their ids. */
async function markBlocked({ db }: Tx, userId: string, blockedAt: string | null): Promise<string[]> {
  const digestOfUser = db.selectFrom('heldContacts').select('contactDigest').where('userId', '=', userId);
  const marked = await db
    .updateTable('heldContacts')
    .set({ blockedAt })
    .where('contactDigest', 'in', digestOfUser)
    .returning('userId')
    .execute();
  return marked.map((row) => row.userId);
}

/** Ends an account's sessions, memberships and reports. A team left with no manager stops offering matches. */
async function shutOut(tx: Tx, curatorId: string, userId: string): Promise<void> {
  if (await isCurator(tx, userId)) {
    throw new Refusal(409, {
      code: 'curator_not_blockable',
      en: 'A curator cannot be blocked. The operator must revoke the role first.',
      ko: '협회 담당자는 차단할 수 없습니다. 리그 운영자가 먼저 권한을 회수해야 합니다.',
    });
  }
  const { db } = tx;
  const now = toIso(tx.now);
  const managedIds = await managedTeamIds(tx, userId);
  await requireOutsideCurator(tx, curatorId, managedIds);
  const ended = await db
    .updateTable('memberships')
    .set({ status: 'removed', leftAt: now })
    .where('userId', '=', userId)
    .where('status', 'in', CURRENT)
    .returning('teamId')
    .execute();
  for (const { teamId } of ended) announceTeam(tx, teamId);
  for (const teamId of managedIds) {
    if ((await memberIds(tx, teamId, 'manager')).length > 0) continue;
    for (const offer of await offersOfTeam(tx, teamId, ['open'])) await callOff(tx, curatorId, offer, teamId);
  }

  await db
    .updateTable('reviewItems')
    .set({ closedAt: now })
    .where('reporterId', '=', userId)
    .where('closedAt', 'is', null)
    .execute();
  await db.deleteFrom('sessions').where('userId', '=', userId).execute();
  tx.announce({ kind: 'sessions', userId });
}

/** The block is on the contact, so it also stops a new account that was made with it. */
export async function blockAccount(
  tx: Tx,
  curatorId: string,
  userId: string,
  { reason }: Reasoned,
): Promise<void> {
  await requireCurator(tx, curatorId);
  const user = await tx.db.selectFrom('users').select('contact').where('id', '=', userId).executeTakeFirst();
  if (user?.contact) await holdContact(tx, userId, user.contact);
  const userIds = await markBlocked(tx, userId, toIso(tx.now));
  found(userIds[0], ACCOUNT);

  for (const id of userIds) await shutOut(tx, curatorId, id);
  await audit(tx, curatorId, 'blockAccount', userId, { reason });
  announceReviewList(tx);
}

/** Lets the person sign in again. Their memberships do not come back. */
export async function unblockAccount(tx: Tx, curatorId: string, userId: string): Promise<void> {
  await requireCurator(tx, curatorId);
  if ((await markBlocked(tx, userId, null)).length === 0) return;
  await audit(tx, curatorId, 'unblockAccount', userId);
  announceReviewList(tx);
}
