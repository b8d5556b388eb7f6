import { listDistinct } from '../../model/common/collections';
import { DAY_MS, HOUR_MS } from '../../model/common/isoDate';
import type { Entitlement } from '../../model/subscription/deriveSubscription';
import type { Database } from '../database/tables';
import type { RecordTransaction } from '../sync/RecordTransaction';
import type { VerifiedPurchase } from './PurchaseVerifier';
import { updateSubscription } from './subscriptions';

const REFRESH_INTERVAL_MS = 6 * HOUR_MS;
/** Both stores retry a failed payment for up to 60 days. */
const PAYMENT_RECOVERY_PERIOD_MS = 60 * DAY_MS;

/** Returns whether the store may still extend a purchase. */
export function canRenew({ expiresAt }: Entitlement, now: number): boolean {
  return now < expiresAt + PAYMENT_RECOVERY_PERIOD_MS;
}

async function findHolderId(
  database: Database,
  { store, id }: VerifiedPurchase,
): Promise<string | undefined> {
  const row = await database
    .selectFrom('purchases')
    .select('userId')
    .where('store', '=', store)
    .where('id', '=', id)
    .executeTakeFirst();
  return row?.userId;
}

/** Returns the account that made `purchase` if it still exists, else the first one that claimed it. */
export async function findPurchaseOwnerId(
  database: Database,
  purchase: VerifiedPurchase,
): Promise<string | undefined> {
  const buyer = await database
    .selectFrom('accounts')
    .select('id')
    .where('id', '=', purchase.accountId)
    .executeTakeFirst();
  return buyer?.id ?? findHolderId(database, purchase);
}

/** Ends the purchase `replacedId`, and returns the id of the user who held it. */
async function revokeReplacedPurchase(
  { database, now }: RecordTransaction,
  { store, replacedId }: VerifiedPurchase,
): Promise<string | undefined> {
  const row = await database
    .updateTable('purchases')
    .set({ expiresAt: now, isRenewing: false, nextRefreshAt: null })
    .where('store', '=', store)
    .where('id', '=', replacedId)
    .where('nextRefreshAt', 'is not', null)
    .returning('userId')
    .executeTakeFirst();
  return row?.userId;
}

/** Stores `purchase` for `userId`, and updates the subscription of everyone whom that affects. */
export async function savePurchase(
  transaction: RecordTransaction,
  userId: string,
  purchase: VerifiedPurchase,
): Promise<void> {
  const { database, now } = transaction;
  const { store, id, plan, expiresAt, isRenewing, replacedId } = purchase;
  // The App Store reuses `id` when the same Apple Account subscribes again from another account.
  const previousHolderId = await findHolderId(database, purchase);
  const replacedHolderId = await revokeReplacedPurchase(transaction, purchase);

  const nextRefreshAt = canRenew(purchase, now)
    ? now + REFRESH_INTERVAL_MS
    : null;
  const fields = { userId, plan, expiresAt, isRenewing, nextRefreshAt };
  await database
    .insertInto('purchases')
    .values({ store, id, replacedId, ...fields })
    .onConflict(conflict =>
      conflict.columns(['store', 'id']).doUpdateSet(fields),
    )
    .execute();

  for (const affectedId of listDistinct([
    userId,
    previousHolderId,
    replacedHolderId,
  ])) {
    if (affectedId !== undefined) {
      await updateSubscription(transaction, affectedId);
    }
  }
}
