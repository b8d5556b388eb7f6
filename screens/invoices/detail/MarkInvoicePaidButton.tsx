import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { DateTimeSheet } from '../../../components/inputs/DateTimeSheet';
import { useTables } from '../../../contexts/AccountContext';
import { useToday } from '../../../contexts/useNow';
import { useSaveChanges } from '../../../contexts/useSaveChanges';
import { buildInvoicePaidChanges } from '../../../model/invoices/buildInvoicePaidChanges';
import {
  selectIssuedInvoice,
  type Invoice,
} from '../../../model/invoices/invoice';

export function MarkInvoicePaidButton({
  invoice,
}: {
  invoice: Invoice;
}): ReactElement {
  const tables = useTables('invoice', 'moneyEntry');
  const saveChanges = useSaveChanges();
  const today = useToday();
  const [isPickingDate, setIsPickingDate] = useState(false);
  const isDuplicate =
    selectIssuedInvoice(tables.invoice.listByShow(invoice.showId))?.id !==
    invoice.id;
  return (
    <>
      <Button
        label="Mark paid"
        variant="primary"
        disabled={isDuplicate}
        onPress={() => setIsPickingDate(true)}
      />
      {isPickingDate && (
        <DateTimeSheet
          title="Date paid"
          mode="date"
          initialValue={today}
          onSelect={paidDate =>
            saveChanges(buildInvoicePaidChanges(tables, invoice, paidDate))
          }
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </>
  );
}
