import * as indexedDb from 'idb-keyval';
import type { KeyValueStorage } from '../../services/device/KeyValueStorage';

/** Storage that belongs to the browser profile, so each profile acts as one device. */
export function openIndexedDbStorage(name: string): KeyValueStorage {
  const store = indexedDb.createStore(`gigtill-${name}`, 'values');
  return {
    async getMany(keys) {
      const values = await indexedDb.getMany<string | undefined>(keys, store);
      return Object.fromEntries(
        keys.map((key, index) => [key, values[index] ?? null]),
      );
    },
    setMany: entries => indexedDb.setMany(Object.entries(entries), store),
    removeMany: keys => indexedDb.delMany(keys, store),
    getAllKeys: () => indexedDb.keys<string>(store),
  };
}
