import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  Message,
  OutgoingMessage,
  UnsentMessage,
} from '../../model/chats/message';
import type { QueueStep } from '../../model/chats/songQueue';
import {
  MessageHistory,
  type MessagePages,
} from '../../services/chats/MessageHistory';
import { MessageOutbox } from '../../services/chats/MessageOutbox';
import { emitEvent } from '../../services/realtime/emitEvent';
import type { AccountConnection, AccountResource } from '../accountConnection';
import { followChatRecords } from './followChatRecords';

export interface ChatState {
  pages: MessagePages;
  /** The unsent messages of every chat, oldest first. */
  unsentMessages: UnsentMessage[];
}

export interface Chats extends AccountResource {
  store: StoreApi<ChatState>;
  history: MessageHistory;
  outbox: MessageOutbox;
  /** Has the server create the chat if it is new. It never rejects, since a first message does the same. */
  joinChat(chatId: string): Promise<unknown>;
  /** Resolves once the moved queue is in the local store. Throws an ApiError. */
  moveSongQueue(step: QueueStep): Promise<void>;
}

export function startChats(connection: AccountConnection): Chats {
  const { api, socket, storage, recordStore, requestSync } = connection;
  const store = createStore<ChatState>(() => ({
    pages: new Map(),
    unsentMessages: [],
  }));
  const history = new MessageHistory({
    api,
    storage,
    onChange: pages => store.setState({ pages }),
  });

  const deliverMessage = async (outgoing: OutgoingMessage): Promise<void> => {
    const { tables, unsentCount } = recordStore.getState();
    // The server would refuse the message until it has the new show or band, or the user's acceptance.
    if (
      socket.connected &&
      unsentCount > 0 &&
      !tables.chat.getById(outgoing.chatId)
    ) {
      await requestSync();
    }
    await history.addMessage(
      await emitEvent<Message>(socket, 'message:send', outgoing),
    );
  };
  const outbox = new MessageOutbox({
    storage,
    deliverMessage,
    onChange: unsentMessages => store.setState({ unsentMessages }),
  });

  socket.on('connect', () => {
    history.expirePages();
    outbox.flushMessages();
  });
  // A message that the device cannot store is downloaded again with its page.
  socket.on('message:new', (message: Message) =>
    history.addMessage(message).catch(() => undefined),
  );
  const stopFollowing = followChatRecords(recordStore, history);
  outbox.flushMessages();

  return {
    store,
    history,
    outbox,
    joinChat: chatId =>
      emitEvent(socket, 'join', chatId).catch(() => undefined),
    async moveSongQueue(step) {
      await emitEvent(socket, 'queue:advance', step);
      await requestSync();
    },
    async close() {
      stopFollowing();
      await Promise.all([outbox.close(), history.close()]);
    },
    clearSyncedData: () => history.removeAllChats(),
  };
}
