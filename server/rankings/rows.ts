import { isDormant } from '@/domain/dormancy';
import { provinceOf } from '@/domain/regions';
import { placeOf, type Entrant, type Standings } from '@/domain/standings';
import { logoPath } from '@/domain/team';
import type { RankingRow } from '@/types/rankings';

/** `today` is a day number. */
export function rankingRow(standings: Standings, team: Entrant, today: number): RankingRow {
  const { rank, trend } = placeOf(standings, team);
  return {
    teamId: team.id,
    rank,
    name: team.name,
    logoUrl: logoPath(team.id, team.logoId),
    provinceCode: provinceOf(team.districtCode),
    districtCode: team.districtCode,
    score: team.score,
    wins: team.wins,
    losses: team.matchesPlayed - team.wins,
    setDifference: team.setDifference,
    matchesPlayed: team.matchesPlayed,
    trend,
    division: team.division,
    dormant: isDormant(team.lastPlayedDay, today),
  };
}
