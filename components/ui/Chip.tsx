import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space, TOUCH_TARGET, type Tone } from '@/lib/theme/tokens';

import { highlight } from './Card';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Left out for a chip that opens something, and so is neither on nor off. */
  isSelected?: boolean;
  icon?: IconName;
  accessibleName?: string;
}

/** A low pill inside a full-height target. */
export function Chip({ label, onPress, isSelected, icon, accessibleName }: ChipProps): ReactNode {
  const shownIcon = isSelected ? 'checkmark' : icon;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibleName}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && highlight, isSelected === undefined && styles.action]}>
        {shownIcon && <Icon name={shownIcon} size={14} tone={isSelected ? 'accent' : 'secondary'} />}
        <Text variant="row" tone={isSelected ? 'accent' : 'text'} numberOfLines={1} style={layout.shrink}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

/** Options in the order of `values`, labelled from a screen's words. */
export const optionsOf = <Value extends string>(
  values: readonly Value[],
  labels: Record<Value, string>,
): Option<Value>[] => values.map((value) => ({ value, label: labels[value] }));

export interface ChoiceProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One of a few, all in view. */
export function Chips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={layout.wrap}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

/** A status, in words and a colour. */
export function Pill({ label, tone = 'secondary' }: { label: string; tone?: Tone }): ReactNode {
  return (
    <View style={[styles.pill, { borderColor: colors[tone] }]}>
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tight,
    minHeight: 34,
    paddingHorizontal: space.loose,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  action: { borderColor: colors.outline },
  pill: { paddingHorizontal: space.gap, paddingVertical: 2, borderRadius: radius.pill, borderWidth: 1 },
});
