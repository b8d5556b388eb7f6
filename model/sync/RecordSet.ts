import {
  getLinkedShowId,
  getRecordKey,
  type AnyRecord,
  type RecordMap,
  type RecordType,
} from './recordTypes';

interface TypeIndex {
  byId: Map<string, AnyRecord>;
  byShowId: Map<string, Map<string, AnyRecord>>;
  /** Increments on every write. */
  version: number;
}

/** A record that `putRecord` or `removeRecord` changed. */
export interface RecordEdit {
  type: RecordType;
  /** The loaded record, or undefined if the record is new. */
  original: AnyRecord | undefined;
  /** The current record, or its last value if it is removed. */
  latest: AnyRecord;
  isRemoved: boolean;
}

/**
 * Records in memory, indexed by id and by show, with a log of the edits made since they were loaded.
 * The server writes the logged edits to PostgreSQL. The app rolls them back to replay its queue.
 * Records are immutable: an edit replaces the object.
 */
export class RecordSet {
  private readonly indexes = new Map<RecordType, TypeIndex>();
  private readonly edits = new Map<string, RecordEdit>();

  getRecord<Type extends RecordType>(
    type: Type,
    id: string | null,
  ): RecordMap[Type] | undefined {
    const record = id === null ? undefined : this.getIndex(type).byId.get(id);
    return record as RecordMap[Type] | undefined;
  }

  listAll<Type extends RecordType>(type: Type): RecordMap[Type][] {
    return Array.from(this.getIndex(type).byId.values()) as RecordMap[Type][];
  }

  listByShow<Type extends RecordType>(
    type: Type,
    showId: string,
  ): RecordMap[Type][] {
    const showRecords = this.getIndex(type).byShowId.get(showId);
    return Array.from(showRecords?.values() ?? []) as RecordMap[Type][];
  }

  countRecords(): number {
    return [...this.indexes.values()].reduce(
      (count, index) => count + index.byId.size,
      0,
    );
  }

  getVersion(type: RecordType): number {
    return this.getIndex(type).version;
  }

  /** Sets the stored value of a record without logging an edit. Undefined means absent. */
  loadRecord(
    type: RecordType,
    id: string,
    record: AnyRecord | undefined,
  ): void {
    const index = this.getIndex(type);
    index.version++;
    const previousShowId = getLinkedShowId(index.byId.get(id));
    const showId = getLinkedShowId(record);
    if (previousShowId !== undefined && previousShowId !== showId) {
      index.byShowId.get(previousShowId)?.delete(id);
    }
    if (record === undefined) {
      index.byId.delete(id);
      return;
    }
    index.byId.set(id, record);
    if (showId !== undefined) {
      const showRecords = index.byShowId.get(showId) ?? new Map();
      index.byShowId.set(showId, showRecords.set(id, record));
    }
  }

  putRecord<Type extends RecordType>(
    type: Type,
    record: RecordMap[Type],
  ): void {
    this.logEdit(type, record, false);
    this.loadRecord(type, record.id, record);
  }

  removeRecord(type: RecordType, id: string): void {
    const record = this.getRecord(type, id);
    if (record) {
      this.logEdit(type, record, true);
      this.loadRecord(type, id, undefined);
    }
  }

  getEdit(type: RecordType, id: string): RecordEdit | undefined {
    return this.edits.get(getRecordKey(type, id));
  }

  listEdits(): RecordEdit[] {
    return Array.from(this.edits.values());
  }

  rollBackEdits(): void {
    for (const { type, original, latest } of this.edits.values()) {
      this.loadRecord(type, latest.id, original);
    }
    this.edits.clear();
  }

  private logEdit(
    type: RecordType,
    latest: AnyRecord,
    isRemoved: boolean,
  ): void {
    const key = getRecordKey(type, latest.id);
    const earlierEdit = this.edits.get(key);
    const original = earlierEdit
      ? earlierEdit.original
      : this.getRecord(type, latest.id);
    this.edits.set(key, { type, original, latest, isRemoved });
  }

  private getIndex(type: RecordType): TypeIndex {
    let index = this.indexes.get(type);
    if (!index) {
      index = { byId: new Map(), byShowId: new Map(), version: 0 };
      this.indexes.set(type, index);
    }
    return index;
  }
}
