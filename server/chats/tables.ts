export interface ChatTables {
  chats: {
    id: string;
    showId: string | null;
    bandId: string | null;
    /** The sequence number of the latest message, or 0. */
    lastSequence: number;
  };
  chatMembers: { chatId: string; userId: string; readSequence: number };
  messages: {
    id: string;
    chatId: string;
    sequence: number;
    senderId: string;
    clientId: string;
    text: string;
    sentAt: string;
  };
}
