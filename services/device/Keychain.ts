/** Encrypted storage for small secrets. They never leave the device. */
export interface Keychain {
  readSecret(name: string): Promise<string | null>;
  writeSecret(name: string, value: string): Promise<void>;
  deleteSecret(name: string): Promise<void>;
}
