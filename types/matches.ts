import { z } from 'zod';

import { DIVISIONS } from '@/domain/division';
import { AWAITED_STEPS, DISPUTE_REASON, OFFER_NOTE, OFFER_STATUSES, USUAL_GAP, VENUE } from '@/domain/offer';
import { FORMATS } from '@/domain/sets';

import { Day, Id, ListLimit, pageOf, RegionCode, ruledText, Time } from './common';
import { BoardReach } from './live';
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

const Side = TeamBrief.extend({ division: z.enum(DIVISIONS).nullable() });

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
  host: Side,
  opponent: Side.nullable().describe('The guest, or else the invited team'),
  result: MatchResult.nullable(),
});
export type Offer = z.infer<typeof Offer>;

export const OfferDetail = Offer.extend({
  appearances: z.array(z.object({ teamId: Id, userId: Id, nickname: z.string().nullable() })),
  clashingTeamIds: z
    .array(Id)
    .describe("For an open offer, those of the host and the caller's teams that have a match within 2 hours"),
  contactUrl: z
    .string()
    .nullable()
    .describe("The opponent's link, for the two teams of a booked match until its result is settled"),
  canReview: z.boolean().describe('Whether the caller may settle its dispute'),
});
export type OfferDetail = z.infer<typeof OfferDetail>;

export const TeamOffer = Offer.extend({ awaits: z.enum(AWAITED_STEPS).nullable() });
export type TeamOffer = z.infer<typeof TeamOffer>;

export const TeamOffers = pageOf(TeamOffer).extend({
  lastRule: z
    .object({ setPoints: z.number(), decidingSetPoints: z.number() })
    .describe('The set length of the last match that the team posted'),
});
export type TeamOffers = z.infer<typeof TeamOffers>;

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
  recommended: z.stringbool().optional().describe('Whether to add the recommended offers'),
});
export type BoardQuery = z.infer<typeof BoardQuery>;

export const Board = pageOf(Offer).extend({
  recommended: z.array(Offer).describe('Empty unless asked for'),
  reach: BoardReach,
});
export type Board = z.infer<typeof Board>;

export const AsTeam = z.object({ teamId: Id });
export type AsTeam = z.infer<typeof AsTeam>;

export const Cancellation = AsTeam.extend({
  expected: z
    .object({ status: z.enum(OFFER_STATUSES) })
    .optional()
    .describe('What the caller saw. An offer that was booked meanwhile is not cancelled'),
});
export type Cancellation = z.infer<typeof Cancellation>;

const SeenPlayerIds = PlayerIds.optional().describe(
  'The list that the caller saw. Only the differences from it are applied, so a co-manager’s changes stay',
);

export const PlayerList = AsTeam.extend({
  playerIds: PlayerIds,
  expected: z.object({ playerIds: SeenPlayerIds }).optional(),
});
export type PlayerList = z.infer<typeof PlayerList>;

export const NewResult = AsTeam.extend({
  sets: Sets.max(10),
  playerIds: PlayerIds.optional(),
  expected: z
    .object({
      resultId: Id.nullable().describe('The result that this corrects, or null for the first entry'),
      sets: Sets.max(10)
        .optional()
        .describe('Figures that this may also replace: those of an entry whose reply never came'),
      playerIds: SeenPlayerIds,
    })
    .optional(),
});
export type NewResult = z.infer<typeof NewResult>;

export const PlayedMatch = AsTeam.extend({
  opponentId: Id,
  day: Day,
  format: z.enum(FORMATS),
  ...SetLength,
  sets: Sets.max(10).describe("The caller's team is the host"),
  playerIds: PlayerIds.optional(),
});
export type PlayedMatch = z.infer<typeof PlayedMatch>;

export const Confirmation = z.object({ playerIds: PlayerIds.optional() });
export type Confirmation = z.infer<typeof Confirmation>;

export const Dispute = Confirmation.extend({ reason: ruledText(DISPUTE_REASON) });
export type Dispute = z.infer<typeof Dispute>;

export const Review = z.object({ decision: z.enum(['confirm', 'void']) });
export type Review = z.infer<typeof Review>;

export const MyMatch = Offer.extend({ teamId: Id.describe('The team that the player appeared for') });
export type MyMatch = z.infer<typeof MyMatch>;
