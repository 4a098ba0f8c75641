import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';

import { fonts } from '@/lib/theme/fonts';
import { colors, CONTROL_HEIGHT, radius, space, TOUCH_TARGET } from '@/lib/theme/tokens';

import { Icon, type IconName } from './Icon';
import { shielded } from './TapShield';
import { Touchable } from './Touchable';

const LOOKS = {
  filled: { mode: 'contained', buttonColor: colors.accentFill, textColor: colors.onFill },
  outline: { mode: 'outlined', textColor: colors.text },
  destructive: { mode: 'contained', buttonColor: colors.destructive, textColor: colors.onFill },
  text: { mode: 'text', textColor: colors.accent },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  look = 'filled',
  isBusy,
  isDisabled,
  style,
  testID,
}: ButtonProps): ReactNode {
  return (
    <PaperButton
      {...LOOKS[look]}
      onPress={shielded(onPress)}
      disabled={isDisabled || isBusy}
      testID={testID}
      style={[styles.button, style]}
      contentStyle={styles.content}
      labelStyle={styles.label}
    >
      {isBusy ? `${label}…` : label}
    </PaperButton>
  );
}

/** A screen's one "create" action, above its content. */
export const FloatingButton = (props: ButtonProps): ReactNode => (
  <Button {...props} style={styles.floating} />
);

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isRepeatable?: boolean;
  children?: ReactNode;
}

export function IconButton({ icon, label, children, ...touchable }: IconButtonProps): ReactNode {
  return (
    <Touchable {...touchable} aria-label={label} style={styles.icon}>
      <Icon name={icon} size={22} tone="text" />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.button },
  content: { minHeight: CONTROL_HEIGHT },
  label: {
    fontWeight: 'normal',
    ...fonts.bold,
    fontSize: 16,
    lineHeight: 22,
    letterSpacing: 0,
    marginHorizontal: space.loose,
  },
  floating: { position: 'absolute', right: space.gutter, bottom: space.gutter, paddingHorizontal: space.gap },
  icon: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
