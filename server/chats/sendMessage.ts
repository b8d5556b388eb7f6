import { randomUUID } from 'node:crypto';
import {
  getMessagePreview,
  type Message,
  type OutgoingMessage,
} from '../../model/chats/message';
import { getShowName } from '../../model/shows/show';
import type { Database } from '../database/tables';
import type { RateLimit } from '../http/rateLimiter';
import { createNotifications } from '../notifications/createNotifications';
import { getUserRoom } from '../realtime/rooms';
import type { ServerContext } from '../ServerContext';
import { requireActiveSubscription } from '../subscription/requireActiveSubscription';
import type { RecordTransaction } from '../sync/RecordTransaction';
import { runTransaction } from '../sync/runTransaction';
import { lockMemberChat } from './chatAccess';
import { publishChat } from './chatViews';
import { findSentMessage } from './messageQueries';
import type { ChatRow } from './tables';

const MESSAGES_PER_USER: RateLimit = {
  name: 'chat-message',
  maxCount: 60,
  windowSeconds: 60,
};

interface Delivery {
  message: Message;
  /** The sender and the members who have not blocked them. It is empty for a repeated `clientId`. */
  recipientIds: string[];
}

async function readChatTitle(
  database: Database,
  { showId, bandId }: ChatRow,
): Promise<string> {
  if (showId === null) {
    const band = await database
      .selectFrom('bands')
      .select('name')
      .where('id', '=', bandId)
      .executeTakeFirstOrThrow();
    return band.name;
  }
  return getShowName(
    await database
      .selectFrom('shows')
      .select(['title', 'venueName'])
      .where('id', '=', showId)
      .executeTakeFirstOrThrow(),
  );
}

async function storeMessage(
  transaction: RecordTransaction,
  senderId: string,
  { chatId, clientId, text }: OutgoingMessage,
): Promise<Delivery> {
  const { database, now } = transaction;
  const chat = await lockMemberChat(transaction, senderId, chatId);
  const sequence = chat.lastSequence + 1;
  const sentAt = new Date(now).toISOString();
  const row = {
    id: randomUUID(),
    chatId,
    sequence,
    senderId,
    clientId,
    text,
    sentAt,
  };
  await database.insertInto('messages').values(row).execute();
  await database
    .updateTable('chats')
    .set({ lastSequence: sequence })
    .where('id', '=', chatId)
    .execute();

  const views = await publishChat(transaction, {
    ...chat,
    lastSequence: sequence,
  });
  const readerIds = [...views]
    .filter(([, view]) => view.unreadSequences.includes(sequence))
    .map(([userId]) => userId);
  const senderName =
    (await transaction.findRecord('user', senderId))?.name ?? '';
  await createNotifications(transaction, readerIds, {
    kind: 'chatMessage',
    refId: chatId,
    groupKey: chatId,
    title: `${senderName} in ${await readChatTitle(database, chat)}`,
    body: getMessagePreview(text),
  });
  return {
    message: { ...row, senderName },
    recipientIds: [senderId, ...readerIds],
  };
}

/**
 * Stores a message and emits `message:new`. For a `clientId` that is already stored it only returns
 * that message, even if the sender could no longer send one.
 */
export async function sendMessage(
  context: ServerContext,
  senderId: string,
  outgoing: OutgoingMessage,
): Promise<Message> {
  const { clientId } = outgoing;
  const sentMessage = await findSentMessage(
    context.database,
    senderId,
    clientId,
  );
  if (sentMessage) {
    return sentMessage;
  }
  await requireActiveSubscription(context, senderId);
  await context.rateLimiter.countUse(MESSAGES_PER_USER, senderId);

  const { message, recipientIds } = await runTransaction<Delivery>(
    context,
    senderId,
    async transaction => {
      // A resend on a new socket can overlap the first attempt.
      const duplicate = await findSentMessage(
        transaction.database,
        senderId,
        clientId,
      );
      return duplicate
        ? { message: duplicate, recipientIds: [] }
        : storeMessage(transaction, senderId, outgoing);
    },
  );
  // Each message names its recipients, so no chat room exists from which a removed member must be evicted.
  if (recipientIds.length > 0) {
    context.sockets
      .to(recipientIds.map(getUserRoom))
      .emit('message:new', message);
  }
  return message;
}
