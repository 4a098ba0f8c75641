import { useEffect } from 'react';

import { useSignal } from '@/store/signal';
import type { TeamOffers } from '@/types/matches';

import { useAccount } from './useAccount';
import { useMyTeams } from './useMe';
import { firstPage } from './useRead';
import { resources, type Resource } from '../api/resources';

const keptOffers = (teamId: string): Resource<TeamOffers> =>
  firstPage((limit) => resources.teamOffers(teamId, limit));

function useKept<Data>(teamIds: readonly string[], resourceOf: (teamId: string) => Resource<Data>): void {
  const { reads } = useAccount();
  const ids = teamIds.join(' ');
  useEffect(() => {
    const stops = ids ? ids.split(' ').map((teamId) => reads.watch(resourceOf(teamId))) : [];
    return () => stops.forEach((stop) => stop());
  }, [reads, ids, resourceOf]);
}

/** Keeps all my teams' matches on the device, and the rosters that I list players from, for a gym with no signal. */
export function useKeptForOffline(): void {
  const { active, managedIds } = useMyTeams();
  useKept(
    active.map(({ teamId }) => teamId),
    keptOffers,
  );
  useKept(managedIds, resources.team);
}

/** One of my teams' matches as the device keeps them, with no request of its own. */
export const useKeptOffers = (teamId: string): TeamOffers | undefined =>
  useSignal(useAccount().reads.signal(keptOffers(teamId))).data;
