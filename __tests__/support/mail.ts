import type { TestServer } from './testServer';
import type { TestUser } from './testUser';

export function listMailsTo(server: TestServer, email: string) {
  return server.mailer.sentMails.filter(mail => mail.to === email);
}

/** Returns the code in the latest mail to `email`. */
export function readEmailCode(server: TestServer, email: string) {
  return /\d{6}/.exec(listMailsTo(server, email).at(-1)!.text)![0];
}

export async function verifyEmail(server: TestServer, user: TestUser) {
  await user.http.post('/email-verification/request');
  await user.http.post('/email-verification/confirm', {
    code: readEmailCode(server, user.email),
  });
}
