import { createShowChat } from '../../support/showChat';
import { setUpTestServer } from '../../support/testServer';
import { connectSocket } from '../../support/testSocket';
import { signUpUser } from '../../support/testUser';

const server = setUpTestServer();

const MALFORMED_PAYLOADS = [
  null,
  42,
  '',
  'a\0b',
  [],
  {},
  Buffer.from('binary'),
  { chatId: { length: 1 }, clientId: 1, text: [], entryId: null },
  { chatId: 'show-chat:a', clientId: 'a', text: '\ud83c', played: 'yes' },
];

test.each([undefined, 'unknown', { length: 1 }])(
  'a handshake with the token %p is refused',
  async token => {
    await expect(connectSocket(server, { token })).rejects.toThrow(
      'unauthenticated',
    );
  },
);

test('signing out closes the session’s socket before the next message', async () => {
  const { priya, dana, postMessages } = await createShowChat(server);
  const reader = await connectSocket(server, dana);
  const firstEvent = Promise.race([
    reader.waitForEvent('disconnect'),
    reader.waitForEvent('message:new'),
  ]);

  await dana.http.post('/auth/logout');
  await postMessages(priya, 'After');

  expect(await firstEvent).toBe('io server disconnect');
});

describe.each(['join', 'message:send', 'queue:advance'])('%s', eventName => {
  test('answers every malformed payload with "invalid"', async () => {
    const { socket } = await connectSocket(
      server,
      await signUpUser(server, 'Theo'),
    );

    const results = await Promise.all(
      MALFORMED_PAYLOADS.map(payload => socket.emitWithAck(eventName, payload)),
    );

    expect(new Set(results.map(({ error }) => error.code))).toEqual(
      new Set(['invalid']),
    );
  });

  test('without a payload or an acknowledgement callback leaves the socket working', async () => {
    const { priya, chatId } = await createShowChat(server);
    const sender = await connectSocket(server, priya);

    sender.socket.emit(eventName);
    sender.socket.emit(eventName, null, 'not a function');

    expect(await sender.sendMessage(chatId, 'Hello')).toMatchObject({
      data: { sequence: 1 },
    });
  });
});

test.each([
  ['that Socket.IO cannot parse', '2{not json'],
  ['over 64 KB', `2["join","${'a'.repeat(70_000)}"]`],
])('a packet %s closes only its own socket', async (_description, packet) => {
  const { priya, dana, chatId } = await createShowChat(server);
  const faultyClient = await connectSocket(server, dana);
  const sender = await connectSocket(server, priya);

  faultyClient.socket.io.engine.write(packet);
  await faultyClient.waitForEvent('disconnect');

  expect(await sender.sendMessage(chatId, 'Hello')).toMatchObject({
    data: { sequence: 1 },
  });
});
