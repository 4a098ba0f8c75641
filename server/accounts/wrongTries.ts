import { HOUR, MINUTE, toIso } from '@/domain/koreaTime';

import type { Tx } from '../db/database';
import { Refusal } from '../refusal';

const MAX_WRONG_TRIES = 5;
const LOCK = 10 * MINUTE;
/** A count that has not reached the lock lapses after this long with no wrong try. */
const QUIET_TIME = HOUR;

const locked = (lockedUntil: string, now: number): Refusal =>
  new Refusal(
    429,
    {
      code: 'locked',
      en: 'Too many wrong codes. Sign-in is locked for 10 minutes.',
      ko: '인증번호를 여러 번 틀려 10분 동안 로그인할 수 없습니다.',
    },
    { lockedUntil, retryAfterMs: Date.parse(lockedUntil) - now },
  );

/** Refuses a contact that is locked, and otherwise gives its wrong tries so far. */
export async function requireUnlocked({ db, now }: Tx, contact: string): Promise<number> {
  const row = await db
    .selectFrom('wrongTries')
    .selectAll()
    .where('contact', '=', contact)
    .where('resetsAt', '>', toIso(now))
    .executeTakeFirst();
  if (row && row.tries >= MAX_WRONG_TRIES) throw locked(row.resetsAt, now);
  return row?.tries ?? 0;
}

/** Gives the refusal back instead of throwing it, which would undo the count. */
export async function countWrongTry({ db, now }: Tx, contact: string, triesBefore: number): Promise<Refusal> {
  const tries = triesBefore + 1;
  const isLocked = tries >= MAX_WRONG_TRIES;
  const row = { contact, tries, resetsAt: toIso(now + (isLocked ? LOCK : QUIET_TIME)) };
  await db
    .insertInto('wrongTries')
    .values(row)
    .onConflict((conflict) => conflict.column('contact').doUpdateSet(row))
    .execute();
  return isLocked
    ? locked(row.resetsAt, now)
    : new Refusal(400, { code: 'code_incorrect', en: 'Code incorrect', ko: '인증번호가 맞지 않습니다' });
}

export async function resetWrongTries({ db }: Tx, contact: string): Promise<void> {
  await db.deleteFrom('wrongTries').where('contact', '=', contact).execute();
}
