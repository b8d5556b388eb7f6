// SKELETON
export const CHATS_SQL = 'SELECT 1';
