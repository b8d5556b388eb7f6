import { Router } from 'express';
import { z } from 'zod';
import { timeZoneSchema } from '../../model/common/fieldSchemas';
import { getSession, requireSession } from '../auth/requireSession';
import { parseInput } from '../http/HttpError';
import type { RateLimit } from '../http/rateLimiter';
import type { ServerContext } from '../ServerContext';
import { answerQuestion } from './answerQuestion';

const QUESTIONS_PER_USER: RateLimit = {
  name: 'assistant',
  maxCount: 60,
  windowSeconds: 60,
};

const requestSchema = z.object({
  question: z.string('Type a question.'),
  /** Determines the date of "today". */
  timeZone: timeZoneSchema.default('UTC'),
});

/** The route only reads, so it stays available after the subscription has expired. */
export function createAssistantRouter(context: ServerContext): Router {
  const router = Router();
  router.use(requireSession(context));

  router.post('/', async (request, response) => {
    const { userId } = getSession(response);
    const { question, timeZone } = parseInput(requestSchema, request.body);
    await context.rateLimiter.countUse(QUESTIONS_PER_USER, userId);
    response.json(await answerQuestion(context, userId, question, timeZone));
  });

  return router;
}
