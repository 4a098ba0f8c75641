import { toIso } from '@/domain/koreaTime';
import type { Membership, MembershipEdit } from '@/types/teams';

import { addMembership, announceTeam, CURRENT, memberIds, membershipsOf, requireManager } from './roster';
import { loadTeam } from './teams';
import { inboxOf } from '../alerts/inbox';
import type { Tx } from '../db/database';
import type { MembershipRow, TeamRow } from '../db/schema';
import { found, Refusal } from '../refusal';

const alertAbout = (
  tx: Tx,
  userIds: string[],
  kind: 'joinRequested' | 'joinApproved',
  team: TeamRow,
): Promise<void> =>
  inboxOf(tx, userIds).notify({ kind, subject: team.name, targetId: team.id, deadline: null });

export async function requestToJoin(tx: Tx, userId: string, teamId: string): Promise<Membership> {
  const team = await loadTeam(tx, teamId);
  if ((await membershipsOf(tx, userId, CURRENT)).some((membership) => membership.teamId === teamId)) {
    throw new Refusal(409, {
      code: 'already_member',
      en: 'You are in this team, or have already asked to join it.',
      ko: '이미 가입했거나 가입을 신청한 팀입니다.',
    });
  }
  const membership = await addMembership(tx, { teamId, userId, role: 'member', status: 'pending' });
  await alertAbout(tx, await memberIds(tx, teamId, 'manager'), 'joinRequested', team);
  return membership;
}

/** Refuses to leave a team without a manager. */
export async function requireAnotherManager(tx: Tx, team: Pick<TeamRow, 'id' | 'name'>): Promise<void> {
  if ((await memberIds(tx, team.id, 'manager')).length > 1) return;
  throw new Refusal(409, {
    code: 'last_manager',
    en: `You are the last manager of ${team.name}. Hand over the role or delete the team first.`,
    ko: `${team.name} 팀의 마지막 운영진입니다. 먼저 운영진을 넘기거나 팀을 삭제하세요.`,
  });
}

const managesTeam = ({ status, role }: MembershipRow): boolean => status === 'active' && role === 'manager';

/** People leave, or withdraw a request, by themselves. Every other edit is a manager's. */
export async function editMembership(
  tx: Tx,
  userId: string,
  id: string,
  edit: MembershipEdit,
): Promise<Membership> {
  const before = found(
    await tx.db.selectFrom('memberships').selectAll().where('id', '=', id).executeTakeFirst(),
    {
      en: 'membership',
      ko: '팀원',
    },
  );
  const isLeaving = edit.status === 'left' && before.userId === userId;
  if (!isLeaving || edit.role) await requireManager(tx, userId, before.teamId);
  if (before.leftAt !== null) {
    throw new Refusal(409, {
      code: 'membership_ended',
      en: 'This membership has already ended.',
      ko: '이미 종료된 가입 내역입니다.',
    });
  }

  const status = edit.status === 'left' && !isLeaving ? 'removed' : (edit.status ?? before.status);
  const after: MembershipRow = {
    ...before,
    status,
    role: edit.role ?? before.role,
    joinedAt: before.joinedAt ?? (status === 'active' ? toIso(tx.now) : null),
    leftAt: status === 'left' || status === 'removed' ? toIso(tx.now) : null,
  };
  const team = await loadTeam(tx, before.teamId);
  if (managesTeam(before) && !managesTeam(after)) await requireAnotherManager(tx, team);

  await tx.db.updateTable('memberships').set(after).where('id', '=', id).execute();
  announceTeam(tx, team.id, [after.userId]);
  if (before.status === 'pending' && status === 'active')
    await alertAbout(tx, [after.userId], 'joinApproved', team);
  return after;
}
