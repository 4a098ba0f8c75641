import { setImmediate } from 'node:timers/promises';

/** Lets waiting requests run. Awaiting SQLite does not: its driver answers without leaving the thread. */
export const yieldToRequests = (): Promise<void> => setImmediate();

export function* chunksOf<T>(items: readonly T[], size: number): Generator<T[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

/** Rows or ids for one statement, safely under both databases' limits on parameters. */
export const STATEMENT_ROWS = 500;
