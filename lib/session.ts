import { language } from '@/store/language';
import { wasSignedOut, type Session } from '@/store/session';
import { createSignal } from '@/store/signal';
import type { CodeAnswer, CodeSent, Me, SignedIn } from '@/types/accounts';

import { Account } from './account';
import { call } from './api/client';
import { resources } from './api/resources';
import { OUTBOX_KEYS } from './offline/outbox';
import { remember } from './offline/remember';
import { accountKeys, deviceStorage } from './offline/storage';
import { prepareHost } from './platform/host';

const SESSION_KEY = 'session';

/** Undefined until the device's store has been read; null when nobody is signed in. */
export const currentAccount = createSignal<Account | null | undefined>(undefined);

async function enter(session: Session, me?: Me): Promise<void> {
  const account: Account = new Account(session, () => void expire(account));
  await account.open();
  if (me) account.reads.put(resources.me(), me);
  currentAccount.set(account);
}

/** Wipes the account from the device, but for the keys that start with `spared`. */
async function leave(account: Account, spared?: string): Promise<void> {
  currentAccount.set(null);
  await Promise.all([deviceStorage.remove([SESSION_KEY]), account.close()]);
  const prefix = accountKeys(account.session.userId);
  const keys = await deviceStorage.keys(prefix);
  await deviceStorage.remove(keys.filter((key) => !spared || !key.startsWith(prefix + spared)));
}

/** After a 401, unsent writes wait for the same account to sign in again. */
async function expire(account: Account): Promise<void> {
  if (currentAccount.get() !== account) return;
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
  const { token, user } = await call<SignedIn>({ method: 'POST', url: '/auth/verify', data: answer });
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

export async function deleteAccount(account: Account): Promise<void> {
  await account.send({ method: 'DELETE', url: '/me' });
  await leave(account);
  // The socket may have heard of it first, and taken it for an expired session.
  wasSignedOut.set(false);
}
