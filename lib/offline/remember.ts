import type { Signal } from '@/store/signal';

import { READ_KEYS, type Shelf } from './storage';

/** Sets a signal to its stored value and stores each later one, until the returned function is called. */
export async function remember<Value>(
  shelf: Shelf,
  key: string,
  signal: Signal<Value>,
  unset: Value,
): Promise<() => void> {
  signal.set((await shelf.read<Value>(key)) ?? unset);
  return signal.subscribe(() => void shelf.write(key, signal.get(), [READ_KEYS]));
}
