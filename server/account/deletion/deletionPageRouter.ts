import { Router, type Request } from 'express';
import { z } from 'zod';
import { accountDeletionSchema } from '../../../model/account/accountDeletion';
import { emailSchema } from '../../../model/common/fieldSchemas';
import { authenticateCredentials } from '../../auth/passwordChecks';
import { HttpError } from '../../http/HttpError';
import {
  createErrorPageHandler,
  createFormPageMiddleware,
} from '../../pages/pageMiddleware';
import type { ServerContext } from '../../ServerContext';
import { deleteAccount } from './deleteAccount';
import { renderDeletionForm, renderDeletionResult } from './deletionPage';

const formSchema = accountDeletionSchema.extend({ email: emailSchema });

async function submitForm(
  context: ServerContext,
  request: Request,
): Promise<void> {
  const form = formSchema.safeParse(request.body ?? {});
  if (!form.success) {
    throw new HttpError(400, 'invalid', form.error.issues[0].message);
  }
  const userId = await authenticateCredentials(
    context,
    form.data,
    String(request.ip),
  );
  await deleteAccount(context, userId);
}

/** Public, for a user who no longer has the app. The form's email and password are the credential. */
export function createDeletionPageRouter(context: ServerContext): Router {
  const router = Router();
  router.use(createFormPageMiddleware(context));

  router.get('/', (_request, response) => {
    response.send(renderDeletionForm());
  });

  router.post('/', async (request, response) => {
    try {
      await submitForm(context, request);
      response.send(renderDeletionResult());
    } catch (error) {
      if (!(error instanceof HttpError)) {
        throw error;
      }
      const email = z.string().catch('').parse(request.body?.email);
      response
        .status(error.status)
        .send(renderDeletionForm(email, error.message));
    }
  });

  router.use(createErrorPageHandler('Delete your account'));
  return router;
}
