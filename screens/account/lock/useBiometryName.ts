import { useLock } from '../../../contexts/LockContext';

const BIOMETRY_NAMES = {
  FaceID: 'Face ID',
  TouchID: 'Touch ID',
  Biometrics: 'your fingerprint or face',
};

/** Returns the name of the phone's sensor, to follow "with" or "for" in a sentence. */
export function useBiometryName(): string {
  return BIOMETRY_NAMES[useLock().biometryType ?? 'Biometrics'];
}
