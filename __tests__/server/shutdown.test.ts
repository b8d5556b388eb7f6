import { once } from 'node:events';
import { connect } from 'node:net';
import { lockUser } from '../../server/sync/runTransaction';
import { waitForBlockedQuery } from '../support/blockedQueries';
import { buildNewEntry } from '../support/changes';
import { createShowChat } from '../support/showChat';
import { setUpTestServer } from '../support/testServer';
import { connectSocket } from '../support/testSocket';
import { signUpUser } from '../support/testUser';

const server = setUpTestServer();

/** Stops `instance` while the request of `startRequest` waits for the lock of `userId`. Returns its result. */
async function stopDuringRequest(instance, userId: string, startRequest) {
  const { database } = server.context;
  const tasks = await database.transaction().execute(async lockHolder => {
    await lockUser(lockHolder, userId);
    const request = startRequest();
    await waitForBlockedQuery(database);
    return [request, instance.stop()];
  });
  const [result] = await Promise.all(tasks);
  return result;
}

test('a push in progress at shutdown is answered', async () => {
  const instance = await server.startInstance();
  const theo = await signUpUser({ ...server, url: instance.url }, 'Theo');
  const rejections = await stopDuringRequest(instance, theo.userId, () =>
    theo.pushChanges(buildNewEntry()),
  );

  expect(rejections).toEqual([]);
});

test('a keep-alive connection serves no further request at shutdown', async () => {
  const instance = await server.startInstance();
  const theo = await signUpUser({ ...server, url: instance.url }, 'Theo');

  const outcome = await stopDuringRequest(instance, theo.userId, async () => {
    await theo.saveChanges(buildNewEntry());
    return theo.http.get('/health').catch(() => 'closed');
  });

  expect(outcome).toBe('closed');
});

test('messages that a socket sent before shutdown are stored', async () => {
  const { priya, chatId, fetchTexts } = await createShowChat(server);
  const instance = await server.startInstance();
  const { sendMessage } = await connectSocket(instance, priya);

  await stopDuringRequest(instance, priya.userId, () =>
    Promise.allSettled([
      sendMessage(chatId, 'First'),
      sendMessage(chatId, 'Second'),
    ]),
  );

  expect(await fetchTexts(priya)).toEqual(['First', 'Second']);
});

test('a connection that never sent a request is closed at shutdown', async () => {
  const instance = await server.startInstance();
  const socket = connect(Number(new URL(instance.url).port), '127.0.0.1');
  const closing = once(socket, 'close');
  await once(socket, 'connect');
  // Connections are accepted in order, so this response proves that the server has the socket.
  await fetch(`${instance.url}/health`);

  await instance.stop();
  await closing;

  expect(socket.bytesRead).toBe(0);
});
