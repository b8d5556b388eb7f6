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
