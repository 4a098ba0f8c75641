import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { Linking } from 'react-native';

import { wasSignedOut } from '@/store/session';

import { holdLink, takeLink } from '../links';

/**
 * Opens a link's page once its reader has signed in and made a profile. That includes a link that met a session
 * which had lapsed: `isSessionGood` says that the server has since answered this account.
 */
export function useHeldLink(isMember: boolean, isSessionGood: boolean): void {
  const startedAsMember = useRef(isMember);
  const isLaunchSettled = useRef(false);

  useEffect(() => {
    if (isMember) return void takeLink().then((path) => path && router.navigate(path));
    if (!isLaunchSettled.current && (!startedAsMember.current || wasSignedOut.get()))
      void Linking.getInitialURL().then(holdLink);
    isLaunchSettled.current = true;
    const subscription = Linking.addEventListener('url', ({ url }) => void holdLink(url));
    return () => subscription.remove();
  }, [isMember]);

  useEffect(() => {
    if (isSessionGood) isLaunchSettled.current = true;
  }, [isSessionGood]);
}
