import { readSnapshot } from './snapshot';
import { lastChange } from '../db/changes';
import type { Database } from '../db/database';
import type { Db, Schema } from '../db/schema';
import { verifyLedger } from '../rankings/verify';
import { SetupError } from '../refusal';
import { STATEMENT_ROWS } from '../util/chunks';

type Table = Exclude<keyof Schema, 'schemaVersion'>;

/** How many tables deep each one's references go. A table that is added and not named here does not compile. */
const DEPTH: Record<Table, number> = {
  users: 0,
  signInCodes: 0,
  codeRequests: 0,
  changes: 0,
  sessions: 1,
  idempotencyKeys: 1,
  auditLog: 1,
  teams: 1,
  tournaments: 1,
  alerts: 1,
  importedNames: 2,
  logos: 2,
  memberships: 2,
  offers: 2,
  follows: 2,
  results: 3,
  appearances: 3,
  ledger: 3,
};

const TABLES = (Object.keys(DEPTH) as Table[]).sort((a, b) => DEPTH[a] - DEPTH[b]);

async function countRows(db: Db, table: Table): Promise<number> {
  const { count } = await db
    .selectFrom(table)
    .select((eb) => eb.fn.countAll().as('count'))
    .executeTakeFirstOrThrow();
  return Number(count);
}

async function copyTable(from: Db, to: Db, table: Table, onRows: (count: number) => void): Promise<void> {
  const batch: Schema[Table][] = [];
  const flush = async (): Promise<void> => {
    onRows(batch.length);
    if (batch.length > 0) await to.insertInto(table).values(batch.splice(0)).execute();
  };
  for await (const row of from.selectFrom(table).selectAll().stream()) {
    if (batch.push(row) === STATEMENT_ROWS) await flush();
  }
  await flush();
  if ((await countRows(to, table)) !== (await countRows(from, table)))
    throw new SetupError(`The copy of ${table} is incomplete. Nothing was copied.`);
}

/** Copies every table in one transaction, which commits only if the copy verifies. Gives the number of rows. */
export function copyToPostgres(
  source: Database,
  target: Database,
  onProgress?: (rows: number) => void,
): Promise<number> {
  return target.write(async ({ db: copy }) => {
    for (const table of TABLES) {
      if ((await countRows(copy, table)) > 0)
        throw new SetupError('The PostgreSQL database is not empty. Nothing was copied.');
    }

    let rows = 0;
    const copied = await readSnapshot(source, async (db) => {
      for (const table of TABLES) {
        await copyTable(db, copy, table, (count) => {
          rows += count;
          onProgress?.(rows);
        });
      }
      return lastChange(db);
    });

    const [difference] = (await verifyLedger(copy)).differences;
    if (difference) throw new SetupError(`The ledger does not verify, so nothing was copied. ${difference}`);
    if ((await lastChange(source.db)).seq !== copied.seq)
      throw new SetupError(
        'The SQLite database changed meanwhile, so nothing was copied. Stop the server first.',
      );
    return rows;
  });
}
