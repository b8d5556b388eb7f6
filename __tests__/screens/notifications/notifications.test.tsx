import { createBookedShow } from '../../support/bookedShow';
import { renderSignedInApp } from '../../support/renderApp';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

async function openInvitationNotification() {
  const { marcus } = await createBookedShow(server);
  const app = await renderSignedInApp(server, marcus);
  await app.pressControl('Notifications, 1 unread');
  await app.pressControl(/^Priya invited you to play/);
  return app;
}

test('a notification opens its record', async () => {
  const app = await openInvitationNotification();

  expect(await app.findByRole('heading', { name: 'Blue Room' })).toBeVisible();
});

test('opening a notification marks it read', async () => {
  const app = await openInvitationNotification();

  await app.pressControl('Back');

  expect(await app.findByRole('heading', { name: 'Earlier' })).toBeVisible();
});
