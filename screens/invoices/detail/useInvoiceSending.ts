import { useAccount } from '../../../contexts/AccountContext';
import { useServices } from '../../../contexts/AppContext';
import { useAllocateInvoiceNumber } from '../../../contexts/invoices/useAllocateInvoiceNumber';
import { useAsyncAction } from '../../../contexts/useAsyncAction';
import { useToday } from '../../../contexts/useNow';
import { useSaveChanges } from '../../../contexts/useSaveChanges';
import { renderInvoiceDocument } from '../../../documents/invoiceDocument';
import { formatInvoiceTitle } from '../../../formatters/invoices';
import type { InvoiceFields } from '../../../model/invoices/invoice';
import { getShowName } from '../../../model/shows/show';
import { buildUpsert } from '../../../model/sync/change';
import type { InvoiceDetails } from './useInvoiceDetails';

export interface InvoiceSending {
  /** Opens the PDF in the share sheet. A draft becomes sent, unless the user dismisses the sheet. */
  sharePdf(): Promise<unknown>;
  /** Numbers a draft and makes it sent, without the share sheet. */
  markSent(): Promise<unknown>;
  isRunning: boolean;
  errorMessage: string | null;
}

/** Resolves to whether `invoice` reached its recipient. */
type DeliverInvoice = (invoice: InvoiceFields) => Promise<boolean>;

export function useInvoiceSending(details: InvoiceDetails): InvoiceSending {
  const { generateId } = useAccount();
  const { sharing } = useServices();
  const saveChanges = useSaveChanges();
  const allocateNumber = useAllocateInvoiceNumber();
  const today = useToday();
  const { runAction, isRunning, errorMessage } = useAsyncAction();

  const openShareSheet: DeliverInvoice = invoice =>
    sharing.shareDocuments([
      {
        name: `${formatInvoiceTitle(invoice)} ${getShowName(details.show)}`,
        format: 'pdf',
        content: renderInvoiceDocument({ ...details, invoice }),
      },
    ]);

  const sendDraft = async (deliverInvoice: DeliverInvoice): Promise<void> => {
    const { invoice, savedInvoice } = details;
    const id = savedInvoice?.id ?? generateId();
    const saveFields = (fields: Partial<InvoiceFields>): Promise<boolean> =>
      saveChanges([buildUpsert('invoice', id, fields)]);

    // The number is on disk before any PDF carries it.
    const number = invoice.number ?? (await allocateNumber(id));
    const isSaved = await saveFields(
      savedInvoice ? { number } : { ...invoice, number },
    );
    if (
      isSaved &&
      (await deliverInvoice({ ...invoice, number, issueDate: today }))
    ) {
      await saveFields({ status: 'sent', issueDate: today });
    }
  };

  return {
    sharePdf: () =>
      runAction(() =>
        details.invoice.status === 'draft'
          ? sendDraft(openShareSheet)
          : openShareSheet(details.invoice),
      ),
    markSent: () => runAction(() => sendDraft(async () => true)),
    isRunning,
    errorMessage,
  };
}
