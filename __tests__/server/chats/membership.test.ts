import { getChatId } from '../../../model/chats/chat';
import { buildDelete, buildUpsert } from '../../../model/sync/change';
import { removeUserFromChats } from '../../../server/chats/removeUserFromChats';
import { runTransaction } from '../../../server/sync/runTransaction';
import { buildBandAnswer, createBand } from '../../support/band';
import { createShowChat } from '../../support/showChat';
import { setUpTestServer } from '../../support/testServer';
import { connectSocket } from '../../support/testSocket';
import {
  createHttpClient,
  signUpUser,
  type TestUser,
} from '../../support/testUser';

const server = setUpTestServer();

const ALL_REFUSED = { join: 'forbidden', read: 403, send: 'forbidden' };
const ALL_ALLOWED = { join: undefined, read: 200, send: undefined };

/** Returns the error codes of `join` and `message:send`, and the status of the history route. */
async function tryChatAccess(user: TestUser, chatId: string) {
  const client = await connectSocket(server, user);
  return {
    join: (await client.socket.emitWithAck('join', chatId)).error?.code,
    read: (await user.http.get(`/chats/${chatId}/messages`)).status,
    send: (await client.sendMessage(chatId, 'Hello')).error?.code,
  };
}

describe('a show’s chat', () => {
  test('is created once when two members join at once', async () => {
    const { priya, dana, chatId, showId } = await createShowChat(server);
    const clients = [
      await connectSocket(server, priya),
      await connectSocket(server, dana),
    ];

    const results = await Promise.all(
      clients.map(({ socket }) => socket.emitWithAck('join', chatId)),
    );

    expect(results.map(({ data }) => data.id)).toEqual([chatId, chatId]);
    expect(await dana.pullRecords('chat')).toMatchObject([
      { type: 'show', showId, memberIds: [priya.userId, dana.userId].sort() },
    ]);
  });

  test('cannot be created by a stranger', async () => {
    const { chatId } = await createShowChat(server);
    const theo = await signUpUser(server, 'Theo');

    expect(await tryChatAccess(theo, chatId)).toEqual(ALL_REFUSED);
  });

  test('refuses an invited player who has not confirmed', async () => {
    const { priya, marcus, chatId, postMessages } =
      await createShowChat(server);
    await postMessages(priya, 'Members only');

    expect(await tryChatAccess(marcus, chatId)).toEqual(ALL_REFUSED);
    expect(JSON.stringify(await marcus.pullItems())).not.toContain(
      'Members only',
    );
  });

  test('has no history without a session', async () => {
    const { chatId } = await createShowChat(server);

    const response = await createHttpClient(server).get(
      `/chats/${chatId}/messages`,
    );

    expect(response.status).toBe(401);
  });

  test('gives a player who confirms late the earlier messages, none of them unread', async () => {
    const { priya, marcus, marcusSlotId, postMessages, fetchTexts } =
      await createShowChat(server);
    await postMessages(priya, 'Wear black');

    await marcus.saveChanges(
      buildUpsert('lineupMember', marcusSlotId, { status: 'confirmed' }),
    );

    expect(await fetchTexts(marcus)).toEqual(['Wear black']);
    expect(await marcus.pullRecords('chat')).toMatchObject([
      { unreadSequences: [] },
    ]);
  });

  test('stops reaching a removed member’s open socket at once', async () => {
    const { priya, dana, chatId, postMessages, removeDana } =
      await createShowChat(server);
    const reader = await connectSocket(server, dana);
    await reader.socket.emitWithAck('join', chatId);
    await postMessages(priya, 'Before');

    await removeDana();
    await postMessages(priya, 'After');

    expect(await reader.listReceivedTexts()).toEqual(['Before']);
  });

  test('refuses a removed member, who also loses its record', async () => {
    const { dana, chatId, postMessages, removeDana } =
      await createShowChat(server);
    await postMessages(dana, 'Before');

    await removeDana();

    expect(await tryChatAccess(dana, chatId)).toEqual(ALL_REFUSED);
    expect(await dana.pullRecords('chat')).toEqual([]);
  });

  test('is deleted with its show', async () => {
    const { priya, dana, chatId, showId, postMessages } =
      await createShowChat(server);
    await postMessages(priya, 'Hello');

    await priya.saveChanges(buildDelete('show', showId));

    expect(await tryChatAccess(priya, chatId)).toEqual(ALL_REFUSED);
    expect(await dana.pullRecords('chat')).toEqual([]);
  });
});

describe('a band’s chat', () => {
  async function createBandChat() {
    const band = await createBand(server);
    const chatId = getChatId('band', band.bandId);
    const sender = await connectSocket(server, band.priya);
    await sender.sendMessage(chatId, 'Rehearsal on Tuesday');
    return { ...band, chatId };
  }

  test('notifies an accepted member', async () => {
    const { dana } = await createBandChat();

    expect(await dana.pullRecords('notification')).toContainEqual(
      expect.objectContaining({ title: 'Priya in Night Owls' }),
    );
  });

  test('refuses an invited member', async () => {
    const { marcus, chatId } = await createBandChat();

    expect(await tryChatAccess(marcus, chatId)).toEqual(ALL_REFUSED);
  });

  test('admits a member once they accept', async () => {
    const { marcus, bandId, chatId } = await createBandChat();

    await marcus.saveChanges(buildBandAnswer(bandId, marcus, 'accepted'));

    expect(await tryChatAccess(marcus, chatId)).toEqual(ALL_ALLOWED);
  });

  test('refuses a removed member', async () => {
    const { priya, dana, danaMemberId, chatId } = await createBandChat();

    await priya.saveChanges(buildDelete('bandMember', danaMemberId));

    expect(await tryChatAccess(dana, chatId)).toEqual(ALL_REFUSED);
  });

  test('is deleted with its band', async () => {
    const { priya, dana, bandId, chatId } = await createBandChat();

    await priya.saveChanges(buildDelete('band', bandId));

    expect(await tryChatAccess(dana, chatId)).toEqual(ALL_REFUSED);
  });
});

describe('removeUserFromChats', () => {
  function removeUser({ userId }: TestUser) {
    return runTransaction(server.context, userId, transaction =>
      removeUserFromChats(transaction, userId),
    );
  }

  test('removes a member’s words from others’ history, previews and notifications', async () => {
    const { priya, dana, postMessages, fetchTexts } =
      await createShowChat(server);
    await postMessages(priya, 'Wear black');
    await postMessages(dana, 'My address is 12 Elm St');

    await removeUser(dana);

    expect(await fetchTexts(priya)).toEqual(['Wear black']);
    expect(JSON.stringify(await priya.pullItems())).not.toContain('Elm St');
  });

  test('deletes the chats of an owner’s shows', async () => {
    const { priya, dana, postMessages } = await createShowChat(server);
    await postMessages(dana, 'Hello');

    await removeUser(priya);

    expect(await dana.pullRecords('chat')).toEqual([]);
  });
});

test('confirming a player publishes the show’s chat before anyone joins it', async () => {
  const { dana, showId } = await createShowChat(server);

  expect(await dana.pullRecords('chat')).toMatchObject([
    { id: `show-chat:${showId}`, lastSequence: 0 },
  ]);
});
