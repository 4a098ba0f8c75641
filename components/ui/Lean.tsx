import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { MAX_ROW_TEXT_SCALE } from '@/lib/theme/tokens';

import type { BoxProps, LineProps, ShapeProps } from './leanProps';
import { Text } from './Text';

/* A view, a text and a shape with no events, for the inside of rows that are redrawn by the dozen. See the web twin. */

export const Box = (props: BoxProps): ReactNode => <View {...props} />;

export const Line = ({ lines, maxScale = MAX_ROW_TEXT_SCALE, ...props }: LineProps): ReactNode => (
  <Text {...props} numberOfLines={lines} maxFontSizeMultiplier={maxScale} />
);

export const Shape = ({ size, path, fill }: ShapeProps): ReactNode => (
  <Svg width={size} height={size}>
    <Path d={path} fill={fill} />
  </Svg>
);
