import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { FigureRow } from '../../components/feedback/LabeledValue';
import { MissingRecordScreen } from '../../components/feedback/MissingRecordScreen';
import { SyncStatusIndicator } from '../../components/feedback/SyncStatusIndicator';
import { HeaderPanel } from '../../components/layout/HeaderPanel';
import { Screen } from '../../components/layout/Screen';
import { SummaryPanel } from '../../components/layout/SummaryPanel';
import { VirtualList } from '../../components/lists/VirtualList';
import { Body } from '../../components/text';
import { useAccount, useTables } from '../../contexts/AccountContext';
import { useToday } from '../../contexts/useNow';
import { formatCents } from '../../formatters/money';
import { PAYOUT_METHOD_LABELS } from '../../formatters/payouts';
import { formatShowDate } from '../../formatters/shows';
import { joinDetails } from '../../formatters/text';
import { sumAmounts } from '../../model/money/amounts';
import { isOwedByUser, isPaidByUser } from '../../model/payouts/payables';
import { listShowPayouts } from '../../model/payouts/showPayouts';
import { findUnreceivedVenuePay } from '../../model/payouts/venuePay';
import { getShowName, type Show } from '../../model/shows/show';
import type { ScreenProps } from '../../navigation/routes';
import { MarkAllPaidBar } from './paying/MarkAllPaidBar';
import { PayoutRow } from './paying/PayoutRow';
import { MarkReceivedButton } from './receiving/MarkReceivedButton';
import { UnconfirmedPlayersRow } from './UnconfirmedPlayersRow';

function NoPayouts({ show }: { show: Show }): ReactElement {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const tables = useTables('lineupMember', 'moneyEntry');
  const venuePay = findUnreceivedVenuePay(tables, show, userId);
  if (venuePay) {
    return (
      <EmptyState
        icon="hand-coin-outline"
        title="The venue pays you"
        message="Mark your pay as received to add it to your income."
      >
        <MarkReceivedButton show={show} venuePay={venuePay} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="hand-coin-outline"
      title="No payouts"
      message="A booked show has a payout for each confirmed player with pay from the leader."
    >
      {show.ownerId === userId && (
        <Button
          label="Open lineup"
          onPress={() => navigation.navigate('Lineup', { showId: show.id })}
        />
      )}
    </EmptyState>
  );
}

export function PayoutsScreen({ route }: ScreenProps<'Payouts'>): ReactElement {
  const { showId } = route.params;
  const { userId } = useAccount();
  const today = useToday();
  const tables = useTables('show', 'lineupMember', 'payout');
  const show = tables.show.getById(showId);
  const payouts = listShowPayouts(tables, showId, userId);
  if (!show && payouts.length === 0) {
    return <MissingRecordScreen title="Payouts" />;
  }
  const { showName, showDate } = show
    ? { showName: getShowName(show), showDate: show.date }
    : payouts[0];
  const unpaidPayouts = payouts.filter(payout => isOwedByUser(payout, userId));
  const paidPayouts = payouts.filter(payout => isPaidByUser(payout, userId));
  const isPayer = payouts.some(payout => payout.payerId === userId);

  return (
    <Screen>
      <HeaderPanel title="Payouts" />
      <VirtualList
        items={payouts}
        renderItem={payout => (
          <PayoutRow
            payout={payout}
            detail={
              payout.method ? PAYOUT_METHOD_LABELS[payout.method] : undefined
            }
            isInitiallyExpanded={
              payouts.length === 1 || payout.status === 'pending'
            }
          />
        )}
        header={
          <>
            <SummaryPanel>
              <Body $align="center" numberOfLines={2}>
                {joinDetails(showName, formatShowDate(showDate, today))}
              </Body>
              {isPayer && (
                <FigureRow
                  figures={[
                    {
                      label: 'Left to pay',
                      value: formatCents(sumAmounts(unpaidPayouts)),
                      color:
                        unpaidPayouts.length > 0 ? 'warning' : 'textPrimary',
                    },
                    {
                      label: 'You paid',
                      value: formatCents(sumAmounts(paidPayouts)),
                    },
                  ]}
                />
              )}
            </SummaryPanel>
            {show && <UnconfirmedPlayersRow show={show} />}
          </>
        }
        empty={show && <NoPayouts show={show} />}
      />
      <SyncStatusIndicator />
      <MarkAllPaidBar payouts={unpaidPayouts} />
    </Screen>
  );
}
