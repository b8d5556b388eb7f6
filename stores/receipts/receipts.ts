import { UserFacingError } from '../../model/common/UserFacingError';
import {
  detectImageType,
  MAX_RECEIPT_BASE64_LENGTH,
  UNSUPPORTED_IMAGE_MESSAGE,
} from '../../model/receipts/receiptImage';
import { downloadReceipt } from '../../services/api/receiptApi';
import { createTaskQueue } from '../../services/createTaskQueue';
import type { Services } from '../../services/Services';
import type { AccountConnection, AccountResource } from '../accountConnection';
import { startUploadQueue, type UploadRefusals } from './uploadQueue';

export interface Receipts extends AccountResource {
  refusals: UploadRefusals;
  /** Stores the image of an open form. It stays on the device, unsent, until `releaseDraftImages`. */
  addDraftImage(receiptId: string, base64: string): Promise<void>;
  /** Uploads those of `receiptIds` that a saved entry refers to, and deletes the others. */
  releaseDraftImages(receiptIds: readonly string[]): void;
  /** Resolves to base64, from the device or else from the server. */
  loadImage(receiptId: string): Promise<string>;
  deleteUnsentImages(): Promise<void>;
}

function assertUploadable(base64: string): void {
  if (!detectImageType(base64)) {
    throw new UserFacingError(UNSUPPORTED_IMAGE_MESSAGE);
  }
  if (base64.length > MAX_RECEIPT_BASE64_LENGTH) {
    throw new UserFacingError('Choose a photo of 10 MB or less.');
  }
}

export function startReceipts(
  { photos }: Services,
  connection: AccountConnection,
): Receipts {
  const directoryName = `receipts-${connection.userId}`;
  const unsent = photos.openDirectory('documents', directoryName);
  const cached = photos.openDirectory('cache', directoryName);
  const draftIds = new Set<string>();
  const uploadQueue = startUploadQueue(connection, {
    unsent,
    cached,
    draftIds,
  });
  const enqueueDownload = createTaskQueue();

  const downloadImage = async (receiptId: string): Promise<string> => {
    const base64 = await downloadReceipt(connection.api, receiptId);
    // A full disk must not prevent viewing.
    await cached.writePhoto(receiptId, base64).catch(() => undefined);
    return base64;
  };

  return {
    refusals: uploadQueue.refusals,
    async addDraftImage(receiptId, base64) {
      assertUploadable(base64);
      draftIds.add(receiptId);
      await unsent.writePhoto(receiptId, base64);
    },
    releaseDraftImages(receiptIds) {
      receiptIds.forEach(receiptId => draftIds.delete(receiptId));
      uploadQueue.requestProcessing();
    },
    loadImage: async receiptId =>
      (await unsent.readPhoto(receiptId)) ??
      (await cached.readPhoto(receiptId)) ??
      enqueueDownload(() => downloadImage(receiptId)),
    deleteUnsentImages: () => unsent.deleteAllPhotos(),
    async close() {
      await uploadQueue.close();
      await enqueueDownload(async () => undefined);
    },
    clearSyncedData: () => cached.deleteAllPhotos(),
  };
}
