import type { ReactElement } from 'react';
import { StatusMessage } from '../../../components/feedback/StatusMessage';
import { SwitchRow } from '../../../components/inputs/SwitchRow';
import { useLock } from '../../../contexts/LockContext';
import { useAsyncAction } from '../../../contexts/useAsyncAction';
import { useBiometryName } from './useBiometryName';

export function BiometricLockSwitch(): ReactElement {
  const { biometricOn, enableBiometrics, disableBiometrics } = useLock();
  const biometryName = useBiometryName();
  const { runAction, errorMessage } = useAsyncAction();
  return (
    <>
      <SwitchRow
        label="Biometric lock"
        hint={`Ask for ${biometryName} when Gigtill starts on this phone.`}
        value={biometricOn}
        onChange={isOn =>
          runAction(isOn ? enableBiometrics : disableBiometrics)
        }
      />
      {errorMessage && (
        <StatusMessage
          tone="error"
          title="Couldn’t change the lock"
          detail={errorMessage}
        />
      )}
    </>
  );
}
