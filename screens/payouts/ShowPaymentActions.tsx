import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { ActionBar } from '../../components/layout/ActionBar';
import { useAccount, useTables } from '../../contexts/AccountContext';
import { useToday } from '../../contexts/useNow';
import { useSaveChanges } from '../../contexts/useSaveChanges';
import {
  buildFeePaidChanges,
  buildFeeUnpaidChanges,
  getFeeStatus,
} from '../../model/payouts/buildFeePaidChanges';
import { findUnreceivedVenuePay } from '../../model/payouts/venuePay';
import { getShowName, type Show } from '../../model/shows/show';
import { findUserSlot } from '../../model/shows/userShows';
import { MarkPaidButton } from './MarkPaidButton';
import { MarkReceivedButton } from './receiving/MarkReceivedButton';

/** The ways to record what the signed-in user received for `show`. */
export function ShowPaymentActions({
  show,
}: {
  show: Show;
}): ReactElement | null {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const today = useToday();
  const saveChanges = useSaveChanges();
  const tables = useTables('lineupMember', 'invoice', 'moneyEntry');
  const showId = show.id;
  const isOwner = show.ownerId === userId;
  const slot = findUserSlot(tables.lineupMember, showId, userId);
  if (
    show.status === 'cancelled' ||
    !(isOwner || slot?.status === 'confirmed')
  ) {
    return null;
  }
  const isCompleted = show.status === 'completed';
  const feeStatus = getFeeStatus(tables, showId);
  const isFeeExpected = isCompleted
    ? feeStatus === 'awaited'
    : isOwner && feeStatus !== 'received';
  const venuePay = findUnreceivedVenuePay(tables, show, userId);

  const recordDeposit = (): void =>
    navigation.navigate('EntryEdit', {
      initialFields: {
        showId,
        note: `${getShowName(show)} deposit`,
        category: 'show',
        autoCategorized: false,
      },
    });

  return (
    <ActionBar>
      {isFeeExpected && (
        <Button label="Record deposit" onPress={recordDeposit} />
      )}
      {feeStatus === 'awaited' && (
        <MarkPaidButton
          variant="primary"
          summary="The fee counts as income on the date that you were paid."
          onConfirm={paidDate =>
            saveChanges(buildFeePaidChanges(tables, showId, paidDate))
          }
        />
      )}
      {feeStatus === 'received' && isCompleted && (
        <Button
          label="Not paid yet"
          variant="warning"
          onPress={() => saveChanges(buildFeeUnpaidChanges(tables, showId))}
        />
      )}
      {venuePay && <MarkReceivedButton show={show} venuePay={venuePay} />}
      {show.status !== 'draft' && show.date <= today && (
        <Button
          label="Tips, merch and miles"
          onPress={() => navigation.navigate('AfterShow', { showId })}
        />
      )}
    </ActionBar>
  );
}
