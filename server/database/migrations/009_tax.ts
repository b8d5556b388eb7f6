// SKELETON
export const TAX_SQL = 'SELECT 1';
