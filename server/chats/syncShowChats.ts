import { getChatId, listShowChatMemberIds } from '../../model/chats/chat';
import { isDeepEqual } from '../../model/common/comparison';
import type { ShowSnapshot } from '../../model/sync/buildShowRecords';
import type { RecordTransaction, ShowChange } from '../sync/RecordTransaction';
import { insertChat, lockChats, replaceChatMembers } from './chatMembers';

function listMemberIds(snapshot: ShowSnapshot | undefined): string[] {
  return snapshot ? listShowChatMemberIds(snapshot.show, snapshot.members) : [];
}

/** Applies changed lineups to their chats. A second member creates one, and deleting the show deletes it. */
export async function syncShowChats(
  transaction: RecordTransaction,
  changes: ShowChange[],
): Promise<void> {
  const memberIdsByChat = new Map<string, string[]>();
  for (const { showId, before, after } of changes) {
    const memberIds = listMemberIds(after);
    if (before && !isDeepEqual(listMemberIds(before), memberIds)) {
      memberIdsByChat.set(getChatId('show', showId), memberIds);
      if (memberIds.length > 1) {
        await insertChat(transaction.database, 'show', showId);
      }
    }
  }
  const chatIds = [...memberIdsByChat.keys()];
  for (const chat of await lockChats(transaction.database, chatIds)) {
    await replaceChatMembers(
      transaction,
      chat,
      memberIdsByChat.get(chat.id) ?? [],
    );
  }
}
