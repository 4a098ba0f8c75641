import AsyncStorage from '@react-native-async-storage/async-storage';

import { APP_FORMAT } from '@/domain/appFormat';

/**
 * The format of what cannot be fetched again: the session, the outbox, choices and the profile. A release that
 * changes one of these shapes must migrate it. Saved reads and the table carry formats of their own.
 */
const FORMAT = 'v1:';

/** What is given up when the device is full, in this order. Nothing else ever is. */
export const READ_KEYS = `f${APP_FORMAT}:read:`;
export const TABLE_KEYS = 'table:';

/** Saved reads of any format. The first had no number. */
const ANY_READ_KEY = /^(f\d+:)?read:/;

/** FNV-1a. It tells a torn or damaged value from a whole one, even when the damage is still JSON. */
function checksum(text: string): string {
  let sum = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1)
    sum = Math.imul(sum ^ text.charCodeAt(index), 0x01000193);
  return (sum >>> 0).toString(16).padStart(8, '0');
}

/** The keys under one prefix of the device's store. No method throws: a failed read is a missing value. */
export class DeviceStorage {
  private isClosed = false;

  constructor(private readonly prefix: string) {}

  async readText(key: string): Promise<string | undefined> {
    const stored = await AsyncStorage.getItem(this.prefix + key).catch(() => null);
    const text = stored?.slice(8);
    return text !== undefined && stored?.startsWith(checksum(text)) ? text : undefined;
  }

  async read<Value>(key: string): Promise<Value | undefined> {
    const text = await this.readText(key);
    return text === undefined ? undefined : (JSON.parse(text) as Value);
  }

  /** Says whether it fitted, after dropping the keys that start with each of `evictable` in turn. */
  async writeText(key: string, text: string, evictable: readonly string[] = []): Promise<boolean> {
    if (this.isClosed) return false;
    try {
      await AsyncStorage.setItem(this.prefix + key, checksum(text) + text);
      return true;
    } catch {
      const [next, ...rest] = evictable;
      if (next === undefined) return false;
      await this.remove(await this.keys(next));
      return this.writeText(key, text, rest);
    }
  }

  write(key: string, value: unknown, evictable?: readonly string[]): Promise<boolean> {
    return this.writeText(key, JSON.stringify(value), evictable);
  }

  /** The keys that begin with `start`, in order. */
  async keys(start = ''): Promise<string[]> {
    const all = await AsyncStorage.getAllKeys().catch(() => []);
    return all
      .filter((key) => key.startsWith(this.prefix + start))
      .map((key) => key.slice(this.prefix.length))
      .sort();
  }

  async readAll<Value>(start: string): Promise<Value[]> {
    const values = await Promise.all((await this.keys(start)).map((key) => this.read<Value>(key)));
    return values.filter((value) => value !== undefined);
  }

  async remove(keys: readonly string[]): Promise<void> {
    if (keys.length > 0)
      await AsyncStorage.multiRemove(keys.map((key) => this.prefix + key)).catch(() => undefined);
  }

  /** Drops the saved reads of other releases, which this one could misread. */
  async dropOtherFormats(): Promise<void> {
    const keys = await this.keys();
    await this.remove(keys.filter((key) => ANY_READ_KEY.test(key) && !key.startsWith(READ_KEYS)));
  }

  /** Refuses all later writes, so that a reply which arrives after sign-out leaves no trace. */
  close(): void {
    this.isClosed = true;
  }
}

export const deviceStorage = new DeviceStorage(FORMAT);

export const accountKeys = (userId: string): string => `account:${userId}:`;

export const accountStorage = (userId: string): DeviceStorage =>
  new DeviceStorage(FORMAT + accountKeys(userId));
