import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Place } from '@/domain/standings';
import { rankingWords } from '@/lib/i18n/rankings';
import { useWords } from '@/lib/i18n/words';
import { colors } from '@/lib/theme/tokens';

import { Box, Line, Shape } from '../ui/Lean';
import { toneOfChange } from '../ui/Text';

const UP = <Shape size={8} path="M4 1l4 6H0z" fill={colors.up} />;
const DOWN = <Shape size={8} path="M4 7L0 1h8z" fill={colors.down} />;
const LEVEL = <Shape size={8} path="M0 3.25h8v1.5H0z" fill={colors.secondary} />;

export function Trend({ rank, trend }: Place): ReactNode {
  const words = useWords(rankingWords);
  if (rank === null) return null;
  return (
    <Box style={styles.trend}>
      {trend === null ? null : trend > 0 ? UP : trend < 0 ? DOWN : LEVEL}
      <Line variant="label" tone={trend === null ? 'accent' : toneOfChange(trend)} maxScale={1.2}>
        {trend === null ? words.isNew : Math.abs(trend) || ''}
      </Line>
    </Box>
  );
}

const styles = StyleSheet.create({
  trend: { flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: 14 },
});
