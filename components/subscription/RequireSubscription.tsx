import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useSubscription } from '../../contexts/subscription/useSubscription';
import { Button } from '../buttons/Button';
import { ActionBar } from '../layout/ActionBar';

/** Once the subscription has expired, replaces `children`, which save or send, with a button to the plans. */
export function RequireSubscription({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const navigation = useNavigation();
  if (useSubscription()?.state !== 'expired') {
    return children;
  }
  return (
    <ActionBar>
      <Button
        label="Subscribe to continue"
        icon="lock-outline"
        variant="warning"
        onPress={() => navigation.navigate('Subscription')}
      />
    </ActionBar>
  );
}
