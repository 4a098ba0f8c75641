import { mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { sql, SqliteDialect, type SqliteDatabase } from 'kysely';

import { errorCode, type Engine } from './engine';
import type { Db } from './schema';
import { reusingStatements } from './sqliteStatements';
import { yieldToRequests } from '../util/chunks';

export const IN_MEMORY = ':memory:';

export const sqliteFile = (dataDir: string): string => join(dataDir, 'volleyrank.sqlite');

const SWITCH_TIMEOUT_MS = 5000;
const DEFAULT_CHECKPOINT_PAGES = 1000;
/** Copying more than this would hold up requests. Copying less takes no longer than starting a thread. */
const MAX_INLINE_CHECKPOINT_PAGES = 1000;

const isLockTaken = (error: unknown): boolean => errorCode(error).startsWith('SQLITE_BUSY');

/** Of processes that switch a new file together, all but one fail at once, whatever the busy timeout. */
function switchToWal(connection: Sqlite.Database): void {
  const giveUpAt = performance.now() + SWITCH_TIMEOUT_MS;
  for (;;) {
    try {
      return void connection.pragma('journal_mode = WAL');
    } catch (error) {
      if (!isLockTaken(error) || performance.now() > giveUpAt) throw error;
    }
  }
}

function connect(file: string): SqliteDatabase {
  const connection = new Sqlite(file);
  switchToWal(connection);
  // WAL's default does not sync each commit, and would lose acknowledged writes in a power cut.
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  // Overwrites deleted rows, so a deleted account's contact does not linger in the file.
  connection.pragma('secure_delete = ON');
  // Otherwise each `in (…)` and each sort is made ready to spill to disk, which triples the cost of a small query.
  connection.pragma('temp_store = MEMORY');
  // Waiting here would block the event loop. `Database.write` retries instead.
  connection.pragma('busy_timeout = 5');
  return reusingStatements(connection);
}

async function checkpoint(db: Db, file: string): Promise<void> {
  const { rows } = await sql<{ log: number; checkpointed: number }>`pragma wal_checkpoint(noop)`.execute(db);
  if (rows.some(({ log, checkpointed }) => log - checkpointed > MAX_INLINE_CHECKPOINT_PAGES)) {
    // Loaded here because it uses `import.meta`, and the browser tests load this file as CommonJS.
    const { checkpointOnThread } = await import('./checkpointThread');
    await checkpointOnThread(file);
  } else await sql`pragma wal_checkpoint`.execute(db);
}

/** Committing and copying the log into the database can each hold the event loop, so requests are served between them. */
async function commitInTwoSteps(db: Db, file: string): Promise<void> {
  await yieldToRequests();
  await sql`pragma wal_autocheckpoint = 0`.execute(db);
  try {
    await sql`commit`.execute(db);
  } finally {
    await sql.raw(`pragma wal_autocheckpoint = ${DEFAULT_CHECKPOINT_PAGES}`).execute(db);
  }
  await yieldToRequests();
  // The write is safe by now. A copy that fails, as on a full disk, is made after a later one.
  await checkpoint(db, file).catch(() => undefined);
  await yieldToRequests();
}

export function sqliteEngine(file: string): Engine {
  const isFile = file !== IN_MEMORY;
  // The folder holds contacts, so only its owner may look inside.
  if (isFile) mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  return {
    dialect: new SqliteDialect({ database: connect(file) }),
    writeDialect: isFile ? new SqliteDialect({ database: async () => connect(file) }) : undefined,
    binaryType: 'blob',
    storedInKeyOrder: 'without rowid',
    beginRead: async (db) => void (await sql`begin`.execute(db)),
    beginWrite: async (db) => void (await sql`begin immediate`.execute(db)),
    commit: async (db, isLong) =>
      void (await (isLong ? commitInTwoSteps(db, file) : sql`commit`.execute(db))),
    isLockTaken,
    isOutage: (error) => /^SQLITE_(FULL|IOERR|CANTOPEN|READONLY|BUSY)/.test(errorCode(error)),
  };
}
