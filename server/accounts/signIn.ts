import { randomInt } from 'node:crypto';

import { MINUTE, toIso } from '@/domain/koreaTime';
import type { Language } from '@/domain/problem';
import type { CodeAnswer, CodeSent } from '@/types/accounts';

import type { Core } from '../core';
import { CodeCaps } from './codeCaps';
import { parseContact, plainText } from './contact';
import { CodeDelayed, senderFor } from './senders';
import { startSession } from './sessions';
import { ensureUser } from './users';
import { countWrongTry, requireUnlocked, resetWrongTries } from './wrongTries';
import type { Tx } from '../db/database';
import { refuseBlocked } from '../moderation/heldContacts';
import { Refusal } from '../refusal';
import type { Settings } from '../settings';
import { digest, newId } from '../util/ids';

const CODE_LIFE = 10 * MINUTE;

const hashOf = (...parts: string[]): string => digest(parts.join(' '));

const expired = (): Refusal =>
  new Refusal(400, {
    code: 'code_expired',
    en: 'This code has expired. Ask for a new one.',
    ko: '만료된 인증번호입니다. 다시 요청하세요.',
  });

/** For an account's deletion. Its requests stay, nameless, or deleting it would lift the daily caps. */
export async function forgetSignIns(tx: Tx, contact: string): Promise<void> {
  await resetWrongTries(tx, contact);
  await tx.db
    .updateTable('codeRequests')
    .set({ contact: '', codeHash: null })
    .where('contact', '=', contact)
    .execute();
}

/** Messages arrive late and out of order, so each code works for its 10 minutes, until one of them is used. */
export class SignIn {
  private readonly caps: CodeCaps;

  constructor(
    private readonly core: Core,
    settings: Settings,
  ) {
    this.caps = new CodeCaps(settings, core.log);
  }

  /** Stores the code first and sends it outside any write. One that the sender refuses uses up no request. */
  async requestCode(typedContact: string, network: string, language: Language): Promise<CodeSent> {
    const { database } = this.core;
    const contact = parseContact(typedContact);
    const send = senderFor(this.core.senders, contact);
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const request = {
      id: newId(),
      contact: contact.address,
      kind: contact.kind,
      networkHash: digest(network),
      codeHash: hashOf(contact.address, code),
    };

    const expiresAt = await database.write(async (tx) => {
      await requireUnlocked(tx, contact.address);
      await this.caps.requireRoom(tx, request);
      await tx.db
        .insertInto('codeRequests')
        .values({ ...request, requestedAt: toIso(tx.now) })
        .execute();
      return toIso(tx.now + CODE_LIFE);
    });
    try {
      await send(contact.address, code, language);
    } catch (error) {
      if (!(error instanceof CodeDelayed))
        await database.write(({ db }) =>
          db.deleteFrom('codeRequests').where('id', '=', request.id).execute(),
        );
      throw error;
    }
    return { expiresAt };
  }

  /** A code that was used with an idempotency key works again with that key alone, in case the reply was lost. */
  async verifyCode(answer: CodeAnswer, idempotencyKey?: string): Promise<{ token: string; userId: string }> {
    const { address } = parseContact(answer.contact);
    const code = plainText(answer.code).replace(/[\s-]/g, '');
    const unused = hashOf(address, code);
    const used = idempotencyKey ? hashOf(address, code, idempotencyKey) : null;

    const outcome = await this.core.database.write(async (tx) => {
      const triesBefore = await requireUnlocked(tx, address);
      const request = await tx.db
        .selectFrom('codeRequests')
        .select(['id', 'requestedAt'])
        .where('contact', '=', address)
        .where('codeHash', 'in', [unused, used ?? unused])
        .orderBy('requestedAt', 'desc')
        .executeTakeFirst();
      if (!request) return countWrongTry(tx, address, triesBefore);
      if (request.requestedAt <= toIso(tx.now - CODE_LIFE)) return expired();

      await refuseBlocked(tx, address);

      const requests = tx.db.updateTable('codeRequests');
      await requests.set({ codeHash: null }).where('contact', '=', address).execute();
      await requests.set({ codeHash: used }).where('id', '=', request.id).execute();
      await resetWrongTries(tx, address);
      const userId = await ensureUser(tx, address);
      return { userId, token: await startSession(tx, userId) };
    });
    if (outcome instanceof Refusal) throw outcome;
    return outcome;
  }
}
