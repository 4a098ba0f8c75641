import { mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { sql, SqliteDialect, type SqliteDatabase } from 'kysely';

import { errorCode, type Engine } from './engine';
import { reusingStatements } from './sqliteStatements';

export const IN_MEMORY = ':memory:';

export const sqliteFile = (dataDir: string): string => join(dataDir, 'volleyrank.sqlite');

const SWITCH_TIMEOUT_MS = 5000;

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
  // Waiting here would block the event loop. `Database.write` retries instead.
  connection.pragma('busy_timeout = 5');
  return reusingStatements(connection);
}

export function sqliteEngine(file: string): Engine {
  const isFile = file !== IN_MEMORY;
  // The folder holds contacts, so only its owner may look inside.
  if (isFile) mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  return {
    name: 'sqlite',
    dialect: new SqliteDialect({ database: connect(file) }),
    writeDialect: isFile ? new SqliteDialect({ database: async () => connect(file) }) : undefined,
    binaryType: 'blob',
    beginWrite: async (db) => void (await sql`begin immediate`.execute(db)),
    isLockTaken,
    isOutage: (error) => /^SQLITE_(FULL|IOERR|CANTOPEN|READONLY|BUSY)/.test(errorCode(error)),
  };
}
