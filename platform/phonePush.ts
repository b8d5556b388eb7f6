import type { Push, PushMessage } from '../services/device/Push';
import {
  openRealtimeConnection,
  type RealtimeConnection,
  type RealtimeServices,
} from '../services/realtime/openRealtimeConnection';

/** Returns a Push with no vendor. It listens for `notification:new`, so it cannot wake a closed app. */
export function createPhonePush(services: RealtimeServices): Push {
  const handlers = new Set<(message: PushMessage) => void>();
  let connection: RealtimeConnection | undefined;

  return {
    register(token) {
      connection?.close();
      connection = openRealtimeConnection(services, token, 'push');
      connection.socket.on('notification:new', (message: PushMessage) =>
        handlers.forEach(handler => handler(message)),
      );
    },
    unregister() {
      connection?.close();
      connection = undefined;
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
      };
    },
  };
}
