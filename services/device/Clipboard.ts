// SKELETON
export interface Clipboard {}
