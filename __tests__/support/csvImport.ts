/** The import's steps with no interface: the guessed mapping, then the preview's default selection. */
import { randomUUID } from 'node:crypto';
import { parseCsvTable } from '../../model/import/csvTable';
import {
  guessMapping,
  type ImportMapping,
} from '../../model/import/importMapping';
import {
  buildImportChange,
  buildImportPreview,
  isIncludedByDefault,
} from '../../model/import/importPreview';
import type { MoneyEntry } from '../../model/money/moneyEntry';
import { LOCAL_USER_ID } from './localRecords';

interface ImportOptions {
  userId?: string;
  existingEntries?: readonly MoneyEntry[];
  /** Overrides the guessed mapping. */
  answers?: Partial<ImportMapping>;
}

/** Returns a file with the columns Date, Note and Amount. */
export function buildSheet(...rows: string[]) {
  return ['Date,Note,Amount', ...rows].join('\n');
}

export function previewCsv(
  text: string,
  { userId = LOCAL_USER_ID, existingEntries = [], answers }: ImportOptions = {},
) {
  const table = parseCsvTable(text);
  return buildImportPreview(
    table,
    { ...guessMapping(table), ...answers },
    { userId, existingEntries, reportProgress: async () => {} },
  );
}

async function listIncludedCandidates(text: string, options?: ImportOptions) {
  const { candidates } = await previewCsv(text, options);
  return candidates.filter(isIncludedByDefault);
}

/** Returns `[date, signed cents, category, note]` for each entry that `text` would add. */
export async function listImportedRows(text: string, options?: ImportOptions) {
  const candidates = await listIncludedCandidates(text, options);
  return candidates.map(({ fields }) => [
    fields.date,
    fields.kind === 'income' ? fields.amountCents : -fields.amountCents,
    fields.category,
    fields.note,
  ]);
}

export async function listSkipReasons(text: string) {
  const { skippedRows } = await previewCsv(text);
  return skippedRows.map(row => `Row ${row.rowNumber}: ${row.reason}`);
}

export async function buildImportChanges(
  text: string,
  options?: ImportOptions,
) {
  const importId = randomUUID();
  const candidates = await listIncludedCandidates(text, options);
  return candidates.map(candidate => buildImportChange(candidate, importId));
}
