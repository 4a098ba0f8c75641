import { toIso } from '@/domain/koreaTime';
import { cleanVbti } from '@/domain/profile';
import { checkDistrict } from '@/domain/regions';
import type { Me, ProfileEdit } from '@/types/accounts';

import type { Reader, Tx } from '../db/database';
import type { UserRow } from '../db/schema';
import { Refusal, refuseIf } from '../refusal';
import { announceTeam, membershipsOf } from '../teams/roster';
import { newId } from '../util/ids';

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
export async function ensureUser({ db, now }: Tx, contact: string): Promise<string> {
  const user = await db.selectFrom('users').select('id').where('contact', '=', contact).executeTakeFirst();
  if (user) return user.id;
  const id = newId();
  await db
    .insertInto('users')
    .values({ ...BLANK_PROFILE, id, authId: newId(), contact, createdAt: toIso(now), deleted: 0 })
    .execute();
  return id;
}

export const isCurator = async (reader: Reader, userId: string): Promise<boolean> =>
  (await loadUser(reader, userId)).role === 'curator';

export async function requireCurator(reader: Reader, userId: string): Promise<void> {
  if (await isCurator(reader, userId)) return;
  throw new Refusal(403, {
    code: 'curators_only',
    en: 'Only a curator can do this.',
    ko: '큐레이터만 할 수 있습니다.',
  });
}

export async function viewMe(reader: Reader, userId: string): Promise<Me> {
  const memberships = await reader.db
    .selectFrom('memberships')
    .innerJoin('teams', 'teams.id', 'memberships.teamId')
    .selectAll('memberships')
    .select('teams.name as teamName')
    .where('userId', '=', userId)
    .where((eb) => eb.or([eb('status', '=', 'pending'), eb('joinedAt', 'is not', null)]))
    .orderBy('requestedAt')
    .orderBy('memberships.id')
    .execute();
  return { ...(await loadUser(reader, userId)), memberships };
}

export async function editProfile(tx: Tx, userId: string, edit: ProfileEdit): Promise<void> {
  const user = { ...(await loadUser(tx, userId)), ...edit };
  if (edit.provinceCode !== undefined || edit.districtCode !== undefined) {
    refuseIf(400, checkDistrict(user.provinceCode, user.districtCode));
  }
  await tx.db
    .updateTable('users')
    .set({ ...edit, vbti: cleanVbti(user.vbti) })
    .where('id', '=', userId)
    .execute();
  tx.announce({ kind: 'stale', topics: ['me'], userIds: [userId] });
  for (const { teamId } of await membershipsOf(tx, userId)) announceTeam(tx, teamId);
}
