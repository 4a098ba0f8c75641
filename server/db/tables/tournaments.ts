import type { TournamentDates } from '@/domain/tournament';

import type { Flag } from './columns';

export interface TournamentRow extends TournamentDates {
  id: string;
  name: string;
  organiser: string;
  venue: string;
  provinceCode: string;
  /** A JSON array. */
  divisions: string;
  fee: number | null;
  rulesText: string;
  published: Flag;
  updatedBy: string;
}

export interface TournamentTables {
  tournaments: TournamentRow;
  /** `remindedFor` is the deadline that the follower was last reminded of, or empty. */
  follows: { userId: string; tournamentId: string; remindedFor: string };
}
