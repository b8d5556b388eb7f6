import type { Socket } from 'socket.io-client';
import type { Acknowledgement } from '../../model/sync/acknowledgement';
import { ApiError, createOfflineError } from '../api/ApiClient';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

/** Emits an event and returns its acknowledged data. Throws an ApiError for a refusal or for no answer. */
export async function emitEvent<Data>(
  socket: Socket,
  eventName: string,
  payload: unknown,
): Promise<Data> {
  // Socket.IO would buffer the event, and send it when it is no longer expected.
  if (!socket.connected) {
    throw createOfflineError();
  }
  const acknowledgement: Acknowledgement<Data> = await socket
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emitWithAck(eventName, payload)
    .catch(() => Promise.reject(createOfflineError()));
  if ('error' in acknowledgement) {
    const { code, message } = acknowledgement.error;
    throw new ApiError(code, message);
  }
  return acknowledgement.data;
}
