import type { Chat } from '../../model/chats/chat';
import type { Message } from '../../model/chats/message';

export type ChatRow = Pick<Chat, 'id' | 'showId' | 'bandId' | 'lastSequence'>;

export interface ChatTables {
  chats: ChatRow;
  chatMembers: {
    chatId: string;
    userId: string;
    /** The chat's `lastSequence` when the user joined. Earlier messages are readable, but not unread. */
    joinedSequence: number;
  };
  messages: Omit<Message, 'senderName'>;
}
