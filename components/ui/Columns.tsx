import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from './layout';

/** Its children side by side, in equal widths. */
export function Columns({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={layout.columns}>
      {Children.map(children, (child) => child && <View style={layout.grow}>{child}</View>)}
    </View>
  );
}
