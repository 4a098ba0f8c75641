import { z } from 'zod';

import { CUE_KINDS, PERIODS, TIERS } from '@/domain/insights';

import { Time } from './common';

export const InsightQuery = z.object({ period: z.enum(PERIODS).default('all') });

const WinRecord = z.object({ wins: z.number(), losses: z.number() });

export const FullInsights = WinRecord.extend({
  enough: z.literal(true),
  matches: z.number(),
  winRate: z.number().describe('0 to 1'),
  setsWon: z.number(),
  setsLost: z.number(),
  setDifference: z.number(),
  matchesWithPoints: z.number().describe('The margins leave out matches known only by their tally'),
  pointMarginPerSet: z.number().nullable(),
  pointMarginPerMatch: z.number().nullable(),
  tiers: z.record(z.enum(TIERS), WinRecord),
  cues: z.array(WinRecord.extend({ kind: z.enum(CUE_KINDS), isStrength: z.boolean() })),
  scores: z
    .array(z.object({ at: Time, score: z.number() }))
    .describe('Before the first match, then after each'),
});
export type FullInsights = z.infer<typeof FullInsights>;

export const Insights = z.union([FullInsights, z.object({ enough: z.literal(false), matches: z.number() })]);
export type Insights = z.infer<typeof Insights>;
