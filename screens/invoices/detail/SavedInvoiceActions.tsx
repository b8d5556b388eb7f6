import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { useServices } from '../../../contexts/AppContext';
import { useSaveChanges } from '../../../contexts/useSaveChanges';
import type { Invoice } from '../../../model/invoices/invoice';
import { buildInvoiceUnpaidChange } from '../../../model/payouts/buildFeePaidChanges';
import { buildDelete, buildUpsert } from '../../../model/sync/change';

const DELETION_MESSAGES: Record<Invoice['status'], string> = {
  draft: 'The show and its fee stay as they are.',
  sent: 'The show’s fee stays, without this invoice’s extras. Its number isn’t used again.',
  paid: 'The payment stays in your books. Its number isn’t used again.',
};

/** Buttons that revert the invoice to its previous status, and delete it. */
export function SavedInvoiceActions({
  invoice,
}: {
  invoice: Invoice;
}): ReactElement {
  const { id, status } = invoice;
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const saveChanges = useSaveChanges();

  const revertToDraft = (): Promise<boolean> =>
    saveChanges([
      buildUpsert('invoice', id, { status: 'draft', issueDate: null }),
    ]);
  const deleteInvoice = async (): Promise<void> => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Delete this invoice?',
      message: DELETION_MESSAGES[status],
      confirmLabel: 'Delete',
      cancelLabel: 'Keep',
      confirmStyle: 'destructive',
    });
    if (isConfirmed && (await saveChanges([buildDelete('invoice', id)]))) {
      navigation.goBack();
    }
  };

  return (
    <>
      {status === 'sent' && (
        <Button label="Back to draft" icon="undo" onPress={revertToDraft} />
      )}
      {status === 'paid' && (
        <Button
          label="Mark as not paid"
          icon="undo"
          onPress={() => saveChanges([buildInvoiceUnpaidChange(invoice)])}
        />
      )}
      <Button
        label="Delete invoice"
        icon="trash-can-outline"
        variant="destructive"
        onPress={deleteInvoice}
      />
    </>
  );
}
