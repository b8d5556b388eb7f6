import { useMemo } from 'react';
import { countUnreadMessages } from '../../model/chats/unreadMessages';
import { useAccount, useTable } from '../AccountContext';

export function useUnreadMessageCount(): number {
  const { userId } = useAccount();
  const chats = useTable('chat');
  const markers = useTable('readMarker');
  return useMemo(
    () =>
      chats
        .listAll()
        .reduce(
          (count, chat) => count + countUnreadMessages(markers, userId, chat),
          0,
        ),
    [chats, markers, userId],
  );
}
