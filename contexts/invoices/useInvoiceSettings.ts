import {
  DEFAULT_INVOICE_SETTINGS,
  getInvoiceSettingsId,
  type InvoiceSettingsFields,
} from '../../model/invoices/invoiceSettings';
import { useAccount, useRecord } from '../AccountContext';

export function useInvoiceSettings(): InvoiceSettingsFields {
  const settingsId = getInvoiceSettingsId(useAccount().userId);
  return useRecord('invoiceSettings', settingsId) ?? DEFAULT_INVOICE_SETTINGS;
}
