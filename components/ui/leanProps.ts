import type { ReactNode } from 'react';
import type { StyleProp, TextStyle, ViewStyle } from 'react-native';

import type { TextLook } from './Text';

export interface BoxProps {
  style?: StyleProp<ViewStyle>;
  'aria-hidden'?: boolean;
  children?: ReactNode;
}

/** One filled path in a square. */
export interface ShapeProps {
  size: number;
  path: string;
  fill: string;
}

export interface LineProps extends TextLook {
  style?: StyleProp<TextStyle>;
  /** Cut short after so many. Clipping slows a browser's painting, so figures go without. */
  lines?: 1 | 2;
  /** How far it grows with a phone's text size. */
  maxScale?: number;
  children: ReactNode;
}
