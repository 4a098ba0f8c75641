import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type StyleProp, type TextProps, type TextStyle } from 'react-native';

import { fonts, italic } from '@/lib/theme/fonts';
import { colors, TONES, type Tone } from '@/lib/theme/tokens';

const tabular: TextStyle = { fontVariant: ['tabular-nums'] };

const variants = StyleSheet.create({
  numeral: { ...fonts.bold, ...tabular, ...italic, fontSize: 28, lineHeight: 34 },
  title: { ...fonts.bold, fontSize: 24, lineHeight: 32 },
  cardTitle: { ...fonts.semiBold, fontSize: 17, lineHeight: 23 },
  figure: { ...fonts.bold, ...tabular, fontSize: 16, lineHeight: 21 },
  heading: { ...fonts.bold, fontSize: 14, lineHeight: 20 },
  row: { ...fonts.semiBold, fontSize: 14, lineHeight: 19 },
  body: { ...fonts.regular, fontSize: 14, lineHeight: 21 },
  meta: { ...fonts.regular, fontSize: 12, lineHeight: 16 },
  small: { ...fonts.regular, fontSize: 11, lineHeight: 14 },
  label: { ...fonts.bold, ...tabular, fontSize: 11, lineHeight: 14 },
});

const tones = StyleSheet.create(Object.fromEntries(TONES.map((tone) => [tone, { color: colors[tone] }])));

export interface TextLook {
  variant?: keyof typeof variants;
  tone?: Tone;
}

export function textStyle({ variant = 'body', tone }: TextLook): StyleProp<TextStyle> {
  const usualTone = variant === 'meta' || variant === 'small' ? 'secondary' : 'text';
  return [variants[variant], tones[tone ?? usualTone]];
}

export function Text({ variant, tone, style, ...props }: TextLook & TextProps): ReactNode {
  return <NativeText {...props} style={[textStyle({ variant, tone }), style]} />;
}

/** The tone of a gain, a loss or neither. */
export const toneOfChange = (change: number): Tone => (change > 0 ? 'up' : change < 0 ? 'down' : 'secondary');
