import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { ButtonOutline } from '../../components/buttons/Button';
import { Icon } from '../../components/Icon';
import { Fill, PaddedStack, Stack } from '../../components/layout/containers';
import { Caption, Figure } from '../../components/text';
import { useServices } from '../../contexts/AppContext';
import {
  formatPlanPrice,
  PLAN_LABELS,
  STORE_LABELS,
} from '../../formatters/subscription';
import {
  SUBSCRIPTION_PLANS,
  type SubscriptionPlan,
} from '../../model/subscription/purchase';
import { SPACING } from '../../theme/metrics';

const PlanOutline = styled(ButtonOutline)`
  gap: ${SPACING.medium}px;
  padding: 12px ${SPACING.medium}px;
`;

interface Props {
  prices: Record<SubscriptionPlan, string>;
  selectedPlan: SubscriptionPlan;
  onSelect(plan: SubscriptionPlan): void;
}

/** The plans at the store's prices, and the renewal terms of the selected one. */
export function PlanOptions({
  prices,
  selectedPlan,
  onSelect,
}: Props): ReactElement {
  const storeLabel = STORE_LABELS[useServices().billing.store];
  return (
    <PaddedStack>
      <Stack role="radiogroup">
        {SUBSCRIPTION_PLANS.map(plan => {
          const isSelected = plan === selectedPlan;
          const price = formatPlanPrice(plan, prices[plan]);
          return (
            <PlanOutline
              key={plan}
              role="radio"
              label={`${PLAN_LABELS[plan]}, ${price}`}
              aria-checked={isSelected}
              onPress={() => onSelect(plan)}
              $variant={isSelected ? 'primary' : 'muted'}
            >
              <Icon
                name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                color={isSelected ? 'accent' : 'textSecondary'}
              />
              <Fill>
                <Caption $color="textPrimary">{PLAN_LABELS[plan]}</Caption>
                <Figure>{price}</Figure>
              </Fill>
            </PlanOutline>
          );
        })}
      </Stack>
      <Caption>
        Your {storeLabel} account is charged today, then{' '}
        {formatPlanPrice(selectedPlan, prices[selectedPlan])} automatically
        until you cancel. Cancel in your {storeLabel} subscriptions at least 24
        hours before it renews.
      </Caption>
    </PaddedStack>
  );
}
