import { sql } from 'kysely';

import { copyTable, countRows, tablesInOrder } from './copyTables';
import { readSnapshot } from './snapshot';
import { lastChange } from '../db/changes';
import type { Database } from '../db/database';
import { verifyLedger } from '../record/verify';
import { SetupError } from '../refusal';

/** Copies every table in one transaction, which commits only if the copy verifies. Gives the number of rows. */
export function copyToPostgres(
  source: Database,
  target: Database,
  onProgress?: (rows: number) => void,
): Promise<number> {
  return target.write(async ({ db: copy }) => {
    const tables = await tablesInOrder(source.db);
    for (const table of tables) {
      if ((await countRows(copy, table)) > 0)
        throw new SetupError('The PostgreSQL database is not empty. Nothing was copied.');
    }

    let rows = 0;
    const copied = await readSnapshot(source, async (db) => {
      for (const table of tables) {
        await copyTable(db, copy, table, (count) => {
          rows += count;
          onProgress?.(rows);
        });
      }
      return lastChange(db);
    });

    // Until it has statistics, PostgreSQL overrates some small queries and spends 80 ms compiling each.
    await sql`analyze`.execute(copy);

    const [difference] = (await verifyLedger(copy)).differences;
    if (difference) throw new SetupError(`The ledger does not verify, so nothing was copied. ${difference}`);
    if ((await lastChange(source.db)).seq !== copied.seq)
      throw new SetupError(
        'The SQLite database changed meanwhile, so nothing was copied. Stop the server first.',
      );
    return rows;
  });
}
