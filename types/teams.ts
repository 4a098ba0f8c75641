import { z } from 'zod';

import { DIVISIONS } from '@/domain/division';
import { POSITIONS } from '@/domain/profile';
import { checkContactUrl, cleanContactUrl, TEAM_INTRO, TEAM_NAME } from '@/domain/team';

import { expectedOf, Id, obeys, ruledText, Time, withExpected } from './common';
import { LedgerEntry } from './history';

const MemberRole = z.enum(['manager', 'member']);
const MemberStatus = z.enum(['pending', 'active', 'left', 'removed']);

export const Membership = z.object({
  id: Id,
  teamId: Id,
  userId: Id,
  role: MemberRole,
  status: MemberStatus,
  joinedAt: Time.nullable(),
  leftAt: Time.nullable(),
});
export type Membership = z.infer<typeof Membership>;

export const MembershipEdit = withExpected(
  z.object({ status: MemberStatus.exclude(['pending']), role: MemberRole }).partial(),
);
export type MembershipEdit = z.infer<typeof MembershipEdit>;

export const Player = z.object({
  id: Id.describe('The membership'),
  userId: Id,
  role: MemberRole,
  nickname: z.string().nullable(),
  position: z.enum(POSITIONS),
  vbti: z.string().nullable(),
});
export type Player = z.infer<typeof Player>;

export const TeamBrief = z.object({
  id: Id,
  name: z.string(),
  logoUrl: z.string().nullable(),
  score: z.number(),
});
export type TeamBrief = z.infer<typeof TeamBrief>;

export const TeamChange = z.object({
  kind: z.enum(['name', 'home']),
  former: z.string().describe('The name, or the code of the home district'),
  changedAt: Time,
});
export type TeamChange = z.infer<typeof TeamChange>;

export const NarrowRecord = z.object({
  wins: z.number(),
  winsOverOneTeam: z.number(),
  winsOverIsolatedTeams: z
    .number()
    .describe('Over teams that have met at most three teams, all of them this team or its opponents'),
});
export type NarrowRecord = z.infer<typeof NarrowRecord>;

const Ranks = z.object({
  nationalRank: z.number().nullable(),
  provinceRank: z.number().nullable(),
  districtRank: z.number().nullable(),
});

export const Team = TeamBrief.extend({
  provinceCode: z.string(),
  districtCode: z.string(),
  intro: z.string(),
  division: z.enum(DIVISIONS).nullable(),
  matchesPlayed: z.number(),
  wins: z.number(),
  losses: z.number(),
  setsWon: z.number(),
  setsLost: z.number(),
  pointsFor: z.number(),
  pointsAgainst: z.number(),
  createdBy: Id.nullable().describe('Null for an imported team'),
  createdAt: Time,
  contactUrl: z.string().nullable().describe('Null for all but the managers'),
  ...Ranks.shape,
  divisionRanks: Ranks.nullable().describe("Within the team's division, if it has one"),
  opponentsMet: z.number(),
  matchesAgainstOtherProvinces: z.number(),
  narrowRecord: NarrowRecord.nullable().describe('Null unless the record is narrow'),
  recentChanges: z.array(TeamChange),
  lastPlayedAt: Time.nullable(),
  lateCancels: z.number(),
  lastResults: z.array(LedgerEntry),
  roster: z.array(Player),
  joinRequests: z.array(Player).describe('Empty for all but the managers'),
});
export type Team = z.infer<typeof Team>;

export const NewTeam = z.object({
  name: ruledText(TEAM_NAME),
  provinceCode: z.string(),
  districtCode: z.string(),
  intro: ruledText(TEAM_INTRO).optional(),
  division: z.enum(DIVISIONS).nullish(),
  contactUrl: z
    .string()
    .nullable()
    .superRefine(obeys(checkContactUrl))
    .overwrite(cleanContactUrl)
    .optional()
    .describe("A web link that only the team's booked opponents see"),
});
export type NewTeam = z.infer<typeof NewTeam>;

export const TeamEdit = withExpected(NewTeam.partial());
export type TeamEdit = z.infer<typeof TeamEdit>;

export const LogoRemoval = z.object({ expected: expectedOf(['logoUrl']) }).nullish();
export type LogoRemoval = z.infer<typeof LogoRemoval>;
