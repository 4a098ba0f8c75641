import { parseContact } from '@/server/accounts/contact';
import { findTeam, grantCurator, grantManager } from '@/server/operator/grants';
import { readSettings } from '@/server/settings';

import { describe, OPERATOR_LOCK_WAIT_MS, requireDatabase, withDatabase } from './database';
import { print, type Shell } from './shell';

const tense = (isNew: boolean): string => (isNew ? 'is now' : 'is already');

/** This may be a new server's first command, so it makes the database if need be, and says which. */
export async function curator({ env, stdout }: Shell, typedContact: string): Promise<void> {
  const settings = readSettings(env);
  const contact = parseContact(typedContact);
  const isNew = await withDatabase(settings, (database) =>
    database.write((tx) => grantCurator(tx, contact), OPERATOR_LOCK_WAIT_MS),
  );
  print(stdout, `${contact.address} ${tense(isNew)} a curator in ${describe(settings)}.`);
}

export async function manager(
  { env, stdout }: Shell,
  typedContact: string,
  typedTeam: string,
): Promise<void> {
  const settings = readSettings(env);
  const contact = parseContact(typedContact);
  await requireDatabase(settings);
  const { name, isNew } = await withDatabase(settings, (database) =>
    database.write(async (tx) => {
      const team = await findTeam(tx, typedTeam);
      return { name: team.name, isNew: await grantManager(tx, contact, team.id) };
    }, OPERATOR_LOCK_WAIT_MS),
  );
  print(stdout, `${contact.address} ${tense(isNew)} a manager of ${name}.`);
}
