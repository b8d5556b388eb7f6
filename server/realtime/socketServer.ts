import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { Server as SocketServer } from 'socket.io';
import { authenticateToken, type Session } from '../auth/sessions';
import { CHAT_EVENT_HANDLERS } from '../chats/chatEvents';
import { HttpError } from '../http/HttpError';
import type { ServerContext } from '../ServerContext';
import { handleSocketEvents } from './handleSocketEvents';
import { getPushRoom, getSessionRoom, getUserRoom } from './rooms';

const MAX_PACKET_BYTE_COUNT = 64 * 1024;

/** Events cross instances through PostgreSQL. WebSocket-only transport needs no sticky sessions. */
export function createSocketServer(pool: Pool, logger: Logger): SocketServer {
  return new SocketServer({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_PACKET_BYTE_COUNT,
    adapter: createAdapter(pool, {
      errorHandler: error => logger.warn({ error }, 'Socket.IO adapter failed'),
    }),
  });
}

/** Accepts sockets whose handshake has a session token in `auth.token`. */
export function acceptConnections(context: ServerContext): void {
  context.sockets.use(async (socket, next) => {
    try {
      socket.data.session = await authenticateToken(
        context,
        socket.handshake.auth.token,
      );
      next();
    } catch (error) {
      next(new Error(error instanceof HttpError ? error.code : 'internal'));
    }
  });

  context.sockets.on('connection', socket => {
    const { userId, tokenHash }: Session = socket.data.session;
    const isPushChannel = socket.handshake.auth.channel === 'push';
    socket.join([
      isPushChannel ? getPushRoom(userId) : getUserRoom(userId),
      getSessionRoom(tokenHash),
    ]);
    handleSocketEvents(context, socket, CHAT_EVENT_HANDLERS);
    // A sign-out during the handshake found no socket in the session's room to close.
    authenticateToken(context, socket.handshake.auth.token).catch(() =>
      socket.disconnect(true),
    );
  });
}
