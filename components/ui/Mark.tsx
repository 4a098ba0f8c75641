import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors } from '@/lib/theme/tokens';

/** A V whose rising arm sets a ball. */
export function Mark({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 32 32" aria-hidden>
      <Path d="M3 11h6l5 11.5L11 29z" fill={colors.accentFill} />
      <Path d="M11 29 19 11h6l-8 18z" fill={colors.accent} />
      <Circle cx={25.5} cy={5.5} r={3.5} fill={colors.accent} />
    </Svg>
  );
}
