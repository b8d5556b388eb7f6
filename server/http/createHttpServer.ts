import { createServer, type RequestListener, type Server } from 'node:http';

// The client or proxy must close an idle connection first, or a request can race the close.
const KEEP_ALIVE_TIMEOUT_MS = 75_000;

export function createHttpServer(handleRequest: RequestListener): Server {
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    handleRequest,
  );
  // `close` ends only the connections that are idle at that moment. The others would keep serving.
  server.on('request', (_request, response) => {
    response.on('close', () => {
      if (!server.listening) {
        server.closeIdleConnections();
      }
    });
  });
  return server;
}
