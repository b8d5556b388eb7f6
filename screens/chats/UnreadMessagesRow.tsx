import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { formatBadgeCount } from '../../components/feedback/CountBadge';
import { LinkRow } from '../../components/lists/ListRow';
import { useUnreadMessageCount } from '../../contexts/chats/useUnreadMessageCount';

export function UnreadMessagesRow(): ReactElement | null {
  const navigation = useNavigation();
  const count = useUnreadMessageCount();
  if (count === 0) {
    return null;
  }
  return (
    <LinkRow
      icon="chat-outline"
      iconColor="warning"
      title={`${formatBadgeCount(count)} unread ${count === 1 ? 'message' : 'messages'}`}
      onPress={() => navigation.navigate('Tabs', { screen: 'Chats' })}
    />
  );
}
