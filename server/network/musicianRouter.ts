import { Router } from 'express';
import { z } from 'zod';
import { shortTextSchema } from '../../model/common/fieldSchemas';
import { getSession, requireSession } from '../auth/requireSession';
import { parseInput } from '../http/HttpError';
import type { RateLimit } from '../http/rateLimiter';
import type { ServerContext } from '../ServerContext';
import { searchMusicians } from './searchMusicians';

const SEARCHES_PER_USER: RateLimit = {
  name: 'musician-search',
  maxCount: 120,
  windowSeconds: 60,
};

const searchSchema = z.object({ query: shortTextSchema });

export function createMusicianRouter(context: ServerContext): Router {
  const router = Router();
  router.use(requireSession(context));

  router.get('/', async (request, response) => {
    const { userId } = getSession(response);
    const { query } = parseInput(searchSchema, request.query);
    await context.rateLimiter.countUse(SEARCHES_PER_USER, userId);
    response.json({
      musicians: await searchMusicians(context.database, userId, query),
    });
  });

  return router;
}
