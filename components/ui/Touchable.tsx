import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { shielded } from './TapShield';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** For a control that stays put and is meant to be tapped again and again. Any other ignores a double tap. */
  isRepeatable?: boolean;
}

/** Anything that can be tapped and is not a `Button`. It dims under the thumb. */
export function Touchable({ style, onPress, isRepeatable, ...props }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      onPress={onPress && !isRepeatable ? shielded(onPress) : onPress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
