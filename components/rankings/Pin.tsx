import type { ReactNode } from 'react';

import { divisionName } from '@/domain/division';
import { listShowing, type League, type ListChoice } from '@/domain/league';
import { isRanked, type Entrant } from '@/domain/standings';
import { useToday } from '@/lib/hooks/useRankings';
import { rankingWords } from '@/lib/i18n/rankings';
import { joined, useLanguage } from '@/lib/i18n/words';

import { RankingRow } from './RankingRow';
import { factsOf, gapText } from './rowFacts';

interface Props {
  league: League;
  list: ListChoice;
  team: Entrant;
  /** Called with the list whose rank the pin shows. */
  onPress: (list: ListChoice) => void;
}

/** My team's row for the bottom of the list: its place here, or nationwide if it is not in this list. */
export function Pin({ league, list, team, onPress }: Props): ReactNode {
  const language = useLanguage();
  const words = rankingWords[language];
  const shown = listShowing(team, list);
  const standings = league.standings(shown.scopeCode, shown.division);
  const note =
    shown === list
      ? gapText(standings, team, language)
      : joined(
          shown.division === list.division ? words.otherRegion : words.otherDivision,
          isRanked(team)
            ? words.nationalRank(shown.division ? divisionName(shown.division, language) : undefined)
            : words.notRanked,
        );
  return (
    <RankingRow
      {...factsOf(standings, team, useToday())}
      isMine
      namesDivision={shown.division === null}
      pinNote={note}
      onPress={() => onPress(shown)}
    />
  );
}
