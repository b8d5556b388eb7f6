import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { LinkButton } from '../../components/buttons/LinkButton';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { SectionNote } from '../../components/layout/SectionNote';
import { ListRow } from '../../components/lists/ListRow';
import { formatMediumDate } from '../../formatters/dates';
import { formatCents } from '../../formatters/money';
import type { TaxYearSummary } from '../../model/tax/summarizeTaxYear';

export function TaxPaymentList({
  summary: { year, payments },
}: {
  summary: TaxYearSummary;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title="Payments made">
        <LinkButton
          label="Add"
          accessibilityLabel="Add a tax payment"
          onPress={() => navigation.navigate('TaxPaymentEdit', { year })}
        />
      </SectionHeader>
      {payments.map(({ id, date, note, amountCents }) => (
        <ListRow
          key={id}
          icon="bank-outline"
          title={formatMediumDate(date)}
          subtitle={note}
          value={formatCents(amountCents)}
          onPress={() =>
            navigation.navigate('TaxPaymentEdit', { year, paymentId: id })
          }
        />
      ))}
      {payments.length === 0 && (
        <SectionNote>
          Add what you’ve sent the IRS for {year} to see what’s left.
        </SectionNote>
      )}
    </>
  );
}
