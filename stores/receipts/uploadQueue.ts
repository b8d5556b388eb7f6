import { createStore, type StoreApi } from 'zustand/vanilla';
import { ApiError } from '../../services/api/ApiClient';
import { uploadReceipt } from '../../services/api/receiptApi';
import { createTaskQueue } from '../../services/createTaskQueue';
import type { PhotoDirectory } from '../../services/device/Photos';
import type { AccountConnection } from '../accountConnection';
import type { RecordState } from '../recordStore';

/** The server's refusals that an immediate retry cannot change. */
const REFUSAL_CODES = ['quota_exceeded', 'too_large', 'unsupported_type'];

/** The server's message for each refused receipt id. It is not stored, so the next launch retries. */
export type UploadRefusals = StoreApi<Partial<Record<string, string>>>;

interface ReceiptFiles {
  /** The persistent queue: a file here is an image that the server does not have. */
  unsent: PhotoDirectory;
  cached: PhotoDirectory;
  /** The unsent images of forms that are still open. */
  draftIds: Set<string>;
}

interface UploadQueue {
  refusals: UploadRefusals;
  /** Uploads the unsent images that an entry refers to, and deletes those that nothing does. */
  requestProcessing(): void;
  close(): Promise<void>;
}

/** A rejected entry counts, because the user may still save it again. */
function isReferenced(
  { tables, rejections }: RecordState,
  receiptId: string,
): boolean {
  return (
    tables.moneyEntry.listAll().some(entry => entry.receiptId === receiptId) ||
    rejections.some(({ fields }) => fields.receiptId === receiptId)
  );
}

export function startUploadQueue(
  { api, recordStore }: AccountConnection,
  { unsent, cached, draftIds }: ReceiptFiles,
): UploadQueue {
  const refusals: UploadRefusals = createStore(() => ({}));
  const enqueueTask = createTaskQueue();
  let isRequested = false;
  let isClosed = false;

  const uploadImage = async (receiptId: string): Promise<void> => {
    const base64 = await unsent.readPhoto(receiptId);
    if (base64 !== null) {
      await uploadReceipt(api, receiptId, base64);
      await cached.writePhoto(receiptId, base64);
      await unsent.deletePhoto(receiptId);
    }
  };

  const processImage = async (receiptId: string): Promise<void> => {
    const state = recordStore.getState();
    if (isClosed || !state.hasDownloaded || draftIds.has(receiptId)) {
      return;
    }
    if (!isReferenced(state, receiptId)) {
      await unsent.deletePhoto(receiptId);
    } else if (
      state.connectionStatus === 'connected' &&
      !refusals.getState()[receiptId]
    ) {
      await uploadImage(receiptId);
    }
  };

  const processQueue = async (): Promise<void> => {
    isRequested = false;
    for (const receiptId of await unsent.listIds()) {
      await processImage(receiptId).catch(error => {
        if (error instanceof ApiError && REFUSAL_CODES.includes(error.code)) {
          refusals.setState({ [receiptId]: error.message });
        }
      });
    }
  };

  const requestProcessing = (): void => {
    if (!isRequested) {
      isRequested = true;
      enqueueTask(processQueue).catch(() => undefined);
    }
  };

  // Every sync attempt updates the store, so a failure above is retried on the sync schedule.
  const unsubscribe = recordStore.subscribe(requestProcessing);

  return {
    refusals,
    requestProcessing,
    close() {
      isClosed = true;
      unsubscribe();
      return enqueueTask(async () => undefined);
    },
  };
}
