import axios from 'axios';
import type { KeyObject } from 'node:crypto';
import { z } from 'zod';
import { MINUTE_MS } from '../../../model/common/isoDate';
import { STORE_TIMEOUT_MS } from '../PurchaseVerifier';
import { signJwt } from './signJwt';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const ASSERTION_LIFETIME_SECONDS = 3_600;

export interface ServiceAccount {
  email: string;
  privateKey: KeyObject;
  tokenUrl: string;
}

interface AccessToken {
  value: string;
  expiresAt: number;
}

const tokenResponseSchema = z.object({
  access_token: z.string(),
  expires_in: z.number(),
});

async function requestAccessToken(
  { email, privateKey, tokenUrl }: ServiceAccount,
  now: number,
): Promise<AccessToken> {
  const issuedAt = Math.floor(now / 1000);
  const assertion = signJwt(
    { alg: 'RS256', typ: 'JWT' },
    {
      iss: email,
      scope: SCOPE,
      aud: tokenUrl,
      iat: issuedAt,
      exp: issuedAt + ASSERTION_LIFETIME_SECONDS,
    },
    privateKey,
  );
  const { data } = await axios.post(
    tokenUrl,
    new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
    { timeout: STORE_TIMEOUT_MS },
  );
  const body = tokenResponseSchema.parse(data);
  return { value: body.access_token, expiresAt: now + body.expires_in * 1000 };
}

/** Returns a function that resolves to an OAuth access token, cached until a minute before it expires. */
export function createAccessTokenSource(
  serviceAccount: ServiceAccount,
  getNow: () => number,
): () => Promise<string> {
  let token: AccessToken | undefined;
  return async () => {
    if (!token || token.expiresAt - MINUTE_MS <= getNow()) {
      token = await requestAccessToken(serviceAccount, getNow());
    }
    return token.value;
  };
}
