import { useFocusEffect, useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useLayoutEffect, useRef } from 'react';

import { findRegion, NATIONWIDE } from '@/domain/regions';
import { rankingScope } from '@/store/choices';
import { useSignal } from '@/store/signal';

/** The router redraws far more than the list does, so the address follows once the list is up. */
const ADDRESS_DELAY_MS = 120;

/** The remembered scope of Rankings, kept in step with `?code=` in both directions. */
export function useScope(): string {
  const { code: linked } = useLocalSearchParams<{ code?: string }>();
  const navigation = useNavigation<{ setParams: (params: { code?: string }) => void }>();
  const scopeCode = useSignal(rankingScope);
  /** The code on its way to the address, which is no new link when it arrives. */
  const written = useRef<string>(undefined);

  useLayoutEffect(() => {
    if (linked !== undefined && linked !== written.current)
      rankingScope.set(findRegion(linked)?.code ?? NATIONWIDE);
    written.current = undefined;
  }, [linked]);

  useFocusEffect(
    useCallback(() => {
      const code = scopeCode || undefined;
      if (code === linked) return;
      const timer = setTimeout(
        () => navigation.setParams({ code: (written.current = code) }),
        ADDRESS_DELAY_MS,
      );
      return () => clearTimeout(timer);
    }, [scopeCode, linked, navigation]),
  );

  return scopeCode;
}
