import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs each request by its route pattern. The URL, headers and body can hold secrets. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    const router = request.path.split('/')[1];
    response.on('finish', () => {
      logger.info(
        {
          method: request.method,
          router: request.route ? router : undefined,
          route: request.route?.path,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startTime),
        },
        'Request finished',
      );
    });
    next();
  };
}
