// SKELETON
export interface MapProps {}
