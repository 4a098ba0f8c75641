import { backUp } from '@/server/operator/backup';
import { copyToPostgres } from '@/server/operator/copyToPostgres';
import { SetupError } from '@/server/refusal';
import { readSettings } from '@/server/settings';

import { describe, requireDatabase, withCurrentDatabase, withDatabase, withUnmigrated } from './database';
import { counted, print, progress, type Shell } from './shell';

export async function backup({ env, stdout }: Shell, file: string): Promise<void> {
  const settings = readSettings(env);
  if (settings.DATABASE_URL)
    throw new SetupError(
      '`backup` copies SQLite only, and DATABASE_URL is set. Back PostgreSQL up with pg_dump.',
    );
  await requireDatabase(settings);
  // Unmigrated, so that a backup taken after an upgrade's install still opens in the release before.
  await withUnmigrated(settings, (db) =>
    backUp(db, file).catch((error: Error) => {
      throw error instanceof SetupError
        ? error
        : new SetupError(`Cannot back up to ${file}: ${error.message}`);
    }),
  );
  print(stdout, `Backed up ${describe(settings)} to ${file}.`);
}

/** The source is always DATA_DIR's, so DATABASE_URL may be set already. */
export async function moveToPostgres(shell: Shell, url: string): Promise<void> {
  const source = readSettings({ ...shell.env, DATABASE_URL: '' });
  if (!/^postgres(ql)?:\/\//.test(url))
    throw new SetupError('Give the PostgreSQL database as a postgres:// URL.');
  const rows = await withCurrentDatabase(source, (from) =>
    withDatabase({ ...source, DATABASE_URL: url }, (to) =>
      copyToPostgres(from, to, progress(shell, 'Copying rows')),
    ),
  );
  print(
    shell.stdout,
    `Copied and verified ${counted(rows, 'row')}. Set DATABASE_URL to serve from PostgreSQL.`,
  );
}
