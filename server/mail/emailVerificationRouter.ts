import { Router } from 'express';
import { emailCodeFormSchema } from '../../model/account/emailCode';
import { markEmailVerified } from '../auth/accounts';
import { getSession, requireSession } from '../auth/requireSession';
import { parseInput } from '../http/HttpError';
import type { ServerContext } from '../ServerContext';
import {
  authorizeEmailCode,
  consumeEmailCode,
  sendEmailCode,
  type EmailCodePurpose,
} from './emailCodes';

const VERIFICATION: EmailCodePurpose = {
  name: 'verification',
  action: 'verify your email address',
};

export function createEmailVerificationRouter(context: ServerContext): Router {
  const router = Router();
  router.use(requireSession(context));

  router.post('/request', async (_request, response) => {
    const account = await context.database
      .selectFrom('accounts')
      .select(['id', 'email'])
      .where('id', '=', getSession(response).userId)
      .executeTakeFirstOrThrow();
    await authorizeEmailCode(context, account.email, VERIFICATION);
    await sendEmailCode(context, account, VERIFICATION);
    response.status(204).end();
  });

  router.post('/confirm', async (request, response) => {
    const { userId } = getSession(response);
    const { code } = parseInput(emailCodeFormSchema, request.body);
    await consumeEmailCode(context, userId, VERIFICATION, code);
    await markEmailVerified(context, userId);
    response.status(204).end();
  });

  return router;
}
