// SKELETON
export interface IncomingLinks {}
