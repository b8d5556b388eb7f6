// SKELETON
export const REPORTS_SQL = 'SELECT 1';
