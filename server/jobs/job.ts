import type { Reader, Tx } from '../db/database';

/** Work that falls due with time. What is done is no longer due, so a job is safe to run anywhere, at any time. */
export interface Job {
  name: string;
  /** Asked without the write lock, so an idle job holds nobody up. */
  isDue(reader: Reader): Promise<boolean>;
  /** Does one short write's worth. */
  step(tx: Tx): Promise<void>;
}

/** A commit costs as much as several items, so a step takes as many as fit in the time that requests may wait. */
const STEP_MS = 15;
const ITEMS_PER_READ = 50;

export function eachDue<Item>(
  name: string,
  findDue: (reader: Reader, limit: number) => Promise<Item[]>,
  handle: (tx: Tx, item: Item) => Promise<void>,
): Job {
  return {
    name,
    isDue: async (reader) => (await findDue(reader, 1)).length > 0,
    async step(tx) {
      const stopAt = performance.now() + STEP_MS;
      for (const item of await findDue(tx, ITEMS_PER_READ)) {
        await handle(tx, item);
        if (performance.now() >= stopAt) return;
      }
    },
  };
}
