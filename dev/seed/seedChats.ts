import { randomUUID } from 'node:crypto';
import { getChatId } from '../../model/chats/chat';
import { getReadMarkerId } from '../../model/chats/readMarker';
import { MINUTE_MS } from '../../model/common/isoDate';
import { buildUpsert } from '../../model/sync/change';
import { sendMessage } from '../../server/chats/sendMessage';
import { findNextShow } from './bandShows';
import { TRIO_BAND_ID } from './seedBands';
import type { SeedContext } from './SeedContext';
import type { SeedRole } from './testLogins';

type SeedMessage = [ageMinutes: number, sender: SeedRole, text: string];

const BAND_MESSAGES: SeedMessage[] = [
  [
    2_950,
    'leader',
    'Rosa wants us every other Friday through the summer. Same money, and dinner.',
  ],
  [2_935, 'drummer', 'In. Is the house kit staying?'],
  [2_930, 'leader', 'It is. Bring cymbals and a snare.'],
  [1_500, 'bassist', 'Count me in. Can we run the new charts first?'],
  [1_480, 'leader', 'Tuesday at 7, my place?'],
  [190, 'drummer', 'Works for me.'],
];

const SHOW_MESSAGES: SeedMessage[] = [
  [320, 'leader', 'Setlist is up. All black, and load in through the alley.'],
  [45, 'drummer', 'Anyone need a ride from East Nashville?'],
  [12, 'bassist', 'Yes please, if the upright fits.'],
];

async function seedConversation(
  { server, userIds, pushChanges }: SeedContext,
  chatId: string,
  messages: SeedMessage[],
): Promise<void> {
  for (const [ageMinutes, sender, text] of messages) {
    const senderId = userIds[sender];
    const getNow = (): number => server.getNow() - ageMinutes * MINUTE_MS;
    const { sequence } = await sendMessage({ ...server, getNow }, senderId, {
      clientId: randomUUID(),
      chatId,
      text,
    });
    await pushChanges(sender, [
      buildUpsert('readMarker', getReadMarkerId(senderId, chatId), {
        chatId,
        sequence,
      }),
    ]);
  }
}

export async function seedChats(context: SeedContext): Promise<void> {
  const showId = findNextShow(context, 'blue-room').id;
  await seedConversation(
    context,
    getChatId('band', TRIO_BAND_ID),
    BAND_MESSAGES,
  );
  await seedConversation(context, getChatId('show', showId), SHOW_MESSAGES);
}
