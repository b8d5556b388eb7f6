import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they encode accented letters, so passwords are normalized first.

/** Returns an Argon2id hash with the library's default cost. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

export function verifyPassword(
  passwordHash: string,
  password: string,
): Promise<boolean> {
  return verify(passwordHash, password.normalize('NFKC'));
}
