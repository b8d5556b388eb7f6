import { Router } from 'express';
import { numberRequestSchema } from '../../model/invoices/invoiceNumbers';
import { getSession, requireSession } from '../auth/requireSession';
import { parseInput } from '../http/HttpError';
import type { RateLimit } from '../http/rateLimiter';
import type { ServerContext } from '../ServerContext';
import { requireActiveSubscription } from '../subscription/requireActiveSubscription';
import { reserveInvoiceNumber } from './reserveInvoiceNumber';

const RESERVATION_LIMIT: RateLimit = {
  name: 'invoice-number',
  maxCount: 300,
  windowSeconds: 3_600,
};

export function createInvoiceRouter(context: ServerContext): Router {
  const router = Router();
  router.use(requireSession(context));

  router.post('/numbers', async (request, response) => {
    const { userId } = getSession(response);
    const numberRequest = parseInput(numberRequestSchema, request.body);
    await requireActiveSubscription(context, userId);
    await context.rateLimiter.countUse(RESERVATION_LIMIT, userId);
    response.json({
      number: await reserveInvoiceNumber(context, userId, numberRequest),
    });
  });

  return router;
}
