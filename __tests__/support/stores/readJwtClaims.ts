import { verify, type KeyObject } from 'node:crypto';

/** Returns the claims of `jwt`, or an empty object unless `publicKey` verifies it. */
export function readJwtClaims(jwt: string, publicKey: KeyObject) {
  const [header, payload, signature] = jwt.split('.');
  const isValid = verify(
    'sha256',
    Buffer.from(`${header}.${payload}`),
    { key: publicKey, dsaEncoding: 'ieee-p1363' },
    Buffer.from(signature, 'base64url'),
  );
  return isValid
    ? JSON.parse(Buffer.from(payload, 'base64url').toString())
    : {};
}
