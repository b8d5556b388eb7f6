import { useMemo } from 'react';
import type { TaxRecords } from '../../model/tax/summarizeTaxYear';
import {
  DEFAULT_TAX_SETTINGS,
  getTaxSettingsId,
} from '../../model/tax/taxSettings';
import { useAccount, useTables } from '../AccountContext';

export function useTaxRecords(): TaxRecords {
  const { userId } = useAccount();
  const tables = useTables('moneyEntry', 'taxSettings', 'taxPayment');
  return useMemo(
    () => ({
      entries: tables.moneyEntry.listAll(),
      settings:
        tables.taxSettings.getById(getTaxSettingsId(userId)) ??
        DEFAULT_TAX_SETTINGS,
      payments: tables.taxPayment.listAll(),
    }),
    [tables, userId],
  );
}
