import { DAY, toIso } from '@/domain/koreaTime';

import { Refusal } from '../refusal';
import type { Tx, Work } from './database';
import { digest } from '../util/ids';

/** How long a key is remembered. */
export const KEY_LIFE = 90 * DAY;

/** A key from the app's outbox begins with the time of writing, in milliseconds. A day is allowed for its clock. */
const mayBeForgotten = (key: string, now: number): boolean =>
  Number(/^(\d{13})-/.exec(key)?.[1]) < now - KEY_LIFE + DAY;

export interface KeyedRequest {
  userId: string;
  key: string;
  requestHash: string;
}

/** Does the work unless this key already did, and gives the same result either way. */
export async function onceForKey<T>(tx: Tx, request: KeyedRequest, work: Work<T>): Promise<T> {
  const key = digest(request.key);
  const earlier = await tx.db
    .selectFrom('idempotencyKeys')
    .select(['requestHash', 'result'])
    .where('userId', '=', request.userId)
    .where('key', '=', key)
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
  if (mayBeForgotten(request.key, tx.now)) {
    throw new Refusal(422, {
      code: 'idempotency_key_expired',
      en: 'This waited about three months, and may have been saved back then. Check before you send it again.',
      ko: '작성한 지 약 석 달이 지났고, 그때 이미 저장되었을 수 있습니다. 확인한 뒤 다시 보내세요.',
    });
  }

  const result = await work(tx);
  await tx.db
    .insertInto('idempotencyKeys')
    .values({ ...request, key, result: JSON.stringify({ result }), createdAt: toIso(tx.now) })
    .execute();
  return result;
}
