import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Place } from '@/domain/standings';
import { rankingWords } from '@/lib/i18n/rankings';
import { useWords } from '@/lib/i18n/words';
import { colors } from '@/lib/theme/tokens';

import { Text, toneOfChange } from '../ui/Text';

const shape = (path: string, fill: string): ReactNode => (
  <Svg width={8} height={8} viewBox="0 0 8 8">
    <Path d={path} fill={fill} />
  </Svg>
);

/** Made once: React skips an element that it has already drawn. */
const UP = shape('M4 1l4 6H0z', colors.up);
const DOWN = shape('M4 7L0 1h8z', colors.down);
const LEVEL = shape('M0 3.25h8v1.5H0z', colors.secondary);

export function Trend({ rank, trend }: Place): ReactNode {
  const words = useWords(rankingWords);
  if (rank === null) return null;
  return (
    <View style={styles.trend}>
      {trend === null ? null : trend > 0 ? UP : trend < 0 ? DOWN : LEVEL}
      <Text
        variant="label"
        tone={trend === null ? 'accent' : toneOfChange(trend)}
        maxFontSizeMultiplier={1.2}
      >
        {trend === null ? words.isNew : Math.abs(trend) || ''}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  trend: { flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: 14 },
});
