import { Router } from 'express';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import {
  createGearPostSchema,
  gearReplySchema,
} from '../../model/gear/gearPost';
import { getSession, requireSession } from '../auth/requireSession';
import { parseInput } from '../http/HttpError';
import type { RateLimit } from '../http/rateLimiter';
import type { ServerContext } from '../ServerContext';
import { requireActiveSubscription } from '../subscription/requireActiveSubscription';
import { runTransaction } from '../sync/runTransaction';
import { deleteGearPosts } from './gearDeletion';
import { lockOwnPost } from './gearPostAccess';
import {
  addGearReply,
  createGearPost,
  resolveGearPost,
} from './gearPostWrites';
import { listGearPosts } from './listGearPosts';

const POSTS_PER_USER: RateLimit = {
  name: 'gear-post',
  maxCount: 5,
  windowSeconds: 3600,
};

const REPLIES_PER_USER: RateLimit = {
  name: 'gear-reply',
  maxCount: 30,
  windowSeconds: 3600,
};

// Other users' apps put a post's id in a URL path, where an id such as `..` would change the route.
const idFieldSchema = z.object({ id: z.uuid() });
const newIdFieldSchema = z.object({ id: z.uuid().default(() => randomUUID()) });

export function createGearPostRouter(context: ServerContext): Router {
  const router = Router();
  router.use(requireSession(context));

  router.get('/', async (_request, response) => {
    const { userId } = getSession(response);
    response.json({
      posts: await listGearPosts(context.database, userId, context.getNow()),
    });
  });

  router.post('/', async (request, response) => {
    const { userId } = getSession(response);
    const { id } = parseInput(newIdFieldSchema, request.body);
    const { lat, lng, position = { lat, lng } } = request.body;
    const fields = parseInput(createGearPostSchema(context.getNow()), {
      ...request.body,
      position,
    });
    await requireActiveSubscription(context, userId);
    await context.rateLimiter.countUse(POSTS_PER_USER, userId);
    const notifiedCount = await runTransaction(context, userId, transaction =>
      createGearPost(transaction, userId, id, fields),
    );
    response.json({ id, notifiedCount });
  });

  router.post('/:id/replies', async (request, response) => {
    const { userId } = getSession(response);
    const postId = parseInput(idFieldSchema, request.params).id;
    const { id } = parseInput(newIdFieldSchema, request.body);
    const { text } = parseInput(gearReplySchema, request.body);
    await requireActiveSubscription(context, userId);
    await context.rateLimiter.countUse(REPLIES_PER_USER, userId);
    await runTransaction(context, userId, transaction =>
      addGearReply(transaction, userId, { id, postId, text }),
    );
    response.status(204).end();
  });

  router.post('/:id/resolve', async (request, response) => {
    const { userId } = getSession(response);
    const { id } = parseInput(idFieldSchema, request.params);
    await requireActiveSubscription(context, userId);
    await runTransaction(context, userId, transaction =>
      resolveGearPost(transaction, userId, id),
    );
    response.status(204).end();
  });

  router.delete('/:id', async (request, response) => {
    const { userId } = getSession(response);
    const { id } = parseInput(idFieldSchema, request.params);
    await runTransaction(context, userId, async transaction => {
      await lockOwnPost(transaction.database, userId, id);
      await deleteGearPosts(transaction, { id });
    });
    response.status(204).end();
  });

  return router;
}
