/** Android does not tell which sensor is enrolled, and reports `Biometrics`. */
export type BiometryType = 'FaceID' | 'TouchID' | 'Biometrics';

export type BiometricResult = 'recognized' | 'failed' | 'cancelled';

export interface Biometrics {
  /** Resolves to null if no face or fingerprint is enrolled, or the sensor is locked out. */
  getBiometryType(): Promise<BiometryType | null>;
  /** Shows the system's prompt, which never accepts the device's passcode. */
  requestAuthentication(promptMessage: string): Promise<BiometricResult>;
}
