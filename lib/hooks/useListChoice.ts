import { useFocusEffect, useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useLayoutEffect, useMemo, useRef } from 'react';

import { DIVISIONS } from '@/domain/division';
import type { League, ListChoice } from '@/domain/league';
import { findRegion, NATIONWIDE, scopeOf } from '@/domain/regions';
import { rankingDivision, rankingScope } from '@/store/choices';
import { useSignal } from '@/store/signal';

import { useMyTeams } from './useMe';

/** The router redraws far more than the list does, so the address follows once the list is up. */
const ADDRESS_DELAY_MS = 120;

/** A type, since the router wants something that passes for a record. */
type Address = { code?: string; division?: string };

export const hasDivisions = (league: League | undefined): boolean => Boolean(league?.divisions().length);

/** The list that Rankings shows. Until a division is chosen it is my team's, and a league with none has none. */
export function useListChoice(league: League | undefined): ListChoice {
  const scopeCode = scopeOf(useSignal(rankingScope));
  const choice = useSignal(rankingDivision);
  const { chosen } = useMyTeams();
  const wanted = choice ?? (chosen && league?.team(chosen.teamId)?.division) ?? 'all';
  const division = wanted !== 'all' && hasDivisions(league) ? wanted : null;
  return useMemo(() => ({ scopeCode, division }), [scopeCode, division]);
}

/** A link that opens this very list, whatever its reader last chose. */
export const listPath = ({ scopeCode, division }: ListChoice): string =>
  `/rankings?${scopeCode === NATIONWIDE ? '' : `code=${scopeCode}&`}division=${division ?? 'all'}`;

/** An address with neither part keeps what is remembered. One with no region means the country. */
function follow({ code, division }: Address): void {
  if (code === undefined && division === undefined) return;
  rankingScope.set(scopeOf(findRegion(code ?? '')?.code ?? NATIONWIDE));
  if (division !== undefined) rankingDivision.set(DIVISIONS.find((known) => known === division) ?? 'all');
}

/** The same list, kept in step with `?code=` and `?division=` in both directions. */
export function useListInAddress(league: League | undefined): ListChoice {
  const { code: linkedCode, division: linkedDivision } = useLocalSearchParams<Address>();
  const navigation = useNavigation<{ setParams: (params: Address) => void }>();
  const list = useListChoice(league);
  const isAllChosen = useSignal(rankingDivision) === 'all' && hasDivisions(league);
  /** The address on its way to the router, which is no new link when it arrives. */
  const written = useRef<Address>(undefined);

  useLayoutEffect(() => {
    const echo = written.current;
    if (!echo || echo.code !== linkedCode || echo.division !== linkedDivision)
      follow({ code: linkedCode, division: linkedDivision });
    written.current = undefined;
  }, [linkedCode, linkedDivision]);

  const code = list.scopeCode || undefined;
  // Until the table is here, nothing says whether the league has the linked division.
  const division = league ? (list.division ?? (isAllChosen ? 'all' : undefined)) : linkedDivision;
  useFocusEffect(
    useCallback(() => {
      if (code === linkedCode && division === linkedDivision) return;
      const timer = setTimeout(
        () => navigation.setParams((written.current = { code, division })),
        ADDRESS_DELAY_MS,
      );
      return () => clearTimeout(timer);
    }, [code, division, linkedCode, linkedDivision, navigation]),
  );

  return list;
}
