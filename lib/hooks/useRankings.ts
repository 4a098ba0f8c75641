import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useSignal } from '@/store/signal';

import { useAccount } from './useAccount';
import type { Table } from '../offline/rankingTable';

/** The one table that Home, the list, the pin and the Team Page all read, so they always agree. */
export function useTable(): Table | undefined {
  const account = useAccount();
  useFocusEffect(useCallback(() => account.refreshTableIfCutOff(), [account]));
  return useSignal(account.rankings.table);
}

export const useScoreOf = (teamId = ''): number | undefined => useTable()?.league.team(teamId)?.score;
