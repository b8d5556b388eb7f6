import { useEffect, type ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import type { FallbackProps } from '../../components/feedback/ErrorBoundary';
import { BrandedScreen } from '../../components/layout/BrandedScreen';
import { useServices, useSession } from '../../contexts/AppContext';

export function CrashScreen({ onReset }: FallbackProps): ReactElement {
  const { hideLaunchScreen } = useServices();
  const { suspendSession, restoreSession } = useSession();

  // After an error in the first screen, the launch screen would cover this one.
  useEffect(() => {
    hideLaunchScreen();
  }, [hideLaunchScreen]);

  // Reopening the account discards the state in memory, which may have caused the error.
  const restartApp = async (): Promise<void> => {
    await suspendSession();
    onReset();
    await restoreSession();
  };

  return (
    <BrandedScreen
      title="Something went wrong"
      message="Gigtill needs to restart. Everything you saved is still on this phone."
      buttons={
        <Button label="Restart" variant="primary" onPress={restartApp} />
      }
    />
  );
}
