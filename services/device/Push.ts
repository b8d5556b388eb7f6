// SKELETON
export interface Push {}
