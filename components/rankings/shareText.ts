import { divisionName } from '@/domain/division';
import { koreaDay } from '@/domain/koreaTime';
import { listShowing, type League, type ListChoice } from '@/domain/league';
import type { Language } from '@/domain/problem';
import { placeName } from '@/domain/regions';
import { isRanked, placeOf, sharesRank, type Entrant } from '@/domain/standings';
import { listPath } from '@/lib/hooks/useListChoice';
import { commonWords } from '@/lib/i18n/common';
import { formatDay } from '@/lib/i18n/dates';
import { rankingWords } from '@/lib/i18n/rankings';
import { joined } from '@/lib/i18n/words';
import { SERVER_ORIGIN } from '@/lib/platform/server';

import { listName } from './listName';
import { rankText, standingInTable } from './teamStanding';
import { scopeName } from '../ui/ScopePicker';

/** About what a chat bubble shows without being opened. */
const SHARED_ROWS = 10;

/** The table that a text is written from. Its date goes in the text, since an offline copy can be old. */
export interface Source {
  league: League;
  checkedAt: number;
  language: Language;
}

const figuresOf = ({ score, wins, matchesPlayed }: Entrant, language: Language): string =>
  joined(rankingWords[language].points(score), commonWords[language].record(wins, matchesPlayed - wins));

const lines = (...parts: (string | false | null | undefined)[]): string => parts.filter(Boolean).join('\n');

/** The top of a list, with my team's row below it if that is further down or in another list. */
export function listText({ league, checkedAt, language }: Source, list: ListChoice, mine?: Entrant): string {
  const words = rankingWords[language];

  function rowOf(team: Entrant): string {
    const shown = listShowing(team, list);
    const standings = league.standings(shown.scopeCode, shown.division);
    const rank = rankText({ ...placeOf(standings, team), isShared: sharesRank(standings, team) }, language);
    const place = shown === list ? rank : `${listName(shown, language)} ${rank}`;
    return (
      joined(`${place} ${team.name}`, figuresOf(team, language)) + (team === mine ? ` ← ${words.myTeam}` : '')
    );
  }

  const top = league.standings(list.scopeCode, list.division).order.slice(0, SHARED_ROWS).filter(isRanked);
  return lines(
    `🏐 ${words.sharedTitle(listName(list, language), formatDay(koreaDay(checkedAt), language))}`,
    ...top.map(rowOf),
    mine && !top.includes(mine) && lines(top.length > 0 && '…', rowOf(mine)),
    SERVER_ORIGIN + listPath(list),
  );
}

export function teamText({ league, checkedAt, language }: Source, team: Entrant): string {
  const words = rankingWords[language];
  const { ranks, overall, division } = standingInTable(league, team);
  const places = ranks.map((place) => `${scopeName(place.scopeCode, language)} ${rankText(place, language)}`);
  return lines(
    `🏐 ${joined(team.name, placeName(team.districtCode, language))}`,
    `${figuresOf(team, language)} (${formatDay(koreaDay(checkedAt), language)})`,
    isRanked(team) && `${division ? `${divisionName(division, language)}: ` : ''}${joined(...places)}`,
    isRanked(team) && division && words.overall(rankText(overall, language)),
    `${SERVER_ORIGIN}/team/${team.id}`,
  );
}
