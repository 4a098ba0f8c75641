import type { OfferStatus } from '@/domain/offer';
import type { Format, SetRule } from '@/domain/sets';

import type { Flag, Time } from './columns';

export interface OfferRow extends SetRule {
  id: string;
  hostTeamId: string;
  guestTeamId: string | null;
  invitedTeamId: string | null;
  startAt: Time;
  venue: string;
  provinceCode: string;
  districtCode: string;
  format: Format;
  note: string;
  status: OfferStatus;
  createdAt: Time;
  cancelledBy: string | null;
  lateCancel: Flag;
  /** Recorded after it was played, with no booking. Only its day is known: `startAt` is that day's start. */
  arrangedElsewhere: Flag;
  /** The offer that the host posted in place of this cancelled one. */
  repostedAs: string | null;
  /** When a pending result confirms itself or, if arranged elsewhere, lapses. */
  answerDueAt: Time | null;
  /** Who posted and who booked, for the limits on one account. Never shown. */
  postedByUserId: string | null;
  bookedByUserId: string | null;
  bookedAt: Time | null;
}

export interface ResultRow {
  id: string;
  offerId: string;
  sets: string;
  enteredBy: string;
  enteredByUserId: string;
  enteredAt: Time;
  /** How many times the entering team has replaced its figures. */
  corrections: number;
  confirmedAt: Time | null;
  disputeReason: string | null;
  hostScoreDelta: number | null;
  guestScoreDelta: number | null;
}

export interface OfferTables {
  offers: OfferRow;
  results: ResultRow;
  appearances: { id: string; offerId: string; userId: string; teamId: string };
}
