import { Router } from 'express';
import { accountDeletionSchema } from '../../model/account/accountDeletion';
import { passwordChangeSchema } from '../../model/account/passwordForms';
import { requireCurrentPassword } from '../auth/passwordChecks';
import { getSession, requireSession } from '../auth/requireSession';
import { parseInput } from '../http/HttpError';
import type { RateLimit } from '../http/rateLimiter';
import type { ServerContext } from '../ServerContext';
import { deleteAccount } from './deletion/deleteAccount';
import { createDeletionPageRouter } from './deletion/deletionPageRouter';
import { readAccountExport } from './readAccountExport';
import { replacePassword } from './replacePassword';

const EXPORTS_PER_USER: RateLimit = {
  name: 'account-export',
  maxCount: 10,
  windowSeconds: 3_600,
};

/** None of these routes needs a subscription. */
export function createAccountRouter(context: ServerContext): Router {
  const router = Router();
  router.use('/delete', createDeletionPageRouter(context));
  router.use(requireSession(context));

  router.post('/password', async (request, response) => {
    const { userId, tokenHash } = getSession(response);
    const change = parseInput(passwordChangeSchema, request.body);
    await requireCurrentPassword(context, userId, change.currentPassword);
    await replacePassword(context, userId, change.newPassword, tokenHash);
    response.status(204).end();
  });

  router.get('/export', async (_request, response) => {
    const { userId } = getSession(response);
    await context.rateLimiter.countUse(EXPORTS_PER_USER, userId);
    response.json(await readAccountExport(context, userId));
  });

  router.post('/deletion', async (request, response) => {
    const { userId } = getSession(response);
    const { password } = parseInput(accountDeletionSchema, request.body);
    await requireCurrentPassword(context, userId, password);
    await deleteAccount(context, userId);
    response.status(204).end();
  });

  return router;
}
