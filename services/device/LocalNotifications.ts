// SKELETON
export interface LocalNotifications {}
