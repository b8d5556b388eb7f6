// SKELETON
export interface MailTables {}
