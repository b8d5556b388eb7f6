// SKELETON
export const GEAR_SQL = 'SELECT 1';
