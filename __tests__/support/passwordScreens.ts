import { listMailsTo, readEmailCode } from './mail';
import type { RenderedApp } from './renderApp';
import type { TestServer } from './testServer';
import { waitUntil } from './waitUntil';

/** Starts on a tab screen. */
export async function submitPasswordChange(
  app: RenderedApp,
  currentPassword: string,
  newPassword: string,
) {
  await app.pressControl('More tab');
  await app.pressControl('Settings');
  await app.pressControl('Change password');
  await app.typeText('Current password', currentPassword);
  await app.typeText('New password', newPassword);
  await app.pressControl('Change password');
}

/** Starts on Welcome. */
export async function submitPasswordReset(
  server: TestServer,
  app: RenderedApp,
  email: string,
  newPassword: string,
) {
  await app.pressControl('Sign in');
  await app.typeText('Email', email);
  await app.pressControl('Forgot your password?');
  await app.pressControl('Send code');
  await waitUntil(() => listMailsTo(server, email).length > 0);
  await app.typeText('Code', readEmailCode(server, email));
  await app.typeText('New password', newPassword);
  await app.pressControl('Save');
}
