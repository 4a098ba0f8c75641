import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useAccount } from './useAccount';

/** Marks alerts read up to this one, but only while the screen that lists them is the one in front. */
export function useMarkAlertsRead(upTo: number | undefined): void {
  const { writes } = useAccount();
  useFocusEffect(
    useCallback(() => {
      // Offline they simply stay unread.
      if (upTo) writes.send('POST', '/notifications/read', { upTo }).catch(() => undefined);
    }, [writes, upTo]),
  );
}
