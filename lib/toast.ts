import Toast from 'react-native-toast-message';

import { announce } from './announce';

export const hideToast = (): void => Toast.hide();

export function showToast(text: string, onPress?: () => void): void {
  announce(text);
  Toast.show({
    type: 'info',
    text1: text,
    onPress() {
      hideToast();
      onPress?.();
    },
  });
}

export function showFailure(text: string): void {
  announce(text);
  Toast.show({ type: 'error', text1: text, visibilityTime: 7000, onPress: hideToast });
}
