import type { Signal } from '@/store/signal';

import { READ_KEYS, type DeviceStorage } from './storage';

/** Sets a signal to its stored value and stores each later one, until the returned function is called. */
export async function remember<Value>(
  storage: DeviceStorage,
  key: string,
  signal: Signal<Value>,
  unset: Value,
): Promise<() => void> {
  signal.set((await storage.read<Value>(key)) ?? unset);
  return signal.subscribe(() => void storage.write(key, signal.get(), [READ_KEYS]));
}
