import { PostgresDialect, sql } from 'kysely';
import pg from 'pg';

import { errorCode, type Engine } from './engine';

/** Any number would do, so long as every process of this product uses the same one. */
const WRITE_LOCK = 7_365_001;
const LOCK_NOT_AVAILABLE = '55P03';
/** SQLSTATE classes for connection, resource, shutdown and I/O faults, then Node's network errors. */
const OUTAGE_CODE =
  /^(08|53|57|58)\w{3}$|^E(CONN|PIPE|TIMEDOUT|NOTFOUND|NOENT|HOSTUNREACH|NETUNREACH|AI_AGAIN)/;
/** `pg` gives its own connection errors no code. */
const OUTAGE_MESSAGE = /Connection terminated|connection error|timeout exceeded when trying to connect/;

export function postgresEngine(url: string): Engine {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    lock_timeout: 1000,
  });
  // A dropped connection fails its query and leaves the pool; unheard, its event would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));

  return {
    name: 'postgres',
    dialect: new PostgresDialect({ pool }),
    binaryType: 'bytea',
    beginWrite: async (connection) =>
      void (await sql
        .raw(`begin isolation level read committed; select pg_advisory_xact_lock(${WRITE_LOCK})`)
        .execute(connection)),
    isLockTaken: (error) => errorCode(error) === LOCK_NOT_AVAILABLE,
    isOutage: (error) =>
      OUTAGE_CODE.test(errorCode(error)) || (error instanceof Error && OUTAGE_MESSAGE.test(error.message)),
  };
}
