import { Router } from 'express';
import { loginSchema, signupSchema } from '../../model/account/credentials';
import { parseInput } from '../http/HttpError';
import type { RateLimit } from '../http/rateLimiter';
import type { ServerContext } from '../ServerContext';
import { authenticateCredentials, createAccount } from './accounts';
import { getSession, requireSession } from './requireSession';
import { createSession, revokeSession } from './sessions';

// A mobile carrier puts many users behind one IP address, so the limits per address are high.
const SIGNUPS_PER_IP: RateLimit = {
  name: 'signup-ip',
  maxCount: 300,
  windowSeconds: 900,
};
const LOGINS_PER_IP: RateLimit = {
  name: 'login-ip',
  maxCount: 300,
  windowSeconds: 900,
};
const LOGINS_PER_EMAIL: RateLimit = {
  name: 'login-email',
  maxCount: 100,
  windowSeconds: 3_600,
};
const LOGINS_PER_EMAIL_AND_IP: RateLimit = {
  name: 'login-email-ip',
  maxCount: 10,
  windowSeconds: 900,
};

export function createAuthRouter(context: ServerContext): Router {
  const router = Router();
  const { rateLimiter } = context;

  router.post('/signup', async (request, response) => {
    const credentials = parseInput(signupSchema, request.body);
    await rateLimiter.countUse(SIGNUPS_PER_IP, String(request.ip));
    const userId = await createAccount(context, credentials);
    response.json({ token: await createSession(context, userId), userId });
  });

  router.post('/login', async (request, response) => {
    const credentials = parseInput(loginSchema, request.body);
    const emailAndIp = `${credentials.email} ${request.ip}`;
    await rateLimiter.countUse(LOGINS_PER_EMAIL_AND_IP, emailAndIp);
    await rateLimiter.countUse(LOGINS_PER_IP, String(request.ip));
    await rateLimiter.countUse(LOGINS_PER_EMAIL, credentials.email);
    const userId = await authenticateCredentials(context, credentials);
    await rateLimiter.resetCount(LOGINS_PER_EMAIL_AND_IP, emailAndIp);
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
