import { useEffect, useState } from 'react';
import { useAccount } from '../AccountContext';

/**
 * Returns a function that stores a photo for the current form and resolves to its receipt id.
 * When the form closes, the photo that was saved is uploaded and any other is deleted.
 */
export function useAddReceiptImage(): (base64: string) => Promise<string> {
  const { receipts, generateId } = useAccount();
  const [addedIds] = useState<string[]>([]);
  useEffect(
    () => () => receipts.releaseDraftImages(addedIds),
    [receipts, addedIds],
  );

  return async base64 => {
    const receiptId = generateId();
    addedIds.push(receiptId);
    await receipts.addDraftImage(receiptId, base64);
    return receiptId;
  };
}
