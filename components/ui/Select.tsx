import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { commonWords } from '@/lib/i18n/common';
import { useWords } from '@/lib/i18n/words';
import { colors, radius, space } from '@/lib/theme/tokens';

import { Button } from './Button';
import type { ChoiceProps } from './Chip';
import { controlStyle, Field, Opener } from './Field';
import { Sheet } from './Sheet';

/** The platform's own picker, in the app's look. */
export function Select<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const words = useWords(commonWords);
  const [isOpen, setIsOpen] = useState(false);
  const isWheel = Platform.OS === 'ios';
  const text = options.find((option) => option.value === value)?.label ?? words.choose;

  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={(picked) => onChange(picked)}
      style={!isWheel && controlStyle}
      dropdownIconColor={colors.secondary}
      itemStyle={styles.wheel}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );

  if (!isWheel) return <View style={styles.frame}>{picker}</View>;

  // On iOS the picker is a tall wheel, so it goes in a sheet.
  return (
    <>
      <Opener label={label} text={text} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          {picker}
          <Button label={words.done} onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

export function SelectField<Value extends string>({
  error,
  theirs,
  ...select
}: ChoiceProps<Value> & { error?: string; theirs?: Value }): ReactNode {
  const theirLabel = select.options.find(({ value }) => value === theirs)?.label;
  return (
    <Field label={select.label} error={error} theirs={theirLabel}>
      <Select {...select} />
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { paddingRight: space.gap, borderRadius: radius.card, backgroundColor: colors.card },
  wheel: { color: colors.text },
});
