import { startOfDay, wallClock, type Day } from './koreaTime';
import type { Language } from './problem';

export const ALERT_KINDS = [
  'joinRequested',
  'joinApproved',
  'matchProposed',
  'matchBooked',
  'matchCancelled',
  'resultEntered',
  'resultConfirmed',
  'resultDisputed',
  'matchVoided',
  'entryClosing',
] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

/** Something that a person should hear of, in a form that either language can be made from. */
export interface AlertMessage {
  kind: AlertKind;
  /** The name of the team or tournament that it speaks of. Never a person's. */
  subject: string;
  /** The team, offer or tournament that it opens. */
  targetId: string;
  /** For `entryClosing`, the last day of entry. */
  deadline: Day | null;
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

export function alertText({ kind, subject, deadline }: AlertMessage, language: Language): string {
  const day = deadline && wallClock(startOfDay(deadline));
  const sentences: Record<AlertKind, Record<Language, string>> = {
    joinRequested: {
      en: `Someone asked to join ${subject}.`,
      ko: `${subject} 팀에 새 가입 신청이 있습니다.`,
    },
    joinApproved: { en: `You are now a member of ${subject}.`, ko: `${subject} 팀 가입이 승인되었습니다.` },
    matchProposed: { en: `${subject} proposed a match.`, ko: `${subject} 팀이 경기를 제안했습니다.` },
    matchBooked: {
      en: `Your match against ${subject} is booked.`,
      ko: `${subject} 팀과의 경기가 예약되었습니다.`,
    },
    matchCancelled: {
      en: `Your match against ${subject} was cancelled.`,
      ko: `${subject} 팀과의 경기가 취소되었습니다.`,
    },
    resultEntered: {
      en: `${subject} entered a result. Confirm or dispute it.`,
      ko: `${subject} 팀이 결과를 입력했습니다. 확인해 주세요.`,
    },
    resultConfirmed: {
      en: `The result against ${subject} is confirmed.`,
      ko: `${subject} 팀과의 경기 결과가 확정되었습니다.`,
    },
    resultDisputed: {
      en: `${subject} disputed your result.`,
      ko: `${subject} 팀이 결과에 이의를 제기했습니다.`,
    },
    matchVoided: {
      en: `Your match against ${subject} is void.`,
      ko: `${subject} 팀과의 경기가 무효 처리되었습니다.`,
    },
    entryClosing: {
      en: `Entry for ${subject} closes on ${deadline}.`,
      ko: `${subject} 접수가 ${day ? `${day.month}월 ${day.date}일에` : '곧'} 마감됩니다.`,
    },
  };
  return sentences[kind][language];
}
