import type { ReactNode } from 'react';
import { Linking, Text as NativeText, StyleSheet, View } from 'react-native';

import { parseRichText, type Span } from '@/domain/richText';
import { fonts } from '@/lib/theme/fonts';
import { colors } from '@/lib/theme/tokens';

import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

function spanText({ text, isBold, url }: Span, index: number): ReactNode {
  return (
    <NativeText
      key={index}
      role={url ? 'link' : undefined}
      onPress={url ? () => void Linking.openURL(url) : undefined}
      style={[isBold && fonts.bold, url ? styles.link : undefined]}
    >
      {text}
    </NativeText>
  );
}

/** Drawn as native text, never as HTML. */
export function RichText({ text }: { text: string }): ReactNode {
  return parseRichText(text).map(({ kind, marker, spans }, index) => (
    <View key={index} style={layout.columns}>
      {marker && <Text tone="secondary">{marker}</Text>}
      <Text variant={kind === 'heading' ? 'cardTitle' : 'body'} style={layout.grow}>
        {spans.map(spanText)}
      </Text>
    </View>
  ));
}

const styles = StyleSheet.create({ link: { color: colors.accent, textDecorationLine: 'underline' } });
