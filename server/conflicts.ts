import type { Problem } from '@/domain/problem';
import { cleanText } from '@/domain/text';

import { Refusal } from './refusal';

const EDIT_CONFLICT: Problem = {
  code: 'edit_conflict',
  en: 'This has changed since you opened it, so nothing was done. Check it and try again.',
  ko: '화면을 연 뒤에 내용이 바뀌어 처리하지 않았습니다. 확인한 뒤 다시 시도하세요.',
};

/** Text is compared as it is stored, and a missing value is the same as an empty one. */
const comparable = (value: unknown): string =>
  JSON.stringify(value ?? '', (_key, part: unknown) => (typeof part === 'string' ? cleanText(part) : part));

/**
 * Refuses an edit or a step made on an old view, with the values that have moved on. A field is in conflict
 * when it holds neither what the person saw nor what they ask for. `current` has the fields as the API shows them.
 */
export function requireUnchanged(
  current: object,
  edit: object,
  expected: object | undefined,
  problem: Omit<Problem, 'code'> = EDIT_CONFLICT,
): void {
  const stored = new Map(Object.entries(current));
  const wanted = new Map(Object.entries(edit));
  const moved = Object.entries(expected ?? {}).flatMap(([field, seen]): [string, unknown][] => {
    const harmless = wanted.get(field) === undefined ? [seen] : [seen, wanted.get(field)];
    const value: unknown = stored.get(field) ?? null;
    return harmless.map(comparable).includes(comparable(value)) ? [] : [[field, value]];
  });
  if (moved.length > 0)
    throw new Refusal(409, { ...problem, code: EDIT_CONFLICT.code }, { current: Object.fromEntries(moved) });
}
