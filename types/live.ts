import { z } from 'zod';

import type { Reach } from '@/domain/boardReach';
import { DIVISIONS } from '@/domain/division';
import {
  MAX_TOPIC_LENGTH,
  MAX_WATCHED_OFFERS,
  MAX_WATCHED_REACHES,
  MAX_WATCHED_TOPICS,
} from '@/domain/liveProtocol';

import { CompactTable, type TableStamp } from './rankings';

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

/** What a phone shows. It replaces the socket's earlier watch, and the server answers it with a `stale`. */
export const Watch = z.object({
  topics: z
    .array(z.custom<Topic>((topic) => typeof topic === 'string' && topic.length <= MAX_TOPIC_LENGTH))
    .max(MAX_WATCHED_TOPICS),
  /** The position up to which those reads are known to be right. The answer has what came after. */
  since: z.number().optional(),
  /** Narrows the `board` topic to these offers and to new ones in this reach. */
  board: z
    .object({
      offerIds: z.array(z.string()).max(MAX_WATCHED_OFFERS),
      reach: BoardReach.max(MAX_WATCHED_REACHES),
    })
    .optional(),
  /** The ranking list is on screen, so every change of score is wanted at once. */
  showsRankings: z.boolean().optional(),
});
export type Watch = z.infer<typeof Watch>;

/** A socket's first message. */
export const Hello = z.object({
  token: z.string(),
  /** Unless it is the server's own, the socket is sent versions and never lines. */
  tableFormat: z.number().optional(),
  /** The version of the table that the phone holds. */
  version: z.number().optional(),
  /** Left out, the socket hears of everything. */
  watch: Watch.optional(),
});
export type Hello = z.infer<typeof Hello>;

export const TableQuery = z.object({
  format: z.coerce.number().optional().describe('The line format that the caller reads; any but 2 gets 426'),
  since: z.coerce.number().optional().describe('The version that the caller holds'),
});

export const TableReply = CompactTable.extend({
  from: z.number().optional().describe('`since`, if these are only the teams that have changed since then'),
  removedIds: z.array(z.string()).optional(),
});
export type TableReply = z.infer<typeof TableReply>;

/** The teams that differ between version `from` and this one. */
export type TableUpdate = Required<TableReply>;

export interface StaleTopics {
  topics: Topic[];
  /** The position of each one's newest change. A read from there on already has it. */
  changedAt: Partial<Record<Topic, number>>;
  /** Offers among the watch's `offerIds` that have left the board. They do not make `board` stale. */
  goneOfferIds?: string[];
  /** This answers a watch. `missed`: the server cannot say what came after its `since`. */
  answer?: 'complete' | 'missed';
}

export type LiveContent =
  | ({ type: 'table' } & TableUpdate)
  /** The server's present version: the answer to a ping, and to a change that is not sent as lines. */
  | ({ type: 'version' } & TableStamp)
  | ({ type: 'stale' } & StaleTopics);

export type LiveMessage = LiveContent & {
  /** The socket has been told of all that it watches, up to here. */
  position: number;
  /** Many phones have this news: wait a random time up to this long before fetching for it. */
  spreadMs?: number;
  /** The same, for connecting again if the socket is lost. */
  reconnectMs?: number;
};
