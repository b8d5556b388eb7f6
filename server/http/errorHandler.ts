import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { createInternalError, HttpError } from './HttpError';
import { RateLimitError } from './rateLimiter';

export function rejectUnknownRoute(): never {
  throw new HttpError(
    404,
    'not_found',
    'No route matches this method and path.',
  );
}

/** Converts the 4xx errors of Express and its body parsers, whose messages quote the request. */
function convertRequestError(error: {
  status?: number;
  limit?: number;
}): HttpError | undefined {
  const { status = 500, limit } = error;
  if (status === 413) {
    return new HttpError(
      413,
      'too_large',
      `The request body exceeds the limit of ${limit} bytes.`,
    );
  }
  if (status < 400 || status >= 500) {
    return undefined;
  }
  const message =
    error instanceof SyntaxError
      ? 'The request body is not valid JSON.'
      : 'The request URL or body encoding is malformed.';
  return new HttpError(status, 'malformed', message);
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    let refusal =
      error instanceof HttpError ? error : convertRequestError(error);
    if (!refusal) {
      logger.error({ error }, 'Request failed');
      refusal = createInternalError();
    }
    if (refusal instanceof RateLimitError) {
      response.set('Retry-After', String(refusal.retryAfterSeconds));
    }
    response
      .status(refusal.status)
      .json({ code: refusal.code, message: refusal.message });
  };
}
