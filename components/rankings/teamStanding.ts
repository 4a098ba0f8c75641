import type { Division } from '@/domain/division';
import { dayNumber } from '@/domain/dormancy';
import type { League } from '@/domain/league';
import type { Language } from '@/domain/problem';
import { NATIONWIDE, scopesAround } from '@/domain/regions';
import { placeOf, sharesRank, type Entrant } from '@/domain/standings';
import { logoPath } from '@/domain/team';
import { rankingWords } from '@/lib/i18n/rankings';
import type { Team, TeamBrief } from '@/types/teams';

interface ScopeRank {
  scopeCode: string;
  rank: number | null;
  isShared?: boolean;
}

/** Where one team stands, as its card shows it and as it is shared. */
export interface TeamStanding
  extends TeamBrief, Pick<Entrant, 'districtCode' | 'division' | 'lastPlayedDay' | 'wins' | 'matchesPlayed'> {
  /** In its division if it has one, widest scope first. */
  ranks: ScopeRank[];
  /** Nationwide, among everybody. */
  overall: ScopeRank;
}

export function standingInTable(league: League, team: Entrant): TeamStanding {
  function rankIn(scopeCode: string, division: Division | null): ScopeRank {
    const standings = league.standings(scopeCode, division);
    return { scopeCode, rank: placeOf(standings, team).rank, isShared: sharesRank(standings, team) };
  }
  return {
    ...team,
    logoUrl: logoPath(team.id, team.logoId),
    ranks: scopesAround(team.districtCode).map((scopeCode) => rankIn(scopeCode, team.division)),
    overall: rankIn(NATIONWIDE, null),
  };
}

export function standingInReply(team: Team): TeamStanding {
  const { nationalRank, provinceRank, districtRank } = team.divisionRanks ?? team;
  const ranks = [nationalRank, provinceRank, districtRank];
  return {
    ...team,
    lastPlayedDay: team.lastPlayedAt ? dayNumber(Date.parse(team.lastPlayedAt)) : null,
    ranks: scopesAround(team.districtCode).map((scopeCode, index) => ({
      scopeCode,
      rank: ranks[index] ?? null,
    })),
    overall: { scopeCode: NATIONWIDE, rank: team.nationalRank },
  };
}

export function rankText({ rank, isShared }: Omit<ScopeRank, 'scopeCode'>, language: Language): string {
  const words = rankingWords[language];
  return rank === null ? words.unranked : words.rank(rank, isShared);
}
