import { toIso } from '@/domain/koreaTime';

import type { Reader, Tx } from '../db/database';
import { Refusal } from '../refusal';
import { digest } from '../util/ids';

/** Refuses the sign-in of a contact that a curator has blocked. */
export async function refuseBlocked({ db }: Reader, contact: string): Promise<void> {
  const block = await db
    .selectFrom('heldContacts')
    .select('userId')
    .where('contactDigest', '=', digest(contact))
    .where('blockedAt', 'is not', null)
    .executeTakeFirst();
  if (!block) return;
  throw new Refusal(403, {
    code: 'account_blocked',
    en: "A curator has blocked this account. Ask the league's operator about it.",
    ko: '협회 담당자가 이용을 제한한 계정입니다. 리그 운영자에게 문의하세요.',
  });
}

/** Remembers whose contact this is, in a form that outlasts the account. */
export async function holdContact({ db, now }: Tx, userId: string, contact: string): Promise<void> {
  await db
    .insertInto('heldContacts')
    .values({ userId, contactDigest: digest(contact), heldAt: toIso(now) })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ heldAt: toIso(now) }))
    .execute();
}

/**
 * For an account that is being deleted: holds its contact if it founded or managed a team that is before the
 * curators or was removed, or has a report waiting. So deleting it first is no way round a block.
 */
export async function holdContactIfUnderReview(tx: Tx, userId: string, contact: string): Promise<void> {
  const open = tx.db.selectFrom('reviewItems').select('teamId').where('closedAt', 'is', null);
  const team = await tx.db
    .selectFrom('memberships')
    .innerJoin('teams', 'teams.id', 'memberships.teamId')
    .select('teams.id')
    .where('userId', '=', userId)
    .where((eb) => eb.or([eb('role', '=', 'manager'), eb('createdBy', '=', userId)]))
    .where((eb) => eb.or([eb('removedByCurator', '=', 1), eb('teams.id', 'in', open)]))
    .limit(1)
    .executeTakeFirst();
  if (team ?? (await open.where('reporterId', '=', userId).executeTakeFirst()))
    await holdContact(tx, userId, contact);
}

/** Ties a new account to a deleted one with the same contact, so that blocking either blocks both. */
export async function followHeldContact({ db }: Tx, userId: string, contact: string): Promise<void> {
  const held = await db
    .selectFrom('heldContacts')
    .selectAll()
    .where('contactDigest', '=', digest(contact))
    .orderBy('heldAt', 'desc')
    .executeTakeFirst();
  if (held)
    await db
      .insertInto('heldContacts')
      .values({ ...held, userId })
      .execute();
}
