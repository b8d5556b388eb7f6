// SKELETON
import type { Biometrics } from '../services/device/Biometrics';

export const phoneBiometrics = {} as Biometrics;
