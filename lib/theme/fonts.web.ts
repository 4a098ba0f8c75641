import type { TextStyle } from 'react-native';

const fontFamily = 'Pretendard, system-ui, sans-serif';

/** `scripts/webFonts.ts` declares the faces, and the browser swaps them in as they arrive. */
export const fonts: Record<'regular' | 'semiBold' | 'bold', TextStyle> = {
  regular: { fontFamily, fontWeight: '400' },
  semiBold: { fontFamily, fontWeight: '600' },
  bold: { fontFamily, fontWeight: '700' },
};

export const italic: TextStyle = { fontStyle: 'italic' };

export const useFontsSettled = (): boolean => true;
