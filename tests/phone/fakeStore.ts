/** AsyncStorage in memory, with Android's limits, and a way to stop part of the way as a crash does. */
export const fakeStore = {
  entries: new Map(),
  writesLeft: Infinity,
  maxBytes: 6 * 1024 * 1024,

  reset() {
    Object.assign(fakeStore, { entries: new Map(), writesLeft: Infinity, maxBytes: 6 * 1024 * 1024 });
  },
  bytes: (entries = fakeStore.entries) =>
    [...entries].reduce((sum, [key, value]) => sum + Buffer.byteLength(key + value), 0),

  getItem: async (key) => fakeStore.entries.get(key) ?? null,
  getAllKeys: async () => [...fakeStore.entries.keys()],
  async setItem(key, value) {
    if (fakeStore.writesLeft-- <= 0) throw new Error('crashed');
    const next = new Map(fakeStore.entries).set(key, value);
    if (Buffer.byteLength(value) > 2 * 1024 * 1024 || fakeStore.bytes(next) > fakeStore.maxBytes)
      throw new Error('database or disk is full');
    fakeStore.entries = next;
  },
  async multiRemove(keys) {
    if (fakeStore.writesLeft-- <= 0) throw new Error('crashed');
    for (const key of keys) fakeStore.entries.delete(key);
  },
};
