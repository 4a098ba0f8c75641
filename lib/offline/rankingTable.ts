import { League } from '@/domain/league';
import { NATIONWIDE } from '@/domain/regions';
import { decodeTeams, tableTag } from '@/domain/tableFormat';
import { createSignal } from '@/store/signal';
import type { TableUpdate } from '@/types/live';
import type { CompactTable, TableStamp } from '@/types/rankings';

import type { SavedTable } from './savedTable';
import type { CallError, Send } from '../api/client';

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
  /** When the server last vouched for the table: "last updated". */
  readonly checkedAt = createSignal<number | undefined>(undefined);
  readonly error = createSignal<CallError | undefined>(undefined);

  private readonly restored: Promise<void>;
  private fetching: Promise<void> | undefined;
  /** Updates that came during a fetch, or that showed a gap. The fetched table catches up through them. */
  private heldBack: TableUpdate[] = [];
  private newestHeard = 0;
  private saveTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly saved: SavedTable,
    private readonly send: Send,
  ) {
    this.restored = saved.load().then((copy) => {
      if (!copy) return;
      this.checkedAt.set(copy.checkedAt);
      this.table.set({ league: new League(copy.teams), stamp: copy.stamp });
    });
  }

  /** Asks the server, which answers 304 if nothing has changed. */
  refresh(): Promise<void> {
    this.fetching ??= this.fetch().then((isFetched) => {
      this.fetching = undefined;
      const updates = this.heldBack.splice(0);
      if (!isFetched) return;
      for (const update of updates) this.receive(update);
      if (this.newestHeard > (this.table.get()?.stamp.version ?? 0)) void this.refresh();
      this.newestHeard = 0;
    });
    return this.fetching;
  }

  /** The server has said which version is the present one. */
  receiveVersion(stamp: TableStamp): void {
    const table = this.table.get();
    if (table && tableTag(table.stamp) === tableTag(stamp)) return this.markUpToDate();
    if (this.fetching) this.newestHeard = stamp.version;
    else void this.refresh();
  }

  /** An update holds every team changed since `from`, so it fits any version from there on. */
  receive(update: TableUpdate): void {
    const table = this.table.get();
    if (!table || this.fetching || update.from > table.stamp.version) {
      this.heldBack.push(update);
      void this.refresh();
    } else if (update.version > table.stamp.version) {
      table.league.apply({ changed: decodeTeams(update.teams), removedIds: update.removedIds });
      this.show(table.league, update);
      this.markUpToDate();
    }
  }

  close(): void {
    clearTimeout(this.saveTimer);
  }

  private async fetch(): Promise<boolean> {
    await this.restored;
    const known = this.table.get()?.stamp;
    try {
      const headers = known && { 'If-None-Match': tableTag(known) };
      const fresh = await this.send<CompactTable | null>({ url: '/rankings/table', headers });
      if (fresh) this.show(new League(decodeTeams(fresh.teams)), fresh);
      this.markUpToDate(0);
      return true;
    } catch (error) {
      this.error.set(error as CallError);
      return false;
    }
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
