import {
  sql,
  type Expression,
  type RawBuilder,
  type SelectQueryBuilder,
} from 'kysely';
import type { Message } from '../../model/chats/message';
import { getPageRange, type MessagePage } from '../../model/chats/messagePage';
import type { Database, Tables } from '../database/tables';
import type { ChatRow } from './tables';

/** Returns an SQL condition on `messages` that is false when `viewerId` has blocked the sender. */
export function buildVisibleCondition(
  viewerId: string | Expression<string>,
): RawBuilder<boolean> {
  return sql`NOT EXISTS (
    SELECT 1 FROM blocks WHERE blocks.deleted_at IS NULL
      AND blocks.owner_id = ${viewerId} AND blocks.blocked_user_id = messages.sender_id
  )`;
}

function selectMessages(
  database: Database,
): SelectQueryBuilder<Tables, 'messages' | 'users', Message> {
  return database
    .selectFrom('messages')
    .innerJoin('users', 'users.id', 'messages.senderId')
    .select([
      'messages.id',
      'chatId',
      'sequence',
      'senderId',
      'users.name as senderName',
      'clientId',
      'text',
      'sentAt',
    ]);
}

export function findSentMessage(
  database: Database,
  senderId: string,
  clientId: string,
): Promise<Message | undefined> {
  return selectMessages(database)
    .where('senderId', '=', senderId)
    .where('clientId', '=', clientId)
    .executeTakeFirst();
}

export async function readMessagePage(
  database: Database,
  viewerId: string,
  chat: ChatRow,
  pageIndex: number,
): Promise<MessagePage> {
  const { start, end } = getPageRange(pageIndex, chat.lastSequence);
  const messages = await selectMessages(database)
    .where('chatId', '=', chat.id)
    .where('sequence', '>=', start)
    .where('sequence', '<=', end)
    .where(buildVisibleCondition(viewerId))
    .orderBy('sequence')
    .execute();
  return { messages, completeSequence: end };
}
