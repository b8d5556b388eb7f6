import type { BandRoster } from '../../model/bands/bandRoster';
import { getChatId, listBandChatMemberIds } from '../../model/chats/chat';
import type { RecordTransaction } from '../sync/RecordTransaction';
import { lockChats, replaceChatMembers } from './chatMembers';

/** Applies `roster` to the chat of the locked band `bandId`. Without a roster it deletes the chat. */
export async function syncBandChat(
  transaction: RecordTransaction,
  bandId: string,
  roster: BandRoster | undefined,
): Promise<void> {
  const [chat] = await lockChats(transaction.database, [
    getChatId('band', bandId),
  ]);
  if (chat) {
    await replaceChatMembers(
      transaction,
      chat,
      roster ? listBandChatMemberIds(roster) : [],
    );
  }
}
