import { sql } from 'kysely';

import { SetupError } from '../refusal';
import { firstRelease } from './migrations/001-first-release';
import type { Db } from './schema';
import type { Database } from './database';

/** A released migration is never edited: add the next one. A database's version is how many it has had. */
const MIGRATIONS = [firstRelease];

async function versionOf(db: Db): Promise<number> {
  const row = await db.selectFrom('schemaVersion').select('version').executeTakeFirst();
  return row?.version ?? 0;
}

/**
 * Brings the database up to date in one write, so a crash leaves it as it was and servers that
 * start together migrate once. Kysely's own migrator uses no transaction on SQLite.
 */
export async function migrate(database: Database): Promise<void> {
  // Asked first without the write lock, which an import may be holding. A new database has no such table.
  if ((await versionOf(database.db).catch(() => 0)) === MIGRATIONS.length) return;

  await database.write(async ({ db }) => {
    await sql`create table if not exists "schemaVersion" (version integer not null)`.execute(db);
    const version = await versionOf(db);
    if (version > MIGRATIONS.length) {
      throw new SetupError(
        `This database was written by a newer release (format ${version}; this release reads up to ${MIGRATIONS.length}). Upgrade volleyrank. Nothing was changed.`,
      );
    }
    for (const migration of MIGRATIONS.slice(version)) {
      for (const statement of migration(database.engine.binaryType).split(';'))
        await sql.raw(statement).execute(db);
    }
    await db.deleteFrom('schemaVersion').execute();
    await db.insertInto('schemaVersion').values({ version: MIGRATIONS.length }).execute();
  }, 60_000);
}
