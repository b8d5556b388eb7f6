import type { SyncRecord } from '../../model/sync/protocol';
import { getRecordKey } from '../../model/sync/recordTypes';
import type { KeyValueStorage } from '../device/KeyValueStorage';
import {
  listKeysWithPrefix,
  readJson,
  readJsonValues,
  removeKeys,
  splitIntoJsonChunks,
} from '../storage/jsonStorage';
import { decodeItem, encodeItem, type StoredItem } from './storedItems';

/** Where the stored records stand in the server's history. */
export interface SyncPosition {
  cursor: string;
  /** The server's clock at the end of the pull. */
  pulledAt: number;
  /** The server's clock minus the device's. */
  serverOffsetMs: number;
}

interface LogHeader {
  position: SyncPosition | null;
  /** The log is the segments from `firstIndex` up to, but excluding, `endIndex`. */
  firstIndex: number;
  endIndex: number;
  /** The number of items in all segments, superseded ones included. */
  itemCount: number;
  itemCountAfterCompaction: number;
}

const HEADER_KEY = 'recordLog';
const SEGMENT_KEY_PREFIX = 'records:';
const MAX_SEGMENT_ITEM_COUNT = 500;
const MAX_REWRITTEN_ITEM_COUNT = 50;
const MIN_COMPACTION_ITEM_COUNT = 1_000;

const EMPTY_HEADER: LogHeader = {
  position: null,
  firstIndex: 0,
  endIndex: 0,
  itemCount: 0,
  itemCountAfterCompaction: 0,
};

function listSegmentKeys({ firstIndex, endIndex }: LogHeader): string[] {
  return Array.from(
    { length: endIndex - firstIndex },
    (_, offset) => SEGMENT_KEY_PREFIX + (firstIndex + offset),
  );
}

/** Returns the last item of each record in `items`. */
export function keepLatestItems(items: readonly SyncRecord[]): SyncRecord[] {
  return [
    ...new Map(
      items.map(item => [getRecordKey(item.type, item.id), item]),
    ).values(),
  ];
}

/**
 * The server's records on disk, as an append-only log. Storing a pull costs the same whatever
 * the size of the account, and writes the records and their cursor in one transaction.
 */
export class RecordLog {
  private readonly storage: KeyValueStorage;
  private header = EMPTY_HEADER;
  private lastSegment: StoredItem[] = [];

  constructor(storage: KeyValueStorage) {
    this.storage = storage;
  }

  getPosition(): SyncPosition | null {
    return this.header.position;
  }

  /** Returns every item, oldest first. A later item for a record supersedes an earlier one. */
  async readItems(): Promise<SyncRecord[]> {
    const header =
      (await readJson<LogHeader>(this.storage, HEADER_KEY)) ?? EMPTY_HEADER;
    const storedSegments = await readJsonValues<StoredItem[]>(
      this.storage,
      listSegmentKeys(header),
    );
    // With a segment missing the totals would be wrong, so the log is discarded and pulled again.
    const isIntact = storedSegments.every(segment => segment !== null);
    const segments = isIntact ? storedSegments : [];
    this.header = isIntact ? header : EMPTY_HEADER;
    this.lastSegment = segments.at(-1) ?? [];
    return ([] as StoredItem[]).concat(...segments).map(decodeItem);
  }

  async appendItems(
    items: readonly SyncRecord[],
    position: SyncPosition,
  ): Promise<void> {
    const { endIndex, itemCount } = this.header;
    const header = {
      ...this.header,
      position,
      itemCount: itemCount + items.length,
    };
    const storedItems = items.map(encodeItem);
    // Extending a short last segment stops single edits from adding a key each.
    const lastItemCount = this.lastSegment.length;
    if (lastItemCount > 0 && lastItemCount < MAX_REWRITTEN_ITEM_COUNT) {
      await this.writeSegments(
        [...this.lastSegment, ...storedItems],
        endIndex - 1,
        header,
      );
    } else {
      await this.writeSegments(storedItems, endIndex, header);
    }
  }

  async replaceItems(
    items: readonly SyncRecord[],
    position: SyncPosition | null,
  ): Promise<void> {
    const { endIndex } = this.header;
    const itemCount = items.length;
    const header = {
      position,
      firstIndex: endIndex,
      itemCount,
      itemCountAfterCompaction: itemCount,
    };
    await this.writeSegments(items.map(encodeItem), endIndex, header);
  }

  /** Deletes the segments that `replaceItems` left outside the log. */
  async removeUnusedSegments(): Promise<void> {
    const usedKeys = new Set(listSegmentKeys(this.header));
    const storedKeys = await listKeysWithPrefix(
      this.storage,
      SEGMENT_KEY_PREFIX,
    );
    await removeKeys(
      this.storage,
      storedKeys.filter(key => !usedKeys.has(key)),
    );
  }

  /** Drops superseded items once they are more than half of the log. */
  async compactIfNeeded(liveRecordCount: number): Promise<void> {
    const { itemCount, itemCountAfterCompaction } = this.header;
    if (
      itemCount >
      2 *
        Math.max(
          liveRecordCount,
          itemCountAfterCompaction,
          MIN_COMPACTION_ITEM_COUNT,
        )
    ) {
      const items = keepLatestItems(await this.readItems());
      await this.replaceItems(items, this.header.position);
      await this.removeUnusedSegments();
    }
  }

  private async writeSegments(
    items: readonly StoredItem[],
    startIndex: number,
    headerFields: Omit<LogHeader, 'endIndex'>,
  ): Promise<void> {
    const chunks = splitIntoJsonChunks(items, MAX_SEGMENT_ITEM_COUNT);
    const header = { ...headerFields, endIndex: startIndex + chunks.length };
    const entries: Record<string, string> = {
      [HEADER_KEY]: JSON.stringify(header),
    };
    chunks.forEach((chunk, offset) => {
      entries[SEGMENT_KEY_PREFIX + (startIndex + offset)] = chunk.json;
    });
    await this.storage.setMany(entries);
    this.header = header;
    this.lastSegment = chunks.at(-1)?.items ?? [];
  }
}
