export interface AuthTables {
  accounts: {
    id: string;
    email: string;
    passwordHash: string;
    isEmailVerified: boolean;
    createdAt: string;
  };
  sessions: { tokenHash: string; userId: string; expiresAt: string };
  deletedAccountSessions: { tokenHash: string };
}
