import { useEffect } from 'react';

import { useAccount } from './useAccount';
import { useMyTeams } from './useMe';
import { firstPage } from './useRead';
import { resources } from '../api/resources';

/** Keeps the chosen team's roster and matches on the device, so a result can be entered with no signal. */
export function useKeptForOffline(): void {
  const { reads } = useAccount();
  const teamId = useMyTeams().chosen?.teamId;
  useEffect(() => {
    if (!teamId) return;
    const stops = [
      reads.watch(resources.team(teamId)),
      reads.watch(firstPage((limit) => resources.teamOffers(teamId, limit))),
    ];
    return () => stops.forEach((stop) => stop());
  }, [reads, teamId]);
}
