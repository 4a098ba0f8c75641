import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, CONTROL_HEIGHT, radius, space } from '@/lib/theme/tokens';

import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  /** The present choice. */
  text: string;
  onPress: () => void;
  testID?: string;
}

/** Opens a choice. It is as wide as its text, so that two of them and a search box fit one line. */
export function FilterButton({ label, text, ...touchable }: Props): ReactNode {
  return (
    <Touchable {...touchable} aria-label={`${label}: ${text}`} style={styles.button}>
      <Text variant="row" numberOfLines={1} style={layout.shrink}>
        {text}
      </Text>
      <Icon name="chevron-down" size={14} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 2,
    minWidth: 76,
    minHeight: CONTROL_HEIGHT,
    paddingLeft: space.loose,
    paddingRight: space.gap,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
});
