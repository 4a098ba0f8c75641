import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import type { ReactNode } from 'react';

interface Props {
  name: keyof typeof glyphs;
  size: number;
  color: string;
}

/** Drawn with the build's own cut of the icon font, which `scripts/webFonts.ts` makes from the names in the source. */
export const IconGlyph = ({ name, size, color }: Props): ReactNode => (
  <div aria-hidden className="icon" style={{ width: size, height: size, fontSize: size, color }}>
    {String.fromCodePoint(glyphs[name])}
  </div>
);
