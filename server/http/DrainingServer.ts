import { Server, type RequestListener } from 'node:http';
import type { Socket } from 'node:net';

// The client or proxy must close an idle connection first, or a request can race the close.
const KEEP_ALIVE_TIMEOUT_MS = 75_000;

/** An HTTP server whose `close` ends each connection as soon as it has no request in progress. */
export class DrainingServer extends Server {
  private readonly openSockets = new Set<Socket>();

  constructor(handleRequest: RequestListener) {
    super({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, handleRequest);
    this.on('connection', socket => {
      this.openSockets.add(socket);
      socket.on('close', () => this.openSockets.delete(socket));
    });
    // Node ends only the connections that are idle when `close` is called. The others would keep serving.
    this.on('request', (_request, response) => {
      response.on('close', () => {
        if (!this.listening) {
          this.closeIdleConnections();
        }
      });
    });
  }

  override close(callback?: (error?: Error) => void): this {
    // Node does not count a connection as idle before its first request.
    for (const socket of this.openSockets) {
      if (socket.bytesRead === 0) {
        socket.destroy();
      }
    }
    return super.close(callback);
  }
}
