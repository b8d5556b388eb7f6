import type { RequestHandler, Response } from 'express';
import type { ServerContext } from '../ServerContext';
import { authenticateToken, type Session } from './sessions';

/** Returns middleware that answers 401 unless the request has a valid bearer token. */
export function requireSession(context: ServerContext): RequestHandler {
  return async (request, response, next) => {
    const token = /^Bearer (.+)$/i.exec(
      request.get('Authorization') ?? '',
    )?.[1];
    response.locals.session = await authenticateToken(context, token);
    next();
  };
}

export function getSession(response: Response): Session {
  const { session } = response.locals;
  if (!session) {
    throw new Error(
      'response.locals.session is unset: the route lacks requireSession',
    );
  }
  return session;
}
