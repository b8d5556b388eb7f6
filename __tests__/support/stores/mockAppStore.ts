import express from 'express';
import { generateKeyPairSync } from 'node:crypto';
import { createCertificateChain } from './certificateChain';
import { readJwtClaims } from './readJwtClaims';
import type { WriteFile } from './setUpStoreServer';

export const APP_STORE_STATUSES = {
  active: 1,
  billingRetry: 3,
  gracePeriod: 4,
  revoked: 5,
};

/** The App Store Server API's Get All Subscription Statuses endpoint. */
export function createMockAppStore() {
  const chain = createCertificateChain();
  const apiKey = generateKeyPairSync('ec', { namedCurve: 'prime256v1' });
  const subscriptions = new Map();
  const app = express();

  app.get('/inApps/v1/subscriptions/:id', (request, response) => {
    const jwt = request.get('Authorization').replace('Bearer ', '');
    const { iss, aud, bid } = readJwtClaims(jwt, apiKey.publicKey);
    if (
      iss !== 'issuer-1' ||
      aud !== 'appstoreconnect-v1' ||
      bid !== 'com.gigtill.app'
    ) {
      return response.sendStatus(401);
    }
    const { httpStatus, status, transaction, renewal } = subscriptions.get(
      request.params.id,
    );
    const lastTransaction = {
      originalTransactionId: request.params.id,
      status,
      signedTransactionInfo: chain.signPayload(transaction),
      signedRenewalInfo: chain.signPayload(renewal),
    };
    return response
      .status(httpStatus)
      .json({ data: [{ lastTransactions: [lastTransaction] }] });
  });

  return {
    app,
    buildEnvironment: (url: string, writeFile: WriteFile) => ({
      APP_STORE_API_URL: url,
      APP_STORE_ISSUER_ID: 'issuer-1',
      APP_STORE_KEY_ID: 'key-1',
      APP_STORE_KEY_FILE: writeFile(
        'key.p8',
        apiKey.privateKey.export({ type: 'pkcs8', format: 'pem' }),
      ),
      APP_STORE_ROOT_CERTIFICATE_FILE: writeFile('root.cer', chain.root.raw),
    }),
    /** Adds a monthly subscription that renews on March 1. A test changes its state by editing the result. */
    addSubscription(transactionFields: object) {
      const originalTransactionId = String(2_000_000 + subscriptions.size);
      const transaction = {
        originalTransactionId,
        bundleId: 'com.gigtill.app',
        environment: 'Production',
        productId: 'com.gigtill.app.monthly',
        expiresDate: Date.parse('2027-03-01T00:00:00Z'),
        ...transactionFields,
      };
      const subscription = {
        token: chain.signPayload(transaction),
        httpStatus: 200,
        status: APP_STORE_STATUSES.active,
        transaction,
        renewal: { autoRenewStatus: 1 },
      };
      subscriptions.set(originalTransactionId, subscription);
      return subscription;
    },
  };
}
