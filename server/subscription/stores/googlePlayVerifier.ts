import axios, { isAxiosError, type AxiosInstance } from 'axios';
import { z } from 'zod';
import {
  APP_ID,
  getProductPlan,
  InvalidPurchaseError,
  STORE_TIMEOUT_MS,
  type PurchaseVerifier,
  type VerifiedPurchase,
} from '../PurchaseVerifier';
import {
  createAccessTokenSource,
  type ServiceAccount,
} from './googleAccessToken';

/** Play's answers for a malformed, unknown, long-expired or other app's token. */
const INVALID_TOKEN_STATUSES = [400, 404, 410];

/** A canceled subscription lasts until its `expiryTime`. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

export interface GooglePlaySettings {
  serviceAccount: ServiceAccount;
  apiUrl: string;
}

const lineItemSchema = z.object({
  productId: z.string(),
  /** Absent while the payment is pending. */
  expiryTime: z.iso.datetime().optional(),
  autoRenewingPlan: z
    .object({ autoRenewEnabled: z.boolean().optional() })
    .optional(),
});

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
  lineItems: z.array(lineItemSchema).min(1),
});

function rethrowLookupError(error: unknown): never {
  const status = isAxiosError(error) ? error.response?.status : undefined;
  throw status && INVALID_TOKEN_STATUSES.includes(status)
    ? new InvalidPurchaseError(`subscriptionsv2.get answered ${status}`)
    : error;
}

export function createGooglePlayVerifier(
  { serviceAccount, apiUrl }: GooglePlaySettings,
  getNow: () => number,
): PurchaseVerifier {
  const getAccessToken = createAccessTokenSource(serviceAccount, getNow);

  const createClient = async (): Promise<AxiosInstance> =>
    axios.create({
      baseURL: `${apiUrl}/androidpublisher/v3/applications/${APP_ID}/purchases`,
      headers: { Authorization: `Bearer ${await getAccessToken()}` },
      timeout: STORE_TIMEOUT_MS,
    });

  const fetchPurchase = async (token: string): Promise<VerifiedPurchase> => {
    const tokenPath = `tokens/${encodeURIComponent(token)}`;
    const client = await createClient();
    const { data } = await client
      .get(`/subscriptionsv2/${tokenPath}`)
      .catch(rethrowLookupError);
    const subscription = subscriptionSchema.parse(data);
    const [{ productId, expiryTime, autoRenewingPlan }] =
      subscription.lineItems;
    const now = getNow();
    const expiresAt = expiryTime ? Date.parse(expiryTime) : now;
    const isEntitled = ENTITLED_STATES.includes(subscription.subscriptionState);
    const isAcknowledged =
      subscription.acknowledgementState ===
      'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
    const acknowledgePurchase = async (): Promise<void> => {
      await client.post(
        `/subscriptions/${productId}/${tokenPath}:acknowledge`,
        {},
      );
    };
    return {
      store: 'googlePlay',
      id: token,
      plan: getProductPlan(productId),
      accountId:
        subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId ??
        null,
      expiresAt: isEntitled ? expiresAt : Math.min(expiresAt, now),
      isRenewing: isEntitled && autoRenewingPlan?.autoRenewEnabled === true,
      replacedId: subscription.linkedPurchaseToken ?? null,
      acknowledgePurchase:
        isEntitled && !isAcknowledged ? acknowledgePurchase : undefined,
    };
  };

  return { verifyToken: fetchPurchase, fetchPurchase };
}
