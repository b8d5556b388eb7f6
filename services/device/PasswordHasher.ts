/** Checks a password with no connection. */
export interface PasswordHasher {
  /** Returns a salted, slow hash of `password`, together with its salt and parameters. */
  createVerifier(password: string): Promise<string>;
  verifyPassword(password: string, verifier: string): Promise<boolean>;
}
