import type { ReactElement } from 'react';
import { ActionBar } from '../../../components/layout/ActionBar';
import type { Payout } from '../../../model/lineup/payout';
import { MarkPayoutsPaidButton } from './MarkPayoutsPaidButton';

export function MarkAllPaidBar({
  payouts,
}: {
  payouts: readonly Payout[];
}): ReactElement | null {
  if (payouts.length === 0) {
    return null;
  }
  return (
    <ActionBar>
      <MarkPayoutsPaidButton
        label="Mark all paid"
        variant="primary"
        payouts={payouts}
      />
    </ActionBar>
  );
}
