import { io, type Socket } from 'socket.io-client';
import type { SyncServices } from '../Services';

export type RealtimeServices = Pick<
  SyncServices,
  'serverUrl' | 'isOnline' | 'isForeground'
>;

/**
 * The `app` socket closes in the background, so the server knows that the user is away. The `push`
 * socket carries only notifications, and stays open for as long as the system lets the app run.
 */
type Channel = 'app' | 'push';

export interface RealtimeConnection {
  socket: Socket;
  /** Connects again after the server refused or closed the socket, which Socket.IO does not retry. */
  ensureConnected(): void;
  close(): void;
}

export function openRealtimeConnection(
  { serverUrl, isOnline, isForeground }: RealtimeServices,
  token: string,
  channel: Channel,
): RealtimeConnection {
  const socket = io(serverUrl, {
    auth: { token, channel },
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
  });
  let isClosed = false;

  const updateConnection = (): void => {
    const isNeeded = channel === 'push' || isForeground.getValue();
    if (isClosed || !isOnline.getValue() || !isNeeded) {
      socket.disconnect();
    } else if (!socket.active) {
      socket.connect();
    }
  };
  const unsubscribers = [
    isOnline.subscribe(updateConnection),
    isForeground.subscribe(updateConnection),
  ];
  updateConnection();

  return {
    socket,
    ensureConnected: updateConnection,
    close() {
      isClosed = true;
      unsubscribers.forEach(unsubscribe => unsubscribe());
      updateConnection();
    },
  };
}
