import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { StatusMessage } from '../../../components/feedback/StatusMessage';
import { Columns } from '../../../components/layout/Columns';
import { Stack } from '../../../components/layout/containers';
import { Caption } from '../../../components/text';
import { useRecord } from '../../../contexts/AccountContext';
import { useSaveChanges } from '../../../contexts/useSaveChanges';
import { formatCents, formatDecimalDollars } from '../../../formatters/money';
import {
  listPaymentLinks,
  PAYOUT_METHOD_LABELS,
} from '../../../formatters/payouts';
import type { LineupMember } from '../../../model/lineup/lineupMember';
import type { Payout } from '../../../model/lineup/payout';
import { buildPayoutOwedChange } from '../../../model/payouts/payoutChanges';
import { CopyableValue } from './CopyableValue';
import { MarkPayoutsPaidButton } from './MarkPayoutsPaidButton';
import { usePaymentApp } from './usePaymentApp';

/** A user enters their own handles. Those of a contact are entered by the contact's owner. */
function MissingHandlesNote({
  payee,
}: {
  payee: LineupMember | undefined;
}): ReactElement {
  const navigation = useNavigation();
  const contact = useRecord('contact', payee?.userId ? null : payee?.contactId);
  return contact ? (
    <Button
      label="Add Cash App or PayPal"
      onPress={() =>
        navigation.navigate('ContactEdit', { contactId: contact.id })
      }
    />
  ) : (
    <Caption>
      They haven’t shared a Cash App or PayPal name. Pay them another way, then
      mark it paid.
    </Caption>
  );
}

/** What the payer of an owed or pending `payout` can do. */
export function PaymentActions({ payout }: { payout: Payout }): ReactElement {
  const saveChanges = useSaveChanges();
  const payee = useRecord('lineupMember', payout.payeeMemberId);
  const { openPaymentLink, hasFailed } = usePaymentApp(payout);
  const links = listPaymentLinks(payee?.payHandles ?? {}, payout.amountCents);

  return (
    <>
      {payout.status === 'pending' ? (
        <Stack>
          <StatusMessage
            tone={hasFailed ? 'warning' : 'info'}
            title={hasFailed ? 'Couldn’t open the payment app' : 'Mark paid?'}
            detail={
              hasFailed
                ? 'Copy the name and amount, pay in the app, then mark it paid.'
                : 'It counts as owed until you confirm that it went through.'
            }
          />
          <Columns>
            <Button
              label="Not sent"
              onPress={() => saveChanges([buildPayoutOwedChange(payout)])}
            />
            <MarkPayoutsPaidButton payouts={[payout]} variant="primary" />
          </Columns>
        </Stack>
      ) : (
        <Stack>
          {links.length === 0 && <MissingHandlesNote payee={payee} />}
          {links.map(link => (
            <Button
              key={link.method}
              label={`Pay with ${PAYOUT_METHOD_LABELS[link.method]}`}
              icon="open-in-new"
              variant="primary"
              onPress={() => openPaymentLink(link)}
            />
          ))}
          <MarkPayoutsPaidButton payouts={[payout]} />
        </Stack>
      )}
      <Stack>
        <CopyableValue
          label="Amount"
          value={formatCents(payout.amountCents)}
          clipboardText={formatDecimalDollars(payout.amountCents)}
        />
        {links.map(({ method, handle }) => (
          <CopyableValue
            key={method}
            label={PAYOUT_METHOD_LABELS[method]}
            value={handle}
          />
        ))}
      </Stack>
    </>
  );
}
