import { useCallback } from 'react';
import { UserFacingError } from '../model/common/UserFacingError';
import type { Change } from '../model/sync/change';
import { useAccount } from './AccountContext';
import { useServices } from './AppContext';
import {
  isSubscriptionExpiredError,
  useSubscribePrompt,
} from './subscription/SubscriptionGuard';

const STORAGE_FAILURE_MESSAGE =
  'Your phone couldn’t store this change. Free up some space and try again.';

type SaveChanges = (changes: readonly Change[]) => Promise<boolean>;

/** Returns the function through which screens save. It tells the user of a failure, and resolves to false. */
export function useSaveChanges(): SaveChanges {
  const account = useAccount();
  const { dialogs } = useServices();
  const showSubscribePrompt = useSubscribePrompt();
  return useCallback(
    async changes => {
      try {
        await account.saveChanges(changes);
        return true;
      } catch (error) {
        if (isSubscriptionExpiredError(error)) {
          showSubscribePrompt();
          return false;
        }
        const message =
          error instanceof UserFacingError
            ? error.message
            : STORAGE_FAILURE_MESSAGE;
        dialogs.showAlert({ title: 'Couldn’t save', message });
        return false;
      }
    },
    [account, dialogs, showSubscribePrompt],
  );
}
