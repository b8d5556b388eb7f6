/** A user's `sync_records` hold exactly what that user may see, so the assistant reads no other table. */
import { sql } from 'kysely';
import type {
  DateRange,
  QuestionContext,
} from '../../model/assistant/assistantQuery';
import { normalizeText } from '../../model/common/textSearch';
import { readSyncRecord } from '../../model/sync/readSyncRecord';
import { RecordSet } from '../../model/sync/RecordSet';
import {
  createRecordTables,
  type RecordTables,
} from '../../model/sync/RecordTable';
import type { RecordType } from '../../model/sync/recordTypes';
import type { Database } from '../database/tables';

interface NameRow {
  type: RecordType;
  name: string | null;
  venueName: string | null;
  ownerName: string | null;
  clientName: string | null;
  payerName: string | null;
  payeeName: string | null;
}

/** Returns `names` without blanks and `excludedName`. Spellings that differ only in case or accents are one name. */
function listDistinctNames(
  names: (string | null)[],
  excludedName = '',
): string[] {
  const namesByKey = new Map(
    names.flatMap(name => (name ? [[normalizeText(name), name] as const] : [])),
  );
  namesByKey.delete(normalizeText(excludedName));
  return [...namesByKey.values()];
}

/** Returns every venue and every other person that the records of `types` name. */
export async function readNames(
  database: Database,
  userId: string,
  types: RecordType[],
): Promise<Omit<QuestionContext, 'today'>> {
  const { rows } = await sql<NameRow>`
    SELECT DISTINCT type, names.*
    FROM sync_records, json_to_record(data) AS names(
      name text, "venueName" text, "ownerName" text, "clientName" text, "payerName" text, "payeeName" text
    )
    WHERE user_id = ${userId} AND type = ANY(${['user', ...types]})
  `.execute(database);
  return {
    venueNames: listDistinctNames(
      rows.map(row => (row.type === 'venue' ? row.name : row.venueName)),
    ),
    musicianNames: listDistinctNames(
      rows
        .filter(row => row.type !== 'venue')
        .flatMap(row => [
          row.name,
          row.ownerName,
          row.clientName,
          row.payerName,
          row.payeeName,
        ]),
      rows.find(row => row.type === 'user')?.name ?? '',
    ),
  };
}

/** Returns the tables of `types` as the app of `userId` has them, without the entries outside `entryRange`. */
export async function readTables(
  database: Database,
  userId: string,
  types: RecordType[],
  entryRange: DateRange,
): Promise<RecordTables> {
  const { from, to } = entryRange;
  const isInEntryRange = sql<boolean>`
    (type <> 'moneyEntry' OR daterange(${from}, ${to}, '[]') @> (data ->> 'date')::date)`;
  const rows = await database
    .selectFrom('syncRecords')
    .select(['type', 'id', 'data'])
    .where('userId', '=', userId)
    .where('type', 'in', types)
    .where('data', 'is not', null)
    .$if(from !== null || to !== null, query => query.where(isInEntryRange))
    .execute();
  const records = new RecordSet();
  for (const row of rows) {
    records.loadRecord(row.type, row.id, readSyncRecord(row));
  }
  return createRecordTables(records);
}
