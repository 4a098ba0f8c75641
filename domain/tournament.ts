import { addDays, HOUR, startOfDay, type Day } from './koreaTime';
import type { Problem } from './problem';
import type { TextRule } from './text';

export const ENTRY_STATUSES = ['upcoming', 'open', 'closed'] as const;
export type EntryStatus = (typeof ENTRY_STATUSES)[number];

export const REMIND_DAYS_BEFORE = 3;
/** A phone rings in the morning, not at the midnight when the reminder's day begins. */
const REMINDER_HOUR = 9;

const MAX_FEE = 100_000_000;
const MAX_DIVISIONS = 30;

export const TOURNAMENT_NAME: TextRule = {
  field: 'tournament_name',
  label: { en: 'Name', ko: '대회 이름' },
  min: 1,
  max: 100,
};
export const ORGANISER: TextRule = {
  field: 'organiser',
  label: { en: 'Organiser', ko: '주최' },
  min: 1,
  max: 100,
};
export const DIVISION: TextRule = {
  field: 'division',
  label: { en: 'A division', ko: '참가 부문' },
  min: 1,
  max: 40,
};
export const RULES_TEXT: TextRule = {
  field: 'rules',
  label: { en: 'Rules', ko: '대회 요강' },
  min: 0,
  max: 20_000,
  multiline: true,
};

export interface TournamentDates {
  entryStart: Day;
  entryEnd: Day;
  eventStart: Day;
  eventEnd: Day;
}

export interface DatesProblem extends Problem {
  field: keyof TournamentDates;
}

/** Both entry dates are inclusive. */
export function entryStatus({ entryStart, entryEnd }: TournamentDates, today: Day): EntryStatus {
  if (today < entryStart) return 'upcoming';
  return today <= entryEnd ? 'open' : 'closed';
}

/** When a follower's phone rings for this deadline. */
export const reminderTime = (entryEnd: Day): number =>
  startOfDay(addDays(entryEnd, -REMIND_DAYS_BEFORE)) + REMINDER_HOUR * HOUR;

export function checkDates({
  entryStart,
  entryEnd,
  eventStart,
  eventEnd,
}: TournamentDates): DatesProblem | null {
  if (entryEnd < entryStart) {
    return {
      field: 'entryEnd',
      code: 'entry_dates_order',
      en: 'Entry cannot close before it opens.',
      ko: '접수 마감일이 접수 시작일보다 빠릅니다.',
    };
  }
  if (eventEnd < eventStart) {
    return {
      field: 'eventEnd',
      code: 'event_dates_order',
      en: 'The event cannot end before it starts.',
      ko: '대회 종료일이 대회 시작일보다 빠릅니다.',
    };
  }
  if (eventStart < entryEnd) {
    return {
      field: 'entryEnd',
      code: 'entry_after_event',
      en: 'Entry cannot close after the event starts.',
      ko: '접수 마감일이 대회 시작일보다 늦습니다.',
    };
  }
  return null;
}

export function checkDivisionCount(divisions: readonly string[]): Problem | null {
  if (divisions.length <= MAX_DIVISIONS) return null;
  return {
    code: 'too_many_divisions',
    en: `A tournament can list at most ${MAX_DIVISIONS} divisions.`,
    ko: `참가 부문은 ${MAX_DIVISIONS}개까지 적을 수 있습니다.`,
  };
}

export function checkFollowing({ eventEnd }: TournamentDates, today: Day): Problem | null {
  if (today <= eventEnd) return null;
  return { code: 'tournament_over', en: 'This tournament is over.', ko: '이미 끝난 대회입니다.' };
}

export function checkFee(fee: number | null): Problem | null {
  if (fee === null || (Number.isInteger(fee) && fee >= 0 && fee <= MAX_FEE)) return null;
  return {
    code: 'fee_range',
    en: 'The fee is a whole number of won, up to 100,000,000.',
    ko: '참가비는 1억 원 이하의 숫자로 입력하세요.',
  };
}
