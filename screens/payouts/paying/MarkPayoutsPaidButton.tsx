import { useState, type ReactElement } from 'react';
import type { ButtonVariant } from '../../../components/buttons/Button';
import {
  buildOptions,
  OptionField,
} from '../../../components/inputs/OptionGrid';
import { useServices } from '../../../contexts/AppContext';
import { useSaveChanges } from '../../../contexts/useSaveChanges';
import { formatCents } from '../../../formatters/money';
import { PAYOUT_METHOD_LABELS } from '../../../formatters/payouts';
import { formatCount } from '../../../formatters/text';
import type { IsoDate } from '../../../model/common/isoDate';
import {
  PAYOUT_METHODS,
  type Payout,
  type PayoutMethod,
} from '../../../model/lineup/payout';
import { sumAmounts } from '../../../model/money/amounts';
import { buildPayoutPaidChange } from '../../../model/payouts/payoutChanges';
import { MarkPaidButton } from '../MarkPaidButton';

const METHOD_OPTIONS = buildOptions(PAYOUT_METHODS, PAYOUT_METHOD_LABELS);

interface Props {
  payouts: readonly Payout[];
  label?: string;
  variant?: ButtonVariant;
}

/** Asks how and when `payouts` were paid. A pending payout keeps the method that it was sent by. */
export function MarkPayoutsPaidButton({
  payouts,
  ...button
}: Props): ReactElement {
  const { clock } = useServices();
  const saveChanges = useSaveChanges();
  const [method, setMethod] = useState<PayoutMethod>('cash');
  const total = formatCents(sumAmounts(payouts));

  const markPaid = (paidDate: IsoDate): Promise<boolean> =>
    saveChanges(
      payouts.map(payout =>
        buildPayoutPaidChange(
          payout,
          payout.method ?? method,
          paidDate,
          clock.getNow(),
        ),
      ),
    );

  return (
    <MarkPaidButton
      {...button}
      summary={
        payouts.length === 1
          ? `${total} to ${payouts[0].payeeName}`
          : `${total} in ${formatCount(payouts.length, 'payout')}`
      }
      onConfirm={markPaid}
    >
      {payouts.some(payout => payout.method === null) && (
        <OptionField
          label="Paid with"
          options={METHOD_OPTIONS}
          columnCount={2}
          value={method}
          onChange={setMethod}
        />
      )}
    </MarkPaidButton>
  );
}
