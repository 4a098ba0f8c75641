import Toast from 'react-native-toast-message';

export function showToast(text: string, onPress?: () => void): void {
  Toast.show({
    type: 'info',
    text1: text,
    onPress() {
      Toast.hide();
      onPress?.();
    },
  });
}

export const showFailure = (text: string): void =>
  Toast.show({ type: 'error', text1: text, visibilityTime: 7000, onPress: () => Toast.hide() });
