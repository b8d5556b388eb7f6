// SKELETON
export interface FillTables {}
