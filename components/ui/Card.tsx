import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, CONTROL_HEIGHT, radius, space } from '@/lib/theme/tokens';

import { Touchable } from './Touchable';

interface Props {
  children: ReactNode;
  onPress?: () => void;
  onPressIn?: () => void;
  isMine?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ onPress, onPressIn, isMine, style, ...props }: Props): ReactNode {
  const look = [styles.card, isMine && highlight, style];
  return onPress ? (
    <Touchable {...props} onPress={onPress} onPressIn={onPressIn} style={look} />
  ) : (
    <View {...props} style={look} />
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.card,
    borderWidth: 1,
    borderRadius: radius.card,
    padding: space.loose,
    gap: space.gap,
    minHeight: CONTROL_HEIGHT,
  },
  highlight: { backgroundColor: colors.tint, borderColor: colors.outline },
});

/** How "selected" and "mine" look. */
export const { highlight } = styles;
