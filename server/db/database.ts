import { setTimeout as sleep } from 'node:timers/promises';

import { Kysely, sql } from 'kysely';

import { MINUTE } from '@/domain/koreaTime';
import { serial } from '@/domain/serial';

import { Refusal } from '../refusal';
import type { Settings } from '../settings';
import { appendChanges, type Change } from './changes';
import type { Engine } from './engine';
import { CURRENT_FORMAT, formatOfDatabase, migrate } from './migrate';
import { postgresEngine } from './postgres';
import type { Db, Schema } from './schema';
import { sqliteEngine, sqliteFile } from './sqlite';

export type Clock = () => number;

/** What an operation reads through: the database, and one reading of the clock. */
export interface Reader {
  db: Db;
  now: number;
}

/** What an operation writes through. Inside one, use no other `db`: it would not see this write. */
export interface Tx extends Reader {
  /** Logged with the commit, for every server process to act on. */
  announce(change: Change): void;
}

export type Work<T> = (tx: Tx) => Promise<T>;

const LOCK_WAIT_MS = 3000;
const MIGRATION_LOCK_WAIT_MS = 10 * MINUTE;
const RETRY_PAUSE_MS = 10;
const LONG_WRITE_MS = 100;

const busy = (): Refusal =>
  new Refusal(
    503,
    {
      code: 'busy',
      en: 'The server is busy with a long update. Try again shortly.',
      ko: '서버가 데이터를 갱신하고 있습니다. 잠시 후 다시 시도하세요.',
    },
    { retryAfterMs: 5000 },
  );

export class Database {
  readonly db: Db;
  private readonly writer: Db;
  private readonly inTurn = serial();

  private constructor(
    readonly engine: Engine,
    readonly clock: Clock,
  ) {
    this.db = new Kysely<Schema>({ dialect: engine.dialect });
    this.writer = engine.writeDialect ? new Kysely<Schema>({ dialect: engine.writeDialect }) : this.db;
  }

  /** Opens the database and migrates it. */
  static async open(engine: Engine, clock: Clock = () => Date.now()): Promise<Database> {
    const database = new Database(engine, clock);
    try {
      // Asked first without the write lock, which an import may be holding. A new database has no such table.
      if ((await formatOfDatabase(database.db).catch(() => 0)) !== CURRENT_FORMAT)
        await database.write(({ db }) => migrate(db, engine), MIGRATION_LOCK_WAIT_MS);
      return database;
    } catch (error) {
      await database.close();
      throw error;
    }
  }

  reader(): Reader {
    return { db: this.db, now: this.clock() };
  }

  /**
   * The only way to write: one transaction at a time across all processes, so an operation can
   * check and then write with nothing in between. Refuses with 503 if its turn is too long in coming.
   */
  write<T>(work: Work<T>, lockWaitMs = LOCK_WAIT_MS): Promise<T> {
    const giveUpAt = performance.now() + lockWaitMs;
    return this.inTurn(async () => {
      while (performance.now() < giveUpAt) {
        try {
          return await this.transact(work);
        } catch (error) {
          if (!this.engine.isLockTaken(error)) throw error;
          await sleep(RETRY_PAUSE_MS);
        }
      }
      throw busy();
    });
  }

  close(): Promise<void> {
    return this.inTurn(async () => {
      for (const db of new Set([this.writer, this.db])) await db.destroy();
    });
  }

  private transact<T>(work: Work<T>): Promise<T> {
    return this.writer.connection().execute(async (db) => {
      try {
        await this.engine.beginWrite(db);
        const startedAt = performance.now();
        const changes: Change[] = [];
        const now = this.clock();
        const result = await work({ db, now, announce: (change) => changes.push(change) });
        await appendChanges(db, changes, now);
        await this.engine.commit(db, performance.now() - startedAt > LONG_WRITE_MS);
        return result;
      } catch (error) {
        // A full disk or a lost connection has already ended the transaction.
        await sql`rollback`.execute(db).catch(() => undefined);
        throw error;
      }
    });
  }
}

export const engineFor = ({ DATABASE_URL, DATA_DIR }: Pick<Settings, 'DATABASE_URL' | 'DATA_DIR'>): Engine =>
  DATABASE_URL ? postgresEngine(DATABASE_URL) : sqliteEngine(sqliteFile(DATA_DIR));
