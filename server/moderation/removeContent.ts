import { randomUUID } from 'node:crypto';
import type { ReportTarget } from '../../model/moderation/report';
import { buildUpsert } from '../../model/sync/change';
import { lockChats } from '../chats/chatMembers';
import { publishChat } from '../chats/chatViews';
import { deleteGearPosts, deleteGearReplies } from '../gear/gearDeletion';
import { removeNotifications } from '../notifications/removeNotifications';
import { applyMutation } from '../sync/applyMutation';
import type { RecordTransaction } from '../sync/RecordTransaction';

/** Replaces the text and keeps the row, so the chat's sequence numbers have no gap. */
async function redactMessage(
  transaction: RecordTransaction,
  messageId: string,
): Promise<void> {
  const message = await transaction.database
    .updateTable('messages')
    .set({ text: 'This message was removed.' })
    .where('id', '=', messageId)
    .returning('chatId')
    .executeTakeFirst();
  if (message) {
    const [chat] = await lockChats(transaction.database, [message.chatId]);
    await publishChat(transaction, chat);
    await removeNotifications(transaction, ['chatMessage'], [message.chatId]);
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
      return redactMessage(transaction, id);
    case 'gearPost':
      return deleteGearPosts(transaction, { id });
    case 'gearReply':
      return deleteGearReplies(transaction, { id });
    case 'profile':
      return resetProfile(transaction, id);
  }
}
