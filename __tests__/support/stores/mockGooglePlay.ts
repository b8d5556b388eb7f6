import express from 'express';
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { readJwtClaims } from './readJwtClaims';
import type { WriteFile } from './setUpStoreServer';

const PURCHASES_PATH =
  '/androidpublisher/v3/applications/:packageName/purchases';
const CLIENT_EMAIL = 'billing@example.com';
const ACCESS_TOKEN = 'access-token-1';

/** Google's OAuth token endpoint, and the Play Developer API's subscription lookup and acknowledgement. */
export function createMockGooglePlay() {
  const serviceKey = generateKeyPairSync('rsa', { modulusLength: 2_048 });
  const subscriptions = new Map();
  const app = express();

  app.post('/token', express.urlencoded(), (request, response) => {
    const { iss, scope } = readJwtClaims(
      request.body.assertion,
      serviceKey.publicKey,
    );
    return iss === CLIENT_EMAIL &&
      scope === 'https://www.googleapis.com/auth/androidpublisher'
      ? response.json({
          access_token: ACCESS_TOKEN,
          expires_in: 3_599,
          token_type: 'Bearer',
        })
      : response.status(400).json({ error: 'invalid_grant' });
  });
  app.use((request, response, next) =>
    request.get('Authorization') === `Bearer ${ACCESS_TOKEN}`
      ? next()
      : response.sendStatus(401),
  );
  app.get(
    `${PURCHASES_PATH}/subscriptionsv2/tokens/:token`,
    ({ params }, response) => {
      const subscription = subscriptions.get(params.token);
      return subscription?.packageName === params.packageName
        ? response.json(subscription.resource)
        : response.sendStatus(400);
    },
  );
  app.post(
    `${PURCHASES_PATH}/subscriptions/:productId/tokens/:token\\:acknowledge`,
    ({ params }, response) => {
      const { resource, acknowledgeHttpStatus } = subscriptions.get(
        params.token,
      );
      if (acknowledgeHttpStatus === 204) {
        resource.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
      }
      response.sendStatus(acknowledgeHttpStatus);
    },
  );

  return {
    app,
    buildEnvironment: (url: string, writeFile: WriteFile) => ({
      GOOGLE_PLAY_API_URL: url,
      GOOGLE_PLAY_KEY_FILE: writeFile(
        'key.json',
        JSON.stringify({
          client_email: CLIENT_EMAIL,
          private_key: serviceKey.privateKey.export({
            type: 'pkcs8',
            format: 'pem',
          }),
          token_uri: `${url}/token`,
        }),
      ),
    }),
    /** Adds an annual subscription that renews on 2028-01-08. A test changes its state by editing the result. */
    addSubscription(accountId: string | undefined) {
      const subscription = {
        token: randomUUID(),
        packageName: 'com.gigtill.app',
        acknowledgeHttpStatus: 204,
        resource: {
          subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
          acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
          externalAccountIdentifiers: {
            obfuscatedExternalAccountId: accountId,
          },
          lineItems: [
            {
              productId: 'com.gigtill.app.annual',
              expiryTime: '2028-01-08T18:00:00Z',
              autoRenewingPlan: { autoRenewEnabled: true },
            },
          ],
        },
      };
      subscriptions.set(subscription.token, subscription);
      return subscription;
    },
  };
}
