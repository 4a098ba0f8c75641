import { useIsFocused } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Platform,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
  type RefreshControlProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAccount } from '@/lib/hooks/useAccount';
import { commonWords } from '@/lib/i18n/common';
import { useWords } from '@/lib/i18n/words';
import { goBack } from '@/lib/navigation';
import { colors, space, TOUCH_TARGET } from '@/lib/theme/tokens';

import { AlertsBell } from '../alerts/AlertsBell';
import { IconButton } from '../ui/Button';
import { PageErrorsContext, usePageErrors } from '../ui/errorsInView';
import { layout } from '../ui/layout';
import { Mark } from '../ui/Mark';
import { Text } from '../ui/Text';

/** Room under the content for a floating button. */
const FLOATING_ROOM = 80;

interface FrameProps {
  title: string;
  /** A tab has the mark and the bell; a screen above the tabs has a back arrow. */
  isTab?: boolean;
  /** One `IconButton` at the right of the header. */
  action?: ReactNode;
  children: ReactNode;
}

/** On the web a tab that is not in front stays on the page, where a keyboard could still reach it. */
function WhileInFront({ children }: { children: ReactNode }): ReactNode {
  return <View style={[layout.fill, !useIsFocused() && styles.away]}>{children}</View>;
}

/** The header, over content that does its own scrolling. */
export function Frame({ title, isTab, action, children }: FrameProps): ReactNode {
  const words = useWords(commonWords);
  const corner = [styles.corner, Boolean(isTab && action) && styles.wideCorner];
  const frame = (
    <View style={layout.fill}>
      <View style={styles.header}>
        <View style={corner}>
          {isTab ? (
            <View style={styles.mark}>
              <Mark size={28} />
            </View>
          ) : (
            <IconButton icon="chevron-back" label={words.back} onPress={() => goBack()} />
          )}
        </View>
        <Text variant="heading" role="heading" numberOfLines={1} style={[layout.grow, layout.centredText]}>
          {title}
        </Text>
        <View style={corner}>
          {action}
          {isTab && <AlertsBell />}
        </View>
      </View>
      {children}
    </View>
  );
  return isTab ? <WhileInFront>{frame}</WhileInFront> : frame;
}

/** Pull to refresh whatever is on screen. */
export function usePullToRefresh(): ReactElement<RefreshControlProps> {
  const { reads, rankings } = useAccount();
  const [isPulled, setIsPulled] = useState(false);
  function refresh(): void {
    setIsPulled(true);
    void Promise.all([reads.invalidate(), rankings.refresh()]).then(() => setIsPulled(false));
  }
  return <RefreshControl refreshing={isPulled} onRefresh={refresh} tintColor={colors.accent} />;
}

/** The padding and gaps of a screen's scrolling content, clear of the home bar. */
export function useContentStyle(extraRoom = 0): object {
  const { bottom } = useSafeAreaInsets();
  return {
    paddingHorizontal: space.gutter,
    gap: space.gap,
    paddingBottom: bottom + space.gutter + extraRoom,
  };
}

export function Screen({ children, floating, ...frame }: FrameProps & { floating?: ReactNode }): ReactNode {
  const [errors, scrolling] = usePageErrors();
  return (
    <Frame {...frame}>
      <ScrollView
        {...scrolling}
        tabIndex={0}
        refreshControl={usePullToRefresh()}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={useContentStyle(floating ? FLOATING_ROOM : 0)}
      >
        <PageErrorsContext value={errors}>{children}</PageErrorsContext>
      </ScrollView>
      {floating}
    </Frame>
  );
}

const styles = StyleSheet.create({
  header: { height: 50, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.gap },
  corner: { width: TOUCH_TARGET, flexDirection: 'row' },
  wideCorner: { width: 2 * TOUCH_TARGET },
  mark: { width: TOUCH_TARGET, alignItems: 'center' },
  away: Platform.select({ web: { visibility: 'hidden' }, default: {} }) as object,
});
