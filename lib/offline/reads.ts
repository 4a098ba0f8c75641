import { POSITION_HEADER } from '@/domain/liveProtocol';
import { createSignal, type Signal } from '@/store/signal';
import type { LiveMessage } from '@/types/live';

import { SavedReads } from './savedReads';
import type { DeviceStorage } from './storage';
import type { CallError, Send } from '../api/client';
import type { Resource } from '../api/resources';

/** A read this young is not fetched again on focus: a press has just prefetched it. */
const FRESH_MS = 1500;
/** However busy the board is, a list of its offers is fetched for it this often at most, and is never older. */
const BOARD_PAUSE_MS = 10_000;
const MAX_BOARD_SPREAD_MS = 9500;
/** For a read that the server failed, while it stays on screen. */
const RETRY_MS = 10_000;
/** Before every real position, so any fetch has it. */
const UNKNOWN_CHANGE = 1;

export interface ReadState<Data> {
  data?: Data;
  fetchedAt?: number;
  /** Why the latest fetch failed. Older data stays, unless the server refused. */
  error?: CallError;
}

/** A read that is being kept up to date. */
export interface WatchedRead {
  resource: Resource<unknown>;
  data: unknown;
  /** It has, or is about to fetch, every change up to this log position. */
  position: number;
}

interface Entry {
  resource: Resource<unknown>;
  state: Signal<ReadState<unknown>>;
  watchers: number;
  freshUntil: number;
  /** The data has every change up to this log position. Unknown until it has been fetched. */
  position?: number;
  /** The position of the newest change that is known to concern it. */
  changedAt: number;
  fetching?: Promise<void>;
  /** A write was answered after the fetch under way began, so its reply may already be old. */
  isOvertaken?: boolean;
  /** A fetch that is waiting for its time. */
  due?: { at: number; timer: ReturnType<typeof setTimeout> };
  /** When it was last fetched for a change to the board, or is next to be. */
  boardFetchAt: number;
}

type StaleMessage = Extract<LiveMessage, { type: 'stale' }>;

const isBehind = ({ position = 0, changedAt }: Entry): boolean => position < changedAt;

/** Every read but the ranking table: shown at once from the device, and refreshed behind. */
export class Reads {
  /** Rises whenever the server has to be told again what is watched. */
  readonly watchCount = createSignal(0);
  private readonly entries = new Map<string, Entry>();
  private readonly saved: SavedReads;
  /** The position of the socket's last message. */
  private lastHeard = 0;
  private isClosed = false;

  constructor(
    storage: DeviceStorage,
    private readonly send: Send,
  ) {
    this.saved = new SavedReads(storage);
  }

  async restore(): Promise<void> {
    for (const { path, ...state } of await this.saved.load()) this.entry(path).state.set(state);
  }

  signal<Data>({ path }: Resource<Data>): Signal<ReadState<Data>> {
    return this.entry(path).state as Signal<ReadState<Data>>;
  }

  /** Keeps a read up to date until the returned function is called. */
  watch(resource: Resource<unknown>): () => void {
    const entry = this.entry(resource.path);
    entry.watchers += 1;
    // Nothing has kept it up to date, so the server is asked for no changes until it has been fetched.
    if (entry.watchers === 1 && Date.now() >= entry.freshUntil) entry.position = undefined;
    this.prefetch(resource);
    if (entry.watchers === 1 && !entry.fetching) this.watchAgain();
    return () => {
      entry.watchers -= 1;
      if (entry.watchers === 0) this.watchAgain();
    };
  }

  prefetch(resource: Resource<unknown>): void {
    const entry = this.entry(resource.path);
    entry.resource = resource;
    if (Date.now() >= entry.freshUntil) void this.refresh(resource.path);
  }

  refresh(path: string): Promise<void> {
    const entry = this.entry(path);
    entry.fetching ??= this.fetch(entry).finally(() => (entry.fetching = undefined));
    return entry.fetching;
  }

  /** Takes every read for out of date, and refreshes those that are watched. */
  async invalidate(): Promise<void> {
    for (const entry of this.entries.values()) this.outdate(entry);
    await Promise.all(this.watchedEntries().map((entry) => this.refresh(entry.resource.path)));
  }

  /** Refreshes the watched reads that failed, or were fetched over `maxAgeMs` ago. */
  refreshUnsure(maxAgeMs = Infinity): void {
    for (const entry of this.watchedEntries()) {
      const { error, fetchedAt = 0 } = entry.state.get();
      if (error ? !error.isRefusal : Date.now() - fetchedAt > maxAgeMs)
        void this.refresh(entry.resource.path);
    }
  }

  /** Stands in until the read is fetched, with data of unknown age such as a row of a list. */
  seed<Data>({ path }: Resource<Data>, data: Data): void {
    const entry = this.entry(path);
    this.outdate(entry);
    entry.state.set({ data });
  }

  /** Stores the reply to a write. */
  put<Data>({ path }: Resource<Data>, data: Data): void {
    const entry = this.entry(path);
    entry.isOvertaken = true;
    this.store(entry, data);
  }

  watched(): WatchedRead[] {
    return this.watchedEntries().flatMap(({ resource, state, position, changedAt }) =>
      position === undefined
        ? []
        : { resource, data: state.get().data, position: Math.max(position, changedAt) },
    );
  }

  /** Fetches the watched reads that lack these changes. One that was fetched after them is left alone. */
  receiveStale(message: StaleMessage): void {
    const { position, goneOfferIds, spreadMs = 0 } = message;
    if (message.answer === 'missed') return this.startOver(spreadMs);
    for (const entry of this.entries.values()) {
      const mustFetchOffers = goneOfferIds && !this.dropOffers(entry, goneOfferIds);
      const changedAt = mustFetchOffers ? { ...message.changedAt, board: position } : message.changedAt;
      const topics = entry.resource.topics.filter((topic) => (changedAt[topic] ?? 0) > (entry.position ?? 0));
      if (topics.length === 0) continue;
      entry.changedAt = Math.max(entry.changedAt, ...topics.map((topic) => changedAt[topic] ?? 0));
      entry.freshUntil = 0;
      if (topics.some((topic) => topic !== 'board')) this.fetchIn(entry, Math.random() * spreadMs);
      else this.fetchForBoard(entry, (0.5 + Math.random() / 2) * Math.min(spreadMs, MAX_BOARD_SPREAD_MS));
    }
    // Having told of the board unasked, the server says no more of it until the next watch.
    if (
      message.changedAt.board &&
      !message.answer &&
      !this.watchedEntries().some((entry) => entry.resource.onBoard && isBehind(entry))
    )
      this.watchAgain();
  }

  /** The socket has told of every change up to here. `isWatching`: it did so knowing all that is watched. */
  receivePosition(position: number, isWatching: boolean): void {
    this.lastHeard = position;
    if (!isWatching) return;
    for (const entry of this.watchedEntries())
      if (entry.position !== undefined && !entry.fetching && !isBehind(entry))
        entry.position = Math.max(entry.position, position);
  }

  close(): void {
    this.isClosed = true;
    for (const entry of this.entries.values()) clearTimeout(entry.due?.timer);
  }

  private entry(path: string): Entry {
    const entry = this.entries.get(path) ?? {
      resource: { path, topics: [] },
      state: createSignal({}),
      watchers: 0,
      freshUntil: 0,
      changedAt: 0,
      boardFetchAt: 0,
    };
    this.entries.set(path, entry);
    return entry;
  }

  private watchedEntries(): Entry[] {
    return [...this.entries.values()].filter((entry) => entry.watchers > 0);
  }

  private watchAgain(): void {
    this.watchCount.set(this.watchCount.get() + 1);
  }

  private outdate(entry: Entry): void {
    entry.freshUntil = 0;
    entry.isOvertaken = true;
  }

  /** The server cannot say what has changed, and positions from before a restore mean nothing now. */
  private startOver(spreadMs: number): void {
    for (const entry of this.entries.values()) {
      entry.position = undefined;
      entry.changedAt = UNKNOWN_CHANGE;
      this.outdate(entry);
      this.fetchIn(entry, Math.random() * spreadMs);
    }
  }

  /** Says whether the read is now right without a fetch. One under way might bring the offers back. */
  private dropOffers(entry: Entry, ids: readonly string[]): boolean {
    const state = entry.state.get();
    const data =
      state.data && !entry.fetching && entry.watchers > 0 && entry.resource.withoutOffers?.(state.data, ids);
    if (data) this.store(entry, data);
    return Boolean(data);
  }

  private fetchForBoard(entry: Entry, delayMs: number): void {
    const now = Date.now();
    const earliest =
      entry.boardFetchAt > now
        ? entry.boardFetchAt
        : Math.max(now + delayMs, entry.boardFetchAt + BOARD_PAUSE_MS);
    entry.boardFetchAt = Math.min(earliest, now + BOARD_PAUSE_MS);
    this.fetchIn(entry, entry.boardFetchAt - now);
  }

  /** Unless by then it has left the screen, or another fetch has brought the change. */
  private fetchIn(entry: Entry, delayMs: number): void {
    const at = Date.now() + delayMs;
    if (this.isClosed || entry.watchers === 0 || (entry.due && entry.due.at <= at)) return;
    clearTimeout(entry.due?.timer);
    const timer = setTimeout(async () => {
      entry.due = undefined;
      await entry.fetching;
      const isOwed = isBehind(entry) || entry.state.get().error?.isRefusal === false;
      if (entry.watchers > 0 && isOwed && !this.isClosed) void this.refresh(entry.resource.path);
    }, delayMs);
    entry.due = { at, timer };
  }

  private async fetch(entry: Entry): Promise<void> {
    const { path } = entry.resource;
    let position = 0;
    try {
      do {
        entry.isOvertaken = false;
        position = Math.max(this.lastHeard, entry.changedAt);
        const before = entry.state.get();
        const data = await this.send({
          url: path,
          onHeaders: (headers) => (position = Math.max(position, Number(headers[POSITION_HEADER] ?? 0))),
        });
        if (entry.state.get() === before) this.store(entry, data);
      } while (entry.isOvertaken);
      this.settle(entry, position);
      if (!isBehind(entry)) entry.freshUntil = Date.now() + FRESH_MS;
    } catch (failure) {
      const error = failure as CallError;
      entry.state.set(error.isRefusal ? { error } : { ...entry.state.get(), error });
      if (error.isRefusal) {
        this.settle(entry, position);
        await this.saved.remove([path]);
      } else if (error.status === 429 || error.status >= 500) {
        this.fetchIn(entry, RETRY_MS * (1 + Math.random()));
      }
    }
  }

  private settle(entry: Entry, position: number): void {
    entry.position = position;
    if (entry.watchers > 0) this.watchAgain();
  }

  private store(entry: Entry, data: unknown): void {
    const state = { data, fetchedAt: Date.now() };
    entry.state.set(state);
    this.saved.save({ path: entry.resource.path, ...state });
  }
}
