import { Router, type RequestHandler } from 'express';
import { z } from 'zod';
import { invitationRequestSchema } from '../../model/invitations/invitation';
import { getSession, requireSession } from '../auth/requireSession';
import { parseInput } from '../http/HttpError';
import type { RateLimit } from '../http/rateLimiter';
import type { ServerContext } from '../ServerContext';
import { requireActiveSubscription } from '../subscription/requireActiveSubscription';
import { runTransaction } from '../sync/runTransaction';
import { claimInvitation, previewInvitation } from './invitationAnswers';
import { createAnswerPageRouter } from './page/answerPageRouter';
import { sendInvitation } from './sendInvitation';

const CODE_USES_PER_USER: RateLimit = {
  name: 'invitation-code',
  maxCount: 100,
  windowSeconds: 900,
};

const codeSchema = z.object({ code: z.string().max(100) });

export function createInvitationRouter(context: ServerContext): Router {
  const router = Router();
  const authenticate = requireSession(context);
  const countCodeUse: RequestHandler = async (_request, response, next) => {
    const { userId } = getSession(response);
    await context.rateLimiter.countUse(CODE_USES_PER_USER, userId);
    next();
  };

  router.post('/', authenticate, async (request, response) => {
    const { userId } = getSession(response);
    const invitation = parseInput(invitationRequestSchema, request.body);
    await requireActiveSubscription(context, userId);
    response.json({ url: await sendInvitation(context, userId, invitation) });
  });

  router.use(['/preview', '/claim'], authenticate, countCodeUse);

  router.post('/preview', async (request, response) => {
    const { userId } = getSession(response);
    const { code } = parseInput(codeSchema, request.body);
    const details = await runTransaction(context, userId, transaction =>
      previewInvitation(transaction, userId, code),
    );
    response.json(details);
  });

  router.post('/claim', async (request, response) => {
    const { userId } = getSession(response);
    const { code } = parseInput(codeSchema, request.body);
    await requireActiveSubscription(context, userId);
    const showId = await runTransaction(context, userId, transaction =>
      claimInvitation(transaction, userId, code),
    );
    response.json({ showId });
  });

  router.use(createAnswerPageRouter(context));
  return router;
}
