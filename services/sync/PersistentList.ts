import type { KeyValueStorage } from '../device/KeyValueStorage';
import {
  listKeysWithPrefix,
  readJsonValues,
  removeKeys,
  splitIntoJsonChunks,
} from '../storage/jsonStorage';

const MAX_BATCH_ITEM_COUNT = 500;

/**
 * An ordered list on disk, with one key per appended batch. Memory changes only after the disk has.
 * The caller must not overlap writes.
 */
export class PersistentList<Item extends { id: string }> {
  private readonly storage: KeyValueStorage;
  private readonly keyPrefix: string;
  private batches = new Map<string, Item[]>();
  private nextIndex = 0;

  constructor(storage: KeyValueStorage, keyPrefix: string) {
    this.storage = storage;
    this.keyPrefix = keyPrefix;
  }

  async loadItems(): Promise<void> {
    const indexes = (await listKeysWithPrefix(this.storage, this.keyPrefix))
      .map(key => Number(key.slice(this.keyPrefix.length)))
      .sort((left, right) => left - right);
    const keys = indexes.map(index => this.keyPrefix + index);
    const batches = await readJsonValues<Item[]>(this.storage, keys);
    this.batches = new Map(
      keys.map((key, index) => [key, batches[index] ?? []]),
    );
    this.nextIndex = (indexes.at(-1) ?? -1) + 1;
  }

  listItems(): Item[] {
    return [...this.batches.values()].flat();
  }

  countItems(): number {
    return [...this.batches.values()].reduce(
      (count, batch) => count + batch.length,
      0,
    );
  }

  /** Stores all of `items` or none. */
  async appendItems(items: readonly Item[]): Promise<void> {
    const batches = splitIntoJsonChunks(items, MAX_BATCH_ITEM_COUNT).map(
      chunk => ({
        ...chunk,
        key: this.keyPrefix + this.nextIndex++,
      }),
    );
    if (batches.length > 0) {
      await this.storage.setMany(
        Object.fromEntries(batches.map(({ key, json }) => [key, json])),
      );
    }
    batches.forEach(batch => this.batches.set(batch.key, batch.items));
  }

  async removeItems(ids: ReadonlySet<string>): Promise<void> {
    const remainingBatches = new Map<string, Item[]>();
    const rewrittenEntries: Record<string, string> = {};
    const emptyKeys: string[] = [];
    for (const [key, batch] of this.batches) {
      const remainingItems = batch.filter(item => !ids.has(item.id));
      if (remainingItems.length === 0) {
        emptyKeys.push(key);
        continue;
      }
      remainingBatches.set(key, remainingItems);
      if (remainingItems.length < batch.length) {
        rewrittenEntries[key] = JSON.stringify(remainingItems);
      }
    }
    await removeKeys(this.storage, emptyKeys);
    if (Object.keys(rewrittenEntries).length > 0) {
      await this.storage.setMany(rewrittenEntries);
    }
    this.batches = remainingBatches;
  }
}
