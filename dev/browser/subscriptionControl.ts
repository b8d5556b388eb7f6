import { SUBSCRIPTION_STATES } from '../../model/account/subscription';
import { SESSION_SECRET_NAME } from '../../stores/sessionStore';
import type { FakeServices } from '../fakes/createFakeServices';
import type { FakeControl } from '../fakes/FakeControl';

const PLACEHOLDER_OPTION = 'set to…';

/** Returns the control that sets the signed-in account's subscription on the server. */
export function createSubscriptionControl({
  billing,
  keychain,
}: FakeServices): FakeControl {
  return {
    kind: 'choice',
    label: 'Subscription',
    options: [PLACEHOLDER_OPTION, ...SUBSCRIPTION_STATES],
    getValue: () => PLACEHOLDER_OPTION,
    async setValue(state) {
      const storedAuth = await keychain.readSecret(SESSION_SECRET_NAME);
      if (storedAuth !== null) {
        // The app would otherwise claim them again.
        billing.purchases.length = 0;
        await fetch(`/preview/subscription/${state}`, {
          method: 'PUT',
          headers: { Authorization: `Bearer ${JSON.parse(storedAuth).token}` },
        });
      }
    },
  };
}
