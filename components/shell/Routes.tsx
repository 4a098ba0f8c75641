import { router, Stack, useSitemap, type SitemapType } from 'expo-router';
import { useEffect, useSyncExternalStore, type ReactNode } from 'react';

import type { Account } from '@/lib/account';
import { resources } from '@/lib/api/resources';
import { AccountContext } from '@/lib/hooks/useAccount';
import { useHeldLink } from '@/lib/hooks/useHeldLink';
import { device } from '@/lib/notifier/device';
import { createSignal } from '@/store/signal';

const SIGN_IN = '(auth)/sign-in';
const PROFILE_SETUP = '(auth)/profile-setup';
/** Every file in `app/` that is not named here needs an account and a profile. */
const OPEN_ROUTES = [SIGN_IN, PROFILE_SETUP, 'privacy', '+not-found'];

/** The stack's name for a file or a folder with a layout: `./team/new.tsx` is `team/new`. */
const routeName = ({ contextKey }: SitemapType): string =>
  contextKey.replace(/^\.\/|(\/_layout)?\.\w+$/g, '');

function useMemberRoutes(): string[] {
  const names =
    useSitemap()
      ?.children.filter(({ isInternal }) => !isInternal)
      .map(routeName) ?? [];
  // The first is where someone lands when their screen is taken away.
  return [...new Set(['(tabs)', ...names])].filter((name) => !OPEN_ROUTES.includes(name));
}

const NOBODY = createSignal({ data: undefined, fetchedAt: undefined });
const STARTED_AT = Date.now();

/** Sign-in, then Profile Setup, then the app: each is the only way in until it is done. */
export function Routes({ account }: { account: Account | null }): ReactNode {
  const me = account?.reads.signal(resources.me()) ?? NOBODY;
  const needsProfile = useSyncExternalStore(me.subscribe, () => me.get().data?.nickname === null);
  const isMember = account !== null && !needsProfile;
  const memberRoutes = useMemberRoutes();
  useHeldLink(
    isMember,
    useSyncExternalStore(me.subscribe, () => (me.get().fetchedAt ?? 0) >= STARTED_AT),
  );

  useEffect(() => (isMember ? device.onOpen((link) => router.push(link)) : undefined), [isMember]);

  return (
    <AccountContext value={account}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isMember}>
          {memberRoutes.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={needsProfile}>
          <Stack.Screen name={PROFILE_SETUP} />
        </Stack.Protected>
        <Stack.Protected guard={account === null}>
          <Stack.Screen name={SIGN_IN} />
        </Stack.Protected>
      </Stack>
    </AccountContext>
  );
}
