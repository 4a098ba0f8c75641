import { z } from 'zod';

import { ADJUSTMENT_CAUSES } from '@/domain/record';

import { Id, ListLimit, Time } from './common';

export const SidePair = z.object({ host: z.number(), guest: z.number() });

export const LedgerEntry = z.object({
  matchId: Id,
  offerId: Id.nullable().describe('Null for a match that only a sheet has'),
  matchesPlayed: z.number().describe("The team's count of matches, this one included"),
  playedAt: Time,
  confirmedAt: Time,
  opponentId: Id,
  opponentName: z.string(),
  opponentDeleted: z.boolean(),
  sets: z.array(SidePair).describe('With this team as the host. Empty when only the tally is known'),
  tally: SidePair.describe('The sets won, with this team as the host'),
  setPoints: z.number(),
  decidingSetPoints: z.number(),
  scoreBefore: z.number(),
  opponentScoreBefore: z.number(),
  expected: z.number(),
  k: z.number(),
  resultPoints: z.number(),
  setBonus: z.number(),
  change: z.number(),
  score: z.number().describe('After the match'),
});
export type LedgerEntry = z.infer<typeof LedgerEntry>;

export const Adjustment = z.object({
  number: z.number(),
  cause: z.enum(ADJUSTMENT_CAUSES),
  reason: z.string(),
  change: z
    .number()
    .describe("How far it moved the team's score. The matches' own figures already include it"),
  at: Time,
  match: z
    .object({ id: Id, hostName: z.string(), guestName: z.string(), playedAt: Time })
    .nullable()
    .describe('Null when several matches changed at once'),
});
export type Adjustment = z.infer<typeof Adjustment>;

export const HistoryQuery = z.object({
  limit: ListLimit.unwrap().default(1000),
  before: z.coerce
    .number()
    .int()
    .min(1)
    .max(1e9)
    .optional()
    .describe('Only matches whose `matchesPlayed` is lower'),
});
export type HistoryQuery = z.infer<typeof HistoryQuery>;

export const History = z.object({
  items: z.array(LedgerEntry).describe('The matches that count, newest first'),
  more: z.boolean(),
  adjustments: z.array(Adjustment).describe('The latest changes to earlier matches that moved this team'),
});
export type History = z.infer<typeof History>;
