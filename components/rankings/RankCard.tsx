import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { divisionName } from '@/domain/division';
import { isDormant } from '@/domain/dormancy';
import type { League } from '@/domain/league';
import { NATIONWIDE, placeName } from '@/domain/regions';
import { placeOf, type Entrant } from '@/domain/standings';
import { useTable, useToday } from '@/lib/hooks/useRankings';
import { commonWords } from '@/lib/i18n/common';
import { rankingWords } from '@/lib/i18n/rankings';
import { joined, useLanguage } from '@/lib/i18n/words';
import type { Team } from '@/types/teams';

import { listName } from './listName';
import { cautionText, gapText } from './rowFacts';
import { rankText, standingInReply, standingInTable } from './teamStanding';
import { Trend } from './Trend';
import { Card } from '../ui/Card';
import { layout } from '../ui/layout';
import { Logo } from '../ui/Logo';
import { scopeName } from '../ui/ScopePicker';
import { Stats } from '../ui/Stats';
import { Text } from '../ui/Text';

interface Props {
  teamId: string;
  /** The server's figures, for a device that has no table yet. */
  fallback?: Team;
  isMine?: boolean;
  onPress?: () => void;
}

/** How far my team is from the next place up, nationwide in its division. */
function NextPlace({ league, team }: { league: League; team: Entrant }): ReactNode {
  const language = useLanguage();
  const standings = league.standings(NATIONWIDE, team.division);
  const list = listName({ scopeCode: NATIONWIDE, division: team.division }, language);
  return (
    <View style={[layout.row, styles.centred]}>
      <Trend {...placeOf(standings, team)} />
      <Text variant="meta" style={layout.shrink}>
        {joined(list, gapText(standings, team, language))}
      </Text>
    </View>
  );
}

/** A team's score and its ranks, from the same table as the list, so the two always agree. */
export function RankCard({ teamId, fallback, ...card }: Props): ReactNode {
  const language = useLanguage();
  const words = rankingWords[language];
  const league = useTable()?.league;
  const today = useToday();
  const entrant = league?.team(teamId);
  const team = league && entrant ? standingInTable(league, entrant) : fallback && standingInReply(fallback);
  if (!team) return null;

  const caution = cautionText({ team, isDormant: isDormant(team.lastPlayedDay, today) }, language);
  const { division, overall } = team;
  return (
    <Card testID="rank-card" {...card}>
      <View style={layout.looseRow}>
        <Logo team={team} size="card" />
        <View style={layout.grow}>
          <Text variant="cardTitle">{team.name}</Text>
          <Text variant="meta">{placeName(team.districtCode, language)}</Text>
          <Text variant="meta">
            {joined(commonWords[language].record(team.wins, team.matchesPlayed - team.wins), caution)}
          </Text>
        </View>
        <Text variant="numeral" tone="accent" maxFontSizeMultiplier={1.2}>
          {team.score}
        </Text>
      </View>
      {division && (
        <Text variant="label" tone="accent" style={layout.centredText}>
          {words.divisionRanks(divisionName(division, language))}
        </Text>
      )}
      <Stats
        stats={team.ranks.map((place) => ({
          label: scopeName(place.scopeCode, language),
          value: rankText(place, language),
        }))}
      />
      {card.isMine && league && entrant && <NextPlace league={league} team={entrant} />}
      {division && overall.rank !== null && (
        <Text variant="meta" style={layout.centredText}>
          {words.overall(rankText(overall, language))}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ centred: { justifyContent: 'center' } });
