import { scheduleFormatter } from '../../../formatters/calendar';
import { createSessionStore } from '../../../stores/sessionStore';
import {
  submitPasswordChange,
  submitPasswordReset,
} from '../../support/passwordScreens';
import {
  createTestServices,
  renderApp,
  renderSignedInApp,
  restartApp,
  signOut,
  submitSignIn,
  type RenderedApp,
} from '../../support/renderApp';
import { setUpTestServer } from '../../support/testServer';
import { PASSWORD, signUpUser, type TestUser } from '../../support/testUser';

const server = setUpTestServer();

async function signInWithFaceIdEnrolled(user: TestUser) {
  const services = createTestServices(server);
  services.biometrics.enrollment.setValue('FaceID');
  const app = renderApp(services);
  await submitSignIn(app, user.email);
  return app;
}

async function setUpLock() {
  const theo = await signUpUser(server, 'Theo');
  const app = await signInWithFaceIdEnrolled(theo);
  await app.pressControl('Turn on the lock');
  await app.findByLabelText('Home tab');
  return { theo, app };
}

async function restartAtPassword(app: RenderedApp) {
  app.services.biometrics.result.setValue('cancelled');
  const restartedApp = restartApp(app);
  await restartedApp.pressControl('Use password');
  return restartedApp;
}

async function pressUnlock(app: RenderedApp) {
  await app.findByRole('button', {
    name: 'Unlock',
    disabled: false,
    busy: false,
  });
  await app.pressControl('Unlock');
}

async function submitPassword(app: RenderedApp, password: string) {
  await app.typeText('Password', password);
  await pressUnlock(app);
}

async function pressLockSwitch(app: RenderedApp) {
  await app.pressControl('More tab');
  await app.pressControl('Settings');
  await app.pressControl('Biometric lock');
}

test('a declined offer is not repeated at the next sign-in', async () => {
  const theo = await signUpUser(server, 'Theo');
  const app = await signInWithFaceIdEnrolled(theo);
  await app.pressControl('Not now');
  await signOut(app);

  await submitSignIn(app, theo.email);

  expect(await app.findByLabelText('Home tab')).toBeVisible();
});

test('the lock belongs to one device, so a second one is offered its own', async () => {
  const { theo } = await setUpLock();

  const tablet = await signInWithFaceIdEnrolled(theo);

  expect(await tablet.findByText('Lock Gigtill?')).toBeVisible();
});

test('the lock is displayed at launch with no screen behind it', async () => {
  const { app } = await setUpLock();
  app.services.biometrics.result.setValue('cancelled');

  const restartedApp = restartApp(app);
  await restartedApp.findByText('Gigtill is locked');

  expect(
    restartedApp.queryByLabelText('Home tab', { includeHiddenElements: true }),
  ).toBeNull();
});

test('a recognized face opens Home with no tap', async () => {
  const { app } = await setUpLock();

  expect(await restartApp(app).findByLabelText('Home tab')).toBeVisible();
});

test('three failures fall back to the password', async () => {
  const { app } = await setUpLock();
  app.services.biometrics.result.setValue('failed');

  const restartedApp = restartApp(app);
  await restartedApp.findByText(/^2 tries left/);
  await pressUnlock(restartedApp);
  await restartedApp.findByText(/^1 try left/);
  await pressUnlock(restartedApp);

  expect(await restartedApp.findByLabelText('Password')).toBeVisible();
});

test('removing the enrolled face asks for the password', async () => {
  const { app } = await setUpLock();

  app.services.biometrics.enrollment.setValue('not enrolled');

  expect(await restartApp(app).findByLabelText('Password')).toBeVisible();
});

test('the password unlocks with no connection', async () => {
  const { app } = await setUpLock();
  app.services.isOnline.setValue(false);
  const restartedApp = await restartAtPassword(app);

  await submitPassword(restartedApp, PASSWORD);

  expect(await restartedApp.findByLabelText('Home tab')).toBeVisible();
});

test('a changed password unlocks once its verifier is updated', async () => {
  const { app } = await setUpLock();
  app.unmount();
  const session = createSessionStore({
    ...app.services,
    scheduleFormatter,
  }).getState();
  await session.restoreSession();

  await session.updatePasswordVerifier('a new password');
  await session.suspendSession();
  const restartedApp = await restartAtPassword(app);
  await submitPassword(restartedApp, 'a new password');

  expect(await restartedApp.findByLabelText('Home tab')).toBeVisible();
});

test('five wrong passwords delay even the right one, across a restart', async () => {
  const app = await restartAtPassword((await setUpLock()).app);
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) {
    await submitPassword(app, 'wrong password');
    await app.findByText('That password isn’t right.');
  }
  const restartedApp = await restartAtPassword(app);

  await submitPassword(restartedApp, PASSWORD);

  expect(
    await restartedApp.findByText(
      'Too many wrong passwords. Try again in 1 min.',
    ),
  ).toBeVisible();
});

test('a user who forgot the password can sign out from the lock', async () => {
  const app = await restartAtPassword((await setUpLock()).app);

  await app.pressControl('Sign out');
  await app.answerDialog('Sign out');

  expect(await app.findByLabelText('Create account')).toBeVisible();
});

test('the Settings switch turns the lock off', async () => {
  const { app } = await setUpLock();
  app.services.biometrics.result.setValue('failed');

  await pressLockSwitch(app);
  await app.findByRole('switch', { name: 'Biometric lock', checked: false });

  expect(await restartApp(app).findByLabelText('Home tab')).toBeVisible();
});

test('with nothing enrolled, the Settings switch says what to set up', async () => {
  const app = await renderSignedInApp(server, await signUpUser(server, 'Theo'));

  await pressLockSwitch(app);

  expect(await app.findByText(/^Set up a fingerprint or face/)).toBeVisible();
});

test('a changed password unlocks with no connection', async () => {
  const { app } = await setUpLock();
  await submitPasswordChange(app, PASSWORD, 'a new password');
  await app.answerDialog('OK');
  app.services.isOnline.setValue(false);
  const restartedApp = await restartAtPassword(app);

  await submitPassword(restartedApp, 'a new password');

  expect(await restartedApp.findByLabelText('Home tab')).toBeVisible();
});

test('a reset password unlocks with no connection', async () => {
  const { theo, app } = await setUpLock();
  await signOut(app);
  await submitPasswordReset(server, app, theo.email, 'a new password');
  await app.findByLabelText('Home tab');
  app.services.isOnline.setValue(false);
  const restartedApp = await restartAtPassword(app);

  await submitPassword(restartedApp, 'a new password');

  expect(await restartedApp.findByLabelText('Home tab')).toBeVisible();
});
