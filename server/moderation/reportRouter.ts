import { Router } from 'express';
import { reportSchema } from '../../model/moderation/report';
import { getSession, requireSession } from '../auth/requireSession';
import { HttpError, parseInput } from '../http/HttpError';
import type { RateLimit } from '../http/rateLimiter';
import type { ServerContext } from '../ServerContext';
import { findReportedContent } from './findReportedContent';

const REPORTS_PER_USER: RateLimit = {
  name: 'report',
  maxCount: 20,
  windowSeconds: 3600,
};

export function createReportRouter(context: ServerContext): Router {
  const { database } = context;
  const router = Router();
  router.use(requireSession(context));

  router.post('/', async (request, response) => {
    const { userId } = getSession(response);
    const { target, reason } = parseInput(reportSchema, request.body);
    await context.rateLimiter.countUse(REPORTS_PER_USER, userId);
    const content = await findReportedContent(database, userId, target);
    if (!content) {
      throw new HttpError(
        404,
        'not_found',
        'That’s no longer there to report.',
      );
    }
    if (content.authorId === userId) {
      throw new HttpError(400, 'invalid', 'You can’t report yourself.');
    }
    const report = await database
      .insertInto('reports')
      .values({
        ...content,
        reporterId: userId,
        targetKind: target.kind,
        targetId: target.id,
        reason,
        status: 'open',
        createdAt: new Date(context.getNow()).toISOString(),
      })
      .onConflict(conflict => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (report) {
      context.logger.warn({ reportId: report.id }, 'Content reported');
    }
    response.status(204).end();
  });

  return router;
}
