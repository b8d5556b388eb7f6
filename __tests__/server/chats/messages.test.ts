import { getReadMarkerId } from '../../../model/chats/readMarker';
import { buildUpsert } from '../../../model/sync/change';
import { removeContent } from '../../../server/moderation/removeContent';
import { runTransaction } from '../../../server/sync/runTransaction';
import { buildBlock } from '../../support/network';
import { createShowChat, listNumberedTexts } from '../../support/showChat';
import { setUpTestServer } from '../../support/testServer';
import { connectSocket } from '../../support/testSocket';

const AFTER_TRIAL_TIME = '2027-02-20T12:00:00-06:00';

const server = setUpTestServer();

test('a message is acknowledged with its sequence number, and reaches the other member', async () => {
  const { priya, dana, chatId } = await createShowChat(server);
  const sender = await connectSocket(server, priya);
  const reader = await connectSocket(server, dana);

  const { data } = await sender.sendMessage(chatId, 'Load-in is at 6');

  expect(data).toMatchObject({ sequence: 1, senderName: 'Priya' });
  expect(await reader.listReceivedTexts()).toEqual(['Load-in is at 6']);
});

test('a resend after a lost acknowledgement gives one message', async () => {
  const { priya, dana, chatId, fetchTexts } = await createShowChat(server);
  const reader = await connectSocket(server, dana);
  const { socket } = await connectSocket(server, priya);
  socket.emit('message:send', { clientId: 'first', chatId, text: 'Hello' });
  await reader.waitForEvent('message:new');
  socket.disconnect();

  const sender = await connectSocket(server, priya);
  const { data } = await sender.sendMessage(chatId, 'Hello', 'first');

  expect(data.sequence).toBe(1);
  expect(await fetchTexts(dana)).toEqual(['Hello']);
  expect(await reader.listReceivedTexts()).toEqual(['Hello']);
});

test('one clientId on two sockets at once gives one message', async () => {
  const { priya, chatId, fetchTexts } = await createShowChat(server);
  const senders = [
    await connectSocket(server, priya),
    await connectSocket(server, priya),
  ];

  const results = await Promise.all(
    senders.map(sender => sender.sendMessage(chatId, 'Hello', 'first')),
  );

  expect(results.map(({ data }) => data.sequence)).toEqual([1, 1]);
  expect(await fetchTexts(priya)).toEqual(['Hello']);
});

test('two members who use the same clientId at once get consecutive sequence numbers', async () => {
  const { priya, dana, chatId } = await createShowChat(server);
  const senders = [
    await connectSocket(server, priya),
    await connectSocket(server, dana),
  ];

  const results = await Promise.all(
    senders.map(sender => sender.sendMessage(chatId, 'Hello', 'first')),
  );

  expect(results.map(({ data }) => data.sequence).sort()).toEqual([1, 2]);
});

test('messages sent without waiting for acknowledgements keep their order', async () => {
  const { priya, chatId, fetchTexts } = await createShowChat(server);
  const sender = await connectSocket(server, priya);

  await Promise.all(
    ['A', 'B', 'C', 'D', 'E'].map(text => sender.sendMessage(chatId, text)),
  );

  expect(await fetchTexts(priya)).toEqual(['A', 'B', 'C', 'D', 'E']);
});

test('history comes in pages of 50, and the last page is the default', async () => {
  const { priya, dana, postMessages, fetchTexts } =
    await createShowChat(server);

  await postMessages(priya, ...listNumberedTexts(52));

  expect(await fetchTexts(dana, 0)).toHaveLength(50);
  expect(await fetchTexts(dana)).toEqual(['Message 51', 'Message 52']);
});

test.each(['-1', '1.5', 'last', '99999999999'])(
  'page=%s is refused with 400',
  async page => {
    const { dana, chatId } = await createShowChat(server);

    const response = await dana.http.get(
      `/chats/${chatId}/messages?page=${page}`,
    );

    expect(response.status).toBe(400);
  },
);

test('a chat has one notification, which quotes its latest message', async () => {
  const { priya, dana, postMessages } = await createShowChat(server);

  await postMessages(priya, 'Load-in is at 6', 'Wear black');

  const notifications = await dana.pullRecords('notification');
  expect(
    notifications.filter(({ kind }) => kind === 'chatMessage'),
  ).toMatchObject([
    { title: 'Priya in Blue Room', body: 'Wear black', read: false },
  ]);
});

test('a preview is not cut inside an emoji', async () => {
  const { priya, dana, postMessages } = await createShowChat(server);

  await postMessages(priya, `a${'🎸'.repeat(100)}`);

  expect(await dana.pullRecords('chat')).toMatchObject([
    { lastMessage: { text: `a${'🎸'.repeat(79)}…` } },
  ]);
});

test('a member’s own messages are not unread', async () => {
  const { priya, dana, postMessages } = await createShowChat(server);

  await postMessages(priya, 'Load-in is at 6');
  await postMessages(dana, 'See you there');

  expect(await dana.pullRecords('chat')).toMatchObject([
    { unreadSequences: [1] },
  ]);
});

test('a device that has read less does not move the read marker back', async () => {
  const { dana, chatId } = await createShowChat(server);
  const markerId = getReadMarkerId(dana.userId, chatId);
  await dana.saveChanges(
    buildUpsert('readMarker', markerId, { chatId, sequence: 5 }),
  );

  await dana.saveChanges(
    buildUpsert('readMarker', markerId, { chatId, sequence: 2 }),
  );

  expect(await dana.pullRecords('readMarker')).toMatchObject([{ sequence: 5 }]);
});

test('a blocked sender’s message does not reach the blocker by socket, history or sync', async () => {
  const { priya, dana, postMessages, fetchTexts } =
    await createShowChat(server);
  await dana.saveChanges(buildBlock(dana, priya));
  const reader = await connectSocket(server, dana);

  await postMessages(priya, 'Unwelcome');

  expect(await reader.listReceivedTexts()).toEqual([]);
  expect(await fetchTexts(dana)).toEqual([]);
  expect(JSON.stringify(await dana.pullItems())).not.toMatch(
    /Unwelcome|chatMessage/,
  );
});

test('a message that the operator removes also leaves the chat’s preview', async () => {
  const { priya, dana, chatId } = await createShowChat(server);
  const sender = await connectSocket(server, priya);
  const { data } = await sender.sendMessage(chatId, 'Unwelcome');

  await runTransaction(server.context, priya.userId, transaction =>
    removeContent(transaction, { kind: 'message', id: data.id }),
  );

  expect(JSON.stringify(await dana.pullItems())).not.toContain('Unwelcome');
});

test('a message of 2,001 characters is refused', async () => {
  const { priya, chatId } = await createShowChat(server);
  const sender = await connectSocket(server, priya);

  expect(await sender.sendMessage(chatId, 'a'.repeat(2_001))).toEqual({
    error: { code: 'invalid', message: 'text: Use 2000 characters or fewer.' },
  });
});

test('the 61st message in a minute is refused', async () => {
  const { priya, chatId } = await createShowChat(server);
  const sender = await connectSocket(server, priya);

  const results = await Promise.all(
    listNumberedTexts(61).map(text => sender.sendMessage(chatId, text)),
  );

  expect(results.slice(59)).toMatchObject([
    { data: { sequence: 60 } },
    { error: { code: 'rate_limited' } },
  ]);
});

describe('after the subscription expires', () => {
  async function sendThenExpire() {
    const chat = await createShowChat(server);
    const sender = await connectSocket(server, chat.priya);
    await sender.sendMessage(chat.chatId, 'Hello', 'first');
    server.clock.setTime(AFTER_TRIAL_TIME);
    return { ...chat, sender };
  }

  test('a new message is refused', async () => {
    const { sender, chatId } = await sendThenExpire();

    const { error } = await sender.sendMessage(chatId, 'Too late');

    expect(error.code).toBe('subscription_expired');
  });

  test('a resend of a stored message is still acknowledged', async () => {
    const { sender, chatId } = await sendThenExpire();

    const { data } = await sender.sendMessage(chatId, 'Hello', 'first');

    expect(data.sequence).toBe(1);
  });

  test('history stays readable', async () => {
    const { priya, fetchTexts } = await sendThenExpire();

    expect(await fetchTexts(priya)).toEqual(['Hello']);
  });
});
