import { useMemo, type ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import type { IconName } from '../../components/Icon';
import { ActionBar } from '../../components/layout/ActionBar';
import { HeaderPanel } from '../../components/layout/HeaderPanel';
import { Screen } from '../../components/layout/Screen';
import { LinkRow } from '../../components/lists/ListRow';
import { VirtualList } from '../../components/lists/VirtualList';
import { useTable } from '../../contexts/AccountContext';
import { useNow } from '../../contexts/useNow';
import { useSaveChanges } from '../../contexts/useSaveChanges';
import { formatAge } from '../../formatters/dates';
import type {
  Notification,
  NotificationKind,
} from '../../model/notifications/notification';
import {
  buildMarkReadChanges,
  sortNotifications,
} from '../../model/notifications/notificationList';
import { useOpenNotification } from './useOpenNotification';

const KIND_ICONS: Record<NotificationKind, IconName> = {
  showInvitation: 'email-outline',
  showChanged: 'calendar-edit',
  showCancelled: 'calendar-remove-outline',
  lineupRequest: 'account-question-outline',
  lineupAnswer: 'account-music-outline',
  lineupWithdrawal: 'account-alert-outline',
  lineupRemoval: 'account-minus-outline',
  joinRequest: 'account-question-outline',
  payoutPaid: 'hand-coin-outline',
  payoutReversed: 'cash-refund',
  connectionRequest: 'account-plus-outline',
  connectionAccepted: 'account-check-outline',
  bandInvitation: 'account-group-outline',
  bandAnswer: 'account-group-outline',
  chatMessage: 'chat-outline',
  fillRequest: 'bullhorn-outline',
  fillAnswer: 'bullhorn-outline',
  gearPost: 'guitar-electric',
  gearReply: 'guitar-electric',
};

export function NotificationsScreen(): ReactElement {
  const table = useTable('notification');
  const notifications = useMemo(
    () => sortNotifications(table.listAll()),
    [table],
  );
  const now = useNow();
  const saveChanges = useSaveChanges();
  const openNotification = useOpenNotification();

  const renderNotification = (notification: Notification): ReactElement => (
    <LinkRow
      icon={KIND_ICONS[notification.kind]}
      iconColor={notification.read ? 'textSecondary' : 'warning'}
      title={notification.title}
      subtitle={`${notification.body}\n${formatAge(notification.createdAt, now)}`.trim()}
      onPress={() => {
        saveChanges(buildMarkReadChanges([notification]));
        openNotification(notification);
      }}
    />
  );

  return (
    <Screen>
      <HeaderPanel title="Notifications" />
      <VirtualList
        items={notifications}
        renderItem={renderNotification}
        getSectionTitle={notification =>
          notification.read ? 'Earlier' : 'New'
        }
        empty={
          <EmptyState
            icon="bell-outline"
            title="No notifications"
            message="Invitations, changes to your shows and payments appear here."
          />
        }
      />
      {notifications.some(notification => !notification.read) && (
        <ActionBar>
          <Button
            label="Mark all read"
            icon="check-all"
            onPress={() => saveChanges(buildMarkReadChanges(notifications))}
          />
        </ActionBar>
      )}
    </Screen>
  );
}
