import { sql } from 'kysely';
import {
  PURCHASES_UNAVAILABLE_MESSAGE,
  type PurchaseClaim,
} from '../../model/subscription/purchase';
import type { Database } from '../database/tables';
import { HttpError } from '../http/HttpError';
import type { ServerContext } from '../ServerContext';
import { runTransaction } from '../sync/runTransaction';
import {
  InvalidPurchaseError,
  type VerifiedPurchase,
} from './PurchaseVerifier';
import { findPurchaseOwnerId, savePurchase } from './savePurchase';

async function verifyClaim(
  { purchaseVerifiers, logger }: ServerContext,
  { store, token }: PurchaseClaim,
): Promise<VerifiedPurchase> {
  const verifier = purchaseVerifiers[store];
  if (!verifier) {
    throw new HttpError(
      503,
      'purchases_unavailable',
      PURCHASES_UNAVAILABLE_MESSAGE,
    );
  }
  try {
    return await verifier.verifyToken(token);
  } catch (error) {
    logger.warn({ error, store }, 'Purchase verification failed');
    throw error instanceof InvalidPurchaseError
      ? new HttpError(
          422,
          'purchase_invalid',
          'The store doesn’t recognize this as a Gigtill purchase.',
        )
      : new HttpError(
          502,
          'store_unavailable',
          'The store hasn’t confirmed your purchase yet. Try again soon. You won’t be charged twice.',
        );
  }
}

async function isReplaced(
  database: Database,
  { store, id }: VerifiedPurchase,
): Promise<boolean> {
  const successor = await database
    .selectFrom('purchases')
    .select('id')
    .where('store', '=', store)
    .where('replacedId', '=', id)
    .executeTakeFirst();
  return successor !== undefined;
}

/** Verifies `claim` with its store and activates `userId`. It is idempotent, and a refusal changes nothing. */
export async function claimPurchase(
  context: ServerContext,
  userId: string,
  claim: PurchaseClaim,
): Promise<void> {
  const purchase = await verifyClaim(context, claim);
  await runTransaction(context, userId, async transaction => {
    const { database, now } = transaction;
    // Without the lock, two users could both find that the purchase has no owner.
    await sql`SELECT pg_advisory_xact_lock(hashtextextended(${`purchase:${purchase.id}`}, 0))`.execute(
      database,
    );
    if (purchase.expiresAt <= now || (await isReplaced(database, purchase))) {
      throw new HttpError(
        422,
        'purchase_inactive',
        'That subscription has ended or was refunded.',
      );
    }
    const ownerId = (await findPurchaseOwnerId(database, purchase)) ?? userId;
    if (ownerId !== userId) {
      throw new HttpError(
        409,
        'purchase_taken',
        'Your store account already pays for another Gigtill account. Sign in to that one.',
      );
    }
    await savePurchase(transaction, userId, purchase);
  });
  // After a failure, refreshSubscriptions retries well within Play's three days.
  await purchase
    .acknowledgePurchase?.()
    .catch(error =>
      context.logger.warn({ error }, 'Purchase acknowledgement failed'),
    );
}
