import type { CSSProperties, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { BoxProps, LineProps, ShapeProps } from './leanProps';
import { textStyle } from './Text';

/*
 * On the web, each View and Text sets up responders and sifts a hundred props, which is most of the cost
 * of drawing a ranking row. These take the same styles straight to a `div`. `public/index.html` has
 * their base classes.
 */

/** react-native-web's StyleSheet is also the function that turns styles into class names. */
const resolve = StyleSheet as typeof StyleSheet & ((styles: unknown[]) => [string, CSSProperties | null]);

function styled(baseClass: string, styles: unknown[]): { className: string; style?: CSSProperties } {
  const [classes, inline] = resolve(styles);
  return { className: `${baseClass} ${classes}`, style: inline ?? undefined };
}

export const Box = ({ style, ...props }: BoxProps): ReactNode => (
  <div {...props} {...styled('box', [style])} />
);

export const Line = ({ variant, tone, style, lines, children }: LineProps): ReactNode => (
  <div {...styled(lines ? `line lines-${lines}` : 'line', [textStyle({ variant, tone }), style])}>
    {children}
  </div>
);

export const Shape = ({ size, path, fill }: ShapeProps): ReactNode => (
  <svg width={size} height={size}>
    <path d={path} fill={fill} />
  </svg>
);
