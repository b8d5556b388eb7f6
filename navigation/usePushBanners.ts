import { useNavigation, type NavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../contexts/AppContext';
import type { ChatRoutes } from './groups/chatScreens';

function getOpenChatId(state: NavigationState | undefined): string | undefined {
  const route = state?.routes[state.index];
  return route?.name === 'Chat'
    ? (route.params as ChatRoutes['Chat']).chatId
    : undefined;
}

/** Displays each push message as a local notification, except those of the chat on screen. */
export function usePushBanners(): void {
  const navigation = useNavigation();
  const { push, localNotifications, isForeground } = useServices();
  useEffect(
    () =>
      push.onMessage(({ id, kind, refId, title, body }) => {
        if (
          isForeground.getValue() &&
          refId === getOpenChatId(navigation.getState())
        ) {
          return;
        }
        // If the banner fails, the Notifications screen still lists the item.
        localNotifications
          .displayNotification({ id, title, body, payload: { kind, refId } })
          .catch(() => undefined);
      }),
    [push, localNotifications, isForeground, navigation],
  );
}
