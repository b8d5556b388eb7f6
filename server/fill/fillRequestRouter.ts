import { Router } from 'express';
import { randomUUID } from 'node:crypto';
import {
  fillResponseSchema,
  newFillRequestSchema,
} from '../../model/fill/fillRequest';
import { getSession, requireSession } from '../auth/requireSession';
import { parseInput } from '../http/HttpError';
import type { RateLimit } from '../http/rateLimiter';
import type { ServerContext } from '../ServerContext';
import { requireActiveSubscription } from '../subscription/requireActiveSubscription';
import { runTransaction } from '../sync/runTransaction';
import { answerFillRequest } from './answerFillRequest';
import { cancelFillRequest } from './cancelFillRequest';
import { createFillRequest } from './createFillRequest';

const REQUESTS_PER_SENDER: RateLimit = {
  name: 'fill-request',
  maxCount: 20,
  windowSeconds: 3_600,
};
const UPDATES_PER_USER: RateLimit = {
  name: 'fill-update',
  maxCount: 120,
  windowSeconds: 3_600,
};

const pathSchema = newFillRequestSchema.pick({ id: true });

/** Each party's view of a request is a synced `fillRequest` record. */
export function createFillRequestRouter(context: ServerContext): Router {
  const router = Router();
  router.use(requireSession(context));

  router.get('/', async (_request, response) => {
    const views = await context.database
      .selectFrom('syncRecords')
      .select('data')
      .where('userId', '=', getSession(response).userId)
      .where('type', '=', 'fillRequest')
      .where('data', 'is not', null)
      .execute();
    response.json({ requests: views.map(view => view.data) });
  });

  router.use(async (_request, response, next) => {
    await requireActiveSubscription(context, getSession(response).userId);
    next();
  });

  router.post('/', async (request, response) => {
    const { userId } = getSession(response);
    const fields = parseInput(newFillRequestSchema, {
      id: randomUUID(),
      ...request.body,
    });
    await context.rateLimiter.countUse(REQUESTS_PER_SENDER, userId);
    const sentRequest = await runTransaction(context, userId, transaction =>
      createFillRequest(transaction, userId, fields),
    );
    response.json(sentRequest);
  });

  router.post('/:id/responses', async (request, response) => {
    const { userId } = getSession(response);
    const { id } = parseInput(pathSchema, request.params);
    const { answer } = parseInput(fillResponseSchema, request.body);
    await context.rateLimiter.countUse(UPDATES_PER_USER, userId);
    await runTransaction(context, userId, transaction =>
      answerFillRequest(transaction, userId, id, answer),
    );
    response.sendStatus(204);
  });

  router.post('/:id/cancel', async (request, response) => {
    const { userId } = getSession(response);
    const { id } = parseInput(pathSchema, request.params);
    await context.rateLimiter.countUse(UPDATES_PER_USER, userId);
    await runTransaction(context, userId, transaction =>
      cancelFillRequest(transaction, userId, id),
    );
    response.sendStatus(204);
  });

  return router;
}
