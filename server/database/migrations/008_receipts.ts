// SKELETON
export const RECEIPTS_SQL = 'SELECT 1';
