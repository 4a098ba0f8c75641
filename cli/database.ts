import { existsSync } from 'node:fs';

import { Kysely } from 'kysely';

import { MINUTE } from '@/domain/koreaTime';
import { engineFor, Database, type Work } from '@/server/db/database';
import { errorCode } from '@/server/db/engine';
import { CURRENT_FORMAT, formatOfDatabase, refuseNewerFormat } from '@/server/db/migrate';
import type { Db, Schema } from '@/server/db/schema';
import { sqliteFile } from '@/server/db/sqlite';
import { readSnapshot } from '@/server/operator/snapshot';
import { Refusal, SetupError } from '@/server/refusal';
import type { Settings } from '@/server/settings';

export type Location = Pick<Settings, 'DATABASE_URL' | 'DATA_DIR'>;

/** How long a command waits for the write lock, which another import may be holding. */
export const OPERATOR_LOCK_WAIT_MS = 10 * MINUTE;

/** Never the URL, which may hold a password. */
export const describe = ({ DATABASE_URL, DATA_DIR }: Location): string =>
  DATABASE_URL ? 'the PostgreSQL database' : sqliteFile(DATA_DIR);

function unusable(location: Location, error: unknown): Error {
  if (error instanceof SetupError || error instanceof Refusal) return error;
  // A host with several addresses fails with an empty message.
  const cause = (error instanceof Error && error.message) || errorCode(error);
  return new SetupError(`Cannot use ${describe(location)}: ${cause}`);
}

/** The database as it is, with no migration. */
export async function withUnmigrated<T>(location: Location, work: (db: Db) => Promise<T>): Promise<T> {
  let db: Db | undefined;
  try {
    db = new Kysely<Schema>({ dialect: engineFor(location).dialect });
    return await work(db);
  } catch (error) {
    throw unusable(location, error);
  } finally {
    await db?.destroy();
  }
}

/** Asked without opening a SQLite file that is not there, which would make an empty one. */
export async function hasDatabase(location: Location): Promise<boolean> {
  if (!location.DATABASE_URL && !existsSync(sqliteFile(location.DATA_DIR))) return false;
  return withUnmigrated(location, async (db) =>
    (await db.introspection.getTables()).some((table) => table.name === 'schemaVersion'),
  );
}

export async function requireDatabase(location: Location): Promise<void> {
  if (await hasDatabase(location)) return;
  throw new SetupError(
    `There is no league in ${describe(location)} yet. Run \`volleyrank import\` or \`serve\` first, or check DATA_DIR and DATABASE_URL.`,
  );
}

export async function openDatabase(location: Location): Promise<Database> {
  try {
    return await Database.open(engineFor(location));
  } catch (error) {
    throw unusable(location, error);
  }
}

export async function withDatabase<T>(
  location: Location,
  work: (database: Database) => Promise<T>,
): Promise<T> {
  const database = await openDatabase(location);
  try {
    return await work(database);
  } catch (error) {
    const isStorageFault = database.engine.isOutage(error) || errorCode(error).startsWith('SQLITE_CORRUPT');
    throw isStorageFault ? unusable(location, error) : error;
  } finally {
    await database.close();
  }
}

/** Never migrates: a server of the release before may still be running on this database. */
export async function withCurrentDatabase<T>(
  location: Location,
  work: (database: Database) => Promise<T>,
): Promise<T> {
  await requireDatabase(location);
  const format = await withUnmigrated(location, formatOfDatabase);
  refuseNewerFormat(format);
  if (format < CURRENT_FORMAT)
    throw new SetupError(
      `The league in ${describe(location)} has format ${format}, and this release reads format ${CURRENT_FORMAT}. Nothing was changed. To upgrade it, take a backup, stop the old server and run \`volleyrank serve\`.`,
    );
  return withDatabase(location, work);
}

/** For commands that only read: one snapshot of a database that is neither made nor migrated. */
export const readDatabase = <T>(location: Location, read: (db: Db) => Promise<T>): Promise<T> =>
  withCurrentDatabase(location, (database) => readSnapshot(database, read));

/** One write, on a database that already holds a league. */
export async function writeDatabase<T>(location: Location, work: Work<T>): Promise<T> {
  await requireDatabase(location);
  return withDatabase(location, (database) => database.write(work, OPERATOR_LOCK_WAIT_MS));
}
