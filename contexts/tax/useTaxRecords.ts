import { useMemo } from 'react';
import { selectTaxRecords, type TaxRecords } from '../../model/tax/taxRecords';
import { useAccount, useTables } from '../AccountContext';

export function useTaxRecords(): TaxRecords {
  const { userId } = useAccount();
  const tables = useTables('moneyEntry', 'taxSettings', 'taxPayment');
  return useMemo(() => selectTaxRecords(tables, userId), [tables, userId]);
}
