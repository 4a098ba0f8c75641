import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  isMine?: boolean;
  onPress?: () => void;
}

/** The ordinary row of a plain list. */
export function ListItem({ title, detail, icon, leading, trailing, ...card }: Props): ReactNode {
  return (
    <Card {...card} style={layout.looseRow}>
      {icon ? <Icon name={icon} tone="accent" /> : leading}
      <View style={layout.grow}>
        <Text variant="row">{title}</Text>
        {detail ? <Text variant="meta">{detail}</Text> : null}
      </View>
      {trailing ?? (card.onPress && <Icon name="chevron-forward" size={16} />)}
    </Card>
  );
}
