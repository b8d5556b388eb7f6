import type { MoneyEntry } from '../money/moneyEntry';
import type { RecordTables } from '../sync/RecordTable';
import type { TaxPayment } from './taxPayment';
import {
  DEFAULT_TAX_SETTINGS,
  getTaxSettingsId,
  type TaxSettingsFields,
} from './taxSettings';

/** A user's records, of any year. */
export interface TaxRecords {
  entries: readonly MoneyEntry[];
  settings: TaxSettingsFields;
  payments: readonly TaxPayment[];
}

export function selectTaxRecords(
  tables: Pick<RecordTables, 'moneyEntry' | 'taxSettings' | 'taxPayment'>,
  userId: string,
): TaxRecords {
  return {
    entries: tables.moneyEntry.listAll(),
    settings:
      tables.taxSettings.getById(getTaxSettingsId(userId)) ??
      DEFAULT_TAX_SETTINGS,
    payments: tables.taxPayment.listAll(),
  };
}
