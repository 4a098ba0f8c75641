import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { STARTING_SCORE } from '@/domain/elo';
import { signed } from '@/domain/numbers';
import { resources } from '@/lib/api/resources';
import { useTable } from '@/lib/hooks/useRankings';
import { useRead } from '@/lib/hooks/useRead';
import { rankingWords } from '@/lib/i18n/rankings';
import { useWords } from '@/lib/i18n/words';

import { HowItWorks } from './HowItWorks';
import { LedgerRow } from './LedgerRow';
import { Frame, useContentStyle, usePullToRefresh } from '../shell/Screen';
import { layout } from '../ui/layout';
import { Loaded } from '../ui/Loaded';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

export function ScoreHistory({ teamId }: { teamId: string }): ReactNode {
  const words = useWords(rankingWords);
  const read = useRead(resources.history(teamId));
  const name = useTable()?.league.team(teamId)?.name;
  const entries = read.data?.items ?? [];
  const total = entries.reduce((sum, entry) => sum + entry.change, 0);

  const summary = (): ReactNode =>
    entries.length === 0 ? (
      <Notice icon="time-outline" title={words.noHistory} hint={words.startedAt(STARTING_SCORE)} />
    ) : (
      <View style={layout.row}>
        <View style={layout.grow}>
          <Text variant="cardTitle">{name}</Text>
          <Text tone="secondary">
            {words.historySum(STARTING_SCORE, signed(total), STARTING_SCORE + total, entries.length)}
          </Text>
        </View>
        <HowItWorks />
      </View>
    );

  return (
    <Frame title={words.history}>
      <FlatList
        data={entries}
        keyExtractor={(entry) => String(entry.matchesPlayed)}
        renderItem={({ item }) => <LedgerRow entry={item} isExplained />}
        ListHeaderComponent={<Loaded read={read}>{summary}</Loaded>}
        refreshControl={usePullToRefresh()}
        contentContainerStyle={useContentStyle()}
      />
    </Frame>
  );
}
