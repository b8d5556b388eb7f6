import { buildMarkReadChanges } from '../notifications/notificationList';
import { buildUpsert, type Change } from '../sync/change';
import type { RecordTable, RecordTables } from '../sync/RecordTable';
import type { Chat } from './chat';
import { getReadMarkerId, type ReadMarker } from './readMarker';

function getReadSequence(
  markers: RecordTable<ReadMarker>,
  userId: string,
  chatId: string,
): number {
  return markers.getById(getReadMarkerId(userId, chatId))?.sequence ?? 0;
}

export function countUnreadMessages(
  markers: RecordTable<ReadMarker>,
  userId: string,
  chat: Chat,
): number {
  const readSequence = getReadSequence(markers, userId, chat.id);
  return chat.unreadSequences.filter(sequence => sequence > readSequence)
    .length;
}

/** Returns the changes that mark a chat's notifications read, and its messages up to `sequence`. */
export function buildChatReadChanges(
  tables: Pick<RecordTables, 'notification' | 'readMarker'>,
  userId: string,
  chatId: string,
  sequence: number,
): Change[] {
  const changes = buildMarkReadChanges(
    tables.notification.listAll().filter(({ refId }) => refId === chatId),
  );
  if (sequence > getReadSequence(tables.readMarker, userId, chatId)) {
    changes.push(
      buildUpsert('readMarker', getReadMarkerId(userId, chatId), {
        chatId,
        sequence,
      }),
    );
  }
  return changes;
}
