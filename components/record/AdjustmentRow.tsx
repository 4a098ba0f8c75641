import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { signed } from '@/domain/numbers';
import { formatDate } from '@/lib/i18n/dates';
import { recordWords } from '@/lib/i18n/record';
import { joined, useLanguage } from '@/lib/i18n/words';
import { colors } from '@/lib/theme/tokens';
import type { Adjustment } from '@/types/history';

import { Card } from '../ui/Card';
import { layout } from '../ui/layout';
import { Text, toneOfChange } from '../ui/Text';

/** Says how far a change to earlier matches moved a team, and why. Outlined, since it is no term of the sum. */
export function AdjustmentRow({ adjustment }: { adjustment: Adjustment }): ReactNode {
  const language = useLanguage();
  const words = recordWords[language];
  const { cause, match, reason, change, at } = adjustment;
  const title =
    match && (cause === 'correct' || cause === 'void')
      ? words.oneMatch[cause](match.hostName, match.guestName, formatDate(match.playedAt, language))
      : words.causes[cause];
  return (
    <Card
      testID="adjustment-row"
      onPress={match ? () => router.push(`/match/${match.id}`) : undefined}
      style={[layout.looseRow, styles.outlined]}
    >
      <View style={[layout.grow, layout.tight]}>
        <Text variant="row">{title}</Text>
        {reason ? <Text tone="secondary">{reason}</Text> : null}
        <Text variant="meta">{joined(formatDate(at, language), words.alreadyIncluded)}</Text>
      </View>
      <Text variant="figure" tone={toneOfChange(change)}>
        {signed(change)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ outlined: { backgroundColor: colors.page, borderColor: colors.border } });
