import { fireEvent, render, within } from '@testing-library/react-native';
import { View } from 'react-native';
import { App } from '../../App';
import {
  createFakeServices,
  type FakeServices,
} from '../../dev/fakes/createFakeServices';
import { createMemoryStorageOpener } from '../../dev/fakes/memoryStorage';
import { TEST_TIME_ZONE } from './testClock';
import type { TestServer } from './testServer';
import { PASSWORD, type TestUser } from './testUser';

export type RenderedApp = ReturnType<typeof renderApp>;

export function createTestServices(
  server: TestServer,
  timeZone = TEST_TIME_ZONE,
) {
  return createFakeServices({
    serverUrl: server.url,
    openStorage: createMemoryStorageOpener(),
    clock: { getNow: server.clock.getNow, getTimeZone: () => timeZone },
  });
}

/**
 * Renders the whole app on one fake phone. Controls are found by their accessible labels.
 * Several apps can be queried at once, but only the latest one receives events.
 */
export function renderApp(services: FakeServices) {
  const { DialogHost } = services.dialogs;
  const view = render(
    <View>
      <App services={services} />
      <DialogHost />
    </View>,
  );

  async function pressControl(label: string | RegExp) {
    fireEvent.press(await view.findByLabelText(label));
  }

  async function typeText(label: string, text: string) {
    fireEvent.changeText(await view.findByLabelText(label), text);
  }

  /** Sets the date (`YYYY-MM-DD`) or time (`HH:MM`) of the field `label`. */
  async function pickDateOrTime(label: string, value: string) {
    await pressControl(new RegExp(`^${label}: `));
    await typeText(value.includes(':') ? 'HH:MM' : 'YYYY-MM-DD', value);
    await pressControl('Done');
  }

  async function answerDialog(label: string) {
    fireEvent.press(
      within(await view.findByTestId('dialog')).getByLabelText(label),
    );
  }

  return {
    ...view,
    services,
    pressControl,
    typeText,
    pickDateOrTime,
    answerDialog,
  };
}

export function restartApp(app: RenderedApp) {
  app.unmount();
  return renderApp(app.services);
}

/** Renders the app, signs `user` in through its screens, and waits for Home. */
export async function renderSignedInApp(
  server: TestServer,
  user: TestUser,
  services = createTestServices(server),
) {
  const app = renderApp(services);
  await submitSignIn(app, user.email);
  await app.findByLabelText('Home tab');
  return app;
}

export async function submitSignIn(
  app: RenderedApp,
  email: string,
  password = PASSWORD,
) {
  await app.pressControl('Sign in');
  await app.typeText('Email', email);
  await app.typeText('Password', password);
  await app.pressControl('Sign in');
}

export async function signOut(app: RenderedApp) {
  await app.pressControl('More tab');
  await app.pressControl('Settings');
  await app.pressControl(/^Sign out/);
  await app.answerDialog('Sign out');
  await app.findByLabelText('Create account');
}
