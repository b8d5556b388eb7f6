import { groupItems, listDistinct } from '../../model/common/collections';
import {
  readShowSnapshot,
  type ShowSnapshot,
  type UserSyncRecord,
} from '../../model/sync/buildShowRecords';
import { RecordSet } from '../../model/sync/RecordSet';
import {
  EDITABLE_TYPES,
  getRecordKey,
  type EditableRecord,
  type EditableType,
  type RecordMap,
} from '../../model/sync/recordTypes';
import { SHOW_CHILD_TYPES } from '../../model/sync/recordWrites';
import type { Database } from '../database/tables';
import {
  selectRecordRows,
  writeRecordRows,
  type RecordRow,
} from './recordRows';
import type { RowMetadata } from './tables';

/** A show before and after a transaction. Undefined means that it is absent or deleted. */
export interface ShowChange {
  showId: string;
  before: ShowSnapshot | undefined;
  after: ShowSnapshot | undefined;
}

const SHOW_LINKED_TYPES = [...SHOW_CHILD_TYPES, 'moneyEntry'] as const;

// A show's lock covers its linked rows, and a user's advisory lock covers their profile.
const TYPES_WITHOUT_ROW_LOCK = new Set<EditableType>([
  'user',
  'show',
  ...SHOW_LINKED_TYPES,
]);

/**
 * A database transaction over synced records. Load what you need, then edit `records` in memory.
 * `runTransaction` writes the edits with one statement per table and publishes them.
 * Call `lockShows` before editing a show or a record that has a `showId`.
 */
export class RecordTransaction {
  readonly database: Database;
  /** The user who causes the changes, or null for a timer or a web page. */
  readonly actorId: string | null;
  readonly now: number;
  readonly records = new RecordSet();
  readonly publications: UserSyncRecord[] = [];
  readonly finalSteps: (() => Promise<unknown>)[] = [];

  /** The rows that were read. Null marks an id that has no row. */
  private readonly storedRows = new Map<string, RecordRow | null>();
  private readonly newRowMetadata = new Map<string, RowMetadata>();
  private readonly lockedShows = new Map<string, ShowSnapshot | undefined>();

  constructor(database: Database, actorId: string | null, now: number) {
    this.database = database;
    this.actorId = actorId;
    this.now = now;
  }

  /** Loads the records `ids` into `records`, unless they are loaded already. */
  async loadRecords(
    type: EditableType,
    ids: readonly (string | null)[],
  ): Promise<void> {
    const values = listDistinct(ids).filter(
      id =>
        !this.storedRows.has(getRecordKey(type, id)) &&
        !this.records.getEdit(type, id),
    );
    values.forEach(id => this.storedRows.set(getRecordKey(type, id), null));
    const lock = TYPES_WITHOUT_ROW_LOCK.has(type) ? 'none' : 'forUpdate';
    this.addRows(
      type,
      await selectRecordRows(this.database, {
        type,
        column: 'id',
        values,
        lock,
      }),
    );
  }

  /** Loads and returns a record. A deleted one is undefined. */
  async findRecord<Type extends EditableType>(
    type: Type,
    id: string | null,
  ): Promise<RecordMap[Type] | undefined> {
    await this.loadRecords(type, [id]);
    return this.records.getRecord(type, id);
  }

  /** Returns a loaded record, or its last value if it is deleted. */
  getRecordIncludingDeleted<Type extends EditableType>(
    type: Type,
    id: string,
  ): RecordMap[Type] | undefined {
    const record =
      this.records.getEdit(type, id)?.latest ??
      this.storedRows.get(getRecordKey(type, id))?.record;
    return record as RecordMap[Type] | undefined;
  }

  /** Returns the mutable metadata of a row, which is written with the row's next edit. */
  getRowMetadata(type: EditableType, id: string): RowMetadata {
    const key = getRecordKey(type, id);
    let metadata = this.storedRows.get(key) ?? this.newRowMetadata.get(key);
    if (!metadata) {
      metadata = { fieldUpdatedAt: {}, deletedAt: null };
      this.newRowMetadata.set(key, metadata);
    }
    return metadata;
  }

  /** Locks the shows `showIds` until commit, and loads them with every record linked to them. */
  async lockShows(showIds: readonly string[]): Promise<void> {
    const values = listDistinct(showIds).filter(
      id => !this.lockedShows.has(id),
    );
    if (values.length === 0) {
      return;
    }
    const { database } = this;
    const showRows = await selectRecordRows(database, {
      type: 'show',
      column: 'id',
      values,
      lock: 'forUpdate',
    });
    this.addRows('show', showRows);
    const storedIds = showRows.map(row => row.record.id);
    for (const type of SHOW_LINKED_TYPES) {
      const query = {
        type,
        column: 'showId',
        values: storedIds,
        lock: 'none',
      } as const;
      this.addRows(type, await selectRecordRows(database, query));
    }
    values.forEach(id =>
      this.lockedShows.set(id, readShowSnapshot(this.records, id)),
    );
  }

  listLockedShowIds(): string[] {
    return [...this.lockedShows.keys()];
  }

  /** Returns every locked show, changed or not. */
  listShowChanges(): ShowChange[] {
    return [...this.lockedShows].map(([showId, before]) => ({
      showId,
      before,
      after: readShowSnapshot(this.records, showId),
    }));
  }

  /**
   * Sends a record to a user's devices, or removes it with `data: null`. An edited record reaches
   * its owner, and a show reaches its participants, without this call.
   */
  publishRecord(publication: UserSyncRecord): void {
    this.publications.push(publication);
  }

  /** Runs `step` after the edits are written and published, so it can delete rows that they refer to. */
  runBeforeCommit(step: () => Promise<unknown>): void {
    this.finalSteps.push(step);
  }

  async writeEdits(): Promise<void> {
    const editsByType = groupItems(this.records.listEdits(), edit => edit.type);
    for (const type of EDITABLE_TYPES) {
      const updatedRows: RecordRow[] = [];
      const insertedRows: RecordRow[] = [];
      for (const { latest, isRemoved } of editsByType.get(type) ?? []) {
        const { fieldUpdatedAt, deletedAt } = this.getRowMetadata(
          type,
          latest.id,
        );
        const isStored = this.storedRows.get(getRecordKey(type, latest.id));
        (isStored ? updatedRows : insertedRows).push({
          record: latest as EditableRecord,
          fieldUpdatedAt,
          deletedAt: isRemoved ? (deletedAt ?? this.now) : null,
        });
      }
      await writeRecordRows(this.database, type, updatedRows, 'update');
      await writeRecordRows(this.database, type, insertedRows, 'insert');
    }
  }

  private addRows(type: EditableType, rows: RecordRow[]): void {
    for (const row of rows.filter(
      ({ record }) => !this.records.getEdit(type, record.id),
    )) {
      const { record, deletedAt } = row;
      this.storedRows.set(getRecordKey(type, record.id), row);
      this.records.loadRecord(
        type,
        record.id,
        deletedAt === null ? record : undefined,
      );
    }
  }
}
