import { toIso } from '@/domain/koreaTime';
import { UNDER_WAY } from '@/domain/offer';

import type { Contact } from '../accounts/contact';
import { ensureUser, isCurator } from '../accounts/users';
import { audit, OPERATOR } from '../audit';
import type { Reader, Tx } from '../db/database';
import type { TeamRow } from '../db/schema';
import { offersOfTeam } from '../matches/teamOffers';
import { SetupError } from '../refusal';
import { addMembership, announceTeam, CURRENT, memberIds, membershipsOf } from '../teams/roster';

async function setRole(tx: Tx, userId: string, role: 'user' | 'curator'): Promise<void> {
  await tx.db.updateTable('users').set({ role }).where('id', '=', userId).execute();
  tx.announce({ kind: 'stale', topics: ['me', 'tournaments', 'disputes'], userIds: [userId] });
}

/** False if they already were one. Someone who has never signed in finds the role waiting. */
export async function grantCurator(tx: Tx, contact: Contact): Promise<boolean> {
  const userId = await ensureUser(tx, contact.address);
  if (await isCurator(tx, userId)) return false;
  await setRole(tx, userId, 'curator');
  await audit(tx, OPERATOR, 'grantCurator', userId);
  return true;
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

async function requireUserId({ db }: Reader, { address }: Contact): Promise<string> {
  const user = await db.selectFrom('users').select('id').where('contact', '=', address).executeTakeFirst();
  if (!user) throw new SetupError(`No account has the contact ${address}.`);
  return user.id;
}

/** False if they were not one. */
export async function revokeCurator(tx: Tx, contact: Contact): Promise<boolean> {
  const userId = await requireUserId(tx, contact);
  if (!(await isCurator(tx, userId))) return false;
  await setRole(tx, userId, 'user');
  await audit(tx, OPERATOR, 'revokeCurator', userId);
  return true;
}

/** An imported team can go back to having nobody, as long as no member or opponent relies on its manager. */
const canStandEmpty = async (tx: Tx, team: TeamRow): Promise<boolean> =>
  team.createdBy === null &&
  (await memberIds(tx, team.id)).length === 1 &&
  (await offersOfTeam(tx, team.id, UNDER_WAY)).length === 0;

/** They stay a member if the team has another manager, and else leave it as it was before the grant. */
export async function revokeManager(
  tx: Tx,
  contact: Contact,
  team: TeamRow,
): Promise<'notManager' | 'demoted' | 'removed'> {
  const userId = await requireUserId(tx, contact);
  const managerIds = await memberIds(tx, team.id, 'manager');
  if (!managerIds.includes(userId)) return 'notManager';
  const isLast = managerIds.length === 1;
  if (isLast && !(await canStandEmpty(tx, team)))
    throw new SetupError(
      `${contact.address} is the last manager of ${team.name}. Hand the team to someone else with \`volleyrank grant manager\` first.`,
    );

  await tx.db
    .updateTable('memberships')
    .set(isLast ? { role: 'member', status: 'removed', leftAt: toIso(tx.now) } : { role: 'member' })
    .where('teamId', '=', team.id)
    .where('userId', '=', userId)
    .where('status', '=', 'active')
    .execute();
  announceTeam(tx, team.id, [userId]);
  await audit(tx, OPERATOR, 'revokeManager', team.id, { userId });
  return isLast ? 'removed' : 'demoted';
}
