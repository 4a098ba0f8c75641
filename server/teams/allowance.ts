import { DAY, koreaDay, startOfDay } from '@/domain/koreaTime';

import type { Reader, Tx } from '../db/database';
import { Refusal } from '../refusal';

/** What one account may do in a Korean day. Each is far above a club's need, and stops a loop. */
const MAX_PER_DAY = {
  teamEdits: { max: 100, en: 'changes to teams', ko: '팀 정보 수정은' },
  teamDeletions: { max: 20, en: 'team deletions', ko: '팀 삭제는' },
  joinRequests: { max: 150, en: 'requests to join', ko: '가입 신청은' },
  roleChanges: { max: 200, en: 'changes of role', ko: '운영진 변경은' },
  profileEdits: { max: 100, en: 'changes to the profile', ko: '프로필 수정은' },
  reports: { max: 20, en: 'reports', ko: '신고는' },
} as const;

type Action = keyof typeof MAX_PER_DAY;

/** Refuses until midnight if one more use would be too many. Gives the count with that use. */
export async function requireAllowance({ db, now }: Reader, userId: string, action: Action): Promise<number> {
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
  return used;
}

/** Counts one use. A write that is refused for another reason undoes its count. */
export async function spendAllowance(tx: Tx, userId: string, action: Action): Promise<void> {
  const used = await requireAllowance(tx, userId, action);
  const day = koreaDay(tx.now);
  await tx.db
    .insertInto('dailyCounts')
    .values({ userId, action, day, used })
    .onConflict((conflict) => conflict.columns(['userId', 'action']).doUpdateSet({ day, used }))
    .execute();
}
