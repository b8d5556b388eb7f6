import type { ApiClient } from './ApiClient';

const TRANSFER_TIMEOUT_MS = 120_000;

export function uploadReceipt(
  api: ApiClient,
  receiptId: string,
  base64: string,
): Promise<void> {
  return api.sendRequest({
    method: 'put',
    url: `/receipts/${receiptId}`,
    headers: { 'Content-Type': 'text/plain' },
    data: base64,
    timeout: TRANSFER_TIMEOUT_MS,
  });
}

export async function downloadReceipt(
  api: ApiClient,
  receiptId: string,
): Promise<string> {
  const { base64 } = await api.sendRequest<{ base64: string }>({
    url: `/receipts/${receiptId}`,
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return base64;
}
