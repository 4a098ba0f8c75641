import { router } from 'expo-router';

/** Back, or to `fallback` when the screen was opened by a link and has nothing behind it. */
export const goBack = (fallback = '/'): void =>
  router.canGoBack() ? router.back() : router.replace(fallback);
