import { DAY, toIso } from '@/domain/koreaTime';

import { requireCurator } from '../accounts/users';
import type { Reader } from '../db/database';
import { Refusal } from '../refusal';

/** How long a curator who has left a team stays out of decisions about it. */
const COOLING_OFF = 90 * DAY;

/** The teams that this person is in, or has left since that time, so leaving is no way to judge one. */
export async function teamsWithAStake(
  { db, now }: Reader,
  userId: string,
  since = toIso(now - COOLING_OFF),
): Promise<Set<string>> {
  const memberships = await db
    .selectFrom('memberships')
    .select('teamId')
    .where('userId', '=', userId)
    .where('joinedAt', 'is not', null)
    .where((eb) => eb.or([eb('leftAt', 'is', null), eb('leftAt', '>=', since)]))
    .execute();
  return new Set(memberships.map(({ teamId }) => teamId));
}

export async function isNeutral(
  reader: Reader,
  userId: string,
  teamIds: readonly string[],
  since?: string,
): Promise<boolean> {
  const own = await teamsWithAStake(reader, userId, since);
  return !teamIds.some((teamId) => own.has(teamId));
}

/** Refuses a curator who has been in one of a match's teams since it was played. */
export async function requireNeutral(
  reader: Reader,
  userId: string,
  teamIds: readonly string[],
  since: string,
): Promise<void> {
  if (await isNeutral(reader, userId, teamIds, since)) return;
  throw new Refusal(403, {
    code: 'own_match',
    en: "Another curator must review your own team's match.",
    ko: '소속 팀의 경기는 다른 협회 담당자가 검토해야 합니다.',
  });
}

/** Refuses all but a curator from outside these teams. */
export async function requireOutsideCurator(
  reader: Reader,
  userId: string,
  teamIds: readonly string[],
): Promise<void> {
  await requireCurator(reader, userId);
  if (await isNeutral(reader, userId, teamIds)) return;
  throw new Refusal(403, {
    code: 'own_team',
    en: 'Another curator must decide about your own team.',
    ko: '소속 팀에 관한 일은 다른 협회 담당자가 처리해야 합니다.',
  });
}
