import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/lib/theme/tokens';

import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

export interface NoticeProps {
  icon: IconName;
  title: string;
  hint?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** The card for an empty list or a failed read. */
export function Notice({ icon, title, hint, children }: NoticeProps): ReactNode {
  return (
    <View style={styles.notice}>
      <Icon name={icon} size={32} tone="accent" />
      <Text variant="cardTitle" style={layout.centredText}>
        {title}
      </Text>
      {hint ? (
        <Text tone="secondary" style={layout.centredText}>
          {hint}
        </Text>
      ) : null}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    gap: space.gap,
    padding: space.form,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  actions: { alignSelf: 'stretch', gap: space.gap, marginTop: space.gap },
});
