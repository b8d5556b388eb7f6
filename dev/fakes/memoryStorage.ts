import type { KeyValueStorage } from '../../services/device/KeyValueStorage';
import { createMemoryStorage } from '../../services/storage/memoryStorage';

/** Returns an `openStorage` function for one device. The same name opens the same storage. */
export function createMemoryStorageOpener(): (name: string) => KeyValueStorage {
  const storages: Record<string, KeyValueStorage> = {};
  return name => (storages[name] ??= createMemoryStorage());
}
