import { Appearance, AppState } from 'react-native';

/** Calls back when the connection may have changed: here, when the app returns to the front. */
export function onWake(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}

/** Makes the system's own dialogs dark in Expo Go, which has none of the native settings. */
export function prepareHost(): void {
  Appearance.setColorScheme('dark');
}
