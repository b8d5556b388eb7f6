import type { ReactElement } from 'react';
import { StatusMessage } from '../../../components/feedback/StatusMessage';
import { PaddedStack } from '../../../components/layout/containers';
import { ListRow } from '../../../components/lists/ListRow';
import { useTable } from '../../../contexts/AccountContext';
import { useToday } from '../../../contexts/useNow';
import {
  formatPaymentDate,
  INVOICE_STATE_LABELS,
} from '../../../formatters/invoices';
import { formatCents } from '../../../formatters/money';
import { getInvoiceState } from '../../../model/invoices/invoice';
import { INVOICE_STATE_ICONS } from '../invoiceStateIcons';
import type { InvoiceDetails } from './useInvoiceDetails';

/** The invoice's state, and a warning for anything that disagrees with its show. */
export function InvoiceStatus({
  details: { invoice, show },
}: {
  details: InvoiceDetails;
}): ReactElement {
  const state = getInvoiceState(invoice, useToday());
  const invoiceCount = useTable('invoice').listByShow(show.id).length;
  const hasFeeChanged =
    state !== 'paid' && show.feeCents !== invoice.showFeeCents;
  return (
    <>
      <ListRow
        {...INVOICE_STATE_ICONS[state]}
        title={INVOICE_STATE_LABELS[state]}
        subtitle={formatPaymentDate(invoice)}
      />
      {show.status === 'cancelled' && state !== 'paid' && (
        <PaddedStack>
          <StatusMessage
            tone="warning"
            title="This show is cancelled"
            detail="The invoice isn’t in Owed to you. Edit it to charge a cancellation fee, which counts once it’s paid."
          />
        </PaddedStack>
      )}
      {hasFeeChanged && (
        <PaddedStack>
          <StatusMessage
            tone="warning"
            title={`The show’s fee is now ${formatCents(show.feeCents ?? 0)}`}
            detail="It changed after you wrote this invoice. Edit the lines if they should match."
          />
        </PaddedStack>
      )}
      {invoiceCount > 1 && (
        <PaddedStack>
          <StatusMessage
            tone="warning"
            title={`This show has ${invoiceCount} invoices`}
            detail="They were made on different devices, and only one counts in your books. Delete the extras under More, Invoices."
          />
        </PaddedStack>
      )}
    </>
  );
}
