import { useState } from 'react';
import { getUserMessage } from '../model/common/UserFacingError';
import {
  isSubscriptionExpiredError,
  useSubscribePrompt,
} from './subscription/SubscriptionGuard';

interface AsyncAction {
  /** Runs `action`, and resolves to whether it succeeded. A failure sets `errorMessage`, or shows the subscribe prompt. */
  runAction(action: () => Promise<unknown>): Promise<boolean>;
  isRunning: boolean;
  errorMessage: string | null;
}

/** Tracks a call to the server or to a device service. */
export function useAsyncAction(): AsyncAction {
  const showSubscribePrompt = useSubscribePrompt();
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const runAction: AsyncAction['runAction'] = async action => {
    setIsRunning(true);
    setErrorMessage(null);
    try {
      await action();
      return true;
    } catch (error) {
      if (isSubscriptionExpiredError(error)) {
        showSubscribePrompt();
      } else {
        setErrorMessage(getUserMessage(error));
      }
      return false;
    } finally {
      setIsRunning(false);
    }
  };
  return { runAction, isRunning, errorMessage };
}
