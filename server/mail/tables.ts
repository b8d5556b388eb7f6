export interface MailTables {
  emailCodes: {
    userId: string;
    purpose: string;
    codeHash: string;
    attemptCount: number;
    expiresAt: string;
  };
}
