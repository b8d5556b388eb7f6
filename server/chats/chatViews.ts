import { sql } from 'kysely';
import { MAX_UNREAD_COUNT, type Chat } from '../../model/chats/chat';
import { getMessagePreview } from '../../model/chats/message';
import type { Database } from '../database/tables';
import type { RecordTransaction } from '../sync/RecordTransaction';
import { buildVisibleCondition } from './messageQueries';
import type { ChatRow } from './tables';

/** Only this many of the latest messages can be unread, so a send costs the same in a chat of any length. */
const UNREAD_SCAN_LIMIT = 1_000;

type MemberRow = { userId: string } & Pick<
  Chat,
  'lastMessage' | 'lastMessageAt' | 'unreadSequences'
>;

async function selectMemberRows(
  database: Database,
  { id: chatId, lastSequence }: ChatRow,
): Promise<MemberRow[]> {
  const isVisible = buildVisibleCondition(sql.ref('member.user_id'));
  const { rows } = await sql<MemberRow>`
    SELECT member.user_id, latest.last_message, latest.last_message_at,
      ARRAY(
        SELECT messages.sequence FROM messages
        WHERE messages.chat_id = member.chat_id
          AND messages.sequence > greatest(member.joined_sequence, marker.sequence, ${lastSequence - UNREAD_SCAN_LIMIT})
          AND messages.sender_id <> member.user_id AND ${isVisible}
        ORDER BY messages.sequence DESC LIMIT ${MAX_UNREAD_COUNT}
      ) AS unread_sequences
    FROM chat_members AS member
    LEFT JOIN read_markers AS marker
      ON marker.owner_id = member.user_id AND marker.chat_id = member.chat_id AND marker.deleted_at IS NULL
    LEFT JOIN LATERAL (
      SELECT json_build_object('senderId', users.id, 'senderName', users.name, 'text', messages.text) AS last_message,
        messages.sent_at AS last_message_at
      FROM messages JOIN users ON users.id = messages.sender_id
      WHERE messages.chat_id = member.chat_id AND ${isVisible}
      ORDER BY messages.sequence DESC LIMIT 1
    ) AS latest ON true
    WHERE member.chat_id = ${chatId}
    ORDER BY member.user_id
  `.execute(database);
  return rows;
}

/** Returns each member's record of `chat`, by user id. */
async function readChatViews(
  database: Database,
  chat: ChatRow,
): Promise<Map<string, Chat>> {
  const rows = await selectMemberRows(database, chat);
  const memberIds = rows.map(row => row.userId);
  const buildView = ({
    lastMessage,
    lastMessageAt,
    unreadSequences,
  }: MemberRow): Chat => ({
    id: chat.id,
    type: chat.showId === null ? 'band' : 'show',
    showId: chat.showId,
    bandId: chat.bandId,
    memberIds,
    lastSequence: chat.lastSequence,
    lastMessage: lastMessage && {
      ...lastMessage,
      text: getMessagePreview(lastMessage.text),
    },
    lastMessageAt,
    unreadSequences,
  });
  return new Map(rows.map(row => [row.userId, buildView(row)]));
}

/** Sends each member their record of the locked `chat`, and returns those records by user id. */
export async function publishChat(
  transaction: RecordTransaction,
  chat: ChatRow,
): Promise<Map<string, Chat>> {
  const views = await readChatViews(transaction.database, chat);
  for (const [userId, data] of views) {
    transaction.publishRecord({ userId, type: 'chat', id: chat.id, data });
  }
  return views;
}
