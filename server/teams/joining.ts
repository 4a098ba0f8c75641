import type { AlertKind } from '@/domain/alerts';
import { teamInKorean } from '@/domain/korean';
import { DAY, toIso } from '@/domain/koreaTime';
import type { Problem } from '@/domain/problem';
import { MAX_JOIN_REQUESTS, MAX_MEMBERS } from '@/domain/team';
import type { Membership, MembershipEdit } from '@/types/teams';

import { spendAllowance } from './allowance';
import {
  addMembership,
  alertAbout,
  announceTeam,
  CURRENT,
  memberIds,
  membershipsOf,
  requireManager,
} from './roster';
import { loadTeam } from './teams';
import { requireUnchanged } from '../conflicts';
import type { Reader, Tx } from '../db/database';
import type { MembershipRow, TeamRow } from '../db/schema';
import { found, Refusal } from '../refusal';

const MAX_REQUESTS_PER_TEAM_PER_DAY = 5;

const PROBLEMS = {
  alreadyMember: {
    code: 'already_member',
    en: 'You are in this team, or have already asked to join it.',
    ko: '이미 가입했거나 가입을 신청한 팀입니다.',
  },
  askedTooOften: {
    code: 'daily_limit',
    en: `You can ask to join one team ${MAX_REQUESTS_PER_TEAM_PER_DAY} times a day. Try again tomorrow.`,
    ko: `같은 팀에는 하루 ${MAX_REQUESTS_PER_TEAM_PER_DAY}번까지 가입을 신청할 수 있습니다. 내일 다시 시도하세요.`,
  },
  tooManyRequests: {
    code: 'too_many_requests_to_join',
    en: `This team has ${MAX_JOIN_REQUESTS} requests waiting. Ask again once it has answered some.`,
    ko: `이 팀에는 가입 신청 ${MAX_JOIN_REQUESTS}건이 대기 중입니다. 처리된 뒤에 다시 신청하세요.`,
  },
  teamFull: {
    code: 'team_full',
    en: `A team can have at most ${MAX_MEMBERS} members.`,
    ko: `한 팀의 팀원은 최대 ${MAX_MEMBERS}명입니다.`,
  },
  ended: {
    code: 'membership_ended',
    en: 'This membership has already ended.',
    ko: '이미 종료된 가입 내역입니다.',
  },
} satisfies Record<string, Problem>;

const APPROVED_MEANWHILE = {
  en: 'This request has just been approved, so nothing was changed.',
  ko: '방금 승인된 가입 신청이라 아무것도 바꾸지 않았습니다.',
};

async function countWith({ db }: Reader, teamId: string, status: Membership['status']): Promise<number> {
  const { count } = await db
    .selectFrom('memberships')
    .select((eb) => eb.fn.countAll().as('count'))
    .where('teamId', '=', teamId)
    .where('status', '=', status)
    .executeTakeFirstOrThrow();
  return Number(count);
}

/** Someone who withdraws and asks again within a day does not alert the managers again. */
export async function requestToJoin(tx: Tx, userId: string, teamId: string): Promise<Membership> {
  const team = await loadTeam(tx, teamId);
  if ((await membershipsOf(tx, userId, CURRENT)).some((membership) => membership.teamId === teamId))
    throw new Refusal(409, PROBLEMS.alreadyMember);

  const recent = await tx.db
    .selectFrom('memberships')
    .select(['status', 'joinedAt'])
    .where('userId', '=', userId)
    .where('teamId', '=', teamId)
    .where('requestedAt', '>', toIso(tx.now - DAY))
    .execute();
  if (recent.length >= MAX_REQUESTS_PER_TEAM_PER_DAY)
    throw new Refusal(429, PROBLEMS.askedTooOften, { retryAfterMs: DAY });
  if ((await countWith(tx, teamId, 'pending')) >= MAX_JOIN_REQUESTS)
    throw new Refusal(409, PROBLEMS.tooManyRequests);
  await spendAllowance(tx, userId, 'joinRequests');

  const membership = await addMembership(tx, { teamId, userId, role: 'member', status: 'pending' });
  if (!recent.some(({ status, joinedAt }) => status === 'left' && joinedAt === null))
    await alertAbout(tx, await memberIds(tx, teamId, 'manager'), 'joinRequested', team);
  return membership;
}

/** Refuses to leave a team without a manager. */
async function requireAnotherManager(tx: Tx, team: Pick<TeamRow, 'id' | 'name'>): Promise<void> {
  if ((await memberIds(tx, team.id, 'manager')).length > 1) return;
  throw new Refusal(409, {
    code: 'last_manager',
    en: `You are the last manager of ${team.name}. Hand over the role or delete the team first.`,
    ko: `${teamInKorean(team.name)}의 마지막 운영진입니다. 먼저 운영진을 넘기거나 팀을 삭제하세요.`,
  });
}

const managesTeam = ({ status, role }: MembershipRow): boolean => status === 'active' && role === 'manager';

function alertFor(before: MembershipRow, after: MembershipRow): AlertKind | undefined {
  if (after.status === 'removed') return before.status === 'pending' ? 'joinRejected' : 'memberRemoved';
  return before.status === 'pending' && after.status === 'active' ? 'joinApproved' : undefined;
}

/** People leave, or withdraw a request, by themselves. Every other edit is a manager's. */
export async function editMembership(
  tx: Tx,
  userId: string,
  id: string,
  { expected, ...edit }: MembershipEdit,
): Promise<Membership> {
  const before = found(
    await tx.db.selectFrom('memberships').selectAll().where('id', '=', id).executeTakeFirst(),
    { en: 'membership', ko: '팀원' },
  );
  const isLeaving = edit.status === 'left' && before.userId === userId;
  if (!isLeaving || edit.role) await requireManager(tx, userId, before.teamId);
  if (before.leftAt !== null) throw new Refusal(409, PROBLEMS.ended);

  const status = edit.status === 'left' && !isLeaving ? 'removed' : (edit.status ?? before.status);
  const role = edit.role ?? before.role;
  if (status === before.status && role === before.role) return before;
  requireUnchanged(before, edit, expected, expected?.status === 'pending' ? APPROVED_MEANWHILE : undefined);

  const after: MembershipRow = {
    ...before,
    status,
    role,
    joinedAt: before.joinedAt ?? (status === 'active' ? toIso(tx.now) : null),
    leftAt: status === 'left' || status === 'removed' ? toIso(tx.now) : null,
  };
  const team = await loadTeam(tx, before.teamId);
  const alert = alertFor(before, after);
  if (managesTeam(before) && !managesTeam(after)) await requireAnotherManager(tx, team);
  if (alert === 'joinApproved' && (await countWith(tx, team.id, 'active')) >= MAX_MEMBERS)
    throw new Refusal(409, PROBLEMS.teamFull);
  if (role !== before.role) await spendAllowance(tx, userId, 'roleChanges');

  await tx.db.updateTable('memberships').set(after).where('id', '=', id).execute();
  announceTeam(tx, team.id, [after.userId]);
  if (alert && after.userId !== userId) await alertAbout(tx, [after.userId], alert, team);
  return after;
}
