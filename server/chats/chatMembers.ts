import { sql } from 'kysely';
import { getChatId, type ChatType } from '../../model/chats/chat';
import type { Database } from '../database/tables';
import type { RecordTransaction } from '../sync/RecordTransaction';
import { publishChat } from './chatViews';
import type { ChatRow } from './tables';

/** Locks those of `chatIds` that exist. The lock orders a chat's messages and changes of members. */
export async function lockChats(
  database: Database,
  chatIds: readonly string[],
): Promise<ChatRow[]> {
  if (chatIds.length === 0) {
    return [];
  }
  return database
    .selectFrom('chats')
    .selectAll()
    .where('id', '=', sql<string>`ANY(${chatIds}::text[])`)
    .orderBy('id')
    .forUpdate()
    .execute();
}

/** Creates the chat of the locked band or show `parentId`, with no members, unless it exists. */
export async function insertChat(
  database: Database,
  type: ChatType,
  parentId: string,
): Promise<void> {
  await database
    .insertInto('chats')
    .values({
      id: getChatId(type, parentId),
      showId: type === 'show' ? parentId : null,
      bandId: type === 'band' ? parentId : null,
      lastSequence: 0,
    })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function readChatMemberIds(
  database: Database,
  chatId: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom('chatMembers')
    .select('userId')
    .where('chatId', '=', chatId)
    .execute();
  return rows.map(row => row.userId);
}

/** Makes `memberIds` the members of the locked `chat`. With none, it deletes the chat and its messages. */
export async function replaceChatMembers(
  transaction: RecordTransaction,
  chat: ChatRow,
  memberIds: readonly string[],
): Promise<void> {
  const { database } = transaction;
  const { id: chatId, lastSequence: joinedSequence } = chat;
  const removedMembers = await database
    .deleteFrom('chatMembers')
    .where('chatId', '=', chatId)
    .where('userId', '<>', sql<string>`ALL(${memberIds}::text[])`)
    .returning('userId')
    .execute();
  for (const { userId } of removedMembers) {
    transaction.publishRecord({ userId, type: 'chat', id: chatId, data: null });
  }

  if (memberIds.length === 0) {
    await database.deleteFrom('chats').where('id', '=', chatId).execute();
    return;
  }
  await database
    .insertInto('chatMembers')
    .values(memberIds.map(userId => ({ chatId, userId, joinedSequence })))
    .onConflict(conflict => conflict.doNothing())
    .execute();
  await publishChat(transaction, chat);
}
