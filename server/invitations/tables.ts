// SKELETON
export interface InvitationTables {}
