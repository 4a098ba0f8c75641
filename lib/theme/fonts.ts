import { useFonts } from 'expo-font';
import type { TextStyle } from 'react-native';

/** Phones take a family for each weight. */
export const fonts: Record<'regular' | 'semiBold' | 'bold', TextStyle> = {
  regular: { fontFamily: 'Pretendard-Regular' },
  semiBold: { fontFamily: 'Pretendard-SemiBold' },
  bold: { fontFamily: 'Pretendard-Bold' },
};

/** Pretendard has no italic. A browser slants the upright face, but Android would switch to the system's font. */
export const italic: TextStyle = {};

export function useFontsSettled(): boolean {
  const [areLoaded, error] = useFonts({
    'Pretendard-Regular': require('@/assets/fonts/Pretendard-Regular.otf'),
    'Pretendard-SemiBold': require('@/assets/fonts/Pretendard-SemiBold.otf'),
    'Pretendard-Bold': require('@/assets/fonts/Pretendard-Bold.otf'),
  });
  return areLoaded || error !== null;
}
