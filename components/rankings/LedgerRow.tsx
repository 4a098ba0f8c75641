import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { decimalsThatAddUp } from '@/domain/elo';
import { hasPoints } from '@/domain/matchScore';
import { percent, signed } from '@/domain/numbers';
import { formatDate } from '@/lib/i18n/dates';
import { recordWords } from '@/lib/i18n/record';
import { joined, useLanguage } from '@/lib/i18n/words';
import type { LedgerEntry } from '@/types/history';

import { scoreText } from '../record/matchText';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Chip';
import { layout } from '../ui/layout';
import { Text, toneOfChange } from '../ui/Text';

/** One confirmed match from a team's side; when `isExplained`, with every term of the change. */
export function LedgerRow({ entry, isExplained }: { entry: LedgerEntry; isExplained?: boolean }): ReactNode {
  const language = useLanguage();
  const words = recordWords[language];
  const { host: setsWon, guest: setsLost } = entry.tally;
  const decimals = decimalsThatAddUp(entry);
  const isWin = setsWon > setsLost;
  const terms = [
    [words.scoresBefore, `${entry.scoreBefore} : ${entry.opponentScoreBefore}`],
    [words.expected, percent(entry.expected)],
    ['K', String(entry.k)],
    [words.resultPoints, signed(entry.resultPoints, decimals)],
    [words.setBonus, signed(entry.setBonus, decimals)],
  ];

  return (
    <Card testID="ledger-row" onPress={() => router.push(`/match/${entry.offerId ?? entry.matchId}`)}>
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
              isExplained && hasPoints(entry) && scoreText(entry),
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
