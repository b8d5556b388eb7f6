import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { LinkButton } from '../../../components/buttons/LinkButton';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { SectionNote } from '../../../components/layout/SectionNote';
import { ListRow } from '../../../components/lists/ListRow';
import { formatMediumDate } from '../../../formatters/dates';
import { formatPaymentOptions } from '../../../formatters/invoices';
import { formatCents } from '../../../formatters/money';
import type { InvoiceDetails } from './useInvoiceDetails';

/** What the PDF says: who pays, for what, what they paid already, and how to pay. */
export function InvoiceSections({
  details,
}: {
  details: InvoiceDetails;
}): ReactElement {
  const navigation = useNavigation();
  const { invoice, totals, show, user, settings } = details;
  const isPaid = invoice.status === 'paid';
  const addDeposit = (): void =>
    navigation.navigate('EntryEdit', {
      initialFields: {
        kind: 'income',
        category: 'show',
        autoCategorized: false,
        showId: show.id,
        note: 'Deposit',
      },
    });

  return (
    <>
      <SectionHeader title="Bill to" />
      {invoice.billToName ? (
        <ListRow title={invoice.billToName} subtitle={invoice.billToDetails} />
      ) : (
        <SectionNote>
          {invoice.billToDetails || 'No one is named on this invoice.'}
        </SectionNote>
      )}

      <SectionHeader title="Lines" />
      {invoice.lines.map(({ label, amountCents }, index) => (
        <ListRow key={index} title={label} value={formatCents(amountCents)} />
      ))}

      <SectionHeader title="Deposits received">
        {!isPaid && (
          <LinkButton
            label="Add"
            accessibilityLabel="Add a deposit"
            onPress={addDeposit}
          />
        )}
      </SectionHeader>
      {totals.deposits.length === 0 && (
        <SectionNote>None recorded for this show.</SectionNote>
      )}
      {totals.deposits.map(({ id, date, amountCents }) => (
        <ListRow
          key={id}
          title={formatMediumDate(date)}
          value={formatCents(amountCents)}
          onPress={() => navigation.navigate('EntryEdit', { entryId: id })}
        />
      ))}

      <SectionHeader title="How to pay">
        <LinkButton
          label="Edit"
          accessibilityLabel="Edit how to pay"
          onPress={() => navigation.navigate('InvoiceSettings')}
        />
      </SectionHeader>
      <SectionNote>
        {formatPaymentOptions(user.payHandles, settings.paymentInstructions) ||
          'Tap Edit to say how you’d like to be paid.'}
      </SectionNote>

      {invoice.note !== '' && (
        <>
          <SectionHeader title="Note" />
          <SectionNote>{invoice.note}</SectionNote>
        </>
      )}
    </>
  );
}
