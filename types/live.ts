import type { CompactTable, TableStamp } from './rankings';

/** What a cached read depends on. The socket names a topic when its reads have gone stale. */
export type Topic = 'me' | 'board' | 'offers' | 'disputes' | 'tournaments' | 'alerts' | `team:${string}`;

/** The teams that differ between version `from` and this one. */
export interface TableUpdate extends CompactTable {
  type: 'table';
  from: number;
  removedIds: string[];
}

export type LiveMessage =
  | TableUpdate
  /** The server's present version: the answer to the token and to each ping, and to a change too big to send. */
  | ({ type: 'version' } & TableStamp)
  | { type: 'stale'; topics: Topic[] };
