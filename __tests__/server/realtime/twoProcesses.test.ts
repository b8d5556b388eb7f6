import { sql } from 'kysely';
import {
  startServerProcess,
  type ServerProcess,
} from '../../../dev/benchmarks/serverProcess';
import { buildNewEntry } from '../../support/changes';
import { createShowChat } from '../../support/showChat';
import { setUpTestServer } from '../../support/testServer';
import { connectSocket } from '../../support/testSocket';
import { waitUntil } from '../../support/waitUntil';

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

test('events cross processes again after the listening connections are lost', async () => {
  const { priya, reader, postMessages } = await connectReader();
  const { database } = server.context;
  const listListenerPids = async () => {
    const { rows } = await sql<{ pid: number }>`
      SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND state = 'idle' AND query LIKE 'LISTEN%'
    `.execute(database);
    return rows.map(row => row.pid);
  };
  const lostPids = await listListenerPids();
  await sql`SELECT pg_terminate_backend(unnest(${lostPids}::integer[]))`.execute(
    database,
  );
  await waitUntil(async () => {
    const pids = await listListenerPids();
    return pids.filter(pid => !lostPids.includes(pid)).length === 2;
  });
  const message = reader.waitForEvent('message:new');

  await postMessages(priya, 'Hello');

  expect(await message).toMatchObject({ text: 'Hello' });
});
