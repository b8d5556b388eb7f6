import { Router } from 'express';
import { z } from 'zod';
import { idSchema, isoDateSchema } from '../../model/common/fieldSchemas';
import { getSession, requireSession } from '../auth/requireSession';
import { HttpError, parseInput } from '../http/HttpError';
import { hasConnectionBetween } from '../network/relationships';
import type { ServerContext } from '../ServerContext';
import {
  listConnectionAvailability,
  listMonthAvailability,
} from './sharedAvailability';

const dateQuerySchema = z.object({ date: isoDateSchema });
const userParamsSchema = z.object({ userId: idSchema });
const monthQuerySchema = z.object({
  month: z
    .string()
    .refine(
      month => isoDateSchema.safeParse(`${month}-01`).success,
      'Choose a month between 1950 and 2100, like 2027-01.',
    ),
});

export function createAvailabilityRouter(context: ServerContext): Router {
  const { database } = context;
  const router = Router();
  router.use(requireSession(context));

  router.get('/', async (request, response) => {
    const { date } = parseInput(dateQuerySchema, request.query);
    const { userId } = getSession(response);
    response.json({
      days: await listConnectionAvailability(database, userId, date),
    });
  });

  router.get('/:userId', async (request, response) => {
    const { userId } = parseInput(userParamsSchema, request.params);
    const { month } = parseInput(monthQuerySchema, request.query);
    const viewerId = getSession(response).userId;
    if (!(await hasConnectionBetween(database, viewerId, userId))) {
      throw new HttpError(
        403,
        'forbidden',
        'Connect with this musician to see their free dates.',
      );
    }
    response.json({
      days: await listMonthAvailability(database, userId, month),
    });
  });

  return router;
}
