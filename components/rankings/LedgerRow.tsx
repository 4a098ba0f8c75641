import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { percent, signed } from '@/domain/numbers';
import { countSets, setsToText } from '@/domain/sets';
import { formatDate } from '@/lib/i18n/dates';
import { rankingWords } from '@/lib/i18n/rankings';
import { joined, useLanguage } from '@/lib/i18n/words';
import type { LedgerEntry } from '@/types/rankings';

import { Card } from '../ui/Card';
import { Pill } from '../ui/Chip';
import { layout } from '../ui/layout';
import { Text, toneOfChange } from '../ui/Text';

/** One confirmed match from a team's side; when `isExplained`, with every term of the change. */
export function LedgerRow({ entry, isExplained }: { entry: LedgerEntry; isExplained?: boolean }): ReactNode {
  const language = useLanguage();
  const words = rankingWords[language];
  const { setsWon, setsLost } = countSets(entry.sets);
  const isWin = setsWon > setsLost;
  const terms = [
    [words.scoresBefore, `${entry.scoreBefore} : ${entry.opponentScoreBefore}`],
    [words.expected, percent(entry.expected)],
    ['K', String(entry.k)],
    [words.resultPoints, signed(entry.resultPoints, 1)],
    [words.setBonus, signed(entry.setBonus, 1)],
  ];

  return (
    <Card
      testID="ledger-row"
      onPress={entry.opponentDeleted ? undefined : () => router.push(`/team/${entry.opponentId}`)}
    >
      <View style={layout.row}>
        <Pill
          label={`${isWin ? words.won : words.lost} ${setsWon}–${setsLost}`}
          tone={isWin ? 'accent' : 'secondary'}
        />
        <View style={layout.grow}>
          <Text variant="row">
            {entry.opponentDeleted ? words.deletedTeam(entry.opponentName) : entry.opponentName}
          </Text>
          <Text variant="meta">
            {joined(
              formatDate(entry.playedAt, language),
              isExplained && setsToText(entry.sets).replace(/-/g, '\u2011'),
            )}
          </Text>
        </View>
        <View style={layout.end}>
          <Text variant="figure" tone={toneOfChange(entry.change)}>
            {signed(entry.change)}
          </Text>
          {isExplained && <Text variant="meta">→ {entry.score}</Text>}
        </View>
      </View>
      {isExplained && (
        <View style={[layout.wrap, layout.spread]}>
          {terms.map(([label, value]) => (
            <View key={label}>
              <Text variant="small">{label}</Text>
              <Text variant="meta" tone="text">
                {value}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
