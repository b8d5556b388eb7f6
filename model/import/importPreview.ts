import { chunkArray } from '../common/collections';
import type { MoneyEntry } from '../money/moneyEntry';
import { buildUpsert, type Change } from '../sync/change';
import type { CsvTable } from './csvTable';
import { createEntryIdGenerator } from './entryIds';
import type { ImportMapping } from './importMapping';
import { matchEntries } from './matchEntries';
import { readRow, type RowEntry } from './rows/readRow';
import { createRowContext } from './rows/RowContext';

const BATCH_ROW_COUNT = 500;

export interface ImportCandidate extends RowEntry {
  id: string;
  /** The entry that already records this money. */
  match?: MoneyEntry;
}

interface SkippedRow {
  id: string;
  rowNumber: number;
  cells: string[];
  reason: string;
}

export interface ImportPreview {
  candidates: ImportCandidate[];
  skippedRows: SkippedRow[];
}

interface PreviewOptions {
  userId: string;
  existingEntries: readonly MoneyEntry[];
  /** Awaited between batches with a fraction from 0 to 1, so the caller can yield to the UI. */
  reportProgress(fraction: number): Promise<void>;
}

export async function buildImportPreview(
  table: CsvTable,
  mapping: ImportMapping,
  { userId, existingEntries, reportProgress }: PreviewOptions,
): Promise<ImportPreview> {
  await reportProgress(0);
  const context = createRowContext(table, mapping, existingEntries);
  const generateEntryId = createEntryIdGenerator(userId);
  const candidates: ImportCandidate[] = [];
  const skippedRows: SkippedRow[] = [];

  const batches = chunkArray(table.rows, BATCH_ROW_COUNT);
  for (const [batchIndex, rows] of batches.entries()) {
    for (const row of rows) {
      const { entries, skipReason } = readRow(row, context);
      for (const entry of entries) {
        candidates.push({ ...entry, id: generateEntryId(entry.fields) });
      }
      if (skipReason !== null) {
        skippedRows.push({
          ...row,
          id: String(row.rowNumber),
          reason: skipReason,
        });
      }
    }
    await reportProgress((batchIndex + 1) / batches.length);
  }

  const matches = matchEntries(candidates, existingEntries);
  for (const candidate of candidates) {
    candidate.match = matches.get(candidate.id);
  }
  return { candidates, skippedRows };
}

export function isIncludedByDefault(candidate: ImportCandidate): boolean {
  return candidate.match === undefined && !candidate.isTransferOrTotal;
}

export function buildImportChange(
  { id, fields, match }: ImportCandidate,
  importId: string,
): Change {
  // A row that the user imports a second time on purpose must not overwrite its first entry.
  const entryId = match?.id === id ? `${id}:${importId}` : id;
  return buildUpsert('moneyEntry', entryId, { ...fields, importId });
}
