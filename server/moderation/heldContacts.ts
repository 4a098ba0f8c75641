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
