import type { KeyValueStorage } from '../../services/device/KeyValueStorage';
import { readJson, writeJson } from '../../services/storage/jsonStorage';

const STORAGE_KEY = 'completedWalkthroughs';

export async function readCompletedWalkthroughIds(
  storage: KeyValueStorage,
): Promise<string[]> {
  return (await readJson<string[]>(storage, STORAGE_KEY)) ?? [];
}

export async function saveCompletedWalkthrough(
  storage: KeyValueStorage,
  walkthroughId: string,
): Promise<void> {
  const ids = new Set(await readCompletedWalkthroughIds(storage));
  await writeJson(storage, STORAGE_KEY, [...ids.add(walkthroughId)]);
}
