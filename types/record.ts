import { z } from 'zod';

import { MATCH_SOURCES, REPAIR_KINDS, REPAIR_REASON } from '@/domain/record';

import { expectedOf, Id, ruledText, Time } from './common';
import { SidePair } from './history';

const MatchSide = z.object({
  id: Id,
  name: z.string(),
  logoUrl: z.string().nullable(),
  isDeleted: z.boolean(),
});

const MatchFigures = z.object({
  host: MatchSide,
  guest: MatchSide,
  sets: z.array(SidePair).describe('Empty when only the tally is known'),
  tally: SidePair.describe('The sets that each side won'),
  playedAt: Time,
  isVoid: z.boolean(),
});
export type MatchFigures = z.infer<typeof MatchFigures>;

const Repair = z.object({
  revision: z.number(),
  kind: z.enum(REPAIR_KINDS),
  reason: z.string(),
  repairedAt: Time,
  sameMatchId: Id.nullable().describe('For a duplicate, the match that it repeats'),
  earlier: MatchFigures.describe('The match before this repair'),
});
export type Repair = z.infer<typeof Repair>;

export const RecordedMatch = MatchFigures.extend({
  id: Id,
  offerId: Id.nullable().describe('Null for a match that only a sheet has'),
  source: z.enum(MATCH_SOURCES),
  setPoints: z.number(),
  decidingSetPoints: z.number(),
  confirmedAt: Time,
  hostScoreDelta: z.number().nullable().describe('Null while the match is void'),
  guestScoreDelta: z.number().nullable(),
  revision: z.number().describe('How many times it has been repaired'),
  repairs: z.array(Repair).describe('The latest, newest first'),
  mayRepair: z
    .enum(['yes', 'ownMatch', 'no'])
    .describe('`ownMatch` is for a curator of one of the two teams'),
});
export type RecordedMatch = z.infer<typeof RecordedMatch>;

export const MatchVoiding = z.object({
  reason: ruledText(REPAIR_REASON),
  expected: expectedOf(['revision']),
});
export type MatchVoiding = z.infer<typeof MatchVoiding>;

const MAX_PAIRS = 9;

export const MatchCorrection = MatchVoiding.extend({
  sets: z
    .array(SidePair)
    .min(1)
    .max(MAX_PAIRS)
    .describe("The match's host first. One pair alone is a tally of sets"),
});
export type MatchCorrection = z.infer<typeof MatchCorrection>;

export const PreviewQuery = z.object({
  sets: z
    .string()
    .regex(/^\d{1,3}-\d{1,3}( \d{1,3}-\d{1,3}){0,8}$/)
    .optional()
    .describe('A correction, as `25-20 25-18`. Left out, the match is voided'),
});

const Standing = z.object({ score: z.number(), wins: z.number(), losses: z.number() });
const TeamEffect = z.object({ name: z.string(), before: Standing, after: Standing });

export const RepairPreview = z.object({
  revision: z.number().describe('The revision that this was worked out from'),
  teamsMoved: z.number().describe('How many teams would end on another score, these two included'),
  host: TeamEffect,
  guest: TeamEffect,
});
export type RepairPreview = z.infer<typeof RepairPreview>;
