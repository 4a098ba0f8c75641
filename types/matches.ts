import { z } from 'zod';

import { AWAITED_STEPS, DISPUTE_REASON, OFFER_NOTE, OFFER_STATUSES, USUAL_GAP, VENUE } from '@/domain/offer';
import { FORMATS } from '@/domain/sets';

import { Day, Id, ListLimit, RegionCode, ruledText, Time } from './common';
import { TeamBrief } from './teams';

const Sets = z.array(z.object({ host: z.number(), guest: z.number() }));
const PlayerIds = z.array(Id).max(100).describe("User ids of the team's own active members");

export const MatchResult = z.object({
  id: Id,
  offerId: Id,
  sets: Sets,
  enteredBy: Id.describe('The team'),
  enteredAt: Time,
  confirmedAt: Time.nullable(),
  disputeReason: z.string().nullable().describe('Shown to the two teams and to curators'),
  hostScoreDelta: z.number().nullable(),
  guestScoreDelta: z.number().nullable(),
});
export type MatchResult = z.infer<typeof MatchResult>;

export const Offer = z.object({
  id: Id,
  hostTeamId: Id,
  guestTeamId: Id.nullable(),
  invitedTeamId: Id.nullable(),
  startAt: Time,
  venue: z.string(),
  provinceCode: z.string(),
  districtCode: z.string(),
  format: z.enum(FORMATS),
  setPoints: z.number(),
  decidingSetPoints: z.number(),
  note: z.string(),
  status: z.enum(OFFER_STATUSES),
  createdAt: Time,
  cancelledBy: Id.nullable(),
  lateCancel: z.boolean(),
  arrangedElsewhere: z
    .boolean()
    .describe('Recorded after it was played. `startAt` is then the start of its day'),
  repostedAs: Id.nullable().describe('The offer that was posted in place of this cancelled one'),
  host: TeamBrief,
  opponent: TeamBrief.nullable().describe('The guest, or else the invited team'),
  result: MatchResult.nullable(),
});
export type Offer = z.infer<typeof Offer>;

export const OfferDetail = Offer.extend({
  appearances: z.array(z.object({ teamId: Id, userId: Id, nickname: z.string().nullable() })),
});
export type OfferDetail = z.infer<typeof OfferDetail>;

export const TeamOffer = Offer.extend({ awaits: z.enum(AWAITED_STEPS).nullable() });
export type TeamOffer = z.infer<typeof TeamOffer>;

const SetLength = {
  setPoints: z.number().optional().describe('25 (the default), 21 or 15'),
  decidingSetPoints: z.number().optional().describe('15 (the default), or the same as `setPoints`'),
};

export const NewOffer = z.object({
  hostTeamId: Id,
  startAt: z.iso.datetime({ offset: true }),
  venue: ruledText(VENUE),
  provinceCode: z.string(),
  districtCode: z.string(),
  format: z.enum(FORMATS),
  ...SetLength,
  note: ruledText(OFFER_NOTE).optional(),
  invitedTeamId: Id.nullish(),
});
export type NewOffer = z.infer<typeof NewOffer>;

export const ForTeam = z.object({
  teamId: Id.optional().describe("One of the caller's teams; by default the first joined"),
});

export const BoardQuery = ForTeam.extend({
  from: Day.optional(),
  to: Day.optional(),
  code: RegionCode.optional().describe('A province or district'),
  gap: z.union([z.literal('any'), z.coerce.number().int().min(0).max(10_000)]).default(USUAL_GAP),
  limit: ListLimit,
});
export type BoardQuery = z.infer<typeof BoardQuery>;

export const AsTeam = z.object({ teamId: Id });
export type AsTeam = z.infer<typeof AsTeam>;

export const NewResult = AsTeam.extend({ sets: Sets.max(10), playerIds: PlayerIds.optional() });
export type NewResult = z.infer<typeof NewResult>;

export const Confirmation = z.object({ playerIds: PlayerIds.optional() });
export type Confirmation = z.infer<typeof Confirmation>;

export const Dispute = z.object({ reason: ruledText(DISPUTE_REASON) });
export type Dispute = z.infer<typeof Dispute>;

export const Review = z.object({ decision: z.enum(['confirm', 'void']) });
export type Review = z.infer<typeof Review>;

export const MyMatch = Offer.extend({ teamId: Id.describe('The team that the player appeared for') });
export type MyMatch = z.infer<typeof MyMatch>;
