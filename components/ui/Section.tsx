import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '@/lib/i18n/words';
import { italic } from '@/lib/theme/fonts';
import { space } from '@/lib/theme/tokens';

import { Text } from './Text';

/** Latin headings are italic capitals. Hangul has neither, and relies on weight. */
export function Heading({ children }: { children: string }): ReactNode {
  return (
    <Text variant="heading" role="heading" aria-level={2} style={useLanguage() === 'en' && styles.latin}>
      {children}
    </Text>
  );
}

interface Props {
  title: string;
  /** Shown in place of the children when they are an empty list. */
  whenEmpty?: string;
  children: ReactNode;
}

export function Section({ title, whenEmpty, children }: Props): ReactNode {
  const isEmpty = Array.isArray(children) && children.length === 0;
  if (isEmpty && !whenEmpty) return null;
  return (
    <View style={styles.section}>
      <Heading>{title}</Heading>
      {isEmpty ? <Text tone="secondary">{whenEmpty}</Text> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.gap, marginTop: space.gap },
  latin: { ...italic, textTransform: 'uppercase', letterSpacing: 0.3 },
});
