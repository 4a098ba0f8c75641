import { DAY, HOUR, MINUTE } from './koreaTime';
import type { Problem } from './problem';
import type { TextRule } from './text';

/*
 * open ─book→ booked ─enter→ resultPending ─confirm, or 72 hours→ confirmed
 *   │           │                 └─dispute→ disputed ─review→ confirmed or void
 *   │           └─no result in 14 days→ void
 *   └─cancel (from booked too), or starts unbooked→ cancelled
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

export const UNDER_WAY: readonly OfferStatus[] = ['open', 'booked', 'resultPending', 'disputed'];

export const OVERLAP = 120 * MINUTE;
const LATE_CANCEL = 24 * HOUR;
export const ANSWER_WITHIN = 72 * HOUR;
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
  result: { enteredBy: string; enteredAt: string } | null;
}

export const OFFER_PROBLEMS = {
  startPassed: {
    code: 'start_passed',
    en: 'Choose a start time in the future.',
    ko: '시작 시각은 지금 이후여야 합니다.',
  },
  startTooFar: {
    code: 'start_too_far',
    en: 'Choose a start within two years.',
    ko: '시작 시각은 2년 이내여야 합니다.',
  },
  alreadyBooked: { code: 'already_booked', en: 'Already booked', ko: '이미 예약되었습니다' },
  closed: { code: 'offer_closed', en: 'This offer is no longer open.', ko: '이미 마감된 경기입니다.' },
  ownOffer: {
    code: 'own_offer',
    en: 'A team cannot play itself, or be booked by a manager of the host.',
    ko: '내가 운영하는 팀의 경기는 예약할 수 없습니다.',
  },
  notInvited: {
    code: 'not_invited',
    en: 'This match was proposed to another team.',
    ko: '다른 팀에 제안된 경기입니다.',
  },
  notPlaying: {
    code: 'not_playing',
    en: 'That team is not in this match.',
    ko: '이 경기의 참가 팀이 아닙니다.',
  },
  started: {
    code: 'match_started',
    en: 'A match cannot be cancelled once it has started.',
    ko: '이미 시작한 경기는 취소할 수 없습니다.',
  },
  notStarted: {
    code: 'match_not_started',
    en: 'Enter the result after the start time.',
    ko: '결과는 경기 시작 후에 입력할 수 있습니다.',
  },
  resultClosed: {
    code: 'result_closed',
    en: 'This match no longer takes a result.',
    ko: '결과를 입력할 수 없는 경기입니다.',
  },
  otherSideEntered: {
    code: 'result_entered',
    en: 'The other team has entered a result. Confirm or dispute it.',
    ko: '상대 팀이 이미 결과를 입력했습니다. 확인하거나 이의를 제기하세요.',
  },
  notPending: {
    code: 'result_not_pending',
    en: 'This result is no longer waiting for an answer.',
    ko: '이미 처리된 결과입니다.',
  },
  ownResult: {
    code: 'own_result',
    en: 'Only the other team can answer this result.',
    ko: '결과 확인은 상대 팀만 할 수 있습니다.',
  },
} satisfies Record<string, Problem>;

const hasStarted = (offer: OfferState, now: number): boolean => Date.parse(offer.startAt) <= now;

export const answerDeadline = (result: { enteredAt: string }): number =>
  Date.parse(result.enteredAt) + ANSWER_WITHIN;

/** The teams that an offer concerns: the host, and the guest or the invited team. */
export const sidesOf = (offer: Omit<OfferState, 'result'>): string[] =>
  [offer.hostTeamId, offer.guestTeamId ?? offer.invitedTeamId].filter((id) => id !== null);

export const otherSide = (offer: Omit<OfferState, 'result'>, teamId: string): string | undefined =>
  sidesOf(offer).find((id) => id !== teamId);

export const isLateCancel = (offer: OfferState, now: number): boolean =>
  offer.status === 'booked' && Date.parse(offer.startAt) - now < LATE_CANCEL;

export function checkStart(start: number, now: number): Problem | null {
  if (start <= now) return OFFER_PROBLEMS.startPassed;
  return start > now + MAX_START_AHEAD ? OFFER_PROBLEMS.startTooFar : null;
}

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

export function checkCancelling(offer: OfferState, teamId: string, now: number): Problem | null {
  if (!sidesOf(offer).includes(teamId)) return OFFER_PROBLEMS.notPlaying;
  if (offer.status === 'cancelled') return OFFER_PROBLEMS.closed;
  const isAhead = (offer.status === 'open' || offer.status === 'booked') && !hasStarted(offer, now);
  return isAhead ? null : OFFER_PROBLEMS.started;
}

/** Covers the first entry, and the entering team's correction of it. */
export function checkEntering(offer: OfferState, teamId: string, now: number): Problem | null {
  if (!sidesOf(offer).includes(teamId)) return OFFER_PROBLEMS.notPlaying;
  if (offer.status === 'resultPending' && offer.result) {
    if (offer.result.enteredBy !== teamId) return OFFER_PROBLEMS.otherSideEntered;
    return now < answerDeadline(offer.result) ? null : OFFER_PROBLEMS.resultClosed;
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
