import type { Dialect } from 'kysely';

import type { Db } from './schema';

/** What differs between SQLite and PostgreSQL for a running server. All its other queries are written once. */
export interface Engine {
  dialect: Dialect;
  /** A connection for writes alone, where `dialect` has only one, so that reads go on during a long write. */
  writeDialect?: Dialect;
  binaryType: string;
  /** Ends a `create table` whose rows should lie in the order of their key, where the engine can do that. */
  storedInKeyOrder: string;
  /** Begins a transaction that sees one moment throughout, and holds up no writer. */
  beginRead(connection: Db): Promise<void>;
  /** Begins a transaction that holds the database's one write lock. */
  beginWrite(connection: Db): Promise<void>;
  /** `isLong` says that the transaction may have changed much. */
  commit(connection: Db, isLong: boolean): Promise<void>;
  /** Whether `beginWrite` failed only because another process holds the lock. */
  isLockTaken(error: unknown): boolean;
  /** Whether the storage itself failed: a full disk, a lost connection. */
  isOutage(error: unknown): boolean;
}

export const errorCode = (error: unknown): string =>
  error instanceof Error && 'code' in error ? String(error.code) : '';
