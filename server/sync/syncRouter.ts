import express, { Router } from 'express';
import { z } from 'zod';
import {
  MAX_PUSH_BYTE_COUNT,
  MAX_PUSH_MUTATION_COUNT,
} from '../../model/sync/protocol';
import { getSession, requireSession } from '../auth/requireSession';
import { parseInput } from '../http/HttpError';
import type { RateLimit } from '../http/rateLimiter';
import type { ServerContext } from '../ServerContext';
import { cursorSchema, readLatestCursor } from './cursor';
import { pushMutations } from './pushMutations';
import { readPullPageJson } from './readPullPage';

const PUSHES_PER_USER: RateLimit = {
  name: 'push',
  maxCount: 1_200,
  windowSeconds: 60,
};

const querySchema = z.object({
  since: z.preprocess(value => value || undefined, cursorSchema.optional()),
});

const pushSchema = z.object({
  mutations: z
    .array(z.unknown())
    .max(
      MAX_PUSH_MUTATION_COUNT,
      `Expected at most ${MAX_PUSH_MUTATION_COUNT} mutations.`,
    ),
});

export function createSyncRouter(context: ServerContext): Router {
  const router = Router();
  router.use(requireSession(context));

  router.get('/', async (request, response) => {
    const { since } = parseInput(querySchema, request.query);
    response
      .type('json')
      .send(
        await readPullPageJson(context, getSession(response).userId, since),
      );
  });

  router.post(
    '/',
    express.json({ limit: MAX_PUSH_BYTE_COUNT }),
    async (request, response) => {
      const { userId } = getSession(response);
      const { since } = parseInput(querySchema, request.query);
      const { mutations } = parseInput(pushSchema, request.body);
      await context.rateLimiter.countUse(PUSHES_PER_USER, userId);
      // After a restore, the device must resend the lost records before it sends edits to them.
      await readLatestCursor(context.database, userId, since);

      const { rejections, deferredMutationIds } = await pushMutations(
        context,
        userId,
        mutations,
      );
      if (deferredMutationIds.length === 0) {
        response.json({ rejections });
        return;
      }
      response.status(403).json({
        code: 'subscription_expired',
        message: 'Subscribe to keep adding and editing.',
        rejections,
        deferredMutationIds,
      });
    },
  );

  return router;
}
