// SKELETON
export interface Biometrics {}
