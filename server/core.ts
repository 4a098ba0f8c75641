import { EventEmitter } from 'node:events';

import { koreaDay, type Day } from '@/domain/koreaTime';
import { serial } from '@/domain/serial';

import type { Senders } from './accounts/senders';
import { SessionCache } from './accounts/sessions';
import { changesAfter } from './db/changes';
import type { Database, Work } from './db/database';
import { loadRecentNews, newsOf, type News } from './live/news';
import type { Trail } from './live/trail';
import type { Log } from './log';
import { LiveTable, type TableNews } from './rankings/liveTable';
import { isDayToLog, loggedDay, logNewDay } from './rankings/newDay';

/** How soon this process hears of another's writes, and of midnight. */
const POLL_MS = 40;
const CHANGES_PER_READ = 500;
/** Short, so that the log is still followed while an import holds the write lock over midnight. */
const NEW_DAY_LOCK_WAIT_MS = 100;

interface CoreEvents {
  /** The table has a new version. */
  table: [news: TableNews];
  sessions: [userId: string];
  /** Some reads are out of date. */
  stale: [news: News];
  /** Changes were missed, so nothing that was cached or connected can be trusted. */
  reset: [];
}

interface Memory {
  seq: number;
  recent: Trail<News>;
  table: LiveTable;
}

async function loadMemory(database: Database): Promise<Memory> {
  const { seq, recent } = await loadRecentNews(database.db);
  return { seq, recent, table: await LiveTable.load(database.reader(), seq) };
}

/**
 * One server process's memory, kept in step with the database by following the change log. Its own
 * writes, other servers' and the operator's commands all arrive the same way.
 */
export class Core extends EventEmitter<CoreEvents> {
  readonly sessions: SessionCache;
  isStopped = false;
  private readonly inTurn = serial();
  private timer: NodeJS.Timeout | undefined;
  private checkedDay: Day | undefined;
  private isFailing = false;

  private constructor(
    readonly database: Database,
    readonly senders: Senders,
    readonly log: Log,
    private memory: Memory,
  ) {
    super();
    this.sessions = new SessionCache(database);
    this.poll();
  }

  static async start(database: Database, senders: Senders, log: Log): Promise<Core> {
    const core = new Core(database, senders, log, await loadMemory(database));
    await core.catchUp();
    return core;
  }

  get table(): LiveTable {
    return this.memory.table;
  }

  /** The newest changes that this process has followed. */
  get recent(): Trail<News> {
    return this.memory.recent;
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
        // A day that cannot be logged yet, as on a full disk, is tried again next time.
        if (!this.isStopped) await this.checkDay().catch(() => undefined);
        while (!this.isStopped && (await this.follow()));
        this.isFailing = false;
      } catch (error) {
        if (!this.isFailing) this.log.error('Following the change log', error);
        this.isFailing = true;
      }
    });
  }

  /** For a position that a phone has from another server, which may be ahead of this one. */
  async catchUpTo(position = 0): Promise<void> {
    if (position > this.recent.end) await this.catchUp();
  }

  stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.timer);
    this.sessions.saveUses();
    return this.inTurn(() => this.database.close());
  }

  private poll(): void {
    this.timer = setTimeout(() => void this.catchUp().then(() => this.isStopped || this.poll()), POLL_MS);
  }

  /** Once for each day on this process's clock, so servers whose clocks differ do not undo each other. */
  private async checkDay(): Promise<void> {
    const today = koreaDay(this.database.clock());
    if (today === this.checkedDay) return;
    if (isDayToLog(await loggedDay(this.database.db), today))
      await this.database.write((tx) => logNewDay(tx, this.table.today), NEW_DAY_LOCK_WAIT_MS);
    this.checkedDay = today;
  }

  /** Applies the next stretch of the log, and says whether more may be waiting. */
  private async follow(): Promise<boolean> {
    const { memory } = this;
    const changes = await changesAfter(this.database.db, memory.seq, CHANGES_PER_READ);
    if (changes.some((change, index) => change.seq !== memory.seq + index + 1)) {
      await this.reload();
      return true;
    }

    const tableNews = await memory.table.advance(this.database.db, changes);
    memory.seq += changes.length;
    if (tableNews) this.emit('table', tableNews);
    for (const change of changes) {
      const news = newsOf(change);
      memory.recent.add(news);
      if (news.topics.size > 0) this.emit('stale', news);
      if (change.kind === 'sessions') {
        this.sessions.forget((session) => session.userId === change.userId);
        this.emit('sessions', change.userId);
      }
    }
    return changes.length === CHANGES_PER_READ;
  }

  /** For a process that was cut off for so long that the changes it missed have been pruned. */
  private async reload(): Promise<void> {
    this.memory = await loadMemory(this.database);
    this.sessions.forget(() => true);
    this.emit('reset');
  }
}
