// SKELETON
export interface ReceiptTables {}
