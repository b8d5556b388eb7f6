import { within } from '@testing-library/react-native';
import { buildUpsert } from '../../model/sync/change';
import { listKeysWithPrefix } from '../../services/storage/jsonStorage';
import {
  renderSignedInApp,
  restartApp,
  submitSignIn,
  type RenderedApp,
} from '../support/renderApp';
import { createShowChat, listNumberedTexts } from '../support/showChat';
import { setUpTestServer } from '../support/testServer';
import type { TestUser } from '../support/testUser';
import { waitUntil } from '../support/waitUntil';

const server = setUpTestServer();

async function openShowChat(app: RenderedApp) {
  await app.pressControl(/^Blue Room, /);
  await app.pressControl('Chat');
  await app.findByLabelText('Message');
  return app;
}

async function renderShowChat(user: TestUser) {
  return openShowChat(await renderSignedInApp(server, user));
}

async function sendText(app: RenderedApp, text: string) {
  await app.typeText('Message', text);
  await app.pressControl('Send');
  await app.findByText(text);
}

function listStoredPageKeys({ services }: RenderedApp, { userId }: TestUser) {
  return listKeysWithPrefix(
    services.openStorage(`account-${userId}`),
    'message-page/',
  );
}

test('check 11: opening a chat marks its notifications read, on every device', async () => {
  const { priya, dana, postMessages } = await createShowChat(server);
  await postMessages(dana, 'Running late', 'Ten minutes');
  const tablet = await renderSignedInApp(server, priya);
  await tablet.findByLabelText('Notifications, 2 unread');
  const phone = await renderSignedInApp(server, priya);

  await phone.pressControl('Chats tab');
  await phone.pressControl('Blue Room, Dana: Ten minutes');

  expect(await tablet.findByLabelText('Notifications, 1 unread')).toBeVisible();
  const notifications = await priya.pullRecords('notification');
  expect(notifications.filter(({ read }) => read)).toMatchObject([
    { kind: 'chatMessage' },
  ]);
});

test('Home and the Chats tab count unread messages', async () => {
  const { priya, dana, postMessages } = await createShowChat(server);
  const app = await renderSignedInApp(server, dana);

  await postMessages(priya, 'Load-in is at 6', 'Wear black');

  expect(await app.findByText('2 unread messages')).toBeVisible();
  expect(
    within(app.getByLabelText('Chats tab')).getByText('2'),
  ).toBeOnTheScreen();
});

test('reading a chat clears its unread count, also offline', async () => {
  const { priya, dana, postMessages } = await createShowChat(server);
  await postMessages(priya, 'Wear black');
  const app = await renderSignedInApp(server, dana);
  await waitUntil(async () => (await listStoredPageKeys(app, dana)).length > 0);
  app.services.isOnline.setValue(false);

  await app.pressControl('1 unread message');
  await app.pressControl('Blue Room, Priya: Wear black');
  await app.findByText('Offline · 2 changes on this phone');
  await app.pressControl('Back');
  await app.pressControl('Home tab');

  expect(app.queryByText('1 unread message')).toBeNull();
});

test('a message appears live in another member’s open chat', async () => {
  const { priya, dana } = await createShowChat(server);
  const readerApp = await renderShowChat(dana);
  const senderApp = await renderShowChat(priya);

  await sendText(senderApp, 'Wear black');

  expect(await readerApp.findByLabelText(/^Priya: Wear black, /)).toBeVisible();
});

test('messages sent while a member was offline arrive in order', async () => {
  const { priya, dana, postMessages } = await createShowChat(server);
  const app = await renderShowChat(dana);
  app.services.isOnline.setValue(false);
  await postMessages(priya, ...listNumberedTexts(3));

  app.services.isOnline.setValue(true);

  await app.findByText('Message 1');
  // The list is inverted, so its first row is at the bottom.
  expect(
    app.getAllByText(/^Message \d$/).map(text => text.props.children),
  ).toEqual(['Message 3', 'Message 2', 'Message 1']);
});

test('a chat that was never opened is readable offline after a restart', async () => {
  const { priya, dana, postMessages } = await createShowChat(server);
  await postMessages(priya, 'Door code is 4412');
  const app = await renderSignedInApp(server, dana);
  await waitUntil(async () => (await listStoredPageKeys(app, dana)).length > 0);
  app.services.isOnline.setValue(false);

  const restartedApp = await openShowChat(restartApp(app));

  expect(await restartedApp.findByText('Door code is 4412')).toBeVisible();
});

test('a long chat downloads its oldest page only when it is asked for', async () => {
  const { priya, dana, postMessages } = await createShowChat(server);
  await postMessages(priya, ...listNumberedTexts(101));
  const app = await renderShowChat(dana);
  await app.findByLabelText('Earlier messages');
  expect(await listStoredPageKeys(app, dana)).toHaveLength(2);

  await app.pressControl('Earlier messages');

  await waitUntil(async () => (await listStoredPageKeys(app, dana)).length > 2);
  expect(app.queryByLabelText('Earlier messages')).toBeNull();
});

test('messages typed offline survive a restart, and are sent in order', async () => {
  const { priya, dana, fetchTexts } = await createShowChat(server);
  const app = await renderShowChat(dana);
  app.services.isOnline.setValue(false);
  await sendText(app, 'Running late');
  await sendText(app, 'Ten minutes');
  const restartedApp = await openShowChat(restartApp(app));

  app.services.isOnline.setValue(true);

  await restartedApp.findByLabelText(/^You: Ten minutes, /);
  expect(await fetchTexts(priya)).toEqual(['Running late', 'Ten minutes']);
});

test('an unsent message survives signing out', async () => {
  const { dana } = await createShowChat(server);
  const app = await renderShowChat(dana);
  app.services.isOnline.setValue(false);
  await sendText(app, 'Running late');
  for (const label of ['Back', 'Back', 'More tab', /^Settings/, /^Sign out/]) {
    await app.pressControl(label);
  }
  await app.answerDialog('Sign out');
  await app.findByLabelText('Sign in');

  app.services.isOnline.setValue(true);
  await submitSignIn(app, dana.email);

  await app.pressControl('Chats tab');
  expect(await app.findByText('You: Running late')).toBeVisible();
});

test('a player who accepts offline can write in the chat before the server knows', async () => {
  const { marcus } = await createShowChat(server);
  const app = await renderSignedInApp(server, marcus);
  app.services.isOnline.setValue(false);
  await app.pressControl(/^Blue Room, /);
  await app.pressControl('Accept');
  await app.pressControl('Chat');
  await sendText(app, 'I’m in');

  app.services.isOnline.setValue(true);

  expect(await app.findByLabelText(/^You: I’m in, /)).toBeVisible();
});

describe('a message from a player who was removed while offline', () => {
  async function sendRefusedMessage() {
    const chat = await createShowChat(server);
    const app = await renderShowChat(chat.dana);
    app.services.isOnline.setValue(false);
    await sendText(app, 'Running late');
    await chat.removeDana();
    app.services.isOnline.setValue(true);
    await app.findByText('You’re no longer in this chat');
    await app.findByText('Not sent. You’re not in this chat.');
    return { ...chat, app };
  }

  test('can be found from the Chats list and discarded', async () => {
    const { app } = await sendRefusedMessage();
    for (const label of ['Back', 'Back', 'Chats tab']) {
      await app.pressControl(label);
    }

    await app.pressControl('Closed chat, 1 message not sent');
    await app.pressControl('Discard');

    await app.pressControl('Back');
    expect(await app.findByText('No chats yet')).toBeVisible();
  });

  test('can be sent again once they are back in the lineup', async () => {
    const { app, priya, dana, danaSlotId } = await sendRefusedMessage();
    await priya.saveChanges(
      buildUpsert('lineupMember', danaSlotId, { status: 'invited' }),
    );
    await dana.saveChanges(
      buildUpsert('lineupMember', danaSlotId, { status: 'confirmed' }),
    );
    await app.findByLabelText('Message');

    await app.pressControl('Send again');

    expect(await app.findByLabelText(/^You: Running late, /)).toBeVisible();
  });
});

test('a removed member’s phone deletes the chat’s history', async () => {
  const { priya, dana, postMessages, removeDana } =
    await createShowChat(server);
  await postMessages(priya, 'Door code is 4412');
  const app = await renderShowChat(dana);
  await app.findByText('Door code is 4412');

  await removeDana();

  await waitUntil(
    async () => (await listStoredPageKeys(app, dana)).length === 0,
  );
  expect(await app.findByText('You’re no longer in this chat')).toBeVisible();
});

test('blocking a sender from their message hides it', async () => {
  const { priya, dana, postMessages } = await createShowChat(server);
  await postMessages(priya, 'Unwelcome');
  const app = await renderShowChat(dana);

  await app.pressControl(/^Priya: Unwelcome, /);
  await app.pressControl('Block Priya');
  await app.answerDialog('Block');

  expect(await app.findByText('No messages yet')).toBeVisible();
});

test('a player’s tap on the current song advances the queue on the leader’s phone', async () => {
  const { priya, dana, saveSetlist } = await createShowChat(server);
  await saveSetlist('Opener', 'Ballad', 'Closer');
  const leaderApp = await renderShowChat(priya);
  const playerApp = await renderShowChat(dana);

  await playerApp.pressControl('Now playing Opener');

  expect(await leaderApp.findByLabelText('Now playing Ballad')).toBeVisible();
  expect(leaderApp.getByText('Next: Closer')).toBeVisible();
});

test('the leader advances the queue and steps back with no signal', async () => {
  const { priya, saveSetlist } = await createShowChat(server);
  await saveSetlist('Opener');
  const app = await renderShowChat(priya);
  app.services.isOnline.setValue(false);

  await app.pressControl('Now playing Opener');
  await app.findByText('End of set');
  await app.pressControl('Previous song');

  expect(await app.findByLabelText('Now playing Opener')).toBeVisible();
});
