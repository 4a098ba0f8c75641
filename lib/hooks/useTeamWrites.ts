import type { NewTeam, Team, TeamEdit } from '@/types/teams';

import { useAccount } from './useAccount';
import { resources, teamPath } from '../api/resources';

export interface TeamWrites {
  create: (team: NewTeam) => Promise<Team>;
  edit: (id: string, edit: TeamEdit) => Promise<Team>;
  setLogo: (id: string, form: FormData) => Promise<Team>;
  /** Only the logo that was on screen. */
  removeLogo: (team: Team) => Promise<Team>;
  delete: (id: string) => Promise<void>;
}

export function useTeamWrites(): TeamWrites {
  const { reads, writes } = useAccount();
  function show(team: Team): Team {
    reads.put(resources.team(team.id), team);
    return team;
  }
  return {
    create: (team) => writes.send<Team>('POST', '/teams', team).then(show),
    edit: (id, edit) => writes.send<Team>('PATCH', teamPath(id), edit).then(show),
    setLogo: (id, form) => writes.send<Team>('POST', `${teamPath(id)}/logo`, form).then(show),
    removeLogo: ({ id, logoUrl }) =>
      writes.send<Team>('DELETE', `${teamPath(id)}/logo`, { expected: { logoUrl } }).then(show),
    delete: (id) => writes.send('DELETE', teamPath(id)),
  };
}
