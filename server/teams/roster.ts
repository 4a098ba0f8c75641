import type { AlertKind } from '@/domain/alerts';
import { toIso } from '@/domain/koreaTime';
import type { Membership } from '@/types/teams';

import { inboxOf } from '../alerts/inbox';
import type { Reader, Tx } from '../db/database';
import type { MembershipRow } from '../db/schema';
import { Refusal } from '../refusal';
import { newId } from '../util/ids';

/** A person has at most one membership of a team in these statuses. */
export const CURRENT = ['pending', 'active'] as const;

const MAX_TEAMS_PER_PERSON = 100;

/** A person's memberships, oldest first. */
export function membershipsOf(
  { db }: Reader,
  userId: string,
  statuses: readonly Membership['status'][] = ['active'],
): Promise<MembershipRow[]> {
  return db
    .selectFrom('memberships')
    .selectAll()
    .where('userId', '=', userId)
    .where('status', 'in', statuses)
    .orderBy('requestedAt')
    .orderBy('id')
    .execute();
}

export const teamIdsOf = async (reader: Reader, userId: string): Promise<string[]> =>
  (await membershipsOf(reader, userId)).map((membership) => membership.teamId);

export const managedTeamIds = async (reader: Reader, userId: string): Promise<string[]> =>
  (await membershipsOf(reader, userId)).filter(({ role }) => role === 'manager').map(({ teamId }) => teamId);

export const activeMembers = (
  { db }: Reader,
  teamIds: readonly string[],
): Promise<Pick<MembershipRow, 'teamId' | 'userId' | 'role'>[]> =>
  db
    .selectFrom('memberships')
    .select(['teamId', 'userId', 'role'])
    .where('teamId', 'in', teamIds)
    .where('status', '=', 'active')
    .execute();

/** The user ids of a team's active members, or of its managers alone. */
export async function memberIds(reader: Reader, teamId: string, role?: 'manager'): Promise<string[]> {
  const members = await activeMembers(reader, [teamId]);
  return members.filter((member) => !role || member.role === role).map((member) => member.userId);
}

/** Refuses all but the team's managers, and gives every team that this one manages. */
export async function requireManager(reader: Reader, userId: string, teamId: string): Promise<string[]> {
  const managedIds = await managedTeamIds(reader, userId);
  if (managedIds.includes(teamId)) return managedIds;
  throw new Refusal(403, {
    code: 'managers_only',
    en: "Only this team's managers can do this.",
    ko: '이 팀의 운영진만 할 수 있습니다.',
  });
}

/** Tells open Team Pages to refresh, and these people that their own teams have changed. */
export function announceTeam(tx: Tx, teamId: string, userIds: string[] = []): void {
  tx.announce({ kind: 'stale', topics: [`team:${teamId}`] });
  if (userIds.length > 0) tx.announce({ kind: 'stale', topics: ['me'], userIds });
}

export const alertAbout = (
  tx: Tx,
  userIds: string[],
  kind: AlertKind,
  team: { id: string; name: string },
): Promise<void> => inboxOf(tx, userIds).notify({ kind, subject: team.name, targetId: team.id });

export async function addMembership(
  tx: Tx,
  member: Pick<Membership, 'teamId' | 'userId' | 'role' | 'status'>,
): Promise<MembershipRow> {
  if ((await membershipsOf(tx, member.userId, CURRENT)).length >= MAX_TEAMS_PER_PERSON) {
    throw new Refusal(409, {
      code: 'too_many_teams',
      en: `One person can be in at most ${MAX_TEAMS_PER_PERSON} teams.`,
      ko: `한 사람은 최대 ${MAX_TEAMS_PER_PERSON}개 팀에 속할 수 있습니다.`,
    });
  }
  const now = toIso(tx.now);
  const row = {
    ...member,
    id: newId(),
    requestedAt: now,
    joinedAt: member.status === 'active' ? now : null,
    leftAt: null,
  };
  await tx.db.insertInto('memberships').values(row).execute();
  announceTeam(tx, member.teamId, [member.userId]);
  return row;
}
