import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { STARTING_SCORE } from '@/domain/elo';
import { signed } from '@/domain/numbers';
import { resources } from '@/lib/api/resources';
import { useTable } from '@/lib/hooks/useRankings';
import { usePagedRead } from '@/lib/hooks/useRead';
import { commonWords } from '@/lib/i18n/common';
import { recordWords } from '@/lib/i18n/record';
import { useWords } from '@/lib/i18n/words';
import type { Adjustment, History, LedgerEntry } from '@/types/history';

import { HowItWorks } from './HowItWorks';
import { LedgerRow } from './LedgerRow';
import { AdjustmentRow } from '../record/AdjustmentRow';
import { Frame, useContentStyle, usePullToRefresh } from '../shell/Screen';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { Loaded } from '../ui/Loaded';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

type Line = LedgerEntry | Adjustment;

const isMatch = (line: Line): line is LedgerEntry => 'matchId' in line;

/** Matches and adjustments together, newest first. An adjustment older than the page waits for the next one. */
function linesOf({ items, more, adjustments }: History): Line[] {
  const waiting = [...adjustments];
  const lines: Line[] = [];
  for (const entry of items) {
    while (waiting[0] && waiting[0].at >= entry.confirmedAt) lines.push(...waiting.splice(0, 1));
    lines.push(entry);
  }
  return more ? lines : [...lines, ...waiting];
}

export function ScoreHistory({ teamId }: { teamId: string }): ReactNode {
  const words = useWords(recordWords);
  const common = useWords(commonWords);
  const { showMore, ...read } = usePagedRead((limit) => resources.history(teamId, limit));
  const name = useTable()?.league.team(teamId)?.name;

  const summary = ({ items: [latest] }: History): ReactNode =>
    latest ? (
      <View style={layout.row}>
        <View style={layout.grow}>
          <Text variant="cardTitle">{name}</Text>
          <Text tone="secondary">
            {words.historySum(
              STARTING_SCORE,
              signed(latest.score - STARTING_SCORE),
              latest.score,
              latest.matchesPlayed,
            )}
          </Text>
        </View>
        <HowItWorks />
      </View>
    ) : (
      <Notice icon="time-outline" title={words.noHistory} hint={words.startedAt(STARTING_SCORE)} />
    );

  return (
    <Frame title={words.history}>
      <FlatList
        data={read.data ? linesOf(read.data) : []}
        keyExtractor={(line) => (isMatch(line) ? line.matchId : String(line.number))}
        renderItem={({ item }) =>
          isMatch(item) ? <LedgerRow entry={item} isExplained /> : <AdjustmentRow adjustment={item} />
        }
        ListHeaderComponent={<Loaded read={read}>{summary}</Loaded>}
        ListFooterComponent={showMore && <Button look="text" label={common.showMore} onPress={showMore} />}
        refreshControl={usePullToRefresh()}
        contentContainerStyle={useContentStyle()}
      />
    </Frame>
  );
}
