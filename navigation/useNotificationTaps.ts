import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/AppContext';
import { useSaveChanges } from '../contexts/useSaveChanges';
import { buildMarkReadChanges } from '../model/notifications/notificationList';
import { useOpenNotification } from '../screens/notifications/useOpenNotification';

/** Opens the screen that a tapped notification refers to, and marks the notification read. */
export function useNotificationTaps(): void {
  const navigation = useNavigation();
  const { localNotifications } = useServices();
  const { recordStore } = useAccount();
  const openNotification = useOpenNotification();
  const saveChanges = useSaveChanges();

  useEffect(
    () =>
      localNotifications.subscribeToTaps(({ kind, refId }) => {
        if (kind === 'showReminder') {
          navigation.navigate('ShowDetail', { showId: refId });
          return;
        }
        openNotification({ kind, refId });
        const notifications = recordStore
          .getState()
          .tables.notification.listAll()
          .filter(item => item.kind === kind && item.refId === refId);
        saveChanges(buildMarkReadChanges(notifications));
      }),
    [
      localNotifications,
      navigation,
      openNotification,
      recordStore,
      saveChanges,
    ],
  );
}
