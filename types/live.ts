import { z } from 'zod';

import type { Reach } from '@/domain/boardReach';
import { DIVISIONS } from '@/domain/division';

import type { CompactTable, TableStamp } from './rankings';

/** What a cached read depends on. The socket names a topic when its reads have gone stale. */
export type Topic =
  | 'me'
  | 'board'
  | 'offers'
  | 'disputes'
  | 'reports'
  | 'tournaments'
  | 'alerts'
  | `team:${string}`
  | `match:${string}`;

/** The `reach` of a reply that lists open offers. */
export const BoardReach = z
  .array(
    z
      .object({
        code: z.string(),
        division: z.enum(DIVISIONS).nullable(),
        minScore: z.number(),
        maxScore: z.number(),
        minStartAt: z.string(),
        maxStartAt: z.string(),
      })
      .partial() satisfies z.ZodType<Reach>,
  )
  .describe('An offer that is posted outside all of these cannot change this reply');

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
