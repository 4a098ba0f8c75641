import { EventEmitter } from 'node:events';

import type { TeamChanges } from '@/domain/league';
import { serial } from '@/domain/serial';

import type { Senders } from './accounts/senders';
import { SessionCache } from './accounts/sessions';
import { changesAfter, lastChange, type Change } from './db/changes';
import type { Database, Work } from './db/database';
import type { Log } from './log';
import { LiveTable } from './rankings/liveTable';

/** How soon this process hears of another's writes, and of midnight. */
const POLL_MS = 40;
const CHANGES_PER_READ = 500;

interface CoreEvents {
  /** The table has moved on from version `from`. */
  table: [from: number, changes: TeamChanges];
  sessions: [userId: string];
  stale: [change: Extract<Change, { kind: 'stale' }>];
  /** Changes were missed, so nothing that was cached or connected can be trusted. */
  reset: [];
}

/**
 * One server process's memory, kept in step with the database by following the change log. Its own
 * writes, other servers' and the operator's commands all arrive the same way.
 */
export class Core extends EventEmitter<CoreEvents> {
  readonly sessions: SessionCache;
  private readonly inTurn = serial();
  private timer: NodeJS.Timeout | undefined;
  private isFailing = false;
  private isStopped = false;

  private constructor(
    readonly database: Database,
    readonly senders: Senders,
    readonly log: Log,
    private seq: number,
    public table: LiveTable,
  ) {
    super();
    this.sessions = new SessionCache(database);
    this.poll();
  }

  static async start(database: Database, senders: Senders, log: Log): Promise<Core> {
    // Read before the table, so a write that lands during the load is followed afterwards.
    const { seq } = await lastChange(database.db);
    return new Core(database, senders, log, seq, await LiveTable.load(database.reader()));
  }

  /** Writes and then catches up, so the writer's next read shows what it wrote. */
  async writeAndCatchUp<T>(work: Work<T>): Promise<T> {
    const result = await this.database.write(work);
    await this.catchUp();
    return result;
  }

  /** Never fails: through an outage, memory keeps answering and the next poll tries again. */
  catchUp(): Promise<void> {
    return this.inTurn(async () => {
      try {
        while (!this.isStopped && (await this.follow()));
        this.isFailing = false;
      } catch (error) {
        if (!this.isFailing) this.log.error('Following the change log', error);
        this.isFailing = true;
      }
    });
  }

  stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.timer);
    return this.inTurn(() => this.database.close());
  }

  private poll(): void {
    this.timer = setTimeout(() => void this.catchUp().then(() => this.isStopped || this.poll()), POLL_MS);
  }

  /** Applies the next stretch of the log, and says whether more may be waiting. */
  private async follow(): Promise<boolean> {
    const reader = this.database.reader();
    const changes = await changesAfter(reader.db, this.seq, CHANGES_PER_READ);
    if (changes.some((change, index) => change.seq !== this.seq + index + 1)) {
      await this.reload();
      return true;
    }

    const from = this.table.stamp.version;
    const teamChanges = await this.table.advance(
      reader,
      changes.filter((change) => change.kind === 'teams'),
    );
    this.seq += changes.length;
    if (teamChanges) this.emit('table', from, teamChanges);
    for (const change of changes) {
      if (change.kind === 'stale') this.emit('stale', change);
      if (change.kind === 'board') this.emit('stale', { kind: 'stale', topics: ['board'] });
      if (change.kind === 'sessions') {
        this.sessions.forget((session) => session.userId === change.userId);
        this.emit('sessions', change.userId);
      }
    }
    return changes.length === CHANGES_PER_READ;
  }

  /** For a process that was cut off for so long that the changes it missed have been pruned. */
  private async reload(): Promise<void> {
    const { seq } = await lastChange(this.database.db);
    this.table = await LiveTable.load(this.database.reader());
    this.seq = seq;
    this.sessions.forget(() => true);
    this.emit('reset');
  }
}
