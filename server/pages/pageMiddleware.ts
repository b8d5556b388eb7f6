import {
  urlencoded,
  type ErrorRequestHandler,
  type RequestHandler,
} from 'express';
import { contentSecurityPolicy } from 'helmet';
import { HttpError } from '../http/HttpError';
import type { RateLimit } from '../http/rateLimiter';
import type { ServerContext } from '../ServerContext';
import { renderNoticePage } from './pageLayout';

const REQUESTS_PER_IP: RateLimit = {
  name: 'web-page',
  maxCount: 300,
  windowSeconds: 900,
};

// The default policy has upgrade-insecure-requests, which breaks forms on plain HTTP.
const PAGE_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    styleSrc: ["'unsafe-inline'"],
    formAction: ["'self'"],
    baseUri: ["'none'"],
    frameAncestors: ["'none'"],
  },
};

/** Returns the security policy, rate limit and body parser of a public page that has a form. */
export function createFormPageMiddleware(
  context: ServerContext,
): RequestHandler[] {
  return [
    contentSecurityPolicy(PAGE_POLICY),
    async (request, _response, next) => {
      await context.rateLimiter.countUse(REQUESTS_PER_IP, String(request.ip));
      next();
    },
    urlencoded({ limit: '8kb' }),
  ];
}

/** Returns a handler that sends an HttpError as a page headed `title`. */
export function createErrorPageHandler(title: string): ErrorRequestHandler {
  return (error, _request, response, next) => {
    if (error instanceof HttpError) {
      response
        .status(error.status)
        .send(renderNoticePage(title, error.message));
    } else {
      next(error);
    }
  };
}
