import { DAY, koreaDay, startOfDay } from '@/domain/koreaTime';

import type { Tx } from '../db/database';
import { Refusal } from '../refusal';

/** What one account may do in a Korean day. Each is far above a club's need, and stops a loop. */
export const MAX_PER_DAY = {
  teamEdits: { max: 100, en: 'changes to teams', ko: '팀 정보 수정은' },
  teamDeletions: { max: 20, en: 'team deletions', ko: '팀 삭제는' },
  joinRequests: { max: 150, en: 'requests to join', ko: '가입 신청은' },
  roleChanges: { max: 200, en: 'changes of role', ko: '운영진 변경은' },
  profileEdits: { max: 100, en: 'changes to the profile', ko: '프로필 수정은' },
  reports: { max: 20, en: 'reports', ko: '신고는' },
} as const;

/** Counts one use, or refuses until midnight. A write that is refused for another reason undoes its count. */
export async function spendAllowance(
  { db, now }: Tx,
  userId: string,
  action: keyof typeof MAX_PER_DAY,
): Promise<void> {
  const day = koreaDay(now);
  const last = await db
    .selectFrom('dailyCounts')
    .select(['day', 'used'])
    .where('userId', '=', userId)
    .where('action', '=', action)
    .executeTakeFirst();
  const used = (last?.day === day ? last.used : 0) + 1;

  const { max, en, ko } = MAX_PER_DAY[action];
  if (used > max) {
    throw new Refusal(
      429,
      {
        code: 'daily_limit',
        en: `An account can make ${max} ${en} a day. Try again tomorrow.`,
        ko: `${ko} 하루 ${max}번까지 할 수 있습니다. 내일 다시 시도하세요.`,
      },
      { retryAfterMs: startOfDay(day) + DAY - now },
    );
  }
  await db
    .insertInto('dailyCounts')
    .values({ userId, action, day, used })
    .onConflict((conflict) => conflict.columns(['userId', 'action']).doUpdateSet({ day, used }))
    .execute();
}
