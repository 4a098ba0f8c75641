import { AppState } from 'react-native';

/** Calls back when the connection may have changed: here, when the app returns to the front. */
export function onWake(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}

/** A phone app is installed whole, and needs no setting up. */
export function prepareHost(): void {}
