// SKELETON
export interface InvoiceTables {}
