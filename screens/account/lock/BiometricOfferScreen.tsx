import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { StatusMessage } from '../../../components/feedback/StatusMessage';
import { BrandedScreen } from '../../../components/layout/BrandedScreen';
import { useLock } from '../../../contexts/LockContext';
import { useAsyncAction } from '../../../contexts/useAsyncAction';
import { useBiometryName } from './useBiometryName';

export function BiometricOfferScreen(): ReactElement {
  const { enableBiometrics, disableBiometrics } = useLock();
  const biometryName = useBiometryName();
  const { runAction, errorMessage } = useAsyncAction();
  return (
    <BrandedScreen
      title="Lock Gigtill?"
      message={`Keep your shows and money private. Gigtill can ask for ${biometryName} each time it starts.`}
      buttons={
        <>
          <Button
            label="Turn on the lock"
            variant="primary"
            onPress={() => runAction(enableBiometrics)}
          />
          <Button
            label="Not now"
            onPress={() => runAction(disableBiometrics)}
          />
        </>
      }
    >
      {errorMessage && <StatusMessage tone="error" title={errorMessage} />}
    </BrandedScreen>
  );
}
