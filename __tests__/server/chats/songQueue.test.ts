import { getSongQueue } from '../../../model/chats/songQueue';
import { waitForBlockedQuery } from '../../support/blockedQueries';
import { createShowChat } from '../../support/showChat';
import { setUpTestServer } from '../../support/testServer';
import { connectSocket } from '../../support/testSocket';
import type { TestUser } from '../../support/testUser';

const server = setUpTestServer();

async function createSongQueue() {
  const chat = await createShowChat(server);
  const entryIds = await chat.saveSetlist('Opener', 'Ballad', 'Closer');
  return {
    ...chat,
    async tapSong(user: TestUser, songIndex: number, played = true) {
      const { socket } = await connectSocket(server, user);
      return socket.emitWithAck('queue:advance', {
        chatId: chat.chatId,
        entryId: entryIds[songIndex],
        played,
      });
    },
    async pullCurrentTitle() {
      return getSongQueue(await chat.priya.pullRecords('setlistEntry')).current
        ?.title;
    },
  };
}

test('a confirmed player advances the queue for the leader', async () => {
  const { dana, tapSong, pullCurrentTitle } = await createSongQueue();

  await tapSong(dana, 0);

  expect(await pullCurrentTitle()).toBe('Ballad');
});

test('two members who tap the same song advance the queue once', async () => {
  const { priya, dana, tapSong, pullCurrentTitle } = await createSongQueue();

  const results = await Promise.all([tapSong(priya, 0), tapSong(dana, 0)]);

  expect(results.map(({ data }) => data.hasMoved).sort()).toEqual([
    false,
    true,
  ]);
  expect(await pullCurrentTitle()).toBe('Ballad');
});

test('a step back makes the previous song current', async () => {
  const { dana, tapSong, pullCurrentTitle } = await createSongQueue();
  await tapSong(dana, 0);
  await tapSong(dana, 1);

  await tapSong(dana, 1, false);

  expect(await pullCurrentTitle()).toBe('Ballad');
});

test('a step back from a device that is a song behind is ignored', async () => {
  const { priya, dana, tapSong, pullCurrentTitle } = await createSongQueue();
  await tapSong(priya, 0);
  await tapSong(priya, 1);

  await tapSong(dana, 0, false);

  expect(await pullCurrentTitle()).toBe('Closer');
});

test('a player who has not confirmed cannot advance the queue', async () => {
  const { marcus, tapSong } = await createSongQueue();

  const { error } = await tapSong(marcus, 0);

  expect(error.code).toBe('forbidden');
});

test('a step that names no song advances the current one', async () => {
  const { dana, chatId, pullCurrentTitle } = await createSongQueue();
  const { socket } = await connectSocket(server, dana);

  await socket.emitWithAck('queue:advance', { chatId });

  expect(await pullCurrentTitle()).toBe('Ballad');
});

test('a step that waits for its show’s lock holds no lock on the chat', async () => {
  const { dana, showId, chatId, tapSong } = await createSongQueue();
  const { database } = server.context;
  let step;

  const unlockedChats = await database.transaction().execute(async push => {
    await push
      .selectFrom('shows')
      .select('id')
      .where('id', '=', showId)
      .forUpdate()
      .execute();
    step = tapSong(dana, 0);
    await waitForBlockedQuery(database);
    return push
      .selectFrom('chats')
      .select('id')
      .where('id', '=', chatId)
      .forUpdate()
      .skipLocked()
      .execute();
  });
  await step;

  expect(unlockedChats).toHaveLength(1);
});
