import type { Totals } from '@/domain/elo';
import type { Day } from '@/domain/koreaTime';

import type { Flag, Time } from './columns';

/** One team's side of a confirmed match, with its totals afterwards. Rows are only ever added. */
export interface LedgerRow extends Totals {
  /** The order of confirmation, shared by the two rows of a match. */
  matchNumber: number;
  teamId: string;
  opponentId: string;
  isHost: Flag;
  /** Null for an imported match. */
  offerId: string | null;
  playedAt: Time;
  confirmedAt: Time;
  /** The Korean day of `confirmedAt`. It never falls from one of a team's rows to the next. */
  day: Day;
  /** This team's points first. */
  sets: string;
  scoreBefore: number;
  opponentScoreBefore: number;
  k: number;
  change: number;
}

export interface RecordTables {
  ledger: LedgerRow;
  /** The names that import files use, which keep their team through renames and deletion. */
  importedNames: { nameKey: string; teamId: string };
}
