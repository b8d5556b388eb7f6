import { Router } from 'express';
import { loginSchema, signupSchema } from '../../model/account/credentials';
import { parseInput } from '../http/HttpError';
import type { RateLimit } from '../http/rateLimiter';
import type { ServerContext } from '../ServerContext';
import { createAccount } from './accounts';
import { authenticateCredentials } from './passwordChecks';
import { getSession, requireSession } from './requireSession';
import { createSession, revokeSession } from './sessions';

// A mobile carrier puts many users behind one IP address, so the limit is high.
const SIGNUPS_PER_IP: RateLimit = {
  name: 'signup-ip',
  maxCount: 300,
  windowSeconds: 900,
};

export function createAuthRouter(context: ServerContext): Router {
  const router = Router();

  router.post('/signup', async (request, response) => {
    const credentials = parseInput(signupSchema, request.body);
    await context.rateLimiter.countUse(SIGNUPS_PER_IP, String(request.ip));
    const userId = await createAccount(context, credentials);
    response.json({ token: await createSession(context, userId), userId });
  });

  router.post('/login', async (request, response) => {
    const credentials = parseInput(loginSchema, request.body);
    const ip = String(request.ip);
    const userId = await authenticateCredentials(context, credentials, ip);
    response.json({ token: await createSession(context, userId), userId });
  });

  router.post(
    '/logout',
    requireSession(context),
    async (_request, response) => {
      await revokeSession(context, getSession(response).tokenHash);
      response.status(204).end();
    },
  );

  return router;
}
