import { randomUUID } from 'node:crypto';
import { getChatId } from '../../model/chats/chat';
import { getSetlistEntryId } from '../../model/songs/setlistEntry';
import { buildUpsert } from '../../model/sync/change';
import { sendMessage } from '../../server/chats/sendMessage';
import { createBookedShow } from './bookedShow';
import { buildNewSetlist, buildNewSong } from './changes';
import type { TestServer } from './testServer';
import type { TestUser } from './testUser';

/** Returns the texts `Message 1` to `Message <count>`. */
export function listNumberedTexts(count: number) {
  return Array.from({ length: count }, (_, index) => `Message ${index + 1}`);
}

/** The show of `createBookedShow`. Priya and Dana are in its chat, and Marcus is only invited. */
export async function createShowChat(server: TestServer) {
  const show = await createBookedShow(server);
  const { priya, showId } = show;
  const chatId = getChatId('show', showId);
  const rateLimiter = { ...server.context.rateLimiter, async countUse() {} };

  return {
    ...show,
    chatId,

    /** Sends `texts` in order, with no socket and no rate limit. */
    async postMessages(sender: TestUser, ...texts: string[]) {
      for (const text of texts) {
        await sendMessage({ ...server.context, rateLimiter }, sender.userId, {
          clientId: randomUUID(),
          chatId,
          text,
        });
      }
    },

    async fetchTexts(reader: TestUser, page?: number): Promise<string[]> {
      const { data } = await reader.http.get(`/chats/${chatId}/messages`, {
        params: { page },
      });
      return data.messages.map(message => message.text);
    },

    /** Makes `titles` the setlist, and returns the ids of its entries. */
    async saveSetlist(...titles: string[]) {
      const songs = titles.map(title => buildNewSong(title));
      await priya.saveChanges(...buildNewSetlist(showId, songs));
      return songs.map(song => getSetlistEntryId(showId, song.recordId));
    },

    removeDana: () =>
      priya.saveChanges(
        buildUpsert('lineupMember', show.danaSlotId, { status: 'removed' }),
      ),
  };
}
