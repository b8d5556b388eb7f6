import type { RecordSet } from './RecordSet';
import { RECORD_TYPES, type RecordMap, type RecordType } from './recordTypes';

/**
 * A read-only view of one record type. A change replaces the view object without copying
 * any record, so its identity is a valid memoization key and a save costs the same at any size.
 */
export interface RecordTable<Item> {
  version: number;
  getById(id: string | null): Item | undefined;
  listAll(): readonly Item[];
  listByShow(showId: string): readonly Item[];
}

export type RecordTables = {
  [Type in RecordType]: RecordTable<RecordMap[Type]>;
};

function createRecordTable<Type extends RecordType>(
  records: RecordSet,
  type: Type,
): RecordTable<RecordMap[Type]> {
  let allRecords: RecordMap[Type][] | undefined;
  return {
    version: records.getVersion(type),
    getById: id => records.getRecord(type, id),
    listAll: () => (allRecords ??= records.listAll(type)),
    listByShow: showId => records.listByShow(type, showId),
  };
}

/** Returns a view of each type in `records`, reusing those of `previous` that are still current. */
export function createRecordTables(
  records: RecordSet,
  previous?: RecordTables,
): RecordTables {
  const entries = RECORD_TYPES.map(type => {
    const isCurrent = previous?.[type].version === records.getVersion(type);
    return [
      type,
      isCurrent ? previous[type] : createRecordTable(records, type),
    ];
  });
  return Object.fromEntries(entries) as RecordTables;
}
