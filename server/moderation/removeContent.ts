import { randomUUID } from 'node:crypto';
import type { ReportTarget } from '../../model/moderation/report';
import { buildUpsert } from '../../model/sync/change';
import { lockChats } from '../chats/chatMembers';
import { publishChat } from '../chats/chatViews';
import { deleteFillRequest } from '../fill/fillRequestWrites';
import { deleteGearPosts, deleteGearReplies } from '../gear/gearDeletion';
import { removeNotifications } from '../notifications/removeNotifications';
import { applyMutation } from '../sync/applyMutation';
import type { RecordTransaction } from '../sync/RecordTransaction';

async function deleteMessage(
  transaction: RecordTransaction,
  messageId: string,
): Promise<void> {
  const { database } = transaction;
  const messages = await database
    .deleteFrom('messages')
    .where('id', '=', messageId)
    .returning('chatId')
    .execute();
  const chatIds = messages.map(message => message.chatId);
  // A chat's record and its notifications quote its latest message.
  for (const chat of await lockChats(database, chatIds)) {
    await publishChat(transaction, chat);
  }
  await removeNotifications(transaction, ['chatMessage'], chatIds);
}

async function removeFillRequest(
  transaction: RecordTransaction,
  requestId: string,
): Promise<void> {
  const request = await transaction.database
    .selectFrom('fillRequests')
    .selectAll()
    .where('id', '=', requestId)
    .forUpdate()
    .executeTakeFirst();
  if (request) {
    await deleteFillRequest(transaction, request);
  }
}

/** Applies the reset as the user's own edit, which also updates the copies of their name. */
async function resetProfile(
  transaction: RecordTransaction,
  userId: string,
): Promise<void> {
  await applyMutation(transaction, userId, {
    ...buildUpsert('user', userId, {
      name: 'Musician',
      instruments: [],
      areaName: '',
      homeLat: null,
      homeLng: null,
    }),
    id: randomUUID(),
    updatedAt: transaction.now,
  });
}

/** Removes a reported target, if it still exists. The actor of `transaction` must be its author. */
export function removeContent(
  transaction: RecordTransaction,
  { kind, id }: ReportTarget,
): Promise<void> {
  switch (kind) {
    case 'message':
      return deleteMessage(transaction, id);
    case 'gearPost':
      return deleteGearPosts(transaction, { id });
    case 'gearReply':
      return deleteGearReplies(transaction, { id });
    case 'fillRequest':
      return removeFillRequest(transaction, id);
    case 'profile':
      return resetProfile(transaction, id);
  }
}
