import { sign, type KeyObject } from 'node:crypto';

/** Returns a compact JWS. `privateKey` is a P-256 key for the `alg` ES256, or an RSA key for RS256. */
export function signJwt(
  header: { alg: 'ES256' | 'RS256'; [name: string]: unknown },
  payload: object,
  privateKey: KeyObject,
): string {
  const signingInput = [header, payload]
    .map(part => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
  const signature = sign('sha256', Buffer.from(signingInput), {
    key: privateKey,
    dsaEncoding: 'ieee-p1363',
  });
  return `${signingInput}.${signature.toString('base64url')}`;
}
