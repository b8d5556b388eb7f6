// SKELETON
import type { LocalNotifications } from '../services/device/LocalNotifications';

export const phoneLocalNotifications = {} as LocalNotifications;
