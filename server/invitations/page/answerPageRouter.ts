import { Router, urlencoded, type ErrorRequestHandler } from 'express';
import { contentSecurityPolicy } from 'helmet';
import { z } from 'zod';
import { HttpError, parseInput } from '../../http/HttpError';
import type { RateLimit } from '../../http/rateLimiter';
import type { ServerContext } from '../../ServerContext';
import { runTransaction } from '../../sync/runTransaction';
import { answerInvitation, requireInvitation } from '../invitationAnswers';
import { renderAnswerPage, renderNoticePage } from './answerPage';

const REQUESTS_PER_IP: RateLimit = {
  name: 'invitation-page',
  maxCount: 300,
  windowSeconds: 900,
};

// The default policy has upgrade-insecure-requests, which breaks the form on plain HTTP.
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

const answerSchema = z.object({ answer: z.enum(['accept', 'decline']) });

const sendErrorPage: ErrorRequestHandler = (
  error,
  _request,
  response,
  next,
) => {
  if (error instanceof HttpError) {
    response
      .status(error.status)
      .send(renderNoticePage('Invitation unavailable', error.message));
  } else {
    next(error);
  }
};

/** Public by design: the code in the path is the credential. Link previews send GET, so only POST answers. */
export function createAnswerPageRouter(context: ServerContext): Router {
  const router = Router();
  router.use(contentSecurityPolicy(PAGE_POLICY), urlencoded({ limit: '1kb' }));
  router.use(async (request, _response, next) => {
    await context.rateLimiter.countUse(REQUESTS_PER_IP, String(request.ip));
    next();
  });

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

  router.use(sendErrorPage);
  return router;
}
