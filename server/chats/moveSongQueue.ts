import { parseChatId } from '../../model/chats/chat';
import { getSongQueue, type QueueStep } from '../../model/chats/songQueue';
import { HttpError } from '../http/HttpError';
import type { ServerContext } from '../ServerContext';
import { requireActiveSubscription } from '../subscription/requireActiveSubscription';
import { runTransaction } from '../sync/runTransaction';
import { lockMemberChat } from './chatAccess';

/**
 * Applies `step` for the member `userId`, unless the queue has moved since their device displayed
 * it. The changed setlist entry reaches every member through sync.
 */
export async function moveSongQueue(
  context: ServerContext,
  userId: string,
  step: QueueStep,
): Promise<{ hasMoved: boolean }> {
  await requireActiveSubscription(context, userId);
  const key = parseChatId(step.chatId);
  if (key?.type !== 'show') {
    throw new HttpError(
      400,
      'invalid',
      'chatId: Only a show’s chat has a song queue.',
    );
  }
  const showId = key.parentId;
  return runTransaction(context, userId, async transaction => {
    const { records, now } = transaction;
    // A push locks a show before its chat, so the reverse order here would deadlock.
    await transaction.lockShows([showId]);
    await lockMemberChat(transaction, userId, step.chatId);
    const queue = getSongQueue(records.listByShow('setlistEntry', showId));
    const entry = step.played ? queue.current : queue.previous;
    if (!entry || (step.entryId && step.entryId !== entry.id)) {
      return { hasMoved: false };
    }
    records.putRecord('setlistEntry', {
      ...entry,
      played: step.played,
      updatedAt: now,
    });
    const metadata = transaction.getRowMetadata('setlistEntry', entry.id);
    metadata.fieldUpdatedAt.played = now;
    return { hasMoved: true };
  });
}
