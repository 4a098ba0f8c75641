import type { Day } from './koreaTime';

/** Their `subject` is the team, and so is their target. */
const TEAM_ALERTS = [
  'joinRequested',
  'joinApproved',
  'joinRejected',
  'memberRemoved',
  'teamDeleted',
  'teamRemoved',
  'teamReset',
  'teamMerged',
] as const;

/** Their `subject` is the opponent, their target the match, and their `day` the day of play. */
export const MATCH_ALERTS = [
  'matchProposed',
  'proposalDeclined',
  'proposalWithdrawn',
  'proposalExpired',
  'matchBooked',
  'matchCancelled',
  'matchRecorded',
  'matchLapsed',
  'resultEntered',
  'resultCorrected',
  'resultConfirmed',
  'resultDisputed',
  'matchCorrected',
  'matchVoided',
] as const;

export const TOURNAMENT_ALERTS = [
  'entryClosing',
  'tournamentChanged',
  'tournamentUnpublished',
  'tournamentRelisted',
] as const;

export const ALERT_KINDS = [...TEAM_ALERTS, ...MATCH_ALERTS, ...TOURNAMENT_ALERTS, 'reviewNeeded'] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

/** Something that a person should hear of, in a form that either language can be made from. */
export interface AlertMessage {
  kind: AlertKind;
  /** The name of the team or tournament that it speaks of. Never a person's. */
  subject: string;
  /** The team, match or tournament that it is about. */
  targetId: string;
  /** For `entryClosing`, the last day of entry. */
  deadline?: Day | null;
  /** The day of the match, or a tournament's first. */
  day?: Day | null;
}

export interface Reminder {
  id: string;
  at: number;
  message: AlertMessage;
}

/** How alerts reach a person. The phone implements all of it; the server's inbox, `notify`. */
export interface Notifier {
  schedule(reminder: Reminder): Promise<void>;
  cancel(id: string): Promise<void>;
  notify(message: AlertMessage): Promise<void>;
}

/** The same for a deadline's reminder on the phone and its alert from the server, so it rings once. */
export const reminderId = ({ targetId, deadline }: AlertMessage): string => `entry:${targetId}:${deadline}`;
