import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { colors, CONTROL_HEIGHT, radius } from '@/lib/theme/tokens';

import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Below this width, at the usual text size, the words need the arrow's room. */
const MIN_WIDTH_FOR_ARROW = 360;

interface Props {
  label: string;
  /** The present choice. */
  text: string;
  onPress: () => void;
  testID?: string;
}

/** Opens a choice. It is as wide as its text, so that two of them and a search box fit one line. */
export function FilterButton({ label, text, ...touchable }: Props): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  return (
    <Touchable {...touchable} aria-label={`${label}: ${text}`} style={styles.button}>
      <Text variant="row" numberOfLines={1} style={layout.shrink}>
        {text}
      </Text>
      {width / fontScale >= MIN_WIDTH_FOR_ARROW && <Icon name="chevron-down" size={14} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: 64,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 10,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
});
