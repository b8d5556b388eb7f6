// SKELETON
export const BANDS_SQL = 'SELECT 1';
