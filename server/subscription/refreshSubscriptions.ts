import { MINUTE_MS } from '../../model/common/isoDate';
import type { ServerContext } from '../ServerContext';
import { runTransaction } from '../sync/runTransaction';
import { canRenew, findPurchaseOwnerId, savePurchase } from './savePurchase';
import type { PurchaseRow } from './tables';

const BATCH_SIZE = 50;
const RETRY_DELAY_MS = 30 * MINUTE_MS;

async function refreshPurchase(
  context: ServerContext,
  { store, id, userId }: PurchaseRow,
): Promise<void> {
  const verifier = context.purchaseVerifiers[store];
  if (!verifier) {
    throw new Error(`The store ${store} is not configured`);
  }
  const purchase = await verifier.fetchPurchase(id);
  await runTransaction(context, userId, async transaction => {
    const ownerId = await findPurchaseOwnerId(transaction.database, purchase);
    // The account may have been deleted during the request.
    if (ownerId !== undefined) {
      await savePurchase(transaction, ownerId, purchase);
    }
  });
  await purchase.acknowledgePurchase?.();
}

async function scheduleRetry(
  context: ServerContext,
  row: PurchaseRow,
): Promise<void> {
  const now = context.getNow();
  await context.database
    .updateTable('purchases')
    .set({ nextRefreshAt: canRenew(row, now) ? now + RETRY_DELAY_MS : null })
    .where('store', '=', row.store)
    .where('id', '=', row.id)
    .execute();
}

/** A timer job. Asks the stores about the purchases that are due, which brings in renewals and refunds. */
export async function refreshSubscriptions(
  context: ServerContext,
): Promise<void> {
  const rows = await context.database
    .selectFrom('purchases')
    .selectAll()
    .where('nextRefreshAt', '<=', context.getNow())
    .orderBy('nextRefreshAt')
    .limit(BATCH_SIZE)
    .execute();
  // In parallel, so that a store's timeouts delay the other timer jobs only once.
  await Promise.all(
    rows.map(row =>
      refreshPurchase(context, row).catch(error => {
        context.logger.warn(
          { error, store: row.store },
          'Purchase refresh failed',
        );
        return scheduleRetry(context, row);
      }),
    ),
  );
}
