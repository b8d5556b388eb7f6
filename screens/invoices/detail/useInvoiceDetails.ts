import {
  useAccount,
  useRecord,
  useTables,
} from '../../../contexts/AccountContext';
import { useInvoiceSettings } from '../../../contexts/invoices/useInvoiceSettings';
import { useToday } from '../../../contexts/useNow';
import type { InvoiceDocumentData } from '../../../documents/invoiceDocument';
import { buildInvoiceDraft } from '../../../model/invoices/buildInvoiceDraft';
import { calculateInvoiceTotals } from '../../../model/invoices/calculateInvoiceTotals';
import {
  selectIssuedInvoice,
  type Invoice,
} from '../../../model/invoices/invoice';
import type { StackRoutes } from '../../../navigation/routes';
import { useOwnShow } from '../useOwnShow';

export interface InvoiceDetails extends InvoiceDocumentData {
  /** Undefined while `invoice` is a proposed draft. */
  savedInvoice: Invoice | undefined;
}

/** Returns a show's invoice, or a proposed draft if it has none. Returns undefined for a missing show or `invoiceId`. */
export function useInvoiceDetails({
  showId,
  invoiceId,
}: StackRoutes['Invoice']): InvoiceDetails | undefined {
  const user = useRecord('user', useAccount().userId);
  const show = useOwnShow(showId);
  const settings = useInvoiceSettings();
  const tables = useTables('invoice', 'moneyEntry', 'contact', 'venue');
  const today = useToday();

  const invoices = tables.invoice.listByShow(showId);
  const savedInvoice = invoiceId
    ? tables.invoice.getById(invoiceId)
    : (selectIssuedInvoice(invoices) ?? invoices.at(0));
  if (!show || !user || (invoiceId && !savedInvoice)) {
    return undefined;
  }
  const invoice = savedInvoice ?? buildInvoiceDraft(show, tables, today);
  const totals = calculateInvoiceTotals(
    invoice,
    tables.moneyEntry.listByShow(showId),
    user.id,
  );
  return { savedInvoice, invoice, totals, show, user, settings };
}
