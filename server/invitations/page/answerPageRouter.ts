import { Router } from 'express';
import { z } from 'zod';
import { parseInput } from '../../http/HttpError';
import {
  createErrorPageHandler,
  createFormPageMiddleware,
} from '../../pages/pageMiddleware';
import type { ServerContext } from '../../ServerContext';
import { runTransaction } from '../../sync/runTransaction';
import { answerInvitation, requireInvitation } from '../invitationAnswers';
import { renderAnswerPage } from './answerPage';

const answerSchema = z.object({ answer: z.enum(['accept', 'decline']) });

/** Public by design: the code in the path is the credential. Link previews send GET, so only POST answers. */
export function createAnswerPageRouter(context: ServerContext): Router {
  const router = Router();
  router.use(createFormPageMiddleware(context));

  router.get('/:code', async (request, response) => {
    const { code } = request.params;
    const showSlot = await runTransaction(context, null, transaction =>
      requireInvitation(transaction, code),
    );
    response.send(renderAnswerPage(showSlot, code));
  });

  router.post('/:code', async (request, response) => {
    const { code } = request.params;
    const { answer } = parseInput(answerSchema, request.body);
    const status = answer === 'accept' ? 'confirmed' : 'declined';
    await runTransaction(context, null, transaction =>
      answerInvitation(transaction, code, status),
    );
    response.redirect(303, `${request.baseUrl}/${code}`);
  });

  router.use(createErrorPageHandler('Invitation unavailable'));
  return router;
}
