// SKELETON
export interface Photos {}
