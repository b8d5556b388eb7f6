import { createTestServices, renderSignedInApp } from '../../support/renderApp';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser } from '../../support/testUser';

const server = setUpTestServer();

test('after a rendering error, Restart opens Home with the unsent changes', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createTestServices(server);
  services.views.DateTimePicker = () => {
    throw new Error('The date picker failed to render');
  };
  const app = await renderSignedInApp(
    server,
    await signUpUser(server, 'Theo'),
    services,
  );
  services.isOnline.setValue(false);
  await app.pressControl('Add Money');
  await app.typeText('Amount', '75');
  await app.pressControl('Save');
  await app.findByText('Offline · 1 change on this phone');

  await app.pressControl('Add Money');
  await app.pressControl(/^Date: /);
  await app.pressControl('Restart');

  expect(
    await app.findByText('Offline · 1 change on this phone'),
  ).toBeVisible();
});
