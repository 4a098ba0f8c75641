import { DarkTheme } from 'expo-router';
import type { MD3Theme } from 'react-native-paper';
import { MD3DarkTheme } from 'react-native-paper/lib/module/styles/themes/v3/DarkTheme';

import { colors } from './tokens';

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accent,
    background: colors.page,
    surface: colors.card,
    onSurface: colors.text,
    outline: colors.outline,
    error: colors.down,
    surfaceDisabled: colors.border,
    onSurfaceDisabled: colors.secondary,
  },
};

export const routerTheme: typeof DarkTheme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.border,
  },
};
