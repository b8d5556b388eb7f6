import { getNextSequence } from '../../model/invoices/invoiceNumbers';
import { allocateInvoiceNumber } from '../../services/invoices/allocateInvoiceNumber';
import { useAccount, useTable } from '../AccountContext';
import { useInvoiceSettings } from './useInvoiceSettings';

/** Returns a function that resolves to an unused number for `invoiceId`, online or not. */
export function useAllocateInvoiceNumber(): (
  invoiceId: string,
) => Promise<string> {
  const { api, storage } = useAccount();
  const invoices = useTable('invoice');
  const { startNumber } = useInvoiceSettings();
  return invoiceId =>
    allocateInvoiceNumber(api, storage, {
      invoiceId,
      minSequence: getNextSequence(invoices.listAll(), startNumber),
    });
}
