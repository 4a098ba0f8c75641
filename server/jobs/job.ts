import type { Reader, Tx } from '../db/database';

/** Work that falls due with time. What is done is no longer due, so a job is safe to run anywhere, at any time. */
export interface Job {
  name: string;
  /** Asked without the write lock, so an idle job holds nobody up. */
  isDue(reader: Reader): Promise<boolean>;
  /** Does one short write's worth. */
  step(tx: Tx): Promise<void>;
}

const ITEMS_PER_STEP = 5;

export function eachDue<Item>(
  name: string,
  findDue: (reader: Reader, limit: number) => Promise<Item[]>,
  handle: (tx: Tx, item: Item) => Promise<void>,
): Job {
  return {
    name,
    isDue: async (reader) => (await findDue(reader, 1)).length > 0,
    async step(tx) {
      for (const item of await findDue(tx, ITEMS_PER_STEP)) await handle(tx, item);
    },
  };
}
