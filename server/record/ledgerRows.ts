import { playMatch, type Outcome, type Totals } from '@/domain/elo';
import { koreaDay } from '@/domain/koreaTime';
import { countScore, scoreFromText, scoreToText, swapScore } from '@/domain/matchScore';

import { toFlag, type LedgerRow, type MatchRow } from '../db/schema';

export const TOTALS = [
  'score',
  'matchesPlayed',
  'wins',
  'losses',
  'setsWon',
  'setsLost',
  'pointsFor',
  'pointsAgainst',
] as const satisfies readonly (keyof Totals)[];

/** All of a match that its ledger rows depend on. */
export type CountedMatch = Pick<
  MatchRow,
  'number' | 'offerId' | 'hostTeamId' | 'guestTeamId' | 'sets' | 'playedAt' | 'confirmedAt'
>;

/** The host's row, then the guest's. */
export type LedgerPair = [LedgerRow, LedgerRow];

/** A match's two ledger rows, from both teams' totals before it. */
export function ledgerRows(match: CountedMatch, host: Totals, guest: Totals): LedgerPair {
  const score = scoreFromText(match.sets);
  const outcomes = playMatch(host, guest, score);
  const day = koreaDay(Date.parse(match.confirmedAt));
  const rowFor = (isHost: boolean, { k, change, after }: Outcome): LedgerRow => ({
    matchNumber: match.number,
    teamId: isHost ? match.hostTeamId : match.guestTeamId,
    opponentId: isHost ? match.guestTeamId : match.hostTeamId,
    isHost: toFlag(isHost),
    offerId: match.offerId,
    playedAt: match.playedAt,
    confirmedAt: match.confirmedAt,
    day,
    sets: isHost ? match.sets : scoreToText(swapScore(score)),
    scoreBefore: (isHost ? host : guest).score,
    k,
    change,
    ...after,
  });
  return [rowFor(true, outcomes.host), rowFor(false, outcomes.guest)];
}

/** A team's totals as they were going into a row's match. */
export function totalsBefore(row: LedgerRow): Totals {
  const count = countScore(scoreFromText(row.sets));
  const won = count.setsWon > count.setsLost;
  return {
    score: row.scoreBefore,
    matchesPlayed: row.matchesPlayed - 1,
    wins: row.wins - (won ? 1 : 0),
    losses: row.losses - (won ? 0 : 1),
    setsWon: row.setsWon - count.setsWon,
    setsLost: row.setsLost - count.setsLost,
    pointsFor: row.pointsFor - count.pointsFor,
    pointsAgainst: row.pointsAgainst - count.pointsAgainst,
  };
}

/** The totals alone, out of a row that has more. */
export const totalsOf = (row: Totals): Totals => ({
  score: row.score,
  matchesPlayed: row.matchesPlayed,
  wins: row.wins,
  losses: row.losses,
  setsWon: row.setsWon,
  setsLost: row.setsLost,
  pointsFor: row.pointsFor,
  pointsAgainst: row.pointsAgainst,
});

export const isSameTotals = (a: Totals, b: Totals): boolean =>
  TOTALS.every((column) => a[column] === b[column]);

/** A team whose ledger was worked out again, with its totals as they were stored and as they now stand. */
export interface ReworkedTeam {
  before: Totals;
  after: Totals;
}
