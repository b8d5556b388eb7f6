import { buildInvitationDeepLink } from '../../../model/invitations/invitation';
import {
  createContactSlot,
  createInvitationLink,
} from '../../support/invitations';
import { listMailsTo } from '../../support/mail';
import {
  createTestServices,
  renderApp,
  renderSignedInApp,
  submitSignIn,
} from '../../support/renderApp';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser, type TestUser } from '../../support/testUser';

const server = setUpTestServer();

async function openInvitationPreview(leader: TestUser) {
  const app = await renderSignedInApp(server, leader);
  await app.pressControl(/^Blue Room/);
  await app.pressControl('Manage lineup');
  await app.pressControl(/^Jules/);
  await app.pressControl('Send invitation to Jules');
  return app;
}

async function enterInvitation(text: string) {
  const app = await renderSignedInApp(
    server,
    await signUpUser(server, 'Jules'),
  );
  await app.pressControl('More tab');
  await app.pressControl('Enter an invitation');
  await app.typeText('Link or code', text);
  await app.pressControl('Continue');
  return app;
}

test('the share sheet receives the invitation with its link', async () => {
  const app = await openInvitationPreview(
    (await createContactSlot(server)).priya,
  );

  await app.pressControl('Share link');
  await app.findByText('Link shared');

  expect(app.services.sharing.sharedTexts).toEqual([
    expect.stringMatching(
      /^Priya invites you to play Blue Room.*\/invitations\/[\w-]{43}$/s,
    ),
  ]);
});

test('the Email button mails the contact', async () => {
  const { priya, contactEmail } = await createContactSlot(server);
  const app = await openInvitationPreview(priya);

  await app.pressControl('Email Jules');
  await app.findByText('Email sent');

  expect(listMailsTo(server, contactEmail)).toHaveLength(1);
});

test('offline, sending an invitation says that it needs a connection', async () => {
  const app = await openInvitationPreview(
    (await createContactSlot(server)).priya,
  );
  app.services.isOnline.setValue(false);

  await app.pressControl('Share link');

  expect(await app.findByText(/^This needs a connection/)).toBeVisible();
});

test('a pasted link adds the show and asks for an answer', async () => {
  const { url } = await createInvitationLink(server);
  const app = await enterInvitation(`Can you play? ${url}`);

  await app.pressControl('Add to my shows');

  expect(await app.findByText('Priya invited you')).toBeVisible();
});

test('text with no link is refused beside the field', async () => {
  const app = await enterInvitation('Can you play?');

  expect(
    await app.findByText('Paste the whole link from your invitation.'),
  ).toBeVisible();
});

test('an unknown link says what to do next', async () => {
  const app = await enterInvitation('x'.repeat(43));

  expect(
    await app.findByText(/Ask the bandleader for a new link/),
  ).toBeVisible();
});

test('a deep link opened while signed out waits for sign-in and profile setup', async () => {
  const { code } = await createInvitationLink(server);
  const services = createTestServices(server);
  services.incomingLinks.deliverUrl(buildInvitationDeepLink(code));
  const app = renderApp(services);

  await submitSignIn(app, (await signUpUser(server, '')).email);
  await app.typeText('Name', 'Jules');
  await app.pressControl('Continue');

  expect(
    await app.findByText('Priya invites you to play Blue Room'),
  ).toBeVisible();
});
