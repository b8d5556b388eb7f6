import type { ReactElement, ReactNode } from 'react';
import { Button } from '../../../components/buttons/Button';
import { ExpandableRow } from '../../../components/lists/ExpandableRow';
import { Body } from '../../../components/text';
import { useAccount, useRecord } from '../../../contexts/AccountContext';
import { useServices } from '../../../contexts/AppContext';
import { useSaveChanges } from '../../../contexts/useSaveChanges';
import { formatCents } from '../../../formatters/money';
import { describePayout } from '../../../formatters/payouts';
import { joinDetails } from '../../../formatters/text';
import type { Payout } from '../../../model/lineup/payout';
import { isOwedByUser } from '../../../model/payouts/payables';
import { buildPayoutOwedChange } from '../../../model/payouts/payoutChanges';
import { canRecordPayout } from '../../../model/payouts/showPayouts';
import { PassedOnPayNote } from '../PassedOnPayNote';
import { STATUS_APPEARANCES } from '../statusAppearances';
import { MarkPayoutsPaidButton } from './MarkPayoutsPaidButton';
import { PaymentActions } from './PaymentActions';

function UndoPaymentButton({ payout }: { payout: Payout }): ReactElement {
  const { dialogs } = useServices();
  const saveChanges = useSaveChanges();

  const undoPayment = async (): Promise<void> => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Undo this payment?',
      message:
        payout.payeeUserId === null
          ? 'The band pay expense is removed.'
          : `The band pay expense and ${payout.payeeName}’s income are removed, and they are told.`,
      confirmLabel: 'Undo',
      cancelLabel: 'Keep',
      confirmStyle: 'destructive',
    });
    if (isConfirmed) {
      await saveChanges([buildPayoutOwedChange(payout)]);
    }
  };

  return (
    <Button
      label="Undo payment"
      icon="undo"
      variant="warning"
      onPress={undoPayment}
    />
  );
}

function PayoutDetails({ payout }: { payout: Payout }): ReactElement {
  const { userId } = useAccount();
  if (isOwedByUser(payout, userId)) {
    return <PaymentActions payout={payout} />;
  }
  return (
    <>
      <Body>{describePayout(payout, userId)}</Body>
      {canRecordPayout(payout, userId) &&
        (payout.status === 'paid' ? (
          <UndoPaymentButton payout={payout} />
        ) : (
          <MarkPayoutsPaidButton payouts={[payout]} />
        ))}
    </>
  );
}

interface Props {
  payout: Payout;
  /** Follows the status in the row's second line. */
  detail?: string;
  isInitiallyExpanded?: boolean;
  /** Further actions, below the payout's own. */
  children?: ReactNode;
}

/** A payout that expands to what the signed-in user may do with it. */
export function PayoutRow({
  payout,
  detail,
  isInitiallyExpanded,
  children,
}: Props): ReactElement {
  const { userId } = useAccount();
  const isPlanned = useRecord('payout', payout.id) === undefined;
  const status = STATUS_APPEARANCES[isPlanned ? 'planned' : payout.status];
  return (
    <ExpandableRow
      icon={status.icon}
      iconColor={status.color}
      title={payout.payeeUserId === userId ? 'You' : payout.payeeName}
      subtitle={joinDetails(
        status.label,
        payout.payerId !== userId && `From ${payout.payerName}`,
        detail,
      )}
      value={formatCents(payout.amountCents)}
      isInitiallyExpanded={isInitiallyExpanded}
    >
      <PassedOnPayNote payout={payout} />
      <PayoutDetails payout={payout} />
      {children}
    </ExpandableRow>
  );
}
