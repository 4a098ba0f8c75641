import type { ReactNode } from 'react';

import type { League } from '@/domain/league';
import { isWithin, NATIONWIDE } from '@/domain/regions';
import { isRanked, type Entrant } from '@/domain/standings';
import { rankingWords } from '@/lib/i18n/rankings';
import { useLanguage } from '@/lib/i18n/words';

import { RankingRow } from './RankingRow';
import { factsOf, gapText } from './rowFacts';

interface Props {
  league: League;
  scopeCode: string;
  team: Entrant;
  /** Called with the scope whose rank the pin shows. */
  onPress: (scopeCode: string) => void;
}

/** My team's row for the bottom of the list: its place here, or nationwide if its home is elsewhere. */
export function Pin({ league, scopeCode, team, onPress }: Props): ReactNode {
  const language = useLanguage();
  const words = rankingWords[language];
  const isHere = isWithin(team.districtCode, scopeCode);
  const shownScope = isHere ? scopeCode : NATIONWIDE;
  const standings = league.standings(shownScope);
  const note = isHere
    ? gapText(standings, team, language)
    : isRanked(team)
      ? words.outside
      : words.outsideUnranked;
  return (
    <RankingRow {...factsOf(standings, team)} isMine pinNote={note} onPress={() => onPress(shownScope)} />
  );
}
