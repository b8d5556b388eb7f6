import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../components/buttons/Button';
import { MissingRecordScreen } from '../../components/feedback/MissingRecordScreen';
import { QueryPlaceholder } from '../../components/feedback/QueryPlaceholder';
import { ActionBar } from '../../components/layout/ActionBar';
import { HeaderPanel } from '../../components/layout/HeaderPanel';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SummaryPanel } from '../../components/layout/SummaryPanel';
import { Body } from '../../components/text';
import { useAccount } from '../../contexts/AccountContext';
import { useSubscription } from '../../contexts/subscription/useSubscription';
import { useOpenWebPage } from '../../contexts/useOpenWebPage';
import { useServerQuery } from '../../contexts/useServerQuery';
import type { SubscriptionState } from '../../model/account/subscription';
import {
  MANAGEMENT_URLS,
  type SubscriptionPlan,
} from '../../model/subscription/purchase';
import { SPACING } from '../../theme/metrics';
import { LegalLinks } from '../account/LegalLinks';
import { PlanOptions } from './PlanOptions';
import { PurchaseFeedback } from './PurchaseFeedback';
import { SubscriptionFigures } from './SubscriptionFigures';
import { usePurchaseActions } from './usePurchaseActions';

const STATE_SUMMARIES: Record<SubscriptionState, string> = {
  trial:
    'Your trial has every feature. After it, subscribe to keep adding and editing. Reading and exporting stay free.',
  active:
    'You have every feature, on every phone you sign in to. To cancel, tap Manage subscription. You keep the time you’ve paid for.',
  expired:
    'Subscribe to add and edit again. Your shows and books are safe, and you can still read and export them.',
};

const Summary = styled(Body)`
  padding: ${SPACING.medium}px ${SPACING.medium}px 0px;
`;

const Links = styled.View`
  padding: 0px ${SPACING.medium}px;
`;

export function SubscriptionScreen(): ReactElement {
  const openPage = useOpenWebPage();
  const subscription = useSubscription();
  const pricesQuery = useServerQuery(useAccount().purchases.loadPrices);
  const actions = usePurchaseActions();
  const [selectedPlan, setSelectedPlan] = useState<SubscriptionPlan>('monthly');
  if (!subscription) {
    return <MissingRecordScreen title="Subscription" />;
  }
  const { state, store } = subscription;
  const isActive = state === 'active';

  return (
    <Screen>
      <HeaderPanel title="Subscription" />
      <ScrollContent>
        <SummaryPanel>
          <SubscriptionFigures subscription={subscription} />
        </SummaryPanel>
        <Summary>{STATE_SUMMARIES[state]}</Summary>
        {!isActive && <QueryPlaceholder query={pricesQuery} />}
        {!isActive && pricesQuery.status === 'loaded' && (
          <PlanOptions
            prices={pricesQuery.data}
            selectedPlan={selectedPlan}
            onSelect={setSelectedPlan}
          />
        )}
        <Links>
          <LegalLinks />
        </Links>
      </ScrollContent>
      <PurchaseFeedback actions={actions} state={state} />
      {isActive && store ? (
        <ActionBar>
          <Button
            label="Manage subscription"
            icon="open-in-new"
            onPress={() => openPage(MANAGEMENT_URLS[store])}
          />
        </ActionBar>
      ) : (
        <ActionBar>
          <Button
            label="Restore"
            accessibilityLabel="Restore purchases"
            disabled={actions.isRunning}
            onPress={actions.restorePurchases}
          />
          <Button
            label={actions.hasPurchaseFailed ? 'Try again' : 'Subscribe'}
            variant="primary"
            disabled={actions.isRunning || pricesQuery.status !== 'loaded'}
            onPress={() => actions.purchasePlan(selectedPlan)}
          />
        </ActionBar>
      )}
    </Screen>
  );
}
