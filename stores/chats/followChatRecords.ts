import type { Chat } from '../../model/chats/chat';
import { listChatsWithMessages } from '../../model/chats/chatList';
import {
  getFirstRecentPageIndex,
  listPageIndexes,
} from '../../model/chats/messagePage';
import type { MessageHistory } from '../../services/chats/MessageHistory';
import { createTaskQueue } from '../../services/createTaskQueue';
import type { RecordStore } from '../recordStore';

const PREFETCHED_CHAT_COUNT = 20;

async function prefetchRecentPages(
  history: MessageHistory,
  chats: readonly Chat[],
): Promise<void> {
  for (const chat of listChatsWithMessages(chats).slice(
    0,
    PREFETCHED_CHAT_COUNT,
  )) {
    const firstIndex = getFirstRecentPageIndex(chat.lastSequence);
    for (const pageIndex of listPageIndexes(firstIndex, chat.lastSequence)) {
      await history.completePage(chat, pageIndex);
    }
  }
}

/**
 * Keeps `history` in step with the synced chat records, until the returned function is called. Recent
 * chats become readable offline before they are opened, and a chat that the user left is removed.
 */
export function followChatRecords(
  recordStore: RecordStore,
  history: MessageHistory,
): () => void {
  const enqueuePrefetch = createTaskQueue();
  const listChats = (): readonly Chat[] =>
    recordStore.getState().tables.chat.listAll();
  let knownChats = listChats();

  return recordStore.subscribe(({ tables, connectionStatus }, previous) => {
    if (tables.block !== previous.tables.block) {
      history.expirePages();
    }
    if (
      tables.chat === previous.tables.chat &&
      connectionStatus === previous.connectionStatus
    ) {
      return;
    }
    const removedChats = knownChats.filter(
      ({ id }) => !tables.chat.getById(id),
    );
    knownChats = listChats();
    // After a failure, opening a chat downloads its pages, and signing out removes any that remain.
    enqueuePrefetch(async () => {
      await Promise.all(removedChats.map(({ id }) => history.removeChat(id)));
      if (connectionStatus === 'connected') {
        await prefetchRecentPages(history, listChats());
      }
    }).catch(() => undefined);
  });
}
