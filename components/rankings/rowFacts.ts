import { isProvisional } from '@/domain/elo';
import type { Language } from '@/domain/problem';
import { placeName } from '@/domain/regions';
import {
  nextAbove,
  placeOf,
  tieBreakOf,
  type Entrant,
  type Place,
  type Standings,
  type TieBreak,
} from '@/domain/standings';
import { rankingWords } from '@/lib/i18n/rankings';

/** What a row shows of a team in one list. Plain values, so a row whose facts stand is not drawn again. */
export interface RowFacts extends Place {
  team: Entrant;
  tieBreak: TieBreak | null;
}

export const factsOf = (standings: Standings, team: Entrant): RowFacts => ({
  team,
  ...placeOf(standings, team),
  tieBreak: tieBreakOf(standings, team),
});

export function tieBreakText({ team, tieBreak }: RowFacts, language: Language): string | undefined {
  const words = rankingWords[language];
  if (tieBreak === 'setDifference') return words.setDifference(team.setDifference);
  if (tieBreak === 'fewerMatches') return words.fewerMatches(team.matchesPlayed);
  return tieBreak ? words.shared : undefined;
}

/** How far the team is from the next place up in this list. */
export function gapText(standings: Standings, team: Entrant, language: Language): string {
  const words = rankingWords[language];
  if (placeOf(standings, team).rank === null) return words.firstMatch;
  const above = nextAbove(standings, team);
  if (!above) return words.leading;
  const rank = placeOf(standings, above).rank ?? 1;
  return above.score === team.score ? words.level(rank) : words.behind(above.score - team.score, rank);
}

/** The row as one sentence, for a screen reader. */
export function rowSentence(facts: RowFacts, isMine: boolean, language: Language): string {
  const words = rankingWords[language];
  const { team, rank, trend } = facts;
  return [
    rank === null ? words.unranked : words.spokenRank(rank),
    team.name,
    isMine && words.myTeam,
    placeName(team.districtCode, language),
    words.spokenFigures(team.score, team.wins, team.matchesPlayed - team.wins),
    rank !== null && (trend === null ? words.spokenNew : words.spokenTrend(trend)),
    isProvisional(team.matchesPlayed) && words.provisional,
    tieBreakText(facts, language),
  ]
    .filter(Boolean)
    .join(', ');
}
