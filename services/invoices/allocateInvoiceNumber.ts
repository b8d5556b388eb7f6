import type { NumberRequest } from '../../model/invoices/invoiceNumbers';
import { ApiError, type ApiClient } from '../api/ApiClient';
import type { KeyValueStorage } from '../device/KeyValueStorage';
import { generateId } from '../generateId';
import { readJson, writeJson } from '../storage/jsonStorage';

const RESERVATION_TIMEOUT_MS = 3_000;
const STORAGE_KEY = 'invoiceNumbering';
const SUFFIX_LENGTH = 4;

interface DeviceNumbering {
  suffix: string;
  /** Stored because the invoice that carries it may be deleted. */
  lastSequence: number;
}

async function allocateOfflineNumber(
  storage: KeyValueStorage,
  minSequence: number,
): Promise<string> {
  const stored = await readJson<DeviceNumbering>(storage, STORAGE_KEY);
  const numbering: DeviceNumbering = {
    suffix:
      stored?.suffix ?? generateId().slice(0, SUFFIX_LENGTH).toUpperCase(),
    lastSequence: Math.max(minSequence, (stored?.lastSequence ?? 0) + 1),
  };
  await writeJson(storage, STORAGE_KEY, numbering);
  return `${numbering.lastSequence}-${numbering.suffix}`;
}

/** Reserves a number on the server. If that fails, returns one with this device's suffix. */
export async function allocateInvoiceNumber(
  api: ApiClient,
  storage: KeyValueStorage,
  request: NumberRequest,
): Promise<string> {
  try {
    const { number } = await api.sendRequest<{ number: string }>({
      method: 'post',
      url: '/invoices/numbers',
      data: request,
      timeout: RESERVATION_TIMEOUT_MS,
    });
    return number;
  } catch (error) {
    if (error instanceof ApiError) {
      return allocateOfflineNumber(storage, request.minSequence);
    }
    throw error;
  }
}
