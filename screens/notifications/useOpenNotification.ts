import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAccount } from '../../contexts/AccountContext';
import type { NotificationContent } from '../../model/notifications/notification';

type NotificationTarget = Pick<NotificationContent, 'kind' | 'refId'>;

/** Returns a function that opens the record that a notification refers to. */
export function useOpenNotification(): (target: NotificationTarget) => void {
  const navigation = useNavigation();
  const { recordStore } = useAccount();

  return useCallback(
    ({ kind, refId }) => {
      switch (kind) {
        case 'showInvitation':
        case 'showChanged':
        case 'showCancelled':
        case 'lineupAnswer':
        case 'lineupRemoval':
          return navigation.navigate('ShowDetail', { showId: refId });
        case 'lineupRequest':
        case 'lineupWithdrawal':
          return navigation.navigate('Lineup', { showId: refId });
        case 'joinRequest':
          return navigation.navigate('JoinRequests');
        case 'payoutPaid':
        case 'payoutReversed': {
          const { tables } = recordStore.getState();
          const show = tables.show.getById(
            tables.payout.getById(refId)?.showId ?? null,
          );
          return show
            ? navigation.navigate('Payouts', { showId: show.id })
            : navigation.navigate('OwedToYou');
        }
        case 'connectionRequest':
        case 'connectionAccepted':
          return navigation.navigate('Musicians');
        case 'bandInvitation':
        case 'bandAnswer':
          return navigation.navigate('Band', { bandId: refId });
        case 'chatMessage':
          return navigation.navigate('Chat', { chatId: refId });
        case 'fillRequest':
          return navigation.navigate('FillInbox', { fillRequestId: refId });
        case 'fillAnswer':
          return navigation.navigate('FillRequest', { fillRequestId: refId });
        case 'gearPost':
        case 'gearReply':
          return navigation.navigate('GearBoard', { gearPostId: refId });
      }
    },
    [navigation, recordStore],
  );
}
