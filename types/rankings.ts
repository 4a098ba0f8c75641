import { z } from 'zod';

import { DIVISIONS } from '@/domain/division';

import { Id, Time } from './common';

export const RankingQuery = z.object({
  scope: z.enum(['national', 'province', 'district']).default('national'),
  code: z.string().max(16).default('').describe('The province or district'),
  division: z
    .enum([...DIVISIONS, ''])
    .default('')
    .describe('Everybody, if empty'),
  limit: z.coerce.number().int().min(1).optional(),
  offset: z.coerce.number().int().min(0).default(0),
});
export type RankingQuery = z.infer<typeof RankingQuery>;

export const RankingRow = z.object({
  teamId: Id,
  rank: z.number().nullable().describe('Null when unranked'),
  name: z.string(),
  logoUrl: z.string().nullable(),
  provinceCode: z.string(),
  districtCode: z.string(),
  score: z.number(),
  wins: z.number(),
  losses: z.number(),
  setDifference: z.number(),
  matchesPlayed: z.number(),
  trend: z.number().nullable().describe('Places gained in seven days; null when new or unranked'),
  division: z.enum(DIVISIONS).nullable(),
  dormant: z.boolean().describe('No match for 365 days'),
});
export type RankingRow = z.infer<typeof RankingRow>;

const TableStamp = z.object({
  version: z.number().describe('Rises with every change, and at Korean midnight'),
  updatedAt: Time,
});
export type TableStamp = z.infer<typeof TableStamp>;

export const Ranking = TableStamp.extend({ total: z.number(), rows: z.array(RankingRow) });
export type Ranking = z.infer<typeof Ranking>;

export const CompactTable = TableStamp.extend({
  teams: z
    .string()
    .describe('A line that names the format, then a line a team, as domain/tableFormat.ts writes it'),
});
export type CompactTable = z.infer<typeof CompactTable>;
