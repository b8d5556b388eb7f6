import type { ReactElement } from 'react';
import { useTables } from '../../../contexts/AccountContext';
import { useSaveChanges } from '../../../contexts/useSaveChanges';
import { buildInvoicePaidChanges } from '../../../model/invoices/buildInvoicePaidChanges';
import {
  selectIssuedInvoice,
  type Invoice,
} from '../../../model/invoices/invoice';
import { MarkPaidButton } from '../../payouts/MarkPaidButton';

export function MarkInvoicePaidButton({
  invoice,
}: {
  invoice: Invoice;
}): ReactElement {
  const tables = useTables('invoice', 'moneyEntry');
  const saveChanges = useSaveChanges();
  const isDuplicate =
    selectIssuedInvoice(tables.invoice.listByShow(invoice.showId))?.id !==
    invoice.id;
  return (
    <MarkPaidButton
      variant="primary"
      disabled={isDuplicate}
      summary="The balance counts as income on the date that you were paid."
      onConfirm={paidDate =>
        saveChanges(buildInvoicePaidChanges(tables, invoice, paidDate))
      }
    />
  );
}
