import { useCallback } from 'react';
import { useStore } from 'zustand';
import { buildImageDataUri } from '../../model/receipts/receiptImage';
import { useAccount } from '../AccountContext';
import { useServerQuery, type ServerQuery } from '../useServerQuery';

interface ReceiptImage {
  uriQuery: ServerQuery<string>;
  /** Why the server refused the upload, if it did. */
  refusalMessage: string | undefined;
}

export function useReceiptImage(receiptId: string): ReceiptImage {
  const { receipts } = useAccount();
  const loadUri = useCallback(
    async () => buildImageDataUri(await receipts.loadImage(receiptId)),
    [receipts, receiptId],
  );
  return {
    uriQuery: useServerQuery(loadUri),
    refusalMessage: useStore(
      receipts.refusals,
      messages => messages[receiptId],
    ),
  };
}
