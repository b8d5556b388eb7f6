import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { LinkRow } from '../../components/lists/ListRow';
import { useAccount } from '../../contexts/AccountContext';
import { useSubscription } from '../../contexts/subscription/useSubscription';
import { formatCount } from '../../formatters/text';
import {
  countDaysLeft,
  type Subscription,
} from '../../model/account/subscription';

const NOTICE_DAY_COUNT = 7;

function getNoticeTitle(
  subscription: Subscription,
  now: number,
): string | null {
  if (subscription.state === 'expired') {
    return 'Gigtill is read-only';
  }
  const dayCount = countDaysLeft(subscription, now);
  return subscription.state === 'trial' && dayCount <= NOTICE_DAY_COUNT
    ? `${formatCount(dayCount, 'day')} left in your trial`
    : null;
}

/** A row that leads to the plans, in the trial's last week and after expiry. */
export function SubscriptionNotice(): ReactElement | null {
  const navigation = useNavigation();
  const { getServerTime } = useAccount();
  const subscription = useSubscription();
  const title = subscription && getNoticeTitle(subscription, getServerTime());
  return title ? (
    <LinkRow
      icon="star-outline"
      iconColor="warning"
      title={title}
      subtitle="Subscribe to keep adding and editing."
      onPress={() => navigation.navigate('Subscription')}
    />
  ) : null;
}
