import { useIsFocused, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { goBack } from '../navigation';

let guardedPath: string | undefined;
let isReturning = false;

// The router answers the browser's Back by resetting its state, which no screen is asked about. So that step is
// undone and taken again through the router. This listener is added first, to keep both steps from the router's.
window.addEventListener('popstate', (event) => {
  if (!isReturning && (guardedPath === undefined || guardedPath === location.pathname)) return;
  event.stopImmediatePropagation();
  isReturning = !isReturning;
  if (isReturning) history.forward();
  else goBack();
});
window.addEventListener('beforeunload', (event) => guardedPath === undefined || event.preventDefault());

/** Puts the browser's Back and Reload under a form's guard. */
export function useBrowserGuard(isGuarding: boolean): void {
  const path = usePathname();
  const isInFront = useIsFocused();
  useEffect(() => {
    if (!isGuarding || !isInFront) return;
    guardedPath = path;
    return () => void (guardedPath = undefined);
  }, [isGuarding, isInFront, path]);
}
