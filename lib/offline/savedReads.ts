import { READ_KEYS, type DeviceStorage } from './storage';

const MAX_KEPT = 80;
/** Kept apart from the other reads, and never dropped: it says whose app this is. */
const ME = { path: '/me', key: 'me' };

export interface SavedRead {
  path: string;
  data: unknown;
  fetchedAt: number;
}

const keyOf = (path: string): string => (path === ME.path ? ME.key : READ_KEYS + path);

/** The most recently fetched reads, on the device. */
export class SavedReads {
  /** The stored paths, least recently fetched first. */
  private readonly kept = new Set<string>();

  constructor(private readonly storage: DeviceStorage) {}

  async load(): Promise<SavedRead[]> {
    const saved = [
      ...(await this.storage.readAll<SavedRead>(READ_KEYS)),
      ...(await this.storage.readAll<SavedRead>(ME.key)),
    ].sort((a, b) => a.fetchedAt - b.fetchedAt);
    for (const { path } of saved) if (path !== ME.path) this.kept.add(path);
    return saved;
  }

  save(read: SavedRead): void {
    void this.storage.write(keyOf(read.path), read, [READ_KEYS]);
    if (read.path === ME.path) return;

    this.kept.delete(read.path);
    this.kept.add(read.path);
    void this.remove([...this.kept].slice(0, -MAX_KEPT));
  }

  remove(paths: readonly string[]): Promise<void> {
    for (const path of paths) this.kept.delete(path);
    return this.storage.remove(paths.map(keyOf));
  }
}
