import { language } from '@/store/language';

/** Calls back when the connection may have changed: the tab is shown again, or the network comes or goes. */
export function onWake(listener: () => void): () => void {
  const stop = new AbortController();
  const options = { signal: stop.signal };
  document.addEventListener('visibilitychange', () => document.hidden || listener(), options);
  window.addEventListener('online', listener, options);
  window.addEventListener('offline', listener, options);
  return () => stop.abort();
}

/** Long enough for the first screen's data to arrive on a slow link. */
const FIRST_SCREEN_MS = 2000;

function keepForOffline(): void {
  // Browsers offer service workers only over HTTPS and on localhost.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const { serviceWorker } = navigator;
  let isTouched = false;
  for (const event of ['pointerdown', 'keydown'])
    window.addEventListener(event, () => (isTouched = true), { once: true, capture: true });
  // A new release takes over at once if that interrupts nothing, and otherwise at the next load.
  if (serviceWorker.controller)
    serviceWorker.addEventListener('controllerchange', () => isTouched || location.reload());
  serviceWorker
    .register('/service-worker.js')
    .then((registration) => registration.update())
    .catch(() => undefined);
  void serviceWorker.ready.then(({ active }) =>
    setTimeout(() => active?.postMessage('keep the rest'), FIRST_SCREEN_MS),
  );
}

export function prepareHost(): void {
  const declareLanguage = (): void => void (document.documentElement.lang = language.get());
  declareLanguage();
  language.subscribe(declareLanguage);
  keepForOffline();
}
