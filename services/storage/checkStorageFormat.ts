import { UserFacingError } from '../../model/common/UserFacingError';
import type { KeyValueStorage } from '../device/KeyValueStorage';
import { readJson, writeJson } from './jsonStorage';

const FORMAT_VERSION_KEY = 'formatVersion';

/** A change to any stored shape increments this, and migrates the earlier versions below. */
const FORMAT_VERSION = 1;

/** Marks an empty `storage` with the current format, and refuses one that a newer app wrote. */
export async function checkStorageFormat(
  storage: KeyValueStorage,
): Promise<void> {
  const storedVersion = await readJson<number>(storage, FORMAT_VERSION_KEY);
  if (storedVersion === null) {
    await writeJson(storage, FORMAT_VERSION_KEY, FORMAT_VERSION);
  } else if (storedVersion > FORMAT_VERSION) {
    throw new UserFacingError(
      'A newer Gigtill saved the records on this phone. Update the app to open them.',
    );
  }
}
