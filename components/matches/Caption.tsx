import type { ReactNode } from 'react';

import type { Tone } from '@/lib/theme/tokens';

import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

/** A line under a button: what it does, or why it cannot be used. */
export function Caption({ children, tone }: { children: string; tone?: Tone }): ReactNode {
  return (
    <Text variant="meta" tone={tone} style={layout.centredText}>
      {children}
    </Text>
  );
}
