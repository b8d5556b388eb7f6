import type { PasswordHasher } from '../../services/device/PasswordHasher';

async function digestPassword(password: string): Promise<string> {
  const digest = await crypto.subtle.digest(
    'SHA-256',
    new TextEncoder().encode(password),
  );
  return new Uint8Array(digest).join('.');
}

/** Fast and unsalted, unlike the phone's. */
export const fakePasswordHasher: PasswordHasher = {
  createVerifier: digestPassword,
  verifyPassword: async (password, verifier) =>
    (await digestPassword(password)) === verifier,
};
