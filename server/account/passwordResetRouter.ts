import { Router } from 'express';
import {
  passwordResetSchema,
  resetRequestSchema,
} from '../../model/account/passwordForms';
import { resetLoginLimits } from '../auth/passwordChecks';
import { parseInput } from '../http/HttpError';
import type { RateLimit } from '../http/rateLimiter';
import {
  authorizeEmailCode,
  consumeEmailCode,
  sendEmailCode,
  type EmailCodePurpose,
} from '../mail/emailCodes';
import type { ServerContext } from '../ServerContext';
import { replacePassword } from './replacePassword';

const PASSWORD_RESET: EmailCodePurpose = {
  name: 'password-reset',
  action: 'choose a new password',
};

const REQUESTS_PER_IP: RateLimit = {
  name: 'password-reset-ip',
  maxCount: 100,
  windowSeconds: 900,
};

async function findUserId(
  { database }: ServerContext,
  email: string,
): Promise<string | null> {
  const account = await database
    .selectFrom('accounts')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  return account?.id ?? null;
}

/** Mails a code to `email` if it has an account. It runs after the response, so it never rejects. */
async function sendResetCode(
  context: ServerContext,
  email: string,
): Promise<void> {
  try {
    const id = await findUserId(context, email);
    if (id !== null) {
      await sendEmailCode(context, { id, email }, PASSWORD_RESET);
    }
  } catch (error) {
    context.logger.warn({ error }, 'Password reset code not sent');
  }
}

/** Public. Neither a response nor its duration tells whether an address has an account. */
export function createPasswordResetRouter(context: ServerContext): Router {
  const router = Router();
  router.use(async (request, _response, next) => {
    await context.rateLimiter.countUse(REQUESTS_PER_IP, String(request.ip));
    next();
  });

  router.post('/request', async (request, response) => {
    const { email } = parseInput(resetRequestSchema, request.body);
    await authorizeEmailCode(context, email, PASSWORD_RESET);
    response.status(202).end();
    context.backgroundTasks.addTask(sendResetCode(context, email));
  });

  router.post('/confirm', async (request, response) => {
    const { email, code, newPassword } = parseInput(
      passwordResetSchema,
      request.body,
    );
    const userId = await consumeEmailCode(
      context,
      await findUserId(context, email),
      PASSWORD_RESET,
      code,
    );
    await replacePassword(context, userId, newPassword, null);
    await resetLoginLimits(context, email, String(request.ip));
    response.status(204).end();
  });

  return router;
}
