import type { Change } from '../../model/sync/change';
import { summarizeTaxYear } from '../../model/tax/summarizeTaxYear';
import { selectTaxRecords } from '../../model/tax/taxRecords';
import { createLocalRecords, LOCAL_USER_ID } from './localRecords';

/** Returns the summary of `year` for an account that holds only `changes`. */
export function summarizeChanges(year: number, ...changes: Change[]) {
  const local = createLocalRecords();
  local.saveChanges(...changes);
  return summarizeTaxYear(
    year,
    selectTaxRecords(local.getTables(), LOCAL_USER_ID),
  );
}
