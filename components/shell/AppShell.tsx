import { ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StatusBar, StyleSheet, View } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/lib/announce';
import { commonWords } from '@/lib/i18n/common';
import { useWords } from '@/lib/i18n/words';
import { paperTheme, routerTheme } from '@/lib/theme/themes';
import { colors, space, MAX_PAGE_WIDTH } from '@/lib/theme/tokens';
import { isOnline } from '@/store/connection';
import { needsUpdate } from '@/store/session';
import { useSignal } from '@/store/signal';

import { Overlays } from './Overlays';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

/** Says why the server cannot be used just now. */
function Strip(): ReactNode {
  const words = useWords(commonWords);
  const isOutdated = useSignal(needsUpdate);
  const isReachable = useSignal(isOnline);
  const text = isOutdated ? words.outdated : isReachable ? undefined : words.offline;
  useAnnouncement(text);
  if (!text) return null;
  return (
    <View testID={isOutdated ? 'update-strip' : 'offline-strip'} role="alert" style={styles.strip}>
      <Text variant="label" style={layout.centredText}>
        {text}
      </Text>
    </View>
  );
}

/** What surrounds every screen: the themes, the offline strip, room for the keyboard, and the overlays. */
export function AppShell({ children }: { children: ReactNode }): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <PaperThemeProvider theme={paperTheme}>
      <ThemeProvider value={routerTheme}>
        <StatusBar barStyle="light-content" />
        <View style={[styles.page, { paddingTop: top }]}>
          <Strip />
          <KeyboardAvoidingView behavior="padding" style={styles.column}>
            {children}
          </KeyboardAvoidingView>
        </View>
        <Overlays />
      </ThemeProvider>
    </PaperThemeProvider>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: MAX_PAGE_WIDTH, alignSelf: 'center' },
  strip: { padding: space.tight, backgroundColor: colors.offline },
});
