import QuickCrypto from 'react-native-quick-crypto';
import type { PasswordHasher } from '../services/device/PasswordHasher';

// The hash uses 32 MiB. It is native because an interpreted one takes many seconds at this cost.
const SCRYPT_OPTIONS = { N: 2 ** 15, r: 8, p: 3, maxmem: 64 * 1024 * 1024 };
const SALT_BYTE_COUNT = 16;
const HASH_BYTE_COUNT = 32;

interface Verifier {
  options: typeof SCRYPT_OPTIONS;
  salt: string;
  hash: string;
}

function hashPassword(
  password: string,
  salt: string,
  options: Verifier['options'],
): Promise<string> {
  // The server normalizes too, because keyboards differ in how they encode accented letters.
  const normalizedPassword = password.normalize('NFKC');
  return new Promise((resolve, reject) => {
    QuickCrypto.scrypt(
      normalizedPassword,
      salt,
      HASH_BYTE_COUNT,
      options,
      (error, hash) => (hash ? resolve(hash.toString('hex')) : reject(error)),
    );
  });
}

export const phonePasswordHasher: PasswordHasher = {
  async createVerifier(password) {
    const salt = QuickCrypto.randomBytes(SALT_BYTE_COUNT).toString('hex');
    const hash = await hashPassword(password, salt, SCRYPT_OPTIONS);
    const verifier: Verifier = { options: SCRYPT_OPTIONS, salt, hash };
    return JSON.stringify(verifier);
  },

  async verifyPassword(password, verifier) {
    const { options, salt, hash }: Verifier = JSON.parse(verifier);
    return (await hashPassword(password, salt, options)) === hash;
  },
};
