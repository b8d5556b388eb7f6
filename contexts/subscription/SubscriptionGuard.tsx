import { useNavigation } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { hasErrorCode } from '../../services/api/ApiClient';
import type { ConfirmationRequest } from '../../services/device/Dialogs';
import { SubscriptionExpiredError } from '../../services/sync/buildMutations';
import { useServices } from '../AppContext';

const SUBSCRIBE_PROMPT: ConfirmationRequest = {
  title: 'Subscribe to add and edit',
  message: 'Everything you’ve saved is still here to read and export.',
  confirmLabel: 'See plans',
  cancelLabel: 'Not now',
  confirmStyle: 'default',
};

// The signed-out screens have no provider, and no subscription that could expire.
const SubscribePromptContext = createContext<() => void>(() => undefined);

/** Provides the prompt that every create and edit path shows once the subscription has expired. */
export function SubscriptionGuard({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const isOpenRef = useRef(false);

  const showSubscribePrompt = useCallback(() => {
    if (isOpenRef.current) {
      return;
    }
    isOpenRef.current = true;
    dialogs.requestConfirmation(SUBSCRIBE_PROMPT).then(isConfirmed => {
      isOpenRef.current = false;
      if (isConfirmed) {
        navigation.navigate('Subscription');
      }
    });
  }, [dialogs, navigation]);

  return (
    <SubscribePromptContext value={showSubscribePrompt}>
      {children}
    </SubscribePromptContext>
  );
}

export function useSubscribePrompt(): () => void {
  return useContext(SubscribePromptContext);
}

/** Returns whether the device or the server refused a change because the subscription has expired. */
export function isSubscriptionExpiredError(error: unknown): boolean {
  return (
    error instanceof SubscriptionExpiredError ||
    hasErrorCode(error, 'subscription_expired')
  );
}
