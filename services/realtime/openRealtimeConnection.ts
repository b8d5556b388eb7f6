import { io, type Socket } from 'socket.io-client';
import type { SyncServices } from '../Services';

export type RealtimeServices = Pick<
  SyncServices,
  'serverUrl' | 'isOnline' | 'isForeground'
>;

export interface RealtimeConnection {
  socket: Socket;
  /** Connects again after the server refused or closed the socket, which Socket.IO does not retry. */
  ensureConnected(): void;
  close(): void;
}

/**
 * Keeps a socket open while the app is online and in the foreground. It closes in the background,
 * so the server knows that the user cannot be reached live.
 */
export function openRealtimeConnection(
  { serverUrl, isOnline, isForeground }: RealtimeServices,
  token: string,
): RealtimeConnection {
  const socket = io(serverUrl, {
    auth: { token },
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
  });
  let isClosed = false;

  const updateConnection = (): void => {
    if (isClosed || !isOnline.getValue() || !isForeground.getValue()) {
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
