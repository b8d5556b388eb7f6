import { chunkArray } from '../../model/common/collections';
import type { KeyValueStorage } from '../device/KeyValueStorage';

const MAX_KEYS_PER_CALL = 800;

// A UTF-16 code unit takes at most three bytes of UTF-8, so this length stays under 1 MB.
const MAX_CHUNK_JSON_LENGTH = 330_000;

export interface JsonChunk<Item> {
  items: Item[];
  json: string;
}

/** Serializes `items` as JSON arrays, each with at most `maxItemCount` items and under 1 MB. */
export function splitIntoJsonChunks<Item>(
  items: readonly Item[],
  maxItemCount: number,
): JsonChunk<Item>[] {
  return chunkArray(items, maxItemCount).flatMap(chunk => {
    const json = JSON.stringify(chunk);
    return json.length > MAX_CHUNK_JSON_LENGTH && chunk.length > 1
      ? splitIntoJsonChunks(chunk, Math.ceil(chunk.length / 2))
      : [{ items: chunk, json }];
  });
}

/** Returns the parsed value of each of `keys`, or null for a missing one. */
export async function readJsonValues<Value>(
  storage: KeyValueStorage,
  keys: readonly string[],
): Promise<(Value | null)[]> {
  const values: (Value | null)[] = [];
  for (const keyChunk of chunkArray(keys, MAX_KEYS_PER_CALL)) {
    const texts = await storage.getMany(keyChunk);
    values.push(...keyChunk.map(key => JSON.parse(texts[key] ?? 'null')));
  }
  return values;
}

export async function readJson<Value>(
  storage: KeyValueStorage,
  key: string,
): Promise<Value | null> {
  const [value] = await readJsonValues<Value>(storage, [key]);
  return value;
}

export function writeJson(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
): Promise<void> {
  return storage.setMany({ [key]: JSON.stringify(value) });
}

export async function listKeysWithPrefix(
  storage: KeyValueStorage,
  prefix: string,
): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
}

export async function removeKeys(
  storage: KeyValueStorage,
  keys: readonly string[],
): Promise<void> {
  for (const keyChunk of chunkArray(keys, MAX_KEYS_PER_CALL)) {
    await storage.removeMany(keyChunk);
  }
}
