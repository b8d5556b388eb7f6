// SKELETON
import type { Biometrics } from '../../services/device/Biometrics';

export interface FakeBiometrics extends Biometrics {}

export function createFakeBiometrics(): FakeBiometrics {
  return {};
}
