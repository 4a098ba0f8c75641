import { memo, type ReactNode } from 'react';

import { colors, type Tone } from '@/lib/theme/tokens';

import { IconGlyph } from './IconGlyph';

export type IconName = keyof typeof IconGlyph.glyphMap;

/** Decoration only: the control or the text beside it carries the meaning. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  tone = 'secondary',
}: {
  name: IconName;
  size?: number;
  tone?: Tone;
}): ReactNode {
  return <IconGlyph name={name} size={size} color={colors[tone]} aria-hidden />;
});
