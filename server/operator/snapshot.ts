import { sql } from 'kysely';

import type { Database } from '../db/database';
import type { Db } from '../db/schema';

/** Reads the database as it stood at one moment, however long that takes, and holds up no writer. */
export function readSnapshot<T>(database: Database, read: (db: Db) => Promise<T>): Promise<T> {
  return database.db.connection().execute(async (db) => {
    await database.engine.beginRead(db);
    try {
      return await read(db);
    } finally {
      // A lost connection has already ended the transaction.
      await sql`rollback`.execute(db).catch(() => undefined);
    }
  });
}
