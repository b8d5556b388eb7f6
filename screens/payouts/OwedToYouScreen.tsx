import { useMemo, type ReactElement } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useAccount, useTables } from '../../contexts/AccountContext';
import {
  listOwedToUser,
  listPaidToUser,
} from '../../model/payouts/receivables';
import { BalanceScreen } from './BalanceScreen';
import { ReceivableRow } from './receiving/ReceivableRow';

export function OwedToYouScreen(): ReactElement {
  const { userId } = useAccount();
  const tables = useTables('show', 'lineupMember', 'payout', 'moneyEntry');
  const [unpaidReceivables, paidReceivables] = useMemo(
    () => [listOwedToUser(tables, userId), listPaidToUser(tables, userId)],
    [tables, userId],
  );
  return (
    <BalanceScreen
      title="Owed to You"
      totalColor="income"
      unpaidItems={unpaidReceivables}
      paidItems={paidReceivables}
      renderItem={receivable => <ReceivableRow receivable={receivable} />}
      empty={
        <EmptyState
          icon="check-circle-outline"
          title="Nobody owes you"
          message="If a fee is late, open its show and tap “Not paid yet”."
        />
      }
    />
  );
}
