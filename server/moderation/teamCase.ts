import { logoPath, MAX_MEMBERS } from '@/domain/team';
import type { TeamCase } from '@/types/moderation';

import { isNeutral } from './neutral';
import { requireCurator } from '../accounts/users';
import type { Reader } from '../db/database';
import type { TeamRow } from '../db/schema';
import { loadAnyTeam } from '../teams/teams';

/** Each person once, managers first. A deleted account is listed only while it can still be blocked. */
async function peopleOf({ db }: Reader, team: TeamRow): Promise<TeamCase['people']> {
  const people = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .leftJoin('heldContacts', 'heldContacts.userId', 'users.id')
    .select(['users.id as userId', 'nickname', 'blockedAt'])
    // By the alphabet, `manager` comes before `member`, and `active` before any other status.
    .select((eb) => [eb.fn.min('memberships.role').as('topRole'), eb.fn.min('status').as('topStatus')])
    .where('teamId', '=', team.id)
    .where('joinedAt', 'is not', null)
    .where((eb) => eb.or([eb('deleted', '=', 0), eb('contactDigest', 'is not', null)]))
    .groupBy(['users.id', 'nickname', 'blockedAt'])
    .orderBy('topRole')
    .orderBy((eb) => eb.fn.min('joinedAt'))
    .orderBy('users.id')
    .limit(MAX_MEMBERS)
    .execute();
  return people.map(({ userId, nickname, blockedAt, topRole, topStatus }) => ({
    userId,
    nickname,
    isManager: topRole === 'manager',
    isPresent: topStatus === 'active',
    isBlocked: blockedAt !== null,
  }));
}

/** What a curator sees in order to act on a team, which may already be gone. */
export async function viewTeamCase(reader: Reader, userId: string, id: string): Promise<TeamCase> {
  await requireCurator(reader, userId);
  const team = await loadAnyTeam(reader, id);
  return {
    ...team,
    logoUrl: logoPath(id, team.logoId),
    isGone: team.deletedAt !== null,
    isOwnTeam: !(await isNeutral(reader, userId, [id])),
    people: await peopleOf(reader, team),
  };
}
