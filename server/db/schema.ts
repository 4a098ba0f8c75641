import type { Kysely } from 'kysely';

import type { AlertMessage } from '@/domain/alerts';
import type { Totals } from '@/domain/elo';
import type { Day } from '@/domain/koreaTime';
import type { OfferStatus } from '@/domain/offer';
import type { Position } from '@/domain/profile';
import type { Format } from '@/domain/sets';
import type { TournamentDates } from '@/domain/tournament';
import type { Membership } from '@/types/teams';

/** ISO 8601 in UTC with milliseconds, so times compare as text. */
type Time = string;
type Flag = 0 | 1;

export const toFlag = (value: boolean): Flag => (value ? 1 : 0);

export interface UserRow {
  id: string;
  authId: string;
  contact: string | null;
  nickname: string | null;
  position: Position;
  yearsPlayed: number;
  provinceCode: string | null;
  districtCode: string | null;
  vbti: string | null;
  role: 'user' | 'curator';
  createdAt: Time;
  deleted: Flag;
}

export interface SignInCodeRow {
  contact: string;
  codeHash: string | null;
  expiresAt: Time;
  wrongTries: number;
  lockedUntil: Time | null;
}

export interface TeamRow extends Totals {
  id: string;
  name: string;
  /** Holds the name against other teams. Null once a team that never played is deleted. */
  nameKey: string | null;
  logoId: string | null;
  provinceCode: string;
  districtCode: string;
  intro: string;
  createdBy: string | null;
  createdAt: Time;
  deletedAt: Time | null;
}

export interface MembershipRow extends Membership {
  requestedAt: Time;
}

/** One team's side of a confirmed match, with its totals afterwards. Rows are only ever added. */
export interface LedgerRow extends Totals {
  /** The order of confirmation, shared by the two rows of a match. */
  matchNumber: number;
  teamId: string;
  opponentId: string;
  isHost: Flag;
  /** Null for an imported match. */
  offerId: string | null;
  playedAt: Time;
  confirmedAt: Time;
  /** The Korean day of `confirmedAt`. It never falls from one of a team's rows to the next. */
  day: Day;
  /** This team's points first. */
  sets: string;
  scoreBefore: number;
  opponentScoreBefore: number;
  k: number;
  change: number;
}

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

export interface TournamentRow extends TournamentDates {
  id: string;
  name: string;
  organiser: string;
  venue: string;
  provinceCode: string;
  /** A JSON array. */
  divisions: string;
  fee: number | null;
  rulesText: string;
  published: Flag;
  updatedBy: string;
}

export interface AlertRow extends AlertMessage {
  userId: string;
  id: number;
  createdAt: Time;
  read: Flag;
}

export interface Schema {
  schemaVersion: { version: number };
  users: UserRow;
  signInCodes: SignInCodeRow;
  codeRequests: { id: string; contact: string; requestedAt: Time };
  sessions: { tokenHash: string; userId: string; lastUsedAt: Time };
  idempotencyKeys: { userId: string; key: string; requestHash: string; result: string; createdAt: Time };
  changes: { seq: number; kind: string; body: string; at: Time };
  /** A null `actorId` is the operator. */
  auditLog: {
    id: string;
    actorId: string | null;
    action: string;
    subjectId: string;
    detail: string;
    at: Time;
  };
  teams: TeamRow;
  /** The names that import files use, which keep their team through renames and deletion. */
  importedNames: { nameKey: string; teamId: string };
  logos: { teamId: string; logoId: string; image: Buffer };
  memberships: MembershipRow;
  offers: OfferRow;
  results: ResultRow;
  appearances: { id: string; offerId: string; userId: string; teamId: string };
  ledger: LedgerRow;
  tournaments: TournamentRow;
  /** `remindedFor` is the deadline that the follower was last reminded of, or empty. */
  follows: { userId: string; tournamentId: string; remindedFor: string };
  alerts: AlertRow;
}

export type Db = Kysely<Schema>;
