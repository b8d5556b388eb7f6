import { getUserMessage } from '../../model/common/UserFacingError';
import { useServices } from '../AppContext';
import {
  isSubscriptionExpiredError,
  useSubscribePrompt,
} from '../subscription/SubscriptionGuard';

/** Returns a function that explains a failed request in a dialog, which outlives the calling component. */
export function useFailureAlert(): (title: string, error: unknown) => void {
  const { dialogs } = useServices();
  const showSubscribePrompt = useSubscribePrompt();
  return (title, error) => {
    if (isSubscriptionExpiredError(error)) {
      showSubscribePrompt();
    } else {
      dialogs.showAlert({ title, message: getUserMessage(error) });
    }
  };
}
