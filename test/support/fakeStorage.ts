/** AsyncStorage in memory. `beforeWrite` may reject, as a failing disk does, or never settle, as after a kill. */
export function createFakeStorage(values = new Map()) {
  const storage = {
    values,
    /** In characters. A write that would grow the storage past it is rejected. */
    capacity: Infinity,
    beforeWrite: (_key) => {},
    getSize: () => [...values.values()].reduce((size, text) => size + text.length, 0),

    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    async setItem(key, value) {
      await storage.beforeWrite(key);
      const growth = value.length - (values.get(key)?.length ?? 0);
      if (growth > 0 && storage.getSize() + growth > storage.capacity) throw new Error('database or disk is full');
      values.set(key, value);
    },
    async removeItem(key) {
      await storage.beforeWrite(key);
      values.delete(key);
    },
  };
  return storage;
}
