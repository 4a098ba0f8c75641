import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactNode } from 'react';

import { colors, type Tone } from '@/lib/theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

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
  return <Ionicons name={name} size={size} color={colors[tone]} aria-hidden />;
});
