import { refreshSubscriptions } from '../../server/subscription/refreshSubscriptions';
import type { TestServer } from './testServer';
import type { TestUser } from './testUser';

/** 31 days after the test clock's start. */
export const AFTER_TRIAL = '2027-02-08T12:00:00-06:00';

export async function pullSubscription(user: TestUser) {
  const [subscription] = await user.pullRecords('subscription');
  return subscription;
}

/** Runs the timer job that asks the stores for news, at `isoTime`. */
export function refreshSubscriptionsAt(server: TestServer, isoTime: string) {
  server.clock.setTime(isoTime);
  return refreshSubscriptions(server.context);
}

/** Resolves to `accepted`, or to the code of the refusal. */
export async function claimToken(store: string, user: TestUser, token: string) {
  const { status, data } = await user.http.post('/subscription/purchases', {
    store,
    token,
  });
  return status === 204 ? 'accepted' : data.code;
}
