import {
  listBandChatMemberIds,
  listShowChatMemberIds,
  parseChatId,
} from '../../model/chats/chat';
import { lockBand } from '../bands/lockBand';
import type { Database } from '../database/tables';
import { HttpError } from '../http/HttpError';
import type { RecordTransaction } from '../sync/RecordTransaction';
import { insertChat, lockChats, replaceChatMembers } from './chatMembers';
import type { ChatRow } from './tables';

/** It is the same for a chat that does not exist, so it reveals nothing to a non-member. */
function createNotMemberError(): HttpError {
  return new HttpError(403, 'forbidden', 'You’re not in this chat.');
}

/** Returns the chat `chatId`. Throws a 403 unless `userId` is a member. */
export function readMemberChat(
  database: Database,
  userId: string,
  chatId: string,
): Promise<ChatRow> {
  return database
    .selectFrom('chats')
    .innerJoin('chatMembers', 'chatMembers.chatId', 'chats.id')
    .selectAll('chats')
    .where('chats.id', '=', chatId)
    .where('chatMembers.userId', '=', userId)
    .executeTakeFirstOrThrow(createNotMemberError);
}

async function lockShowMemberIds(
  transaction: RecordTransaction,
  showId: string,
): Promise<string[]> {
  const { records } = transaction;
  await transaction.lockShows([showId]);
  const show = records.getRecord('show', showId);
  return show
    ? listShowChatMemberIds(show, records.listByShow('lineupMember', showId))
    : [];
}

async function lockBandMemberIds(
  transaction: RecordTransaction,
  bandId: string,
): Promise<string[]> {
  const roster = await lockBand(transaction, bandId);
  return roster ? listBandChatMemberIds(roster) : [];
}

/** The lock on the show or band orders this against changes of its members, and against a second creation. */
async function createChat(
  transaction: RecordTransaction,
  userId: string,
  chatId: string,
): Promise<void> {
  const key = parseChatId(chatId);
  const lockMemberIds =
    key?.type === 'show' ? lockShowMemberIds : lockBandMemberIds;
  const memberIds = key ? await lockMemberIds(transaction, key.parentId) : [];
  if (!key || !memberIds.includes(userId)) {
    throw createNotMemberError();
  }
  await insertChat(transaction.database, key.type, key.parentId);
  const [chat] = await lockChats(transaction.database, [chatId]);
  await replaceChatMembers(transaction, chat, memberIds);
}

/** Locks the chat `chatId` until commit, and creates it on first use. Throws a 403 unless `userId` is a member. */
export async function lockMemberChat(
  transaction: RecordTransaction,
  userId: string,
  chatId: string,
): Promise<ChatRow> {
  const [chat] = await lockChats(transaction.database, [chatId]);
  if (!chat) {
    await createChat(transaction, userId, chatId);
  }
  return readMemberChat(transaction.database, userId, chatId);
}
