import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { parseEnvironment } from '../../configuration';
import type { PurchaseVerifiers } from '../PurchaseVerifier';
import {
  createAppStoreVerifier,
  type AppStoreSettings,
} from './appStoreVerifier';
import {
  createGooglePlayVerifier,
  type GooglePlaySettings,
} from './googlePlayVerifier';

const requiredWithKeySchema = z.string(
  'Required when APP_STORE_KEY_FILE is set',
);

const appStoreEnvironmentSchema = z.object({
  APP_STORE_KEY_FILE: z.string(),
  APP_STORE_KEY_ID: requiredWithKeySchema,
  APP_STORE_ISSUER_ID: requiredWithKeySchema,
  APP_STORE_ROOT_CERTIFICATE_FILE: requiredWithKeySchema,
  APP_STORE_API_URL: z.url().default('https://api.storekit.apple.com'),
  APP_STORE_SANDBOX_API_URL: z.url().optional(),
});

const googlePlayEnvironmentSchema = z.object({
  GOOGLE_PLAY_KEY_FILE: z.string(),
  GOOGLE_PLAY_API_URL: z
    .url()
    .default('https://androidpublisher.googleapis.com'),
});

const serviceAccountKeySchema = z.object({
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});

function readAppStoreSettings(
  environment: NodeJS.ProcessEnv,
): AppStoreSettings {
  const variables = parseEnvironment(appStoreEnvironmentSchema, environment);
  return {
    rootCertificate: new X509Certificate(
      readFileSync(variables.APP_STORE_ROOT_CERTIFICATE_FILE),
    ),
    issuerId: variables.APP_STORE_ISSUER_ID,
    keyId: variables.APP_STORE_KEY_ID,
    privateKey: createPrivateKey(readFileSync(variables.APP_STORE_KEY_FILE)),
    apiUrls: {
      Production: variables.APP_STORE_API_URL,
      Sandbox: variables.APP_STORE_SANDBOX_API_URL,
    },
  };
}

function readGooglePlaySettings(
  environment: NodeJS.ProcessEnv,
): GooglePlaySettings {
  const variables = parseEnvironment(googlePlayEnvironmentSchema, environment);
  const key = serviceAccountKeySchema.parse(
    JSON.parse(readFileSync(variables.GOOGLE_PLAY_KEY_FILE, 'utf8')),
  );
  return {
    apiUrl: variables.GOOGLE_PLAY_API_URL,
    serviceAccount: {
      email: key.client_email,
      privateKey: createPrivateKey(key.private_key),
      tokenUrl: key.token_uri,
    },
  };
}

/** Returns a verifier for each store whose key file `environment` names. Throws for incomplete settings. */
export function createPurchaseVerifiers(
  environment: NodeJS.ProcessEnv,
  getNow: () => number,
): PurchaseVerifiers {
  const verifiers: PurchaseVerifiers = {};
  if (environment.APP_STORE_KEY_FILE) {
    verifiers.appStore = createAppStoreVerifier(
      readAppStoreSettings(environment),
      getNow,
    );
  }
  if (environment.GOOGLE_PLAY_KEY_FILE) {
    verifiers.googlePlay = createGooglePlayVerifier(
      readGooglePlaySettings(environment),
      getNow,
    );
  }
  return verifiers;
}
