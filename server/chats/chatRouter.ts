import { Router } from 'express';
import { z } from 'zod';
import { getPageIndex } from '../../model/chats/messagePage';
import { idSchema } from '../../model/common/fieldSchemas';
import { getSession, requireSession } from '../auth/requireSession';
import { parseInput } from '../http/HttpError';
import type { ServerContext } from '../ServerContext';
import { readMemberChat } from './chatAccess';
import { readMessagePage } from './messageQueries';

// The limit keeps a page's sequence numbers within PostgreSQL's integer.
const MAX_PAGE_INDEX = 10_000_000;

const pageRequestSchema = z.object({
  chatId: idSchema,
  page: z.coerce.number().int().min(0).max(MAX_PAGE_INDEX).optional(),
});

export function createChatRouter(context: ServerContext): Router {
  const router = Router();
  const { database } = context;
  router.use(requireSession(context));

  router.get('/:chatId/messages', async (request, response) => {
    const { userId } = getSession(response);
    const { chatId, page } = parseInput(pageRequestSchema, {
      ...request.query,
      ...request.params,
    });
    const chat = await readMemberChat(database, userId, chatId);
    const pageIndex = page ?? getPageIndex(chat.lastSequence);
    response.json(await readMessagePage(database, userId, chat, pageIndex));
  });

  return router;
}
