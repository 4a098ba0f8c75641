import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { commonWords } from '@/lib/i18n/common';
import { useWords } from '@/lib/i18n/words';
import { openQuestion } from '@/lib/question';
import { colors, radius, space, TOUCH_TARGET, MAX_PAGE_WIDTH } from '@/lib/theme/tokens';
import { useSignal } from '@/store/signal';

import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Sheet } from '../ui/Sheet';
import { TapShield } from '../ui/TapShield';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function toastCard({ type, text1, isVisible, onPress }: ToastConfigParams<unknown>): ReactNode {
  if (!isVisible) return null;
  const isFailure = type === 'error';
  return (
    <Touchable testID="toast" onPress={onPress} style={[layout.row, styles.toast]}>
      <Icon name={isFailure ? 'alert-circle' : 'information-circle'} tone={isFailure ? 'down' : 'accent'} />
      <Text variant="row" role="alert" style={layout.grow}>
        {text1}
      </Text>
    </Touchable>
  );
}

const TOASTS = { info: toastCard, error: toastCard, success: toastCard };

/** What can appear over any screen: a question, a toast, and the shield against a second tap. */
export function Overlays(): ReactNode {
  const words = useWords(commonWords);
  const question = useSignal(openQuestion);
  const { top } = useSafeAreaInsets();
  return (
    <>
      {question && (
        <Sheet title={question.title} onClose={() => question.answer(false)}>
          <Text tone="secondary">{question.hint}</Text>
          <Button
            testID="go-ahead"
            look={question.isDestructive ? 'destructive' : 'filled'}
            label={question.action}
            onPress={() => question.answer(true)}
          />
          <Button look="outline" label={words.keep} onPress={() => question.answer(false)} />
        </Sheet>
      )}
      {/* Over the title, and clear of the buttons on either side of it. */}
      <Toast config={TOASTS} topOffset={top + space.tight} />
      <TapShield />
    </>
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '68%',
    maxWidth: MAX_PAGE_WIDTH * 0.75,
    minHeight: TOUCH_TARGET,
    padding: space.gap,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    boxShadow: `0 4px 16px ${colors.backdrop}`,
  },
});
