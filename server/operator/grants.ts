import { toIso } from '@/domain/koreaTime';
import { nameKey } from '@/domain/text';

import type { Contact } from '../accounts/contact';
import { ensureUser, isCurator } from '../accounts/users';
import { audit, OPERATOR } from '../audit';
import type { Reader, Tx } from '../db/database';
import { quote } from '../import/faults';
import { SetupError } from '../refusal';
import { addMembership, announceTeam, CURRENT, membershipsOf } from '../teams/roster';

/** False if they already were one. Someone who has never signed in finds the role waiting. */
export async function grantCurator(tx: Tx, contact: Contact): Promise<boolean> {
  const userId = await ensureUser(tx, contact.address);
  if (await isCurator(tx, userId)) return false;
  await tx.db.updateTable('users').set({ role: 'curator' }).where('id', '=', userId).execute();
  tx.announce({ kind: 'stale', topics: ['me', 'tournaments', 'disputes'], userIds: [userId] });
  await audit(tx, OPERATOR, 'grantCurator', userId);
  return true;
}

/** A living team by its id, its name or the name that it was imported under. */
export async function findTeam({ db }: Reader, typed: string): Promise<{ id: string; name: string }> {
  const key = nameKey(typed);
  const importedId = db.selectFrom('importedNames').select('teamId').where('nameKey', '=', key);
  const teams = await db
    .selectFrom('teams')
    .select(['id', 'name'])
    .where((eb) => eb.or([eb('id', '=', typed), eb('nameKey', '=', key), eb('id', 'in', importedId)]))
    .where('deletedAt', 'is', null)
    .execute();
  const [team, another] = teams;
  if (!team)
    throw new SetupError(`No team is named ${quote(typed)}. \`volleyrank rankings\` lists them all.`);
  if (!another) return team;
  const choices = teams.map(({ id, name }) => `${id} for ${quote(name)}`).join(' or ');
  throw new SetupError(`More than one team has had the name ${quote(typed)}. Give its id: ${choices}.`);
}

/** False if they already were one. A member is promoted, and a request to join is approved. */
export async function grantManager(tx: Tx, contact: Contact, teamId: string): Promise<boolean> {
  const userId = await ensureUser(tx, contact.address);
  const current = (await membershipsOf(tx, userId, CURRENT)).find(
    (membership) => membership.teamId === teamId,
  );
  if (current?.status === 'active' && current.role === 'manager') return false;

  if (current) {
    await tx.db
      .updateTable('memberships')
      .set({ role: 'manager', status: 'active', joinedAt: current.joinedAt ?? toIso(tx.now) })
      .where('id', '=', current.id)
      .execute();
    announceTeam(tx, teamId, [userId]);
  } else {
    await addMembership(tx, { teamId, userId, role: 'manager', status: 'active' });
  }
  await audit(tx, OPERATOR, 'grantManager', teamId, { userId });
  return true;
}
