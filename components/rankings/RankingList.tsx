import { router } from 'expo-router';
import { useCallback, useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { isRanked, type Entrant, type Standings } from '@/domain/standings';
import { resources } from '@/lib/api/resources';
import { useAccount } from '@/lib/hooks/useAccount';
import { useMyTeams } from '@/lib/hooks/useMe';
import { useToday } from '@/lib/hooks/useRankings';
import { rankingWords } from '@/lib/i18n/rankings';
import { useWords } from '@/lib/i18n/words';
import { colors, MAX_ROW_TEXT_SCALE, space } from '@/lib/theme/tokens';

import { RankingRow } from './RankingRow';
import { factsOf } from './rowFacts';
import { usePullToRefresh } from '../shell/Screen';
import type { RowRange } from '../ui/listWindow';
import { LongList } from '../ui/LongList';
import { Heading } from '../ui/Section';
import { Text } from '../ui/Text';

/** A row and the gap under it, at the usual text size. */
const ROW_HEIGHT = 68;
const UNRANKED_HEADING = 'unranked';

type Item = Entrant | typeof UNRANKED_HEADING;

const idOf = (item: Item): string => (item === UNRANKED_HEADING ? item : item.id);
const openTeam = (id: string): void => router.push(`/team/${id}`);

function withHeading(teams: readonly Entrant[]): readonly Item[] {
  const firstUnranked = teams.findIndex((team) => !isRanked(team));
  if (firstUnranked < 0) return teams;
  const items: Item[] = teams.slice();
  items.splice(firstUnranked, 0, UNRANKED_HEADING);
  return items;
}

interface Props {
  standings: Standings;
  /** The teams to list: all of `standings`, or those that a search found. */
  teams: readonly Entrant[];
  /** Whether every team here plays in the same division, which the rows then leave unsaid. */
  isOneDivision?: boolean;
  /** The list starts over when this changes. */
  viewKey: string;
  /** Shown at the bottom while its team's row is out of view. */
  pin?: { team: Entrant; row: ReactNode; startsAtTeam: boolean };
  whenEmpty: ReactNode;
}

export function RankingList({ standings, teams, isOneDivision, viewKey, pin, whenEmpty }: Props): ReactNode {
  const words = useWords(rankingWords);
  const { reads } = useAccount();
  const { active } = useMyTeams();
  const today = useToday();
  const rowHeight = Math.round(
    ROW_HEIGHT * Math.min(Math.max(1, useWindowDimensions().fontScale), MAX_ROW_TEXT_SCALE),
  );
  const items = useMemo(() => withHeading(teams), [teams]);
  const pinnedIndex = pin ? items.indexOf(pin.team) : -1;
  const prefetch = useCallback((id: string) => reads.prefetch(resources.team(id)), [reads]);

  const renderRow = (item: Item): ReactNode =>
    item === UNRANKED_HEADING ? (
      <View style={styles.heading}>
        <Heading>{words.unranked}</Heading>
        <Text variant="meta" numberOfLines={1}>
          {words.unrankedHint}
        </Text>
      </View>
    ) : (
      <RankingRow
        {...factsOf(standings, item, today)}
        namesDivision={!isOneDivision}
        isMine={active.some(({ teamId }) => teamId === item.id)}
        onPress={openTeam}
        onPressIn={prefetch}
      />
    );

  const pinHeight = rowHeight + space.gap;
  const renderPin = ({ first, last }: RowRange): ReactNode =>
    pin &&
    (pinnedIndex < first || pinnedIndex > last) && (
      <View style={[styles.pin, { height: pinHeight }]}>{pin.row}</View>
    );

  return (
    <LongList
      items={items}
      idOf={idOf}
      rowHeight={rowHeight}
      renderRow={renderRow}
      start={{ key: viewKey, index: pin?.startsAtTeam ? pinnedIndex : undefined }}
      whenEmpty={whenEmpty}
      overlay={renderPin}
      overlayHeight={pin ? pinHeight : 0}
      refreshControl={usePullToRefresh()}
    />
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1, justifyContent: 'flex-end' },
  pin: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: space.gutter,
    paddingVertical: space.gap,
    backgroundColor: colors.page,
    boxShadow: `0 -4px 12px ${colors.backdrop}`,
  },
});
