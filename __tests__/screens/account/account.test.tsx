import { buildDelete } from '../../../model/sync/change';
import { buildNewEntry } from '../../support/changes';
import {
  renderApp,
  renderSignedInApp,
  signOut,
  submitSignIn,
  type RenderedApp,
} from '../../support/renderApp';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser } from '../../support/testUser';

const server = setUpTestServer();

async function addTipsOffline(app: RenderedApp) {
  app.services.isOnline.setValue(false);
  await app.pressControl('Add Money');
  await app.typeText('Amount', '75');
  await app.pressControl('Save');
  await app.findByText('Offline · 1 change on this phone');
}

test('the app restarts with no connection and displays its unsent changes', async () => {
  const app = await renderSignedInApp(server, await signUpUser(server, 'Theo'));
  await addTipsOffline(app);

  app.unmount();
  const restartedApp = renderApp(app.services);
  await restartedApp.pressControl('Money tab');

  expect(await restartedApp.findByLabelText('Net: $75.00')).toBeVisible();
});

test('unsent changes survive a sign-out and are sent at the next sign-in', async () => {
  const theo = await signUpUser(server, 'Theo');
  const app = await renderSignedInApp(server, theo);
  await addTipsOffline(app);
  await signOut(app);

  app.services.isOnline.setValue(true);
  await submitSignIn(app, theo.email);
  await app.findByText('All changes saved');

  expect(await theo.pullRecords('moneyEntry')).toMatchObject([
    { amountCents: 7_500 },
  ]);
});

test('another account on the same phone receives none of the unsent changes', async () => {
  const dana = await signUpUser(server, 'Dana');
  const app = await renderSignedInApp(server, await signUpUser(server, 'Theo'));
  await addTipsOffline(app);
  await signOut(app);

  app.services.isOnline.setValue(true);
  await submitSignIn(app, dana.email);
  await app.pressControl('Money tab');

  expect(await app.findByText('No money recorded yet')).toBeVisible();
});

test('a revoked session returns to sign-in', async () => {
  const theo = await signUpUser(server, 'Theo');
  const app = await renderSignedInApp(server, theo);
  await addTipsOffline(app);

  await server.context.database
    .deleteFrom('sessions')
    .where('userId', '=', theo.userId)
    .execute();
  app.services.isOnline.setValue(true);

  expect(await app.findByText('You were signed out')).toBeVisible();
});

test('"Couldn’t save" lists a rejected edit with what the user typed', async () => {
  const theo = await signUpUser(server, 'Theo');
  const entry = buildNewEntry({ note: 'strings' });
  await theo.saveChanges(entry);
  const app = await renderSignedInApp(server, theo);
  app.services.isOnline.setValue(false);
  await theo.saveChanges(buildDelete('moneyEntry', entry.recordId));
  await app.pressControl('Money tab');
  await app.pressControl(/^strings/);
  await app.typeText('Amount', '52.25');
  await app.pressControl('Save');
  await app.pressControl('Home tab');

  app.services.isOnline.setValue(true);
  await app.pressControl('Review');

  expect(await app.findByText('Amount: $52.25')).toBeVisible();
});

test('with location denied, a typed ZIP code sets the home area', async () => {
  const app = await renderSignedInApp(server, await signUpUser(server, 'Theo'));
  app.services.location.status.setValue('denied');
  await app.pressControl('More tab');
  await app.pressControl('Settings');
  await app.pressControl(/^Profile/);
  await app.pressControl(/^Home area: /);
  await app.pressControl('Use my location');
  await app.findByText(/Type your ZIP code or city instead/);

  await app.typeText('ZIP code or city', '78701');
  await app.pressControl('Look up');
  await app.pressControl('Austin, TX');

  expect(await app.findByLabelText('Home area: Austin, TX')).toBeVisible();
});
