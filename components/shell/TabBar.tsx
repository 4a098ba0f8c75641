import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonWords } from '@/lib/i18n/common';
import { useWords } from '@/lib/i18n/words';
import { colors } from '@/lib/theme/tokens';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const TABS = [
  { name: 'index', icon: 'home', testID: 'tab-home' },
  { name: 'rankings', icon: 'podium', testID: 'tab-rankings' },
  { name: 'matches', icon: 'people', testID: 'tab-matches' },
  { name: 'tournaments', icon: 'trophy', testID: 'tab-tournaments' },
  { name: 'me', icon: 'person-circle', testID: 'tab-me' },
] as const;

/** The router's own bar clips Korean labels on the web. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const words = useWords(commonWords);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon, testID }) => {
        const isActive = state.routes[state.index]?.name === name;
        const tone = isActive ? 'accent' : 'secondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isActive}
            testID={testID}
            isRepeatable
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={isActive ? icon : `${icon}-outline`} size={24} tone={tone} />
            <Text variant="label" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {words.tabs[name]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  tab: {
    flexGrow: 1,
    flexBasis: 'auto',
    minWidth: 52,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
