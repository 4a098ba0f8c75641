import type { Time } from './columns';

/** Something put before the curators. Disputes are not here: a disputed offer is its own record. */
export interface ReviewItemRow {
  id: string;
  kind: 'report' | 'narrow' | 'differs';
  teamId: string;
  matchId: string | null;
  /** For `differs`, the imported match. */
  otherMatchId: string | null;
  reporterId: string | null;
  reason: string | null;
  /** For a dismissed `narrow`, the team's wins at the time. */
  winsWhenClosed: number | null;
  createdAt: Time;
  closedAt: Time | null;
}

/** The digest of a contact that is blocked, or that a curator may yet block although its account was deleted. */
export interface HeldContactRow {
  userId: string;
  contactDigest: string;
  heldAt: Time;
  blockedAt: Time | null;
}

export interface ModerationTables {
  reviewItems: ReviewItemRow;
  heldContacts: HeldContactRow;
}
