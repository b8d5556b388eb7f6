import type { KeyValueStorage } from '../../services/device/KeyValueStorage';

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
  };
}

/** Returns an `openStorage` function for one device. The same name opens the same storage. */
export function createMemoryStorageOpener(): (name: string) => KeyValueStorage {
  const storages: Record<string, KeyValueStorage> = {};
  return name => (storages[name] ??= createMemoryStorage());
}
