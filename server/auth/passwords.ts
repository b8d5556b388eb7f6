import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they encode accented letters, so passwords are normalized first.

/** Returns an Argon2id hash with the library's default cost. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

/** A missing `passwordHash` matches nothing and takes as long, so timing does not reveal that it is missing. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash === undefined) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, password.normalize('NFKC'));
}
