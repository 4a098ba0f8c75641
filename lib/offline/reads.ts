import { createSignal, type Signal } from '@/store/signal';
import type { Topic } from '@/types/live';

import { READ_KEYS, type DeviceStorage } from './storage';
import type { CallError, Send } from '../api/client';
import type { Resource } from '../api/resources';

const MAX_KEPT = 80;
/** A read this young is not fetched again on focus: a press has just prefetched it. */
const FRESH_MS = 1500;
/** Kept apart from the other reads, and never dropped: it says whose app this is. */
const ME = { path: '/me', key: 'me' };

export interface ReadState<Data> {
  data?: Data;
  fetchedAt?: number;
  /** Why the latest fetch failed. Older data stays, unless the server refused. */
  error?: CallError;
}

interface StoredRead {
  path: string;
  data: unknown;
  fetchedAt: number;
}

interface Entry {
  state: Signal<ReadState<unknown>>;
  topics: readonly Topic[];
  watchers: number;
  freshUntil: number;
  fetching?: Promise<void>;
  /** Something changed after the fetch under way began, so its reply may already be old. */
  isOvertaken?: boolean;
}

const keyOf = (path: string): string => (path === ME.path ? ME.key : READ_KEYS + path);

/** Every read but the ranking table: shown at once from the device, and refreshed behind. */
export class Reads {
  private readonly entries = new Map<string, Entry>();
  /** The stored paths, least recently fetched first. */
  private readonly kept = new Set<string>();

  constructor(
    private readonly storage: DeviceStorage,
    private readonly send: Send,
  ) {}

  async restore(): Promise<void> {
    const stored = [
      ...(await this.storage.readAll<StoredRead>(READ_KEYS)),
      ...(await this.storage.readAll<StoredRead>(ME.key)),
    ];
    for (const { path, ...state } of stored.sort((a, b) => a.fetchedAt - b.fetchedAt)) {
      this.entry(path).state.set(state);
      if (path !== ME.path) this.kept.add(path);
    }
  }

  signal<Data>({ path }: Resource<Data>): Signal<ReadState<Data>> {
    return this.entry(path).state as Signal<ReadState<Data>>;
  }

  /** Keeps a read up to date until the returned function is called. */
  watch(resource: Resource<unknown>): () => void {
    const entry = this.entry(resource.path);
    entry.topics = resource.topics;
    entry.watchers += 1;
    this.prefetch(resource);
    return () => void (entry.watchers -= 1);
  }

  prefetch({ path }: Resource<unknown>): void {
    if (Date.now() >= this.entry(path).freshUntil) void this.refresh(path);
  }

  refresh(path: string): Promise<void> {
    const entry = this.entry(path);
    entry.fetching ??= this.fetch(path, entry).finally(() => (entry.fetching = undefined));
    return entry.fetching;
  }

  /** Refreshes what is on screen and depends on these topics, or on any when none are given. */
  async invalidate(topics?: readonly Topic[]): Promise<void> {
    const refreshes: Promise<void>[] = [];
    for (const [path, entry] of this.entries) {
      if (topics && !entry.topics.some((topic) => topics.includes(topic))) continue;
      entry.freshUntil = 0;
      entry.isOvertaken = true;
      if (entry.watchers > 0) refreshes.push(this.refresh(path));
    }
    await Promise.all(refreshes);
  }

  /** Stands in until the read is fetched, with data of unknown age such as a row of a list. */
  seed<Data>({ path }: Resource<Data>, data: Data): void {
    const entry = this.entry(path);
    entry.freshUntil = 0;
    entry.isOvertaken = true;
    entry.state.set({ data });
  }

  /** Stores the reply to a write. */
  put<Data>({ path }: Resource<Data>, data: Data): void {
    this.entry(path).isOvertaken = true;
    this.store(path, data);
  }

  private entry(path: string): Entry {
    const entry = this.entries.get(path) ?? {
      state: createSignal({}),
      topics: [],
      watchers: 0,
      freshUntil: 0,
    };
    this.entries.set(path, entry);
    return entry;
  }

  private async fetch(path: string, entry: Entry): Promise<void> {
    try {
      do {
        entry.isOvertaken = false;
        const before = entry.state.get();
        const data = await this.send({ url: path });
        if (entry.state.get() === before) this.store(path, data);
      } while (entry.isOvertaken);
      entry.freshUntil = Date.now() + FRESH_MS;
    } catch (failure) {
      const error = failure as CallError;
      entry.state.set(error.isRefusal ? { error } : { ...entry.state.get(), error });
      if (error.isRefusal) await this.storage.remove([keyOf(path)]);
    }
  }

  private store(path: string, data: unknown): void {
    const state = { data, fetchedAt: Date.now() };
    this.entry(path).state.set(state);
    void this.storage.write(keyOf(path), { path, ...state }, [READ_KEYS]);
    if (path === ME.path) return;

    this.kept.delete(path);
    this.kept.add(path);
    const oldest = [...this.kept].slice(0, -MAX_KEPT);
    for (const old of oldest) this.kept.delete(old);
    void this.storage.remove(oldest.map(keyOf));
  }
}
