import { useFocusEffect } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';

import { dayNumber } from '@/domain/dormancy';
import { useSignal } from '@/store/signal';

import { useAccount } from './useAccount';
import type { Table } from '../offline/rankingTable';

/** The one table that Home, the list, the pin and the Team Page all read, so they always agree. */
export function useTable(): Table | undefined {
  const account = useAccount();
  useFocusEffect(useCallback(() => account.refreshTableIfCutOff(), [account]));
  return useSignal(account.rankings.table);
}

/**
 * The day number that dormancy is judged by: the day that the table was last known to be right. An old
 * copy cannot tell whether a team has played since.
 */
export function useToday(): number {
  const { checkedAt } = useAccount().rankings;
  return useSyncExternalStore(checkedAt.subscribe, () => dayNumber(checkedAt.get() ?? Date.now()));
}

export const useScoreOf = (teamId = ''): number | undefined => useTable()?.league.team(teamId)?.score;
