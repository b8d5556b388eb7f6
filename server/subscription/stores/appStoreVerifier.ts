import axios from 'axios';
import type { KeyObject, X509Certificate } from 'node:crypto';
import { z } from 'zod';
import {
  APP_ID,
  getProductPlan,
  InvalidPurchaseError,
  STORE_TIMEOUT_MS,
  type PurchaseVerifier,
  type VerifiedPurchase,
} from '../PurchaseVerifier';
import { signJwt } from './signJwt';
import { verifyAppStoreJws } from './verifyAppStoreJws';

const TOKEN_LIFETIME_SECONDS = 300;
const ACTIVE_STATUS = 1;
const GRACE_PERIOD_STATUS = 4;

export interface AppStoreSettings {
  rootCertificate: X509Certificate;
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
  /** The App Store Server API's address for each accepted `environment`. */
  apiUrls: Partial<Record<string, string>>;
}

const transactionSchema = z.object({
  bundleId: z.literal(APP_ID),
  environment: z.enum(['Production', 'Sandbox']),
  originalTransactionId: z.string().regex(/^\d+$/),
  productId: z.string(),
  appAccountToken: z.string().optional(),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
});

const renewalSchema = z.object({
  autoRenewStatus: z.number(),
  gracePeriodExpiresDate: z.number().optional(),
});

const statusSchema = z.object({
  originalTransactionId: z.string(),
  status: z.number(),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});

const statusResponseSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(statusSchema) })),
});

type SubscriptionStatus = z.output<typeof statusSchema>;

function createApiToken(
  { keyId, issuerId, privateKey }: AppStoreSettings,
  now: number,
): string {
  const issuedAt = Math.floor(now / 1000);
  return signJwt(
    { alg: 'ES256', kid: keyId, typ: 'JWT' },
    {
      iss: issuerId,
      aud: 'appstoreconnect-v1',
      bid: APP_ID,
      iat: issuedAt,
      exp: issuedAt + TOKEN_LIFETIME_SECONDS,
    },
    privateKey,
  );
}

/** Returns `<environment>:<originalTransactionId>` for a signed transaction from a client. */
function readPurchaseId(settings: AppStoreSettings, token: string): string {
  try {
    const { environment, originalTransactionId } = transactionSchema.parse(
      verifyAppStoreJws(token, settings.rootCertificate),
    );
    return `${environment}:${originalTransactionId}`;
  } catch (error) {
    throw new InvalidPurchaseError(String(error));
  }
}

async function fetchStatus(
  settings: AppStoreSettings,
  purchaseId: string,
  now: number,
): Promise<SubscriptionStatus> {
  const [environment, originalTransactionId] = purchaseId.split(':');
  const apiUrl = settings.apiUrls[environment];
  if (!apiUrl) {
    throw new InvalidPurchaseError(
      `The environment ${environment} is not accepted`,
    );
  }
  const response = await axios.get(
    `${apiUrl}/inApps/v1/subscriptions/${originalTransactionId}`,
    {
      headers: { Authorization: `Bearer ${createApiToken(settings, now)}` },
      timeout: STORE_TIMEOUT_MS,
    },
  );
  const status = statusResponseSchema
    .parse(response.data)
    .data.flatMap(group => group.lastTransactions)
    .find(item => item.originalTransactionId === originalTransactionId);
  if (!status) {
    throw new InvalidPurchaseError(
      'lastTransactions lacks the originalTransactionId',
    );
  }
  return status;
}

export function createAppStoreVerifier(
  settings: AppStoreSettings,
  getNow: () => number,
): PurchaseVerifier {
  const { rootCertificate } = settings;

  const fetchPurchase = async (id: string): Promise<VerifiedPurchase> => {
    const now = getNow();
    const { status, signedTransactionInfo, signedRenewalInfo } =
      await fetchStatus(settings, id, now);
    const { productId, appAccountToken, expiresDate, revocationDate } =
      transactionSchema.parse(
        verifyAppStoreJws(signedTransactionInfo, rootCertificate),
      );
    const { autoRenewStatus, gracePeriodExpiresDate } = renewalSchema.parse(
      verifyAppStoreJws(signedRenewalInfo, rootCertificate),
    );
    const isEntitled =
      [ACTIVE_STATUS, GRACE_PERIOD_STATUS].includes(status) &&
      revocationDate === undefined;
    return {
      store: 'appStore',
      id,
      plan: getProductPlan(productId),
      accountId: appAccountToken?.toLowerCase() ?? null,
      expiresAt: isEntitled
        ? Math.max(expiresDate, gracePeriodExpiresDate ?? 0)
        : Math.min(expiresDate, revocationDate ?? now, now),
      isRenewing: isEntitled && autoRenewStatus === 1,
      replacedId: null,
    };
  };

  return {
    fetchPurchase,
    // A token's signature stays valid after a refund, so only the API's answer gives the state.
    verifyToken: async token => fetchPurchase(readPurchaseId(settings, token)),
  };
}
