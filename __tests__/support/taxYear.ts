import { randomUUID } from 'node:crypto';
import type { MoneyEntryFields } from '../../model/money/moneyEntry';
import { buildUpsert, type Change } from '../../model/sync/change';
import { summarizeTaxYear } from '../../model/tax/summarizeTaxYear';
import { selectTaxRecords } from '../../model/tax/taxRecords';
import { buildNewEntry } from './changes';
import { createLocalRecords, LOCAL_USER_ID } from './localRecords';

export function buildIncome(
  amountCents: number,
  date: string,
  fields: Partial<MoneyEntryFields> = {},
) {
  return buildNewEntry({
    kind: 'income',
    category: 'show',
    amountCents,
    date,
    ...fields,
  });
}

export function buildExpense(
  amountCents: number,
  date: string,
  fields: Partial<MoneyEntryFields> = {},
) {
  return buildNewEntry({
    kind: 'expense',
    category: 'supplies',
    amountCents,
    date,
    ...fields,
  });
}

export function buildTaxPayment(
  amountCents: number,
  taxYear: number,
  date: string,
) {
  return buildUpsert('taxPayment', randomUUID(), {
    amountCents,
    taxYear,
    date,
    note: '',
  });
}

/** Returns the summary of `year` for an account that holds only `changes`. */
export function summarizeChanges(year: number, ...changes: Change[]) {
  const local = createLocalRecords();
  local.saveChanges(...changes);
  return summarizeTaxYear(
    year,
    selectTaxRecords(local.getTables(), LOCAL_USER_ID),
  );
}
