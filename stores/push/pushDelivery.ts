import type { Push } from '../../services/device/Push';
import type { AccountResource } from '../accountConnection';

/** Keeps the device registered for push messages for as long as the account is signed in. */
export function startPushDelivery(push: Push, token: string): AccountResource {
  push.register(token);
  return {
    close: async () => push.unregister(),
    clearSyncedData: async () => undefined,
  };
}
