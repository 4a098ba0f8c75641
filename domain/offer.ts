import { divisionsMeet, type Division } from './division';
import { addDays, DAY, HOUR, koreaDay, MINUTE, type Day } from './koreaTime';
import { OFFER_PROBLEMS } from './offerProblems';
import type { Problem } from './problem';
import type { TextRule } from './text';

/*
 * open ─book→ booked ─enter→ resultPending ─confirm, or 72 hours→ confirmed
 *   │           │                 └─dispute→ disputed ─review→ confirmed or void
 *   │           └─no result in 14 days→ void
 *   └─cancel (from booked too), or starts unbooked→ cancelled
 *
 * A match arranged elsewhere starts at resultPending. It is confirmed by the other team or not at all:
 * a dispute, or seven days with no answer, makes it void.
 *
 * Each check below says why a step is refused. The server enforces them; the phone uses them to
 * choose which buttons to show.
 */
export const OFFER_STATUSES = [
  'open',
  'booked',
  'cancelled',
  'resultPending',
  'confirmed',
  'disputed',
  'void',
] as const;
export type OfferStatus = (typeof OFFER_STATUSES)[number];

/** Two teams have a match, and its result is not yet settled. */
export const UNSETTLED: readonly OfferStatus[] = ['booked', 'resultPending', 'disputed'];
export const UNDER_WAY: readonly OfferStatus[] = ['open', ...UNSETTLED];

/** The statuses of a match that was, or is to be, played. */
export const AGREED: readonly OfferStatus[] = [...UNSETTLED, 'confirmed'];

export const OVERLAP = 120 * MINUTE;
const LATE_CANCEL = 24 * HOUR;
const ANSWER_WITHIN = 72 * HOUR;
const LAPSES_AFTER = 7 * DAY;
const RECORD_WITHIN_DAYS = 14;
const LIST_PLAYERS_WITHIN = 14 * DAY;
export const RESULT_WITHIN = 14 * DAY;
const MAX_START_AHEAD = 730 * DAY;

export const USUAL_GAP = 150;
export const WIDE_GAP = 300;

export const VENUE: TextRule = { field: 'venue', label: { en: 'Venue', ko: '장소' }, min: 1, max: 100 };

export const OFFER_NOTE: TextRule = {
  field: 'note',
  label: { en: 'Note', ko: '메모' },
  min: 0,
  max: 200,
  multiline: true,
};

export const DISPUTE_REASON: TextRule = {
  field: 'reason',
  label: { en: 'Reason', ko: '사유' },
  min: 1,
  max: 500,
  multiline: true,
};

export interface OfferState {
  status: OfferStatus;
  startAt: string;
  hostTeamId: string;
  guestTeamId: string | null;
  invitedTeamId: string | null;
  arrangedElsewhere: boolean;
  result: { enteredBy: string; enteredAt: string; confirmedAt: string | null } | null;
}

type Sides = Pick<OfferState, 'hostTeamId' | 'guestTeamId' | 'invitedTeamId'>;

export const hasStarted = (offer: { startAt: string }, now: number): boolean =>
  Date.parse(offer.startAt) <= now;

export const overlaps = (start: number, otherStart: number): boolean =>
  Math.abs(start - otherStart) < OVERLAP;

/** When a result that was entered then confirms itself or, if the match was arranged elsewhere, lapses. */
export const answerDeadline = (offer: Pick<OfferState, 'arrangedElsewhere'>, enteredAt: string): number =>
  Date.parse(enteredAt) + (offer.arrangedElsewhere ? LAPSES_AFTER : ANSWER_WITHIN);

export const isAnswerOverdue = (offer: OfferState, now: number): boolean =>
  offer.result !== null && now >= answerDeadline(offer, offer.result.enteredAt);

/** The teams that an offer concerns: the host, and the guest or the invited team. */
export const sidesOf = (offer: Sides): string[] =>
  [offer.hostTeamId, offer.guestTeamId ?? offer.invitedTeamId].filter((id) => id !== null);

export const otherSide = (offer: Sides, teamId: string): string | undefined =>
  sidesOf(offer).find((id) => id !== teamId);

export const isLateCancel = (offer: OfferState, now: number): boolean =>
  offer.status === 'booked' && Date.parse(offer.startAt) - now < LATE_CANCEL;

export function checkStart(start: number, now: number): Problem | null {
  if (start <= now) return OFFER_PROBLEMS.startPassed;
  return start > now + MAX_START_AHEAD ? OFFER_PROBLEMS.startTooFar : null;
}

export const earliestDayToRecord = (now: number): Day => addDays(koreaDay(now), -RECORD_WITHIN_DAYS);

export const checkDayPlayed = (day: Day, now: number): Problem | null =>
  day >= earliestDayToRecord(now) && day <= koreaDay(now) ? null : OFFER_PROBLEMS.dayNotRecent;

/** `managedIds` are all the teams that the person manages: nobody acts for both sides. */
export function checkBooking(
  offer: OfferState,
  teamId: string,
  managedIds: readonly string[],
  now: number,
): Problem | null {
  if (managedIds.includes(offer.hostTeamId)) return OFFER_PROBLEMS.ownOffer;
  if (offer.invitedTeamId !== null && offer.invitedTeamId !== teamId) return OFFER_PROBLEMS.notInvited;
  if (offer.guestTeamId !== null && offer.status !== 'cancelled') return OFFER_PROBLEMS.alreadyBooked;
  return offer.status !== 'open' || hasStarted(offer, now) ? OFFER_PROBLEMS.closed : null;
}

/** A proposal may cross divisions; an open offer may not. */
export const checkDivision = (
  offer: { invitedTeamId: string | null; host: { division: Division | null } },
  division: Division | null,
): Problem | null =>
  offer.invitedTeamId !== null || divisionsMeet(offer.host.division, division)
    ? null
    : OFFER_PROBLEMS.otherDivision;

export function checkCancelling(offer: OfferState, teamId: string, now: number): Problem | null {
  if (!sidesOf(offer).includes(teamId)) return OFFER_PROBLEMS.notPlaying;
  if (offer.status === 'cancelled') return OFFER_PROBLEMS.closed;
  const isAhead = (offer.status === 'open' || offer.status === 'booked') && !hasStarted(offer, now);
  return isAhead ? null : OFFER_PROBLEMS.started;
}

export function checkReposting(
  offer: OfferState & { repostedAs: string | null },
  teamId: string,
  now: number,
): Problem | null {
  if (offer.hostTeamId !== teamId || offer.status !== 'cancelled' || hasStarted(offer, now))
    return OFFER_PROBLEMS.notRepostable;
  return offer.repostedAs ? OFFER_PROBLEMS.alreadyReposted : null;
}

/** Covers the first entry, and the entering team's correction of it. */
export function checkEntering(offer: OfferState, teamId: string, now: number): Problem | null {
  if (!sidesOf(offer).includes(teamId)) return OFFER_PROBLEMS.notPlaying;
  if (offer.status === 'resultPending' && offer.result) {
    if (offer.result.enteredBy !== teamId) return OFFER_PROBLEMS.otherSideEntered;
    return isAnswerOverdue(offer, now) ? OFFER_PROBLEMS.resultClosed : null;
  }
  if (offer.status !== 'booked' || now >= Date.parse(offer.startAt) + RESULT_WITHIN) {
    return OFFER_PROBLEMS.resultClosed;
  }
  return hasStarted(offer, now) ? null : OFFER_PROBLEMS.notStarted;
}

/** Covers confirming and disputing. */
export function checkAnswering(
  offer: OfferState,
  teamId: string,
  managedIds: readonly string[],
): Problem | null {
  if (!sidesOf(offer).includes(teamId)) return OFFER_PROBLEMS.notPlaying;
  if (offer.result && managedIds.includes(offer.result.enteredBy)) return OFFER_PROBLEMS.ownResult;
  return offer.status === 'resultPending' ? null : OFFER_PROBLEMS.notPending;
}

/** Covers listing a team's players on their own, after it has entered or answered the result. */
export function checkListingPlayers(offer: OfferState, teamId: string, now: number): Problem | null {
  if (!sidesOf(offer).includes(teamId)) return OFFER_PROBLEMS.notPlaying;
  const { status, result } = offer;
  const isOpen =
    status === 'disputed' ||
    (status === 'resultPending' && result?.enteredBy === teamId) ||
    (status === 'confirmed' && now < Date.parse(result?.confirmedAt ?? '') + LIST_PLAYERS_WITHIN);
  return isOpen ? null : OFFER_PROBLEMS.playersClosed;
}

export const AWAITED_STEPS = ['book', 'enterResult', 'answerResult'] as const;
export type AwaitedStep = (typeof AWAITED_STEPS)[number];

/** What an offer is waiting for someone who manages `managedIds` to do for this team, if anything. */
export function awaitedStep(
  offer: OfferState,
  teamId: string,
  managedIds: readonly string[],
  now: number,
): AwaitedStep | null {
  if (!managedIds.includes(teamId)) return null;
  if (offer.invitedTeamId === teamId && !checkBooking(offer, teamId, managedIds, now)) return 'book';
  if (offer.status === 'booked' && !checkEntering(offer, teamId, now)) return 'enterResult';
  return checkAnswering(offer, teamId, managedIds) ? null : 'answerResult';
}
