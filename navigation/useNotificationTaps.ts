import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../contexts/AppContext';

/** Opens the screen that a tapped notification refers to. */
export function useNotificationTaps(): void {
  const navigation = useNavigation();
  const { localNotifications } = useServices();
  useEffect(
    () =>
      localNotifications.subscribeToTaps(({ kind, refId }) => {
        if (kind === 'showReminder') {
          navigation.navigate('ShowDetail', { showId: refId });
        }
      }),
    [localNotifications, navigation],
  );
}
