import { router } from 'expo-router';

import { resources } from './api/resources';
import { currentAccount } from './session';

/** Goes to `path`, or to the way in for someone who cannot open it yet. */
export function startAt(path = '/'): void {
  const me = currentAccount.get()?.reads.signal(resources.me()).get();
  router.replace(!me ? '/sign-in' : me.data?.nickname === null ? '/profile-setup' : path);
}

/** Back, or to `fallback` when the screen was opened by a link and has nothing behind it. */
export const goBack = (fallback?: string): void => (router.canGoBack() ? router.back() : startAt(fallback));
