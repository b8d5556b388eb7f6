import { useMemo, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryPlaceholder } from '../../components/feedback/QueryPlaceholder';
import { PaddedStack } from '../../components/layout/containers';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useAccount } from '../../contexts/AccountContext';
import type { ChatHistory } from '../../contexts/chats/useChatHistory';
import { useToday } from '../../contexts/useNow';
import type { Message, UnsentMessage } from '../../model/chats/message';
import { MessageRow } from './MessageRow';
import { UnsentMessageRow } from './UnsentMessageRow';

interface Props {
  history: ChatHistory;
  unsentMessages: UnsentMessage[];
  memberCount: number;
}

function EarlierMessagesControl({
  history,
}: Pick<Props, 'history'>): ReactElement {
  const { isComplete, query, loadEarlierMessages } = history;
  return isComplete ? (
    <PaddedStack>
      {loadEarlierMessages && (
        <Button label="Earlier messages" onPress={loadEarlierMessages} />
      )}
    </PaddedStack>
  ) : (
    <QueryPlaceholder query={query} />
  );
}

/** The messages of a chat, with the latest at the bottom. */
export function MessageList({
  history,
  unsentMessages,
  memberCount,
}: Props): ReactElement {
  const { userId } = useAccount();
  const today = useToday();
  const { messages, isComplete, loadEarlierMessages } = history;
  const items = useMemo((): (Message | UnsentMessage)[] => {
    // `message:new` can arrive before the acknowledgement, or without it.
    const isStored = ({ id }: UnsentMessage): boolean =>
      messages.some(
        ({ clientId, senderId }) => clientId === id && senderId === userId,
      );
    return [
      ...unsentMessages.filter(message => !isStored(message)).reverse(),
      ...messages,
    ];
  }, [messages, unsentMessages, userId]);

  if (items.length === 0 && isComplete && !loadEarlierMessages) {
    return (
      <ScrollContent>
        <EmptyState
          icon="chat-outline"
          title="No messages yet"
          message={
            memberCount > 1
              ? 'Write the first one below.'
              : 'Players on Gigtill join this chat when they accept your invitation.'
          }
        />
      </ScrollContent>
    );
  }
  return (
    <FlatList
      inverted
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item }) =>
        'sequence' in item ? (
          <MessageRow message={item} today={today} />
        ) : (
          <UnsentMessageRow message={item} />
        )
      }
      ListFooterComponent={<EarlierMessagesControl history={history} />}
      onEndReached={isComplete ? loadEarlierMessages : undefined}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      // On Android, clipping a row closes a sheet that the row has open.
      removeClippedSubviews={false}
      windowSize={5}
    />
  );
}
