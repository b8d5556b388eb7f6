import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { IconButton } from '../../components/buttons/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SyncStatusIndicator } from '../../components/feedback/SyncStatusIndicator';
import { HeaderPanel } from '../../components/layout/HeaderPanel';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { RequireSubscription } from '../../components/subscription/RequireSubscription';
import {
  useAccount,
  useRecordState,
  useTables,
} from '../../contexts/AccountContext';
import { useChatHistory } from '../../contexts/chats/useChatHistory';
import { useChatState } from '../../contexts/chats/useChatState';
import { useMarkChatRead } from '../../contexts/chats/useMarkChatRead';
import { useIsKeyboardVisible } from '../../contexts/useIsKeyboardVisible';
import { findChatSubject, type ChatSubject } from '../../model/chats/chatList';
import type { UnsentMessage } from '../../model/chats/message';
import type { ScreenProps } from '../../navigation/routes';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';
import { SongQueueBar } from './SongQueueBar';
import { UnsentMessageRow } from './UnsentMessageRow';

interface ChatProps {
  chatId: string;
  subject: ChatSubject;
  unsentMessages: UnsentMessage[];
}

function MemberChat({
  chatId,
  subject,
  unsentMessages,
}: ChatProps): ReactElement {
  const navigation = useNavigation();
  const isConnected = useRecordState(
    state => state.connectionStatus === 'connected',
  );
  // On a small phone, the queue and the keyboard together would hide every message.
  const hasRoomForQueue = !useIsKeyboardVisible();
  const history = useChatHistory(chatId);
  useMarkChatRead(chatId, history.loadedSequence);
  const { id, title, show, memberIds } = subject;

  return (
    <Screen>
      <HeaderPanel
        title={title}
        right={
          <IconButton
            icon="information-outline"
            label={show ? 'Open show' : 'Open band'}
            onPress={() =>
              show
                ? navigation.navigate('ShowDetail', { showId: id })
                : navigation.navigate('Band', { bandId: id })
            }
          />
        }
      >
        {show && hasRoomForQueue && <SongQueueBar show={show} />}
      </HeaderPanel>
      <MessageList
        history={history}
        unsentMessages={unsentMessages}
        memberCount={memberIds.length}
      />
      {!isConnected && <SyncStatusIndicator />}
      <RequireSubscription>
        <MessageComposer chatId={chatId} />
      </RequireSubscription>
    </Screen>
  );
}

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactElement {
  const { chatId } = route.params;
  const { userId } = useAccount();
  const tables = useTables('show', 'lineupMember', 'band', 'bandMember');
  const subject = findChatSubject(tables, userId, chatId);
  const unsentMessages = useChatState(
    useShallow(state =>
      state.unsentMessages.filter(message => message.chatId === chatId),
    ),
  );

  if (subject) {
    return (
      <MemberChat
        chatId={chatId}
        subject={subject}
        unsentMessages={unsentMessages}
      />
    );
  }
  return (
    <Screen>
      <HeaderPanel title="Closed Chat" />
      <ScrollContent>
        <EmptyState
          icon="chat-remove-outline"
          title="You’re no longer in this chat"
          message="A chat is for a band’s members or a show’s confirmed players. Ask the leader to invite you."
        />
        {unsentMessages.map(message => (
          <UnsentMessageRow key={message.id} message={message} />
        ))}
      </ScrollContent>
    </Screen>
  );
}
