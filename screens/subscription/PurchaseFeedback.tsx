import type { ReactElement } from 'react';
import { StatusMessage } from '../../components/feedback/StatusMessage';
import { FooterMessages } from '../../components/layout/FooterMessages';
import type { SubscriptionState } from '../../model/account/subscription';
import type { PurchaseActions } from './usePurchaseActions';

const RESULT_MESSAGES = {
  purchased: {
    tone: 'success',
    title: 'You’re subscribed',
    detail: 'Thank you. Every feature is yours.',
  },
  restored: { tone: 'success', title: 'Subscription restored' },
  pending: {
    tone: 'info',
    title: 'Waiting for the store',
    detail: 'Your subscription starts by itself once the payment is approved.',
  },
  notFound: {
    tone: 'info',
    title: 'Nothing to restore',
    detail:
      'The store account on this phone has no active Gigtill subscription.',
  },
} as const;

interface Props {
  actions: PurchaseActions;
  state: SubscriptionState;
}

/** The result of the last purchase or restore. */
export function PurchaseFeedback({
  actions: { result, errorMessage },
  state,
}: Props): ReactElement | null {
  if (errorMessage !== null) {
    return (
      <FooterMessages>
        <StatusMessage
          tone="error"
          title="That didn’t go through"
          detail={errorMessage}
        />
      </FooterMessages>
    );
  }
  const isApproved = result === 'pending' && state === 'active';
  return (
    result && (
      <FooterMessages>
        <StatusMessage
          {...RESULT_MESSAGES[isApproved ? 'purchased' : result]}
        />
      </FooterMessages>
    )
  );
}
