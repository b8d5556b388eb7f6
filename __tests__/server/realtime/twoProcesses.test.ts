import {
  startServerProcess,
  type ServerProcess,
} from '../../../dev/benchmarks/serverProcess';
import { buildNewEntry } from '../../support/changes';
import { createShowChat } from '../../support/showChat';
import { setUpTestServer } from '../../support/testServer';
import { connectSocket } from '../../support/testSocket';

const server = setUpTestServer();
let otherProcess: ServerProcess;

beforeAll(async () => {
  otherProcess = await startServerProcess(
    server.context.configuration.databaseUrl,
  );
});
afterAll(() => otherProcess.stop());

/** Connects Dana to the other process. Everything else goes to `server`. */
async function connectReader() {
  // The other process uses the real clock.
  server.clock.setTime(new Date().toISOString());
  const chat = await createShowChat(server);
  return { ...chat, reader: await connectSocket(otherProcess, chat.dana) };
}

test.each([
  ['a short message', 'Hello'],
  [
    'a message over PostgreSQL’s 8,000-byte NOTIFY limit',
    '\u0001'.repeat(2_000),
  ],
])('%s reaches a socket on another process', async (_description, text) => {
  const { priya, chatId, reader } = await connectReader();
  const sender = await connectSocket(server, priya);
  const message = reader.waitForEvent('message:new');

  await sender.sendMessage(chatId, text);

  expect(await message).toMatchObject({ senderName: 'Priya', text });
});

test('notification:new reaches a socket on another process', async () => {
  const { priya, reader, postMessages } = await connectReader();
  const notification = reader.waitForEvent('notification:new');

  await postMessages(priya, 'Hello');

  expect(await notification).toMatchObject({
    kind: 'chatMessage',
    body: 'Hello',
  });
});

test('sync:changed reaches a socket on another process, with no payload', async () => {
  const { dana, reader } = await connectReader();
  const payload = reader.waitForEvent('sync:changed');

  await dana.saveChanges(buildNewEntry());

  await expect(payload).resolves.toBeUndefined();
});

test('signing out closes a socket on another process', async () => {
  const { dana, reader } = await connectReader();
  const reason = reader.waitForEvent('disconnect');

  await dana.http.post('/auth/logout');

  expect(await reason).toBe('io server disconnect');
});
