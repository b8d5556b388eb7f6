import type { Keychain } from '../../services/device/Keychain';
import type { KeyValueStorage } from '../../services/device/KeyValueStorage';
import { readJson, writeJson } from '../../services/storage/jsonStorage';

export function createFakeKeychain(storage: KeyValueStorage): Keychain {
  return {
    readSecret: name => readJson<string>(storage, name),
    writeSecret: (name, value) => writeJson(storage, name, value),
    deleteSecret: name => storage.removeMany([name]),
  };
}
