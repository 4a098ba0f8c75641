import { useContext, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useAnnouncement } from '@/lib/announce';
import type { FieldState } from '@/lib/hooks/useForm';
import { commonWords } from '@/lib/i18n/common';
import { useWords } from '@/lib/i18n/words';
import { fonts } from '@/lib/theme/fonts';
import { colors, CONTROL_HEIGHT, radius, space } from '@/lib/theme/tokens';

import { PageErrorsContext } from './errorsInView';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function ErrorText({ children }: { children?: string }): ReactNode {
  const errors = useContext(PageErrorsContext);
  useAnnouncement(children);
  return children ? (
    <View ref={errors?.track} collapsable={false}>
      <Text role="alert" tone="down">
        {children}
      </Text>
    </View>
  ) : null;
}

/** What someone else has saved in a field that is being edited here. */
export function Theirs({ children }: { children?: string }): ReactNode {
  const words = useWords(commonWords);
  return children === undefined ? null : (
    <Text testID="theirs" tone="warning" selectable>
      {words.changedTo(children)}
    </Text>
  );
}

interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  theirs?: string;
  children: ReactNode;
}

/** A control with its label above, and its error or hint below. */
export function Field({ label, hint, error, theirs, children }: FieldProps): ReactNode {
  return (
    <View style={layout.stack}>
      <Text variant="row" tone="secondary">
        {label}
      </Text>
      {children}
      <Theirs>{theirs}</Theirs>
      {error ? <ErrorText>{error}</ErrorText> : hint && <Text variant="meta">{hint}</Text>}
    </View>
  );
}

export function Input({ style, ...props }: TextInputProps): ReactNode {
  return (
    <TextInput
      placeholderTextColor={colors.secondary}
      selectionColor={colors.accent}
      keyboardAppearance="dark"
      {...props}
      style={[controlStyle, props.multiline && styles.multiline, style]}
    />
  );
}

type TextFieldProps = FieldState<string> & Omit<FieldProps, 'children'> & Omit<TextInputProps, 'onChange'>;

/** It takes no `maxLength`, which would cut a Hangul syllable off while it is being composed. */
export function TextField({
  label,
  hint,
  error,
  theirs,
  onChange,
  ...input
}: Omit<TextFieldProps, 'maxLength'>): ReactNode {
  return (
    <Field label={label} hint={hint} error={error} theirs={theirs}>
      <Input {...input} aria-label={label} onChangeText={onChange} />
    </Field>
  );
}

interface OpenerProps {
  label: string;
  text: string;
  icon?: IconName;
  onPress: () => void;
  testID?: string;
}

/** Looks like a field, and opens a sheet to choose in. */
export function Opener({ label, text, icon = 'chevron-down', ...touchable }: OpenerProps): ReactNode {
  return (
    <Touchable {...touchable} aria-label={`${label}: ${text}`} style={[styles.box, layout.row]}>
      <Text numberOfLines={1} style={[styles.text, layout.grow]}>
        {text}
      </Text>
      <Icon name={icon} size={16} />
    </Touchable>
  );
}

interface CheckProps extends FieldState<boolean> {
  label: string;
}

export function Check({ label, value, onChange }: CheckProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.box, layout.looseRow]}
    >
      <Icon name={value ? 'checkbox' : 'square-outline'} size={22} tone={value ? 'accent' : 'secondary'} />
      <Text style={[styles.text, layout.grow]}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: space.loose,
    borderRadius: radius.card,
    borderWidth: 0,
    backgroundColor: colors.card,
  },
  // Browsers on iOS zoom in on a field whose text is under 16.
  text: { ...fonts.regular, fontSize: 16, color: colors.text },
  multiline: { minHeight: 104, paddingVertical: space.loose, textAlignVertical: 'top' },
});

export const controlStyle = [styles.box, styles.text];
