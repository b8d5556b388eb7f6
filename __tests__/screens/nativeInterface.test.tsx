/** What the app asks of iOS and Android, none of which shows in the browser preview. */
import { AccessibilityInfo } from 'react-native';
import {
  createTestServices,
  renderApp,
  renderSignedInApp,
} from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { signUpUser } from '../support/testUser';

const server = setUpTestServer();

test('a screen in the dark theme asks for a light status bar', async () => {
  const app = renderApp(createTestServices(server));

  await app.findByLabelText('Create account');

  expect(app.UNSAFE_queryAllByProps({ statusBarStyle: 'light' })).not.toEqual(
    [],
  );
});

test('the system’s dialogs follow the chosen theme', async () => {
  const services = createTestServices(server);
  const setNativeColorScheme = jest.spyOn(services, 'setNativeColorScheme');
  const nina = await signUpUser(server, 'Nina');
  const app = await renderSignedInApp(server, nina, services);
  await app.pressControl('More tab');
  await app.pressControl('Settings');

  await app.pressControl('Light');

  expect(setNativeColorScheme.mock.calls).toEqual([['dark'], ['light']]);
});

test('a screen reader is told that a form has errors', async () => {
  const app = await renderSignedInApp(server, await signUpUser(server, 'Nina'));
  await app.pressControl('Add Money');

  await app.pressControl('Save');
  await app.findByText('Check the fields marked in red.');

  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenCalledWith('Check the fields marked in red.', { queue: true });
});
