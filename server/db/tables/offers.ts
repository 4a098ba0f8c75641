import type { OfferStatus } from '@/domain/offer';
import type { Format } from '@/domain/sets';

import type { Flag, Time } from './columns';

export interface OfferRow {
  id: string;
  hostTeamId: string;
  guestTeamId: string | null;
  invitedTeamId: string | null;
  /** The host's score, kept up while the offer is open so that an index can give the closest offers. */
  hostScore: number;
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
}

export interface ResultRow {
  id: string;
  offerId: string;
  sets: string;
  enteredBy: string;
  enteredByUserId: string;
  enteredAt: Time;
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
