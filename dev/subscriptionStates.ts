/** The server owns a subscription's state, so the preview's panel and the tests set it in the database. */
import express, { type Express } from 'express';
import { z } from 'zod';
import {
  SUBSCRIPTION_STATES,
  TRIAL_DURATION_MS,
  type SubscriptionState,
} from '../model/account/subscription';
import { MINUTE_MS } from '../model/common/isoDate';
import { getSession, requireSession } from '../server/auth/requireSession';
import { createErrorHandler } from '../server/http/errorHandler';
import { parseInput } from '../server/http/HttpError';
import type { ServerContext } from '../server/ServerContext';
import { claimPurchase } from '../server/subscription/claimPurchase';
import { updateSubscription } from '../server/subscription/subscriptions';
import { runTransaction } from '../server/sync/runTransaction';
import { buildFakeToken } from './fakes/fakePurchaseVerifier';

export async function setSubscriptionState(
  context: ServerContext,
  userId: string,
  state: SubscriptionState,
): Promise<void> {
  const now = context.getNow();
  const trialEndsAt =
    state === 'expired' ? now - MINUTE_MS : now + TRIAL_DURATION_MS;
  await runTransaction(context, userId, async transaction => {
    const { database } = transaction;
    await database
      .deleteFrom('purchases')
      .where('userId', '=', userId)
      .execute();
    await database
      .updateTable('subscriptions')
      .set({ trialEndsAt: new Date(trialEndsAt).toISOString() })
      .where('userId', '=', userId)
      .execute();
    await updateSubscription(transaction, userId);
  });
  if (state === 'active') {
    await claimPurchase(context, userId, {
      store: 'appStore',
      token: buildFakeToken('annual', userId, now),
    });
  }
}

/** Returns the route behind the panel's Subscription control. Vite serves it, not the app's server. */
export function createSubscriptionStateRoute(context: ServerContext): Express {
  const app = express();
  app.put(
    '/preview/subscription/:state',
    requireSession(context),
    async (request, response) => {
      const state = parseInput(
        z.enum(SUBSCRIPTION_STATES),
        request.params.state,
      );
      await setSubscriptionState(context, getSession(response).userId, state);
      response.status(204).end();
    },
  );
  app.use('/preview/subscription', createErrorHandler(context.logger));
  return app;
}
