import type { ReactElement } from 'react';
import { useLock } from '../../../contexts/LockContext';
import { BiometricLockScreen } from './BiometricLockScreen';
import { BiometricOfferScreen } from './BiometricOfferScreen';
import { PasswordLockScreen } from './PasswordLockScreen';

/** Mounts `children` only once the app is unlocked and any offer of the lock is answered. */
export function LockGate({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  const { status } = useLock();
  if (status === 'awaitingBiometrics') {
    return <BiometricLockScreen />;
  }
  if (status === 'awaitingPassword') {
    return <PasswordLockScreen />;
  }
  return status === 'offered' ? <BiometricOfferScreen /> : children;
}
