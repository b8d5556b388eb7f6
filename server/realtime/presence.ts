import type { Server as SocketServer } from 'socket.io';
import { getUserRoom } from './rooms';

const PRESENCE_EVENT = 'presence:find';

function filterLocalUsers(sockets: SocketServer, userIds: string[]): string[] {
  const { rooms } = sockets.of('/').adapter;
  return userIds.filter(userId => rooms.has(getUserRoom(userId)));
}

/** Answers the `findConnectedUsers` calls of other instances. */
export function answerPresenceQueries(sockets: SocketServer): void {
  sockets.on(
    PRESENCE_EVENT,
    (userIds: string[], acknowledge: (connectedIds: string[]) => void) =>
      acknowledge(filterLocalUsers(sockets, userIds)),
  );
}

/**
 * Returns those of `userIds` who have a socket on any instance. It does not use `fetchSockets`,
 * which would send each handshake, with its session token, through the database.
 */
export async function findConnectedUsers(
  sockets: SocketServer,
  userIds: string[],
): Promise<Set<string>> {
  const remoteIds = await new Promise<string[][]>(resolve =>
    // After a timeout, `responses` holds the answers of the instances that are still running.
    sockets.serverSideEmit(
      PRESENCE_EVENT,
      userIds,
      (_timeoutError: Error | null, responses: string[][]) =>
        resolve(responses),
    ),
  );
  return new Set([...filterLocalUsers(sockets, userIds), ...remoteIds.flat()]);
}
