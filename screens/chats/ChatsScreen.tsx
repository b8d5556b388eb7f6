import type { ReactElement } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { HeaderPanel } from '../../components/layout/HeaderPanel';
import { Screen } from '../../components/layout/Screen';

export function ChatsScreen(): ReactElement {
  return (
    <Screen>
      <HeaderPanel title="Chats" left={null} />
      <EmptyState
        icon="chat-outline"
        title="No chats yet"
        message="Chats with your bands and lineups appear here."
      />
    </Screen>
  );
}
