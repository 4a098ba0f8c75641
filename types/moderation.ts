import { z } from 'zod';

import { DIVISIONS } from '@/domain/division';
import { REVIEW_KINDS, TEAM_PARTS } from '@/domain/moderation';
import { REPAIR_REASON } from '@/domain/record';

import { expectedOf, Id, ruledText, Time } from './common';
import { NarrowRecord, TeamBrief } from './teams';

export const NewReport = z
  .object({ teamId: Id.nullish(), matchId: Id.nullish(), reason: ruledText(REPAIR_REASON) })
  .refine(({ teamId, matchId }) => Boolean(teamId ?? matchId), 'give a teamId or a matchId');
export type NewReport = z.infer<typeof NewReport>;

export const Report = z.object({
  id: Id,
  teamId: Id.describe("For a match, the side that is not the reporter's, or else its host"),
  matchId: Id.nullable(),
  reason: z.string(),
  createdAt: Time,
});
export type Report = z.infer<typeof Report>;

const Named = z.object({ id: Id, name: z.string() });

export const MatchSummary = z.object({
  id: Id,
  teams: z.array(Named).describe('The host, then its opponent if it has one'),
  playedAt: Time,
  sets: z.string().nullable().describe("As `25-20 25-18`, the host's first"),
});
export type MatchSummary = z.infer<typeof MatchSummary>;

const Account = z.object({ userId: Id, nickname: z.string().nullable() });

export const ReviewItem = z.object({
  id: Id.describe("For a dispute, its match's"),
  kind: z.enum(REVIEW_KINDS).describe('`differs` is a result from the app that differs from an imported one'),
  teamId: Id,
  teamName: z.string(),
  matchId: Id.nullable(),
  matches: z.array(MatchSummary).describe('The match concerned; for `differs`, then the imported one'),
  reason: z.string().nullable(),
  reporter: Account.nullable().describe("Hidden from a curator of the team's own"),
  narrowRecord: NarrowRecord.nullable(),
  mostBeaten: Named.nullable().describe('For a narrow record, the team that it has beaten most'),
  isOwnTeam: z.boolean().describe('Another curator must act on it'),
  createdAt: Time,
});
export type ReviewItem = z.infer<typeof ReviewItem>;

export const TeamCase = TeamBrief.extend({
  intro: z.string(),
  division: z.enum(DIVISIONS).nullable(),
  matchesPlayed: z.number(),
  isGone: z.boolean(),
  isOwnTeam: z.boolean(),
  people: z
    .array(Account.extend({ isManager: z.boolean(), isPresent: z.boolean(), isBlocked: z.boolean() }))
    .describe('Its founder, managers and members, past ones too'),
});
export type TeamCase = z.infer<typeof TeamCase>;

export const Reasoned = z.object({ reason: ruledText(REPAIR_REASON) });
export type Reasoned = z.infer<typeof Reasoned>;

export const TeamReset = Reasoned.extend({
  part: z.enum(TEAM_PARTS),
  expected: expectedOf(['name', 'logoUrl', 'intro']),
});
export type TeamReset = z.infer<typeof TeamReset>;

export const TeamRemoval = Reasoned.extend({ voidMatches: z.boolean().optional() });
export type TeamRemoval = z.infer<typeof TeamRemoval>;
