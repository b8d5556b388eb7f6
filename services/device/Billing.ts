// SKELETON
export interface Billing {}
