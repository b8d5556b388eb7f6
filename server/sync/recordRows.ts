/** Reads and writes many rows of a record table in one statement. */
import { sql } from 'kysely';
import type {
  EditableRecord,
  EditableType,
} from '../../model/sync/recordTypes';
import type { Database } from '../database/tables';
import { RECORD_TABLE_NAMES, type RowMetadata } from './tables';

export interface RecordRow extends RowMetadata {
  record: EditableRecord;
}

interface RowQuery {
  type: EditableType;
  column: 'id' | 'showId';
  values: string[];
  lock: 'none' | 'forUpdate';
}

function convertToSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

/** Returns the matching rows, deleted ones included. Locks are taken in id order. */
export async function selectRecordRows(
  database: Database,
  { type, column, values, lock }: RowQuery,
): Promise<RecordRow[]> {
  if (values.length === 0) {
    return [];
  }
  const { rows } = await sql<EditableRecord & RowMetadata>`
    SELECT * FROM ${sql.table(RECORD_TABLE_NAMES[type])}
    WHERE ${sql.ref(column)} = ANY(${values}::text[])
    ORDER BY id ${lock === 'forUpdate' ? sql`FOR NO KEY UPDATE` : sql``}
  `.execute(database);
  return rows.map(({ fieldUpdatedAt, deletedAt, ...record }) => ({
    record,
    fieldUpdatedAt,
    deletedAt,
  }));
}

/**
 * Writes `rows`. With `insert`, a row that a concurrent transaction created raises a unique
 * violation and is never overwritten. Use `update` only for rows that this transaction read.
 */
export async function writeRecordRows(
  database: Database,
  type: EditableType,
  rows: RecordRow[],
  mode: 'insert' | 'update',
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  const fieldNames = Object.keys(rows[0].record) as (keyof EditableRecord)[];
  const fieldColumns = fieldNames.map(convertToSnakeCase);
  const jsonRows = rows.map(({ record, fieldUpdatedAt, deletedAt }) => {
    const jsonRow: Record<string, unknown> = {
      field_updated_at: fieldUpdatedAt,
      deleted_at: deletedAt,
    };
    fieldNames.forEach((name, index) => {
      jsonRow[fieldColumns[index]] = record[name];
    });
    return jsonRow;
  });

  const table = sql.table(RECORD_TABLE_NAMES[type]);
  const assignments = Object.keys(jsonRows[0]).map(
    column => sql`${sql.id(column)} = excluded.${sql.id(column)}`,
  );
  await sql`
    INSERT INTO ${table}
    SELECT * FROM json_populate_recordset(NULL::${table}, ${JSON.stringify(jsonRows)})
    ${mode === 'update' ? sql`ON CONFLICT (id) DO UPDATE SET ${sql.join(assignments)}` : sql``}
  `.execute(database);
}
