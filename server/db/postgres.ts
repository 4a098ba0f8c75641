import { Socket } from 'node:net';

import { PostgresDialect, sql, type PostgresPool } from 'kysely';

import { errorCode, type Engine } from './engine';

/** Any number would do, so long as every process of this product uses the same one. */
const WRITE_LOCK = 7_365_001;
const LOCK_NOT_AVAILABLE = '55P03';
/**
 * A link that dies without a word would hold up a process's writes until TCP gave up, and a process
 * that froze in a write would hold up every other's. So each end hangs up after this much silence.
 */
const SILENCE_MS = 30_000;
const LOCK_TIMEOUT_MS = 1000;
/**
 * The limits and the lock last for the transaction alone, as PgBouncer needs: it refuses them as start-up
 * parameters, and lends the connection to another client afterwards.
 */
const BEGIN_WRITE = `
  begin isolation level read committed;
  set local lock_timeout = ${LOCK_TIMEOUT_MS};
  set local idle_in_transaction_session_timeout = ${SILENCE_MS};
  select pg_advisory_xact_lock(${WRITE_LOCK})`;
/**
 * SQLSTATE classes for connection, resource, shutdown and I/O faults, the codes for a read-only standby
 * and a silent transaction, then Node's network errors.
 */
const OUTAGE_CODE =
  /^(08|53|57|58)\w{3}$|^(25006|25P03)$|^E(CONN|PIPE|TIMEDOUT|NOTFOUND|NOENT|HOSTUNREACH|NETUNREACH|AI_AGAIN)/;
/** `pg` gives its own connection errors no code. */
const OUTAGE_MESSAGE = /Connection terminated|connection error|timeout exceeded when trying to connect/;

function socketWithTimeout(): Socket {
  const socket = new Socket();
  return socket.setTimeout(SILENCE_MS, () => socket.destroy());
}

/** `pg` is loaded here, so that a server on SQLite does not carry it. */
async function openPool(url: string): Promise<PostgresPool> {
  const { default: pg } = await import('pg');
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 5000,
    stream: socketWithTimeout,
  });
  // A dropped connection fails its query and leaves the pool; unheard, its event would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

export function postgresEngine(url: string): Engine {
  return {
    dialect: new PostgresDialect({ pool: () => openPool(url) }),
    binaryType: 'bytea',
    storedInKeyOrder: '',
    beginRead: async (connection) =>
      void (await sql`begin isolation level repeatable read read only`.execute(connection)),
    beginWrite: async (connection) => void (await sql.raw(BEGIN_WRITE).execute(connection)),
    commit: async (connection) => void (await sql`commit`.execute(connection)),
    isLockTaken: (error) => errorCode(error) === LOCK_NOT_AVAILABLE,
    isOutage: (error) =>
      OUTAGE_CODE.test(errorCode(error)) || (error instanceof Error && OUTAGE_MESSAGE.test(error.message)),
  };
}
