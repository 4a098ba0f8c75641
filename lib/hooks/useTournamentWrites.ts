import type { NewTournament, Tournament, TournamentEdit } from '@/types/tournaments';

import { useAccount } from './useAccount';
import { resources, tournamentPath } from '../api/resources';

export interface TournamentWrites {
  create(tournament: NewTournament): Promise<Tournament>;
  edit(id: string, edit: TournamentEdit): Promise<Tournament>;
  setFollowing(tournament: Tournament, following: boolean): Promise<void>;
}

export function useTournamentWrites(): TournamentWrites {
  const { writes, reads, alerts } = useAccount();
  function keep(tournament: Tournament): Tournament {
    reads.put(resources.tournament(tournament.id), tournament);
    return tournament;
  }
  return {
    create: (tournament) => writes.send<Tournament>('POST', '/tournaments', tournament).then(keep),
    edit: (id, edit) => writes.send<Tournament>('PATCH', tournamentPath(id), edit).then(keep),
    async setFollowing(tournament, following) {
      await writes.send(following ? 'PUT' : 'DELETE', `${tournamentPath(tournament.id)}/follow`);
      keep({ ...tournament, following });
      if (following) alerts.askPermission();
    },
  };
}
