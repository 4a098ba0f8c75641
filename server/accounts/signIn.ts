import { randomInt } from 'node:crypto';

import { MINUTE, toIso } from '@/domain/koreaTime';
import type { Language } from '@/domain/problem';
import type { CodeAnswer, CodeSent } from '@/types/accounts';

import type { Core } from '../core';
import { parseContact } from './contact';
import { senderFor } from './senders';
import { startSession } from './sessions';
import { ensureUser } from './users';
import type { Tx } from '../db/database';
import type { SignInCodeRow } from '../db/schema';
import { Refusal } from '../refusal';
import { digest, newId } from '../util/ids';

const CODE_LIFE = 10 * MINUTE;
const MAX_WRONG_TRIES = 5;
const LOCK = 10 * MINUTE;
const MAX_CODES = 5;
export const CODE_WINDOW = 10 * MINUTE;

const hashCode = (contact: string, code: string): string => digest(`${contact} ${code}`);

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

/** The contact's code and tries, unless it is locked. A lock that has ended starts the count afresh. */
async function unlockedState({ db, now }: Tx, contact: string): Promise<SignInCodeRow> {
  const row = await db
    .selectFrom('signInCodes')
    .selectAll()
    .where('contact', '=', contact)
    .executeTakeFirst();
  if (row?.lockedUntil && row.lockedUntil > toIso(now)) throw locked(row.lockedUntil, now);
  if (row && !row.lockedUntil) return row;
  return { contact, codeHash: null, expiresAt: toIso(now), wrongTries: 0, lockedUntil: null };
}

async function saveState({ db }: Tx, state: SignInCodeRow): Promise<void> {
  await db
    .insertInto('signInCodes')
    .values(state)
    .onConflict((conflict) => conflict.column('contact').doUpdateSet(state))
    .execute();
}

async function countRequest(tx: Tx, contact: string): Promise<string> {
  await unlockedState(tx, contact);
  const recent = await tx.db
    .selectFrom('codeRequests')
    .select('requestedAt')
    .where('contact', '=', contact)
    .where('requestedAt', '>', toIso(tx.now - CODE_WINDOW))
    .orderBy('requestedAt')
    .execute();
  if (recent[0] && recent.length >= MAX_CODES) {
    throw new Refusal(
      429,
      {
        code: 'too_many_codes',
        en: 'Too many codes were requested. Try again in a few minutes.',
        ko: '인증번호를 너무 자주 요청했습니다. 몇 분 뒤에 다시 시도하세요.',
      },
      { retryAfterMs: Date.parse(recent[0].requestedAt) + CODE_WINDOW - tx.now },
    );
  }
  const id = newId();
  await tx.db
    .insertInto('codeRequests')
    .values({ id, contact, requestedAt: toIso(tx.now) })
    .execute();
  return id;
}

/** Sends outside any write. A failed send leaves the last code working and uses up no request. */
export async function requestCode(
  { database, senders }: Core,
  typedContact: string,
  language: Language,
): Promise<CodeSent> {
  const contact = parseContact(typedContact);
  const send = senderFor(senders, contact);
  const code = String(randomInt(1_000_000)).padStart(6, '0');

  const requestId = await database.write((tx) => countRequest(tx, contact.address));
  try {
    await send(contact.address, code, language);
  } catch (error) {
    await database.write(({ db }) => db.deleteFrom('codeRequests').where('id', '=', requestId).execute());
    throw error;
  }
  return database.write(async (tx) => {
    const expiresAt = toIso(tx.now + CODE_LIFE);
    const state = await unlockedState(tx, contact.address);
    await saveState(tx, { ...state, codeHash: hashCode(contact.address, code), expiresAt });
    return { expiresAt };
  });
}

/** Gives the refusal back instead of throwing it, which would undo the count. */
async function countWrongTry(tx: Tx, state: SignInCodeRow): Promise<Refusal> {
  const wrongTries = state.wrongTries + 1;
  const lockedUntil = wrongTries >= MAX_WRONG_TRIES ? toIso(tx.now + LOCK) : null;
  await saveState(tx, { ...state, wrongTries, lockedUntil, codeHash: lockedUntil ? null : state.codeHash });
  return lockedUntil
    ? locked(lockedUntil, tx.now)
    : new Refusal(400, { code: 'code_incorrect', en: 'Code incorrect', ko: '인증번호가 맞지 않습니다' });
}

export async function verifyCode(
  { database }: Core,
  answer: CodeAnswer,
): Promise<{ token: string; userId: string }> {
  const { address } = parseContact(answer.contact);
  const code = answer.code.normalize('NFKC').replace(/[\s-]/g, '');

  const outcome = await database.write(async (tx) => {
    const state = await unlockedState(tx, address);
    if (state.codeHash !== hashCode(address, code)) return countWrongTry(tx, state);
    if (state.expiresAt <= toIso(tx.now)) {
      return new Refusal(400, {
        code: 'code_expired',
        en: 'This code has expired. Ask for a new one.',
        ko: '만료된 인증번호입니다. 다시 요청하세요.',
      });
    }
    await tx.db.deleteFrom('signInCodes').where('contact', '=', address).execute();
    const userId = await ensureUser(tx, address);
    return { userId, token: await startSession(tx, userId) };
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
