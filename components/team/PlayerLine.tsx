import type { ReactNode } from 'react';
import { View } from 'react-native';

import { commonWords } from '@/lib/i18n/common';
import { teamWords } from '@/lib/i18n/teams';
import { joined, useWords } from '@/lib/i18n/words';
import type { Player } from '@/types/teams';

import { Card } from '../ui/Card';
import { Pill } from '../ui/Chip';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

/** A line of the roster, over whatever a manager can do about it. */
export function PlayerLine({ player, children }: { player: Player; children?: ReactNode }): ReactNode {
  const common = useWords(commonWords);
  const words = useWords(teamWords);
  return (
    <Card testID="player">
      <View style={layout.row}>
        <View style={layout.grow}>
          <Text variant="row">{player.nickname ?? common.noName}</Text>
          <Text variant="meta">{joined(common.positions[player.position], player.vbti)}</Text>
        </View>
        {player.role === 'manager' && <Pill label={words.manager} tone="accent" />}
      </View>
      {children && <View style={layout.wrap}>{children}</View>}
    </Card>
  );
}
