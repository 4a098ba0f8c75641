import type { ReactNode } from 'react';
import { View } from 'react-native';

import { isProvisional } from '@/domain/elo';
import type { League, Ranks } from '@/domain/league';
import { NATIONWIDE, placeName, provinceOf } from '@/domain/regions';
import { placeOf } from '@/domain/standings';
import { logoPath } from '@/domain/team';
import { useTable } from '@/lib/hooks/useRankings';
import { commonWords } from '@/lib/i18n/common';
import { rankingWords } from '@/lib/i18n/rankings';
import { joined, useLanguage } from '@/lib/i18n/words';
import type { Team, TeamBrief } from '@/types/teams';

import { gapText } from './rowFacts';
import { Trend } from './Trend';
import { Card } from '../ui/Card';
import { layout } from '../ui/layout';
import { Logo } from '../ui/Logo';
import { scopeName } from '../ui/ScopePicker';
import { Stats } from '../ui/Stats';
import { Text } from '../ui/Text';

type Figures = TeamBrief & Ranks & Pick<Team, 'districtCode' | 'wins' | 'matchesPlayed'>;

function figuresIn(league: League | undefined, id: string): Figures | undefined {
  const team = league?.team(id);
  return league && team && { ...team, ...league.ranksOf(id), logoUrl: logoPath(id, team.logoId) };
}

interface Props {
  teamId: string;
  /** The server's figures, for a device that has no table yet. */
  fallback?: Team;
  isMine?: boolean;
  onPress?: () => void;
}

/** A team's score and its three ranks, from the same table as the list, so the two always agree. */
export function RankCard({ teamId, fallback, ...card }: Props): ReactNode {
  const language = useLanguage();
  const words = rankingWords[language];
  const league = useTable()?.league;
  const team = figuresIn(league, teamId) ?? fallback;
  if (!team) return null;

  const entrant = league?.team(teamId);
  const national = league?.standings(NATIONWIDE);
  const ranks = [
    [NATIONWIDE, team.nationalRank],
    [provinceOf(team.districtCode), team.provinceRank],
    [team.districtCode, team.districtRank],
  ] as const;

  return (
    <Card testID="rank-card" {...card}>
      <View style={layout.looseRow}>
        <Logo team={team} size="card" />
        <View style={layout.grow}>
          <Text variant="cardTitle">{team.name}</Text>
          <Text variant="meta">{placeName(team.districtCode, language)}</Text>
          <Text variant="meta">
            {joined(
              commonWords[language].record(team.wins, team.matchesPlayed - team.wins),
              isProvisional(team.matchesPlayed) && words.provisional,
            )}
          </Text>
        </View>
        <Text variant="numeral" tone="accent" maxFontSizeMultiplier={1.2}>
          {team.score}
        </Text>
      </View>
      <Stats
        stats={ranks.map(([code, rank]) => ({
          label: scopeName(code, language),
          value: rank === null ? words.unranked : words.rank(rank),
        }))}
      />
      {card.isMine && national && entrant && (
        <View style={[layout.row, { justifyContent: 'center' }]}>
          <Trend {...placeOf(national, entrant)} />
          <Text variant="meta" style={layout.shrink}>
            {joined(scopeName(NATIONWIDE, language), gapText(national, entrant, language))}
          </Text>
        </View>
      )}
    </Card>
  );
}
