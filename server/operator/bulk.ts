import { sql } from 'kysely';

import type { Database } from '../db/database';

const CACHE_KILOBYTES = 512 * 1024;

/**
 * Readies a command's connection for one long write. The ledger is indexed by team, so each statement
 * touches pages all over it: with SQLite's small cache and its undo log on disk, every one of those is
 * read and written again and again. The memory is taken only as it is needed.
 */
export async function prepareForBulk({ engine, db }: Database): Promise<void> {
  if (engine.name !== 'sqlite') return;
  await sql.raw(`pragma cache_size = -${CACHE_KILOBYTES}`).execute(db);
  await sql`pragma temp_store = memory`.execute(db);
}
