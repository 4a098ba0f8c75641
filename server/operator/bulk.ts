import { sql } from 'kysely';

import type { Database } from '../db/database';

/**
 * Readies a command's connection for one long write. The ledger is indexed by team, so each statement touches
 * pages all over it, and SQLite would copy every one of those to an undo log on disk.
 */
export async function prepareForBulk({ engine, writer }: Database): Promise<void> {
  if (engine.name === 'sqlite') await sql`pragma temp_store = memory`.execute(writer);
}
