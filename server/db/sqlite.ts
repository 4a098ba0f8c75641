import { mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';

import Database from 'better-sqlite3';
import { sql, SqliteDialect } from 'kysely';

import { errorCode, type Engine } from './engine';

export const IN_MEMORY = ':memory:';

export const sqliteFile = (dataDir: string): string => join(dataDir, 'volleyrank.sqlite');

export function sqliteEngine(file: string): Engine {
  // The folder holds contacts, so only its owner may look inside.
  if (file !== IN_MEMORY) mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  const database = new Database(file);
  database.pragma('journal_mode = WAL');
  // WAL's default does not sync each commit, and would lose acknowledged writes in a power cut.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // Overwrites deleted rows, so a deleted account's contact does not linger in the file.
  database.pragma('secure_delete = ON');
  // Waiting here would block the event loop. The store retries instead.
  database.pragma('busy_timeout = 5');

  return {
    name: 'sqlite',
    dialect: new SqliteDialect({ database }),
    binaryType: 'blob',
    beginWrite: async (connection) => void (await sql`begin immediate`.execute(connection)),
    isLockTaken: (error) => errorCode(error).startsWith('SQLITE_BUSY'),
    isOutage: (error) => /^SQLITE_(FULL|IOERR|CANTOPEN|READONLY|BUSY)/.test(errorCode(error)),
  };
}
