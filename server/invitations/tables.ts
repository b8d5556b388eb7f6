export interface InvitationTables {
  invitations: { codeHash: string; memberId: string; expiresAt: string };
}
