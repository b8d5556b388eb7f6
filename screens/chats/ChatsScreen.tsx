import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SyncStatusIndicator } from '../../components/feedback/SyncStatusIndicator';
import { SearchBox } from '../../components/inputs/SearchBox';
import { HeaderPanel } from '../../components/layout/HeaderPanel';
import { Screen } from '../../components/layout/Screen';
import { VirtualList } from '../../components/lists/VirtualList';
import { useAccount, useTables } from '../../contexts/AccountContext';
import { useChatState } from '../../contexts/chats/useChatState';
import { useNow } from '../../contexts/useNow';
import { listChats, type ChatListItem } from '../../model/chats/chatList';
import { createTextMatcher } from '../../model/common/textSearch';
import { AssistantButton } from '../assistant/AssistantButton';
import { ChatListRow } from './ChatListRow';

const SECTION_TITLES: Record<ChatListItem['group'], string> = {
  active: 'Messages',
  bands: 'Bands',
  shows: 'Upcoming shows',
};

export function ChatsScreen(): ReactElement {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const now = useNow();
  const tables = useTables(
    'chat',
    'show',
    'lineupMember',
    'band',
    'bandMember',
  );
  const unsentMessages = useChatState(state => state.unsentMessages);
  const [query, setQuery] = useState('');

  const items = useMemo(() => {
    const unsentChatIds = unsentMessages.map(message => message.chatId);
    return listChats(tables, userId, unsentChatIds, now);
  }, [tables, userId, unsentMessages, now]);
  const matches = useMemo(() => {
    const matchesQuery = createTextMatcher(query);
    return items.filter(({ subject }) => matchesQuery(subject?.title ?? ''));
  }, [items, query]);

  return (
    <Screen>
      <HeaderPanel title="Chats" left={null} right={<AssistantButton />}>
        {items.length > 0 && (
          <SearchBox
            label="Search chats"
            placeholder="Band or show"
            value={query}
            onChange={setQuery}
          />
        )}
      </HeaderPanel>
      <VirtualList
        items={matches}
        getSectionTitle={item => SECTION_TITLES[item.group]}
        renderItem={({ id, subject }) => (
          <ChatListRow chatId={id} subject={subject} />
        )}
        empty={
          items.length > 0 ? (
            <EmptyState
              icon="magnify"
              title="No chat matches"
              message="Try another name, or open a show and tap Chat."
            />
          ) : (
            <EmptyState
              icon="chat-outline"
              title="No chats yet"
              message="Chats with your bands and lineups appear here."
            >
              <Button
                label="Add band"
                onPress={() => navigation.navigate('BandEdit', {})}
              />
            </EmptyState>
          )
        }
      />
      <SyncStatusIndicator />
    </Screen>
  );
}
