import { toIso } from '@/domain/koreaTime';

import { Refusal } from '../refusal';
import type { Tx, Work } from './database';

export interface KeyedRequest {
  userId: string;
  key: string;
  requestHash: string;
}

/** Does the work unless this key already did, and gives the same result either way. */
export async function onceForKey<T>(tx: Tx, request: KeyedRequest, work: Work<T>): Promise<T> {
  const earlier = await tx.db
    .selectFrom('idempotencyKeys')
    .select(['requestHash', 'result'])
    .where('userId', '=', request.userId)
    .where('key', '=', request.key)
    .executeTakeFirst();
  if (earlier?.requestHash === request.requestHash)
    return (JSON.parse(earlier.result) as { result: T }).result;
  if (earlier) {
    throw new Refusal(422, {
      code: 'idempotency_key_reused',
      en: 'This Idempotency-Key was used for a different request.',
      ko: '이 Idempotency-Key는 이미 다른 요청에 사용되었습니다.',
    });
  }

  const result = await work(tx);
  await tx.db
    .insertInto('idempotencyKeys')
    .values({ ...request, result: JSON.stringify({ result }), createdAt: toIso(tx.now) })
    .execute();
  return result;
}
