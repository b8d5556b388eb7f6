import express, {
  Router,
  type Request,
  type RequestHandler,
  type Response,
} from 'express';
import { z } from 'zod';
import { idSchema } from '../../model/common/fieldSchemas';
import {
  detectImageType,
  MAX_RECEIPT_BASE64_LENGTH,
  UNSUPPORTED_IMAGE_MESSAGE,
} from '../../model/receipts/receiptImage';
import { getSession, requireSession } from '../auth/requireSession';
import { HttpError, parseInput } from '../http/HttpError';
import type { RateLimit } from '../http/rateLimiter';
import type { ServerContext } from '../ServerContext';
import { requireActiveSubscription } from '../subscription/requireActiveSubscription';
import {
  findReceiptImage,
  isReceiptReferenced,
  storeReceiptImage,
  type ReceiptKey,
} from './receiptImages';

const UPLOAD_LIMIT: RateLimit = {
  name: 'receipt-upload',
  maxCount: 300,
  windowSeconds: 3_600,
};

const parametersSchema = z.object({ id: idSchema });

function readReceiptKey(request: Request, response: Response): ReceiptKey {
  const { id } = parseInput(parametersSchema, request.params);
  return { ownerId: getSession(response).userId, id };
}

function decodeImage(body: unknown): Buffer {
  const image = Buffer.from(typeof body === 'string' ? body : '', 'base64');
  const base64 = image.toString('base64');
  // Buffer.from skips invalid characters, so only a round trip detects them.
  if (base64 !== body) {
    throw new HttpError(
      400,
      'invalid',
      'body: Expected base64 with Content-Type text/plain.',
    );
  }
  if (!detectImageType(base64)) {
    throw new HttpError(415, 'unsupported_type', UNSUPPORTED_IMAGE_MESSAGE);
  }
  return image;
}

/** A receipt id is scoped to the session's user, so no request can address another user's image. */
export function createReceiptRouter(context: ServerContext): Router {
  const router = Router();
  router.use(requireSession(context));

  // Runs before the body is read, so that a refusal is cheap.
  const authorizeUpload: RequestHandler = async (request, response, next) => {
    const key = readReceiptKey(request, response);
    await context.rateLimiter.countUse(UPLOAD_LIMIT, key.ownerId);
    // The image of an entry that was saved before expiry may still follow it.
    if (!(await isReceiptReferenced(context.database, key))) {
      await requireActiveSubscription(context, key.ownerId);
    }
    next();
  };

  router.put(
    '/:id',
    authorizeUpload,
    express.text({ limit: MAX_RECEIPT_BASE64_LENGTH }),
    async (request, response) => {
      const key = readReceiptKey(request, response);
      await storeReceiptImage(context, key, decodeImage(request.body));
      response.status(204).end();
    },
  );

  router.get('/:id', async (request, response) => {
    const key = readReceiptKey(request, response);
    const image = await findReceiptImage(context.database, key);
    if (!image) {
      throw new HttpError(
        404,
        'not_found',
        'It hasn’t been uploaded yet. Open Gigtill on the phone that took it.',
      );
    }
    response.json({ base64: image.toString('base64') });
  });

  return router;
}
