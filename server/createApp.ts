import express, { type Express } from 'express';
import helmet from 'helmet';
import { sql } from 'kysely';
import { createAccountRouter } from './account/accountRouter';
import { createPasswordResetRouter } from './account/passwordResetRouter';
import { createAreaRouter } from './areas/areaRouter';
import { createAssistantRouter } from './assistant/assistantRouter';
import { createAuthRouter } from './auth/authRouter';
import { createAvailabilityRouter } from './calendar/availabilityRouter';
import { createChatRouter } from './chats/chatRouter';
import { createFillRequestRouter } from './fill/fillRequestRouter';
import { createGearPostRouter } from './gear/gearPostRouter';
import { createErrorHandler, rejectUnknownRoute } from './http/errorHandler';
import { createRequestLogger } from './http/requestLogger';
import { createInvitationRouter } from './invitations/invitationRouter';
import { createInvoiceRouter } from './invoices/invoiceRouter';
import { createLegalRouter } from './legal/legalRouter';
import { createEmailVerificationRouter } from './mail/emailVerificationRouter';
import { createReportRouter } from './moderation/reportRouter';
import { createMusicianRouter } from './network/musicianRouter';
import { createReceiptRouter } from './receipts/receiptRouter';
import type { ServerContext } from './ServerContext';
import { createSubscriptionRouter } from './subscription/subscriptionRouter';
import { createSyncRouter } from './sync/syncRouter';

export function createApp(context: ServerContext): Express {
  const app = express();
  app.set('trust proxy', context.configuration.trustedProxyCount);
  app.set('etag', false);
  app.use(helmet(), createRequestLogger(context.logger));
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  app.get('/health', async (_request, response) => {
    await sql`SELECT 1`.execute(context.database);
    response.json({ status: 'ok' });
  });

  // The sync router parses its own, larger bodies.
  app.use('/sync', createSyncRouter(context));
  app.use(express.json({ limit: '100kb' }));
  app.use('/auth', createAuthRouter(context));
  app.use('/areas', createAreaRouter(context));
  app.use('/musicians', createMusicianRouter(context));
  app.use('/email-verification', createEmailVerificationRouter(context));
  app.use('/invitations', createInvitationRouter(context));
  app.use('/availability', createAvailabilityRouter(context));
  app.use('/invoices', createInvoiceRouter(context));
  app.use('/receipts', createReceiptRouter(context));
  app.use('/chats', createChatRouter(context));
  app.use('/fill-requests', createFillRequestRouter(context));
  app.use('/gear-posts', createGearPostRouter(context));
  app.use('/reports', createReportRouter(context));
  app.use('/assistant', createAssistantRouter(context));
  app.use('/subscription', createSubscriptionRouter(context));
  app.use('/account', createAccountRouter(context));
  app.use('/password-reset', createPasswordResetRouter(context));
  app.use('/legal', createLegalRouter(context));

  app.use(rejectUnknownRoute, createErrorHandler(context.logger));
  return app;
}
