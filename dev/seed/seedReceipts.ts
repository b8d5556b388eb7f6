import { randomUUID } from 'node:crypto';
import { addDaysToIsoDate } from '../../model/common/isoDate';
import { buildUpsert } from '../../model/sync/change';
import { storeReceiptImage } from '../../server/receipts/receiptImages';
import { RECEIPT_PHOTO_BASE64 } from '../fakes/photos/receiptPhoto';
import type { SeedContext } from './SeedContext';

/** Gives the bandleader and the soloist a recent expense with a receipt. */
export async function seedReceipts({
  server,
  today,
  userIds,
  pushChanges,
}: SeedContext): Promise<void> {
  const image = Buffer.from(RECEIPT_PHOTO_BASE64, 'base64');
  for (const role of ['leader', 'soloist'] as const) {
    const receiptId = randomUUID();
    await storeReceiptImage(
      server,
      { ownerId: userIds[role], id: receiptId },
      image,
    );
    await pushChanges(role, [
      buildUpsert('moneyEntry', randomUUID(), {
        kind: 'expense',
        note: 'Strings and picks',
        date: addDaysToIsoDate(today, -2),
        amountCents: 4_000,
        receiptId,
      }),
    ]);
  }
}
