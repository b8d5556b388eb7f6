// SKELETON
export interface GearTables {}
