import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { FieldFrame } from '../../components/inputs/FieldFrame';
import { SwitchRow } from '../../components/inputs/SwitchRow';
import { Caption } from '../../components/text';
import { useTables } from '../../contexts/AccountContext';
import type { RecordEditor } from '../../contexts/editing/useRecordEditor';
import { useToday } from '../../contexts/useNow';
import type { Invoice } from '../../model/invoices/invoice';
import {
  buildFeePaidChanges,
  buildInvoiceUnpaidChange,
  findEntryInvoice,
} from '../../model/payouts/buildFeePaidChanges';
import { parseFeeEntryShowId } from '../../model/settlement/generatedIds';
import type { Change } from '../../model/sync/change';
import { MarkPaidButton } from './MarkPaidButton';

interface Props {
  editor: RecordEditor<'moneyEntry'>;
}

function AwaitingPaymentSwitch({ editor }: Props): ReactElement {
  const today = useToday();
  const { values, initialValues, setFields } = editor;
  const isNewlyPaid =
    initialValues.isAwaitingPayment && !values.isAwaitingPayment;

  // Income counts on the day that it arrives, so owed income that is now paid moves to today.
  const setAwaitingPayment = (isAwaitingPayment: boolean): void => {
    const hasChosenDate =
      values.date !== initialValues.date && values.date !== today;
    if (initialValues.isAwaitingPayment && !hasChosenDate) {
      setFields({ date: isAwaitingPayment ? initialValues.date : today });
    }
    setFields({ isAwaitingPayment });
  };

  return (
    <SwitchRow
      label="Not paid yet"
      hint={
        isNewlyPaid
          ? 'Check that the date is the day you were paid.'
          : 'Counts as owed to you, not as income.'
      }
      value={values.isAwaitingPayment}
      onChange={setAwaitingPayment}
    />
  );
}

function InvoiceStatusField({
  editor,
  invoice,
}: Props & { invoice: Invoice }): ReactElement {
  const tables = useTables('invoice', 'moneyEntry');

  // The invoice rewrites the entry, which makes the open draft stale.
  const saveAndLeave = async (changes: Change[]): Promise<boolean> => {
    const isSaved = await editor.saveDraft({ before: changes });
    if (isSaved) {
      editor.leaveScreen();
    }
    return isSaved;
  };

  return (
    <FieldFrame label="Payment" hint="This entry follows the show’s invoice.">
      {invoice.status === 'paid' ? (
        <Button
          label="Not paid yet"
          variant="warning"
          onPress={() => saveAndLeave([buildInvoiceUnpaidChange(invoice)])}
        />
      ) : (
        <MarkPaidButton
          label="Mark invoice paid"
          summary="The invoice counts as income on the date that you were paid."
          onConfirm={paidDate =>
            saveAndLeave(buildFeePaidChanges(tables, invoice.showId, paidDate))
          }
        />
      )}
    </FieldFrame>
  );
}

/** Whether an income entry has been paid. An expense has no such field. */
export function PaymentStatusField({ editor }: Props): ReactElement | null {
  const tables = useTables('invoice');
  const { record, values } = editor;
  if (values.kind !== 'income') {
    return null;
  }
  const isPayoutIncome =
    record?.isGenerated && parseFeeEntryShowId(record.id) === undefined;
  if (isPayoutIncome) {
    return (
      <Caption>
        Whoever paid you marked this as paid. If it didn’t arrive, ask them to
        undo the payment.
      </Caption>
    );
  }
  const invoice = record && findEntryInvoice(tables.invoice, record);
  return invoice ? (
    <InvoiceStatusField editor={editor} invoice={invoice} />
  ) : (
    <AwaitingPaymentSwitch editor={editor} />
  );
}
