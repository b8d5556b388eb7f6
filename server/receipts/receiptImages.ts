import type { Database } from '../database/tables';
import { HttpError } from '../http/HttpError';
import type { ServerContext } from '../ServerContext';
import { runTransaction } from '../sync/runTransaction';

const QUOTA_BYTE_COUNT = 2_000_000_000;

export interface ReceiptKey {
  ownerId: string;
  id: string;
}

export async function findReceiptImage(
  database: Database,
  { ownerId, id }: ReceiptKey,
): Promise<Buffer | undefined> {
  const row = await database
    .selectFrom('receipts')
    .select('image')
    .where('ownerId', '=', ownerId)
    .where('id', '=', id)
    .executeTakeFirst();
  return row?.image;
}

export async function isReceiptReferenced(
  database: Database,
  { ownerId, id }: ReceiptKey,
): Promise<boolean> {
  const entry = await database
    .selectFrom('moneyEntries')
    .select('id')
    .where('ownerId', '=', ownerId)
    .where('receiptId', '=', id)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  return entry !== undefined;
}

/** Stores `image`, unless `key` has one already. Throws a 413 past the owner's quota. */
export function storeReceiptImage(
  context: ServerContext,
  key: ReceiptKey,
  image: Buffer,
): Promise<void> {
  // One user's transactions run one at a time, so parallel uploads cannot exceed the quota together.
  return runTransaction(context, key.ownerId, async ({ database, now }) => {
    if (await findReceiptImage(database, key)) {
      return;
    }
    const { usedByteCount } = await database
      .selectFrom('receipts')
      .select(({ fn }) =>
        fn.sum<number | null>('byteCount').as('usedByteCount'),
      )
      .where('ownerId', '=', key.ownerId)
      .executeTakeFirstOrThrow();
    if ((usedByteCount ?? 0) + image.length > QUOTA_BYTE_COUNT) {
      throw new HttpError(
        413,
        'quota_exceeded',
        'Your 2 GB of receipt storage is full. A receipt that you remove frees its space after 30 days.',
      );
    }
    await database
      .insertInto('receipts')
      .values({ ...key, image, byteCount: image.length, lastReferencedAt: now })
      .execute();
  });
}
