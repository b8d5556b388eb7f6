import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  CountBadge,
  formatBadgeCount,
} from '../../components/feedback/CountBadge';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/lists/ListRow';
import { DateColumn, ShowDate } from '../../components/shows/ShowDate';
import { useAccount, useRecord, useTable } from '../../contexts/AccountContext';
import { useChatState } from '../../contexts/chats/useChatState';
import { formatCount } from '../../formatters/text';
import type { ChatSubject } from '../../model/chats/chatList';
import { countUnreadMessages } from '../../model/chats/unreadMessages';
import { getBlockId } from '../../model/network/block';

interface Props {
  chatId: string;
  subject: ChatSubject | undefined;
}

function useMessagePreview(chatId: string): string | undefined {
  const { userId } = useAccount();
  const message = useRecord('chat', chatId)?.lastMessage;
  const block = useRecord(
    'block',
    message && getBlockId(userId, message.senderId),
  );
  if (!message || block) {
    return undefined;
  }
  return `${message.senderId === userId ? 'You' : message.senderName}: ${message.text}`;
}

export function ChatListRow({ chatId, subject }: Props): ReactElement {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const chat = useRecord('chat', chatId);
  const markers = useTable('readMarker');
  const preview = useMessagePreview(chatId);
  const unreadCount = chat ? countUnreadMessages(markers, userId, chat) : 0;
  const unsentCount = useChatState(
    state =>
      state.unsentMessages.filter(message => message.chatId === chatId).length,
  );

  return (
    <ListRow
      leading={
        subject?.show ? (
          <ShowDate date={subject.show.date} />
        ) : (
          <DateColumn>
            <Icon
              name={subject ? 'account-group-outline' : 'chat-remove-outline'}
            />
          </DateColumn>
        )
      }
      title={subject?.title ?? 'Closed chat'}
      subtitle={
        preview ?? (subject && formatCount(subject.memberIds.length, 'member'))
      }
      warning={
        unsentCount > 0
          ? `${formatCount(unsentCount, 'message')} not sent`
          : undefined
      }
      trailing={<CountBadge count={unreadCount} />}
      accessibilityHint={
        unreadCount > 0 ? `${formatBadgeCount(unreadCount)} unread` : undefined
      }
      onPress={() => navigation.navigate('Chat', { chatId })}
    />
  );
}
