import { Router } from 'express';
import {
  purchaseClaimSchema,
  STORE_NAMES,
} from '../../model/subscription/purchase';
import { getSession, requireSession } from '../auth/requireSession';
import { parseInput } from '../http/HttpError';
import type { RateLimit } from '../http/rateLimiter';
import type { ServerContext } from '../ServerContext';
import { claimPurchase } from './claimPurchase';

const CLAIMS_PER_USER: RateLimit = {
  name: 'purchase-claim',
  maxCount: 60,
  windowSeconds: 3_600,
};

export function createSubscriptionRouter(context: ServerContext): Router {
  const router = Router();
  router.use(requireSession(context));

  router.get('/stores', (_request, response) => {
    response.json({
      stores: STORE_NAMES.filter(store => context.purchaseVerifiers[store]),
    });
  });

  router.post('/purchases', async (request, response) => {
    const { userId } = getSession(response);
    const claim = parseInput(purchaseClaimSchema, request.body);
    await context.rateLimiter.countUse(CLAIMS_PER_USER, userId);
    await claimPurchase(context, userId, claim);
    response.status(204).end();
  });

  return router;
}
