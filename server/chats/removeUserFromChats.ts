import { sql } from 'kysely';
import type { Database } from '../database/tables';
import { removeNotifications } from '../notifications/removeNotifications';
import type { RecordTransaction } from '../sync/RecordTransaction';
import {
  lockChats,
  readChatMemberIds,
  replaceChatMembers,
} from './chatMembers';

/** Returns the chats that `userId` is in or has written in. */
async function selectUserChats(
  database: Database,
  userId: string,
): Promise<{ id: string; ownerId: string }[]> {
  const { rows } = await sql<{ id: string; ownerId: string }>`
    SELECT chats.id, coalesce(shows.owner_id, bands.owner_id) AS owner_id
    FROM chats
    LEFT JOIN shows ON shows.id = chats.show_id
    LEFT JOIN bands ON bands.id = chats.band_id
    WHERE chats.id IN (
      SELECT chat_id FROM chat_members WHERE user_id = ${userId}
      UNION SELECT chat_id FROM messages WHERE sender_id = ${userId}
    )
  `.execute(database);
  return rows;
}

/**
 * Runs before the account `userId` is deleted. It removes their messages, the notifications that
 * may quote those, and the chats of their shows and bands, and republishes what others see.
 */
export async function removeUserFromChats(
  transaction: RecordTransaction,
  userId: string,
): Promise<void> {
  const { database } = transaction;
  const rows = await selectUserChats(database, userId);
  const ownerIdsByChat = new Map(rows.map(row => [row.id, row.ownerId]));
  const chatIds = [...ownerIdsByChat.keys()];
  const chats = await lockChats(database, chatIds);
  await removeNotifications(transaction, ['chatMessage'], chatIds);
  await database
    .deleteFrom('messages')
    .where('senderId', '=', userId)
    .execute();

  for (const chat of chats) {
    const memberIds = await readChatMemberIds(database, chat.id);
    const otherMemberIds = memberIds.filter(id => id !== userId);
    const isOwner = ownerIdsByChat.get(chat.id) === userId;
    await replaceChatMembers(transaction, chat, isOwner ? [] : otherMemberIds);
  }
}
