import { act, waitFor } from '@testing-library/react-native';
import { getChatId } from '../../../model/chats/chat';
import { getPushRoom } from '../../../server/realtime/rooms';
import { createBookedShow } from '../../support/bookedShow';
import {
  createFillFixture,
  createOpenRequest,
} from '../../support/fillRequests';
import { renderSignedInApp } from '../../support/renderApp';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser } from '../../support/testUser';
import { waitUntil } from '../../support/waitUntil';

const server = setUpTestServer();

function countPushSockets({ userId }) {
  return (
    server.context.sockets.of('/').adapter.rooms.get(getPushRoom(userId))
      ?.size ?? 0
  );
}

async function renderConnectedApp(user) {
  const app = await renderSignedInApp(server, user);
  await waitUntil(() => countPushSockets(user) === 1);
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

test('a banner is displayed while the app is in the background', async () => {
  const { signUpBassist, sendRequest } = await createFillFixture(server);
  const { services } = await renderConnectedApp(await signUpBassist('Dana'));
  act(() => services.isForeground.setValue(false));

  await sendRequest();

  await waitFor(() =>
    expect(services.localNotifications.displayedNotifications).toHaveLength(1),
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

  await waitFor(() => expect(countPushSockets(dana)).toBe(0));
});
