// SKELETON
export const INVOICES_SQL = 'SELECT 1';
