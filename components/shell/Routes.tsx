import { router, Stack } from 'expo-router';
import { useEffect, useSyncExternalStore, type ReactNode } from 'react';

import type { Account } from '@/lib/account';
import { resources } from '@/lib/api/resources';
import { AccountContext } from '@/lib/hooks/useAccount';
import { device } from '@/lib/notifier/device';
import { createSignal } from '@/store/signal';

/** Every route that needs an account and a profile. One left out of this list would be open to all. */
const MEMBER_ROUTES = [
  '(tabs)',
  ...[
    'team/new',
    'team/find',
    'team/[id]/index',
    'team/[id]/history',
    'team/[id]/edit',
    'team/[id]/insights',
  ],
  ...['match/new', 'match/[id]/index', 'match/[id]/result', 'tournament/[id]'],
  ...['curator/disputes', 'curator/tournament', 'alerts', 'profile'],
];

const NOBODY = createSignal({ data: undefined });

/** Sign-in, then Profile Setup, then the app: each is the only way in until it is done. */
export function Routes({ account }: { account: Account | null }): ReactNode {
  const me = account?.reads.signal(resources.me()) ?? NOBODY;
  const needsProfile = useSyncExternalStore(me.subscribe, () => me.get().data?.nickname === null);
  const isMember = account !== null && !needsProfile;

  useEffect(() => (isMember ? device.onOpen((link) => router.push(link)) : undefined), [isMember]);

  return (
    <AccountContext value={account}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isMember}>
          {MEMBER_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={needsProfile}>
          <Stack.Screen name="(auth)/profile-setup" />
        </Stack.Protected>
        <Stack.Protected guard={account === null}>
          <Stack.Screen name="(auth)/sign-in" />
        </Stack.Protected>
      </Stack>
    </AccountContext>
  );
}
