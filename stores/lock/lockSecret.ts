import {
  NO_PASSWORD_FAILURES,
  type PasswordFailures,
} from '../../model/account/unlockAttempts';
import type { Keychain } from '../../services/device/Keychain';

/**
 * One account's lock on this device. It is in the keychain with the session token,
 * so an iOS reinstall, which keeps the keychain, cannot restore the session without its lock.
 */
interface LockSecret {
  /** Null until the user answers the offer. */
  biometricOn: boolean | null;
  /** Null while the account is signed out. */
  passwordVerifier: string | null;
  passwordFailures: PasswordFailures;
}

const INITIAL_SECRET: LockSecret = {
  biometricOn: null,
  passwordVerifier: null,
  passwordFailures: NO_PASSWORD_FAILURES,
};

function getSecretName(userId: string): string {
  return `lock-${userId}`;
}

export async function readLockSecret(
  keychain: Keychain,
  userId: string,
): Promise<LockSecret> {
  const json = await keychain.readSecret(getSecretName(userId));
  return json === null ? INITIAL_SECRET : JSON.parse(json);
}

export async function updateLockSecret(
  keychain: Keychain,
  userId: string,
  fields: Partial<LockSecret>,
): Promise<void> {
  const secret = { ...(await readLockSecret(keychain, userId)), ...fields };
  await keychain.writeSecret(getSecretName(userId), JSON.stringify(secret));
}

export function deleteLockSecret(
  keychain: Keychain,
  userId: string,
): Promise<void> {
  return keychain.deleteSecret(getSecretName(userId));
}
