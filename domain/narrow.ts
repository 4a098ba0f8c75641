const MIN_WINS = 6;

/** A team is isolated, seen from another, when it has met at most this many and all are that team or its opponents. */
export const MAX_OPPONENTS_OF_ISOLATED_TEAM = 3;

export interface WinCounts {
  wins: number;
  winsOverOneTeam: number;
  winsOverIsolatedTeams: number;
}

export const isMostlyOverOneTeam = ({ wins, winsOverOneTeam }: WinCounts): boolean =>
  2 * winsOverOneTeam > wins;

/** At least six wins, and more than half of them over a single team or over isolated teams. */
export const isNarrow = (counts: WinCounts): boolean =>
  counts.wins >= MIN_WINS && (isMostlyOverOneTeam(counts) || 2 * counts.winsOverIsolatedTeams > counts.wins);
