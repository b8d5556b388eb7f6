// SKELETON
export interface ChatTables {}
