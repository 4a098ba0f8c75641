import { nameKey } from '@/domain/text';

import { audit, OPERATOR } from '../audit';
import type { Reader, Tx } from '../db/database';
import type { TeamRow } from '../db/schema';
import { quote } from '../import/faults';
import { SetupError } from '../refusal';
import { loadAnyTeam } from '../teams/teams';

/** A team by its id, its name, or a name that it was imported or played under. A living team comes first. */
export async function findTeam(
  { db }: Pick<Reader, 'db'>,
  typed: string,
  { orDeleted = false } = {},
): Promise<TeamRow> {
  const key = nameKey(typed);
  const imported = db
    .selectFrom('importedNames')
    .select('teamId')
    .where((eb) => eb.or([eb('nameKey', '=', key), eb('baseKey', '=', key)]));
  const reserved = db.selectFrom('reservedNames').select('teamId').where('nameKey', '=', key);
  const teams = await db
    .selectFrom('teams')
    .selectAll()
    .where((eb) =>
      eb.or([
        eb('id', '=', typed),
        eb('nameKey', '=', key),
        eb('id', 'in', imported),
        eb('id', 'in', reserved),
      ]),
    )
    .orderBy('name')
    .execute();
  const living = teams.filter((team) => team.deletedAt === null);
  const found = living.length > 0 || !orDeleted ? living : teams;
  const [team, another] = found;
  if (!team)
    throw new SetupError(`No team is named ${quote(typed)}. \`volleyrank rankings\` lists them all.`);
  if (!another) return team;
  const choices = found.map(({ id, name }) => `${id} for ${quote(name)}`).join(' or ');
  throw new SetupError(`More than one team has had the name ${quote(typed)}. Give its id: ${choices}.`);
}

/** Makes a name in the sheets mean a team from now on. Gives the other team that it meant, if there was one. */
export async function linkName(tx: Tx, name: string, teamId: string): Promise<TeamRow | undefined> {
  const key = nameKey(name);
  if (key === '') throw new SetupError('Give the name as the sheets write it.');
  const earlier = await tx.db
    .selectFrom('importedNames')
    .select('teamId')
    .where('nameKey', '=', key)
    .executeTakeFirst();
  await tx.db
    .insertInto('importedNames')
    .values({ nameKey: key, teamId, baseKey: null, label: '', districtCode: null })
    .onConflict((conflict) => conflict.column('nameKey').doUpdateSet({ teamId, districtCode: null }))
    .execute();
  await audit(tx, OPERATOR, 'linkName', teamId, { name, was: earlier?.teamId });
  return earlier && earlier.teamId !== teamId ? loadAnyTeam(tx, earlier.teamId) : undefined;
}
