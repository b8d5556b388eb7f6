import { useMemo, type ReactElement } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useAccount, useTables } from '../../contexts/AccountContext';
import { useToday } from '../../contexts/useNow';
import { formatBalanceDate } from '../../formatters/payouts';
import { listOwedByUser, listPaidByUser } from '../../model/payouts/payables';
import { BalanceScreen } from './BalanceScreen';
import { OpenShowButton } from './OpenShowButton';
import { MarkAllPaidBar } from './paying/MarkAllPaidBar';
import { PayoutRow } from './paying/PayoutRow';

export function YouOweScreen(): ReactElement {
  const { userId } = useAccount();
  const today = useToday();
  const tables = useTables('payout');
  const [unpaidPayouts, paidPayouts] = useMemo(
    () => [listOwedByUser(tables, userId), listPaidByUser(tables, userId)],
    [tables, userId],
  );
  return (
    <BalanceScreen
      title="You Owe"
      totalColor="warning"
      unpaidItems={unpaidPayouts}
      paidItems={paidPayouts}
      renderItem={payout => (
        <PayoutRow
          payout={payout}
          detail={`${formatBalanceDate(payout.showDate, today)}\n${payout.showName}`}
          isInitiallyExpanded={payout.status === 'pending'}
        >
          <OpenShowButton showId={payout.showId} />
        </PayoutRow>
      )}
      empty={
        <EmptyState
          icon="check-circle-outline"
          title="You owe nothing"
          message="After a show, the players you pay are listed here."
        />
      }
      footer={<MarkAllPaidBar payouts={unpaidPayouts} />}
    />
  );
}
