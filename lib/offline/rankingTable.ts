import { League } from '@/domain/league';
import { NATIONWIDE } from '@/domain/regions';
import { decodeTeams, TABLE_FORMAT } from '@/domain/tableFormat';
import { createSignal } from '@/store/signal';
import type { TableReply, TableUpdate } from '@/types/live';
import type { TableStamp } from '@/types/rankings';

import type { SavedTable } from './savedTable';
import { withQuery, type CallError, type Send } from '../api/client';

/** Live changes are saved together, after a pause that grows with the cost of saving. */
const MIN_SAVE_PAUSE_MS = 300;
const SAVE_PAUSE_MS_PER_TEAM = 0.2;

/** A new object for each version, so that React sees the change; the league inside is reused. */
export interface Table {
  league: League;
  stamp: TableStamp;
}

/** The whole national table, from which every scope, rank and pin on the phone is derived. */
export class RankingTable {
  readonly table = createSignal<Table | undefined>(undefined);
  /** When the server last said that the table was up to date: "last updated". */
  readonly checkedAt = createSignal<number | undefined>(undefined);
  readonly error = createSignal<CallError | undefined>(undefined);
  /** How many screens show the ranking list. */
  readonly watchers = createSignal(0);

  private readonly restored: Promise<void>;
  private fetching: Promise<void> | undefined;
  /** A version that the server named and that is not the one here. Nothing is applied until a fetch settles it. */
  private otherVersion: number | undefined;
  /** Updates that could not be applied when they came. The fetched table catches up through them. */
  private heldBack: TableUpdate[] = [];
  private fetchTimer: ReturnType<typeof setTimeout> | undefined;
  private saveTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly saved: Pick<SavedTable, 'load' | 'save'>,
    private readonly send: Send,
  ) {
    this.restored = saved.load().then((copy) => {
      if (!copy) return;
      this.checkedAt.set(copy.checkedAt);
      this.table.set({ league: new League(copy.teams), stamp: copy.stamp });
    });
  }

  /** The version that a new socket should send changes from. A fetch under way will bring them itself. */
  get versionToResume(): number | undefined {
    return this.fetching ? undefined : this.version;
  }

  /** A copy that was saved in an older format has version 0, and can only be replaced whole. */
  private get version(): number | undefined {
    return this.table.get()?.stamp.version || undefined;
  }

  /** Asks for each result at once, until the returned function is called. Otherwise a busy server gathers them. */
  watch(): () => void {
    this.watchers.set(this.watchers.get() + 1);
    return () => this.watchers.set(this.watchers.get() - 1);
  }

  /** Asks the server for what has changed, or for the whole table if there is none here. */
  refresh(): Promise<void> {
    clearTimeout(this.fetchTimer);
    this.fetchTimer = undefined;
    this.fetching ??= this.fetch().then((isFetched) => {
      const [updates, named = 0] = [this.heldBack.splice(0), this.otherVersion];
      this.fetching = undefined;
      if (!isFetched) return;
      this.otherVersion = undefined;
      for (const update of updates) this.receive(update);
      if (named > (this.version ?? 0)) void this.refresh();
    });
    return this.fetching;
  }

  /** The server has said which version is the present one. */
  receiveVersion({ version }: TableStamp, spreadMs = 0): void {
    this.otherVersion = version === this.version ? undefined : version;
    if (this.otherVersion === undefined) this.markUpToDate();
    else if (!this.fetching)
      this.fetchTimer ??= setTimeout(() => void this.refresh(), Math.random() * spreadMs);
  }

  /** An update holds every team changed since `from`, so it fits any version from there on. */
  receive(update: TableUpdate): void {
    const [table, version = 0] = [this.table.get(), this.version];
    if (!table || this.fetching || this.otherVersion !== undefined || update.from > version) {
      this.heldBack.push(update);
      if (this.fetchTimer === undefined) void this.refresh();
    } else if (update.version > version) {
      this.apply(table.league, update);
      this.markUpToDate();
    }
  }

  close(): void {
    clearTimeout(this.fetchTimer);
    clearTimeout(this.saveTimer);
  }

  private async fetch(): Promise<boolean> {
    await this.restored;
    try {
      const url = withQuery('/rankings/table', { format: TABLE_FORMAT, since: this.version });
      const reply = await this.send<TableReply>({ url });
      const table = this.table.get();
      if (!table || reply.from === undefined) this.show(new League(decodeTeams(reply.teams)), reply);
      else if (reply.version !== reply.from) this.apply(table.league, reply);
      this.markUpToDate(0);
      return true;
    } catch (error) {
      this.error.set(error as CallError);
      return false;
    }
  }

  private apply(league: League, changes: TableReply): void {
    league.apply({ changed: decodeTeams(changes.teams), removedIds: changes.removedIds ?? [] });
    this.show(league, changes);
  }

  private show(league: League, { version, updatedAt }: TableStamp): void {
    this.table.set({ league, stamp: { version, updatedAt } });
  }

  private markUpToDate(savePauseMs?: number): void {
    this.checkedAt.set(Date.now());
    this.error.set(undefined);
    if (savePauseMs === undefined && this.saveTimer !== undefined) return;

    const teams = this.table.get()?.league.standings(NATIONWIDE).order.length ?? 0;
    clearTimeout(this.saveTimer);
    this.saveTimer = setTimeout(
      () => this.save(),
      savePauseMs ?? MIN_SAVE_PAUSE_MS + teams * SAVE_PAUSE_MS_PER_TEAM,
    );
  }

  private save(): void {
    this.saveTimer = undefined;
    const table = this.table.get();
    const checkedAt = this.checkedAt.get();
    if (table && checkedAt)
      void this.saved.save({
        stamp: table.stamp,
        checkedAt,
        teams: table.league.standings(NATIONWIDE).order,
      });
  }
}
