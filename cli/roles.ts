import { parseContact } from '@/server/accounts/contact';
import { grantCurator, grantManager, revokeCurator, revokeManager } from '@/server/operator/grants';
import { findTeam } from '@/server/operator/teamNames';
import { readSettings } from '@/server/settings';

import { describe, OPERATOR_LOCK_WAIT_MS, withDatabase, writeDatabase } from './database';
import { print, type Shell } from './shell';

const tense = (isNew: boolean): string => (isNew ? 'is now' : 'is already');

export const grant = {
  /** This may be a new server's first command, so it makes the database if need be, and says which. */
  async curator({ env, stdout }: Shell, typedContact: string): Promise<void> {
    const settings = readSettings(env);
    const contact = parseContact(typedContact);
    const isNew = await withDatabase(settings, (database) =>
      database.write((tx) => grantCurator(tx, contact), OPERATOR_LOCK_WAIT_MS),
    );
    print(stdout, `${contact.address} ${tense(isNew)} a curator in ${describe(settings)}.`);
  },

  async manager({ env, stdout }: Shell, typedContact: string, typedTeam: string): Promise<void> {
    const contact = parseContact(typedContact);
    const outcome = await writeDatabase(readSettings(env), async (tx) => {
      const team = await findTeam(tx, typedTeam);
      return `${tense(await grantManager(tx, contact, team.id))} a manager of ${team.name}.`;
    });
    print(stdout, `${contact.address} ${outcome}`);
  },
};

export const revoke = {
  async curator({ env, stdout }: Shell, typedContact: string): Promise<void> {
    const contact = parseContact(typedContact);
    const wasOne = await writeDatabase(readSettings(env), (tx) => revokeCurator(tx, contact));
    print(stdout, `${contact.address} ${wasOne ? 'is no longer' : 'is not'} a curator.`);
  },

  async manager({ env, stdout }: Shell, typedContact: string, typedTeam: string): Promise<void> {
    const contact = parseContact(typedContact);
    const outcome = await writeDatabase(readSettings(env), async (tx) => {
      const team = await findTeam(tx, typedTeam);
      return {
        notManager: `is not a manager of ${team.name}.`,
        demoted: `is no longer a manager of ${team.name}, and stays a member.`,
        removed: `is no longer a manager of ${team.name}, which has no members again.`,
      }[await revokeManager(tx, contact, team)];
    });
    print(stdout, `${contact.address} ${outcome}`);
  },
};
