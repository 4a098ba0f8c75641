import type { NewReport, Reasoned, Report, TeamCase, TeamRemoval, TeamReset } from '@/types/moderation';

import { useAccount } from './useAccount';
import { resources, teamPath } from '../api/resources';

export interface ModerationWrites {
  report: (report: NewReport) => Promise<Report>;
  dismiss: (itemId: string) => Promise<void>;
  resetTeam: (teamId: string, reset: TeamReset) => Promise<void>;
  removeTeam: (teamId: string, removal: TeamRemoval) => Promise<void>;
  block: (userId: string, block: Reasoned) => Promise<void>;
  unblock: (userId: string) => Promise<void>;
}

export function useModerationWrites(): ModerationWrites {
  const { reads, writes } = useAccount();
  const show = (team: TeamCase): void => reads.put(resources.teamCase(team.id), team);
  return {
    report: (report) => writes.send('POST', '/reports', report),
    dismiss: (id) => writes.send('POST', `/reports/${id}/dismiss`),
    resetTeam: (id, reset) => writes.send<TeamCase>('POST', `${teamPath(id)}/reset`, reset).then(show),
    removeTeam: (id, removal) => writes.send<TeamCase>('POST', `${teamPath(id)}/remove`, removal).then(show),
    block: (id, block) => writes.send('PUT', `/users/${id}/block`, block),
    unblock: (id) => writes.send('DELETE', `/users/${id}/block`),
  };
}
