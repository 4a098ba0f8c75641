import { sql } from 'kysely';

import { SetupError } from '../refusal';
import type { Engine } from './engine';
import { firstRelease } from './migrations/001-first-release';
import { secondRelease } from './migrations/002';
import type { Migration, OldDb } from './migrations/migration';
import type { Db } from './schema';

/** A released migration is never edited: add the next one. A database's format is how many it has had. */
const MIGRATIONS: readonly Migration[] = [firstRelease, secondRelease];

export const CURRENT_FORMAT = MIGRATIONS.length;

export async function formatOfDatabase(db: Db): Promise<number> {
  const row = await db.selectFrom('schemaVersion').select('version').executeTakeFirst();
  return row?.version ?? 0;
}

export function refuseNewerFormat(format: number): void {
  if (format <= CURRENT_FORMAT) return;
  throw new SetupError(
    `This database was written by a newer release (format ${format}; this release reads up to ${CURRENT_FORMAT}). Upgrade volleyrank. Nothing was changed.`,
  );
}

/**
 * Brings the database up to date. Run it in one write, so that a crash leaves the database as it was and
 * servers that start together migrate once. Kysely's own migrator uses no transaction on SQLite.
 */
export async function migrate(db: Db, engine: Engine, target = CURRENT_FORMAT): Promise<void> {
  await sql`create table if not exists "schemaVersion" (version integer not null)`.execute(db);
  const format = await formatOfDatabase(db);
  refuseNewerFormat(format);
  for (const migration of MIGRATIONS.slice(format, target)) await migration(db as OldDb, engine);
  await db.deleteFrom('schemaVersion').execute();
  await db.insertInto('schemaVersion').values({ version: target }).execute();
}
