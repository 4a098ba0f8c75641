import { toIso } from '@/domain/koreaTime';
import { checkDistrict } from '@/domain/regions';
import type { Me, ProfileEdit } from '@/types/accounts';

import { requireUnchanged } from '../conflicts';
import type { Reader, Tx } from '../db/database';
import type { UserRow } from '../db/schema';
import { followHeldContact } from '../moderation/heldContacts';
import { Refusal, refuseIf } from '../refusal';
import { spendAllowance } from '../teams/allowance';
import { announceTeam, CURRENT, membershipsOf } from '../teams/roster';
import { changedFields } from '../util/changedFields';
import { newId } from '../util/ids';

const MAX_ENDED_MEMBERSHIPS = 30;

export const BLANK_PROFILE = {
  nickname: null,
  position: 'any',
  yearsPlayed: 0,
  provinceCode: null,
  districtCode: null,
  vbti: null,
  role: 'user',
} as const satisfies Partial<UserRow>;

export const loadUser = ({ db }: Reader, id: string): Promise<UserRow> =>
  db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

/** The id of the account with this contact, which is made if there is none. */
export async function ensureUser(tx: Tx, contact: string): Promise<string> {
  const { db, now } = tx;
  const user = await db.selectFrom('users').select('id').where('contact', '=', contact).executeTakeFirst();
  if (user) return user.id;
  const id = newId();
  await db
    .insertInto('users')
    .values({ ...BLANK_PROFILE, id, authId: newId(), contact, createdAt: toIso(now), deleted: 0 })
    .execute();
  await followHeldContact(tx, id, contact);
  return id;
}

export const isCurator = async (reader: Reader, userId: string): Promise<boolean> =>
  (await loadUser(reader, userId)).role === 'curator';

export async function requireCurator(reader: Reader, userId: string): Promise<void> {
  if (await isCurator(reader, userId)) return;
  throw new Refusal(403, {
    code: 'curators_only',
    en: 'Only a curator can do this.',
    ko: '협회 담당자만 할 수 있습니다.',
  });
}

export async function viewMe(reader: Reader, userId: string): Promise<Me> {
  const mine = reader.db.selectFrom('memberships').select('id').where('userId', '=', userId);
  const latestEnded = mine
    .where('joinedAt', 'is not', null)
    .where('leftAt', 'is not', null)
    .orderBy('leftAt', 'desc')
    .orderBy('id')
    .limit(MAX_ENDED_MEMBERSHIPS);
  const rows = await reader.db
    .selectFrom('memberships')
    .innerJoin('teams', 'teams.id', 'memberships.teamId')
    .selectAll('memberships')
    .select(['teams.name as teamName', 'teams.deletedAt'])
    .where('userId', '=', userId)
    .where((eb) => eb.or([eb('status', 'in', CURRENT), eb('memberships.id', 'in', latestEnded)]))
    .orderBy('requestedAt')
    .orderBy('memberships.id')
    .execute();
  const memberships = rows.map(({ deletedAt, ...row }) => ({ ...row, teamGone: deletedAt !== null }));
  return { ...(await loadUser(reader, userId)), memberships };
}

export async function editProfile(tx: Tx, userId: string, { expected, ...edit }: ProfileEdit): Promise<void> {
  const user = await loadUser(tx, userId);
  requireUnchanged(user, edit, expected);
  if (edit.provinceCode !== undefined || edit.districtCode !== undefined) {
    const { provinceCode, districtCode } = { ...user, ...edit };
    refuseIf(400, checkDistrict(provinceCode, districtCode));
  }
  const changes = changedFields(user, edit);
  if (Object.keys(changes).length === 0) return;

  await spendAllowance(tx, userId, 'profileEdits');
  await tx.db.updateTable('users').set(changes).where('id', '=', userId).execute();
  tx.announce({ kind: 'stale', topics: ['me'], userIds: [userId] });
  for (const { teamId } of await membershipsOf(tx, userId, CURRENT)) announceTeam(tx, teamId);
}
