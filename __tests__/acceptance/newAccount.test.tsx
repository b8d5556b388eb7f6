import { createTestServices, renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

test('check 1: a new account has empty states on Home, Money and Chats', async () => {
  const app = renderApp(createTestServices(server));
  await app.pressControl('Create account');
  await app.typeText('Email', 'nina@example.com');
  await app.typeText('Password', 'a long password');
  await app.pressControl('Create account');
  await app.typeText('Name', 'Nina Cole');
  await app.pressControl('Continue');

  expect(await app.findByText('No shows yet')).toBeVisible();
  await app.pressControl('Money tab');
  expect(await app.findByText('No money recorded yet')).toBeVisible();
  await app.pressControl('Chats tab');
  expect(await app.findByText('No chats yet')).toBeVisible();
});
