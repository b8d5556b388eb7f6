import { waitFor } from '@testing-library/react-native';
import { getChatId } from '../../model/chats/chat';
import { getUserRoom } from '../../server/realtime/rooms';
import { createBookedShow } from '../support/bookedShow';
import { createFillFixture, createOpenRequest } from '../support/fillRequests';
import { renderSignedInApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { signUpUser } from '../support/testUser';
import { waitUntil } from '../support/waitUntil';

const server = setUpTestServer();

function countSockets({ userId }) {
  return (
    server.context.sockets.of('/').adapter.rooms.get(getUserRoom(userId))
      ?.size ?? 0
  );
}

/** Waits for both the account's socket and that of Push. */
async function renderConnectedApp(user) {
  const app = await renderSignedInApp(server, user);
  await waitUntil(() => countSockets(user) === 2);
  return app;
}

test('a new notification is displayed as a banner', async () => {
  const { requestId, signUpBassist, sendRequest } =
    await createFillFixture(server);
  const app = await renderConnectedApp(await signUpBassist('Dana'));

  await sendRequest();

  await waitFor(() =>
    expect(
      app.services.localNotifications.displayedNotifications,
    ).toMatchObject([
      {
        title: 'Priya needs a sub on bass',
        payload: { kind: 'fillRequest', refId: requestId },
      },
    ]),
  );
});

test('a tap on a banner opens its record and marks it read', async () => {
  const { dana, requestId } = await createOpenRequest(server);
  const app = await renderSignedInApp(server, dana);

  app.services.localNotifications.tapNotification({
    kind: 'fillRequest',
    refId: requestId,
  });

  expect(await app.findByText('Charts provided')).toBeVisible();
  await waitFor(async () =>
    expect(await dana.pullRecords('notification')).toMatchObject([
      { read: true },
    ]),
  );
});

test('only the chat on screen gets no banner', async () => {
  const { dana, showId } = await createBookedShow(server);
  const app = await renderSignedInApp(server, dana);
  await app.pressControl('Chats tab');
  await app.pressControl(/^Blue Room/);
  await app.findByLabelText('Message');

  for (const refId of [getChatId('show', showId), 'another-chat']) {
    app.services.push.emitMessage({
      id: refId,
      kind: 'chatMessage',
      refId,
      title: 'Priya',
      body: 'Hello',
    });
  }

  expect(app.services.localNotifications.displayedNotifications).toMatchObject([
    { id: 'another-chat' },
  ]);
});

test('signing out closes the push connection', async () => {
  const dana = await signUpUser(server, 'Dana');
  const app = await renderConnectedApp(dana);

  await app.pressControl('More tab');
  await app.pressControl('Settings');
  await app.pressControl(/^Sign out/);
  await app.answerDialog('Sign out');

  await waitFor(() => expect(countSockets(dana)).toBe(0));
});
