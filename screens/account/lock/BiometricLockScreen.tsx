import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { StatusMessage } from '../../../components/feedback/StatusMessage';
import { BrandedScreen } from '../../../components/layout/BrandedScreen';
import { useLock } from '../../../contexts/LockContext';
import { useAsyncAction } from '../../../contexts/useAsyncAction';
import { formatCount } from '../../../formatters/text';
import { MAX_BIOMETRIC_FAILURE_COUNT } from '../../../model/account/unlockAttempts';
import { useBiometryName } from './useBiometryName';

export function BiometricLockScreen(): ReactElement {
  const { biometricFailureCount, unlockWithBiometrics, switchToPassword } =
    useLock();
  const biometryName = useBiometryName();
  const { runAction, isRunning, errorMessage } = useAsyncAction();
  const remainingCount = MAX_BIOMETRIC_FAILURE_COUNT - biometricFailureCount;

  const showFirstPrompt = useEffectEvent(() => runAction(unlockWithBiometrics));
  useEffect(() => {
    showFirstPrompt();
  }, []);

  return (
    <BrandedScreen
      title="Gigtill is locked"
      message={`Unlock it with ${biometryName}.`}
      buttons={
        <>
          <Button
            label="Unlock"
            variant="primary"
            disabled={isRunning}
            onPress={() => runAction(unlockWithBiometrics)}
          />
          <Button label="Use password" onPress={switchToPassword} />
        </>
      }
    >
      {errorMessage && <StatusMessage tone="error" title={errorMessage} />}
      {biometricFailureCount > 0 && (
        <StatusMessage
          tone="warning"
          title="Not recognized"
          detail={`${formatCount(remainingCount, 'try', 'tries')} left before you need your password.`}
        />
      )}
    </BrandedScreen>
  );
}
