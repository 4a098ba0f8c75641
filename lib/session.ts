import { language } from '@/store/language';
import { wasSignedOut, type Session } from '@/store/session';
import { createSignal } from '@/store/signal';
import type { CodeAnswer, CodeSent, Me, SignedIn } from '@/types/accounts';

import { Account } from './account';
import { call, CallError, newIdempotencyKey } from './api/client';
import { resources } from './api/resources';
import { commonWords } from './i18n/common';
import { wordsNow } from './i18n/words';
import { OUTBOX_KEYS } from './offline/outbox';
import { remember } from './offline/remember';
import { accountKeys, accountStorage, deviceStorage } from './offline/storage';
import { prepareHost } from './platform/host';
import { dropQuestion } from './question';
import { hideToast, showToast } from './toast';

const SESSION_KEY = 'session';

/** Undefined until the device's store has been read; null when nobody is signed in. */
export const currentAccount = createSignal<Account | null | undefined>(undefined);

const maybeDeleted = new WeakSet<Account>();
/** One key for one answer, so that a code whose reply was lost works when it is sent again. */
let lastAnswer: (CodeAnswer & { key: string }) | undefined;

async function enter(session: Session, me?: Me): Promise<void> {
  const account: Account = new Account(session, () => void expire(account));
  void accountStorage(session.userId).dropOtherFormats();
  await account.open();
  if (me) account.reads.put(resources.me(), me);
  currentAccount.set(account);
}

/** Wipes the account from the device, but for the keys that start with `spared`. */
async function leave(account: Account, spared?: string): Promise<void> {
  currentAccount.set(null);
  dropQuestion();
  hideToast();
  await Promise.all([deviceStorage.remove([SESSION_KEY]), account.close()]);
  const prefix = accountKeys(account.session.userId);
  const keys = await deviceStorage.keys(prefix);
  await deviceStorage.remove(keys.filter((key) => !spared || !key.startsWith(prefix + spared)));
}

/** After a 401, unsent writes wait for the same account to sign in again. */
async function expire(account: Account): Promise<void> {
  if (currentAccount.get() !== account) return;
  if (maybeDeleted.has(account)) return leaveDeleted(account);
  wasSignedOut.set(true);
  await leave(account, OUTBOX_KEYS);
}

export async function startApp(): Promise<void> {
  prepareHost();
  const [session] = await Promise.all([
    deviceStorage.read<Session>(SESSION_KEY),
    remember(deviceStorage, 'language', language, language.get()),
  ]);
  if (session) await enter(session);
  else currentAccount.set(null);
}

export const requestCode = (contact: string): Promise<CodeSent> =>
  call({ method: 'POST', url: '/auth/code', data: { contact } });

export async function signIn(answer: CodeAnswer): Promise<void> {
  if (lastAnswer?.contact !== answer.contact || lastAnswer.code !== answer.code)
    lastAnswer = { ...answer, key: newIdempotencyKey() };
  const headers = { 'Idempotency-Key': lastAnswer.key };
  const { token, user } = await call<SignedIn>({
    method: 'POST',
    url: '/auth/verify',
    data: answer,
    headers,
  });
  lastAnswer = undefined;
  const session = { token, userId: user.id };
  await deviceStorage.write(SESSION_KEY, session);
  wasSignedOut.set(false);
  await enter(session, user);
}

/** Works offline too: the token is then forgotten here, and lapses on the server. */
export async function signOut(account: Account): Promise<void> {
  const leaving = leave(account);
  await Promise.all([
    leaving,
    call({ method: 'POST', url: '/auth/sign-out' }, account.session.token).catch(() => undefined),
  ]);
}

async function leaveDeleted(account: Account): Promise<void> {
  // The socket may have heard of it first, and taken it for an expired session.
  wasSignedOut.set(false);
  await leave(account);
  showToast(wordsNow(commonWords).accountDeleted);
}

/** With the reply lost, the end of the session is the only sign that the account is gone. */
function awaitDeletion(account: Account): void {
  maybeDeleted.add(account);
  const me = account.reads.signal(resources.me());
  const stop = me.subscribe(() => {
    if (me.get().error) return;
    maybeDeleted.delete(account);
    stop();
  });
}

export async function deleteAccount(account: Account): Promise<void> {
  try {
    await account.writes.send('DELETE', '/me');
  } catch (error) {
    const isUnanswered = error instanceof CallError && error.status === 0;
    const hasEnded = currentAccount.get() !== account;
    // Trying again after a lost reply meets a 401, and `expire` has then done the rest.
    if (hasEnded && maybeDeleted.has(account)) return;
    if (hasEnded && isUnanswered) return leaveDeleted(account);
    if (isUnanswered) awaitDeletion(account);
    throw error;
  }
  await leaveDeleted(account);
}
