import type { ReactElement } from 'react';
import { Caption } from '../../components/text';
import { useAccount, useTables } from '../../contexts/AccountContext';
import { formatCents } from '../../formatters/money';
import type { Payout } from '../../model/lineup/payout';
import { sumAmounts } from '../../model/money/amounts';
import { listShowPayouts } from '../../model/payouts/showPayouts';

/** Explains why a payout to the show's payer exceeds their agreed pay. */
export function PassedOnPayNote({
  payout,
}: {
  payout: Payout;
}): ReactElement | null {
  const { userId } = useAccount();
  const tables = useTables('show', 'lineupMember', 'payout');
  const passedOnCents = sumAmounts(
    listShowPayouts(tables, payout.showId, userId).filter(
      ({ payerMemberId }) => payerMemberId === payout.payeeMemberId,
    ),
  );
  if (passedOnCents === 0) {
    return null;
  }
  const clause =
    payout.payeeUserId === userId ? 'you pass' : `${payout.payeeName} passes`;
  return (
    <Caption>
      As the payer, {clause} {formatCents(passedOnCents)} on to the band.
    </Caption>
  );
}
