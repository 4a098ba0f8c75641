import { divisionName } from '@/domain/division';
import { isDormant } from '@/domain/dormancy';
import { isProvisional } from '@/domain/elo';
import type { Language } from '@/domain/problem';
import { placeName } from '@/domain/regions';
import {
  nextAbove,
  placeOf,
  sharesRank,
  tieBreakOf,
  type Entrant,
  type Place,
  type Standings,
  type TieBreak,
} from '@/domain/standings';
import { rankingWords } from '@/lib/i18n/rankings';
import { joined } from '@/lib/i18n/words';

/** What a row shows of a team in one list. Plain values, so a row whose facts stand is not drawn again. */
export interface RowFacts extends Place {
  team: Entrant;
  tieBreak: TieBreak | null;
  isShared: boolean;
  isDormant: boolean;
}

/** `today` is a day number. */
export function factsOf(standings: Standings, team: Entrant, today: number): RowFacts {
  const tieBreak = tieBreakOf(standings, team);
  return {
    team,
    ...placeOf(standings, team),
    tieBreak,
    isShared: tieBreak !== null && sharesRank(standings, team),
    isDormant: isDormant(team.lastPlayedDay, today),
  };
}

/** The figures that place a team among those on its score. They come first, where a narrow row cannot cut them. */
export function tieText({ team, tieBreak, isShared }: RowFacts, language: Language): string {
  const words = rankingWords[language];
  return joined(
    tieBreak && words.setDifference(team.setDifference),
    tieBreak === 'matches' && words.matches(team.matchesPlayed),
    isShared && words.shared,
  );
}

/** How far to trust a team's score: it is old, or rests on few matches. */
export function cautionText(
  facts: { team: Pick<Entrant, 'matchesPlayed'>; isDormant: boolean },
  language: Language,
): string {
  const words = rankingWords[language];
  return joined(
    facts.isDormant && words.dormant,
    isProvisional(facts.team.matchesPlayed) && words.provisional,
  );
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
    team.division && divisionName(team.division, language),
    placeName(team.districtCode, language),
    words.spokenFigures(team.score, team.wins, team.matchesPlayed - team.wins),
    rank !== null && (trend === null ? words.spokenNew : words.spokenTrend(trend)),
    cautionText(facts, language),
    tieText(facts, language),
  ]
    .filter(Boolean)
    .join(', ');
}
