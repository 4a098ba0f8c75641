import type { Problem } from '@/domain/problem';
import type { RefusalBody } from '@/types/common';

export interface RefusalExtras extends Omit<RefusalBody, 'code' | 'message'> {
  retryAfterMs?: number;
}

/** An expected "no". Thrown inside a write, it undoes that write. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly problem: Problem,
    readonly extras: RefusalExtras = {},
  ) {
    super(problem.en);
  }
}

export function refuseIf(status: number, problem: Problem | null): void {
  if (problem) throw new Refusal(status, problem);
}

/** The record, or a 404 that says which kind is missing. */
export function found<T>(record: T | null | undefined, what: { en: string; ko: string }): T {
  if (record !== undefined && record !== null) return record;
  throw new Refusal(404, {
    code: 'not_found',
    en: `This ${what.en} does not exist.`,
    ko: `존재하지 않는 ${what.ko}입니다.`,
  });
}

export const tooManyRequests = (retryAfterMs: number): Refusal =>
  new Refusal(
    429,
    {
      code: 'rate_limited',
      en: 'Too many requests. Try again shortly.',
      ko: '요청이 너무 많습니다. 잠시 후 다시 시도하세요.',
    },
    { retryAfterMs },
  );

export const updateRequired = (): Refusal =>
  new Refusal(426, {
    code: 'update_required',
    en: 'This app is too old for the server. Update it to go on.',
    ko: '앱이 오래되어 서버와 맞지 않습니다. 앱을 업데이트하세요.',
  });

/** A fault of the installation, which its operator can mend from the message alone. */
export class SetupError extends Error {}
