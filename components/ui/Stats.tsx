import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/lib/theme/tokens';

import { layout } from './layout';
import { Text } from './Text';

export interface Stat {
  label: string;
  value: string;
  tone?: Tone;
}

/** Figures side by side, each over its label. */
export function Stats({ stats, isDense }: { stats: readonly Stat[]; isDense?: boolean }): ReactNode {
  return (
    <View style={layout.columns}>
      {stats.map(({ label, value, tone }, index) => (
        <View key={index} accessible style={isDense ? styles.byContent : layout.grow}>
          <Text variant={isDense ? 'row' : 'figure'} tone={tone} style={layout.centredText}>
            {value}
          </Text>
          <Text variant="meta" style={layout.centredText}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Labelled facts, one a line. Those with no value are left out. */
export function Facts({
  facts,
}: {
  facts: readonly (readonly [label: string, value: string | undefined])[];
}): ReactNode {
  return facts.map(([label, value]) =>
    value ? (
      <View key={label} accessible style={layout.columns}>
        <Text tone="secondary" style={styles.factLabel}>
          {label}
        </Text>
        <Text selectable style={layout.grow}>
          {value}
        </Text>
      </View>
    ) : null,
  );
}

const styles = StyleSheet.create({
  byContent: { flexGrow: 1, flexShrink: 1 },
  factLabel: { width: '32%' },
});
