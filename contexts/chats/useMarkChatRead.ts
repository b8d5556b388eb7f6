import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { buildChatReadChanges } from '../../model/chats/unreadMessages';
import { useAccount, useTables } from '../AccountContext';
import { useServices } from '../AppContext';

/** While the chat is on screen, marks its notifications read, and its messages up to `sequence`. */
export function useMarkChatRead(chatId: string, sequence: number): void {
  const { userId, saveChanges } = useAccount();
  const { subscribe, getValue } = useServices().isForeground;
  const isForeground = useSyncExternalStore(subscribe, getValue);
  const isVisible = useIsFocused() && isForeground;
  const tables = useTables('notification', 'readMarker');

  useEffect(() => {
    const changes = isVisible
      ? buildChatReadChanges(tables, userId, chatId, sequence)
      : [];
    if (changes.length > 0) {
      // After a failure the chat only stays unread, which does not merit an alert.
      saveChanges(changes).catch(() => undefined);
    }
  }, [isVisible, tables, userId, chatId, sequence, saveChanges]);
}
