import type { ReactElement } from 'react';
import {
  FigureRow,
  type LabeledValueProps,
} from '../../components/feedback/LabeledValue';
import { useAccount } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/AppContext';
import { formatMediumDate } from '../../formatters/dates';
import { PLAN_LABELS } from '../../formatters/subscription';
import { formatCount } from '../../formatters/text';
import {
  countDaysLeft,
  type Subscription,
} from '../../model/account/subscription';
import { getZonedIsoDate } from '../../model/common/zonedTime';

function buildStateFigure(
  subscription: Subscription,
  now: number,
): LabeledValueProps {
  if (subscription.state === 'expired') {
    return { label: 'Status', value: 'Read-only', color: 'warning' };
  }
  if (subscription.plan) {
    return {
      label: 'Plan',
      value: PLAN_LABELS[subscription.plan],
      color: 'income',
    };
  }
  return {
    label: 'Free trial',
    value: `${formatCount(countDaysLeft(subscription, now), 'day')} left`,
  };
}

export function SubscriptionFigures({
  subscription,
}: {
  subscription: Subscription;
}): ReactElement {
  const { getServerTime } = useAccount();
  const { clock } = useServices();
  const { state, renewsAt, expiresAt } = subscription;
  const upcomingLabel = renewsAt ? 'Renews' : 'Ends';
  const date = getZonedIsoDate(
    Date.parse(renewsAt ?? expiresAt),
    clock.getTimeZone(),
  );
  return (
    <FigureRow
      figures={[
        buildStateFigure(subscription, getServerTime()),
        {
          label: state === 'expired' ? 'Ended' : upcomingLabel,
          value: formatMediumDate(date),
        },
      ]}
    />
  );
}
