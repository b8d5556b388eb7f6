// SKELETON
import type { LocalNotifications } from '../../services/device/LocalNotifications';

export interface FakeLocalNotifications extends LocalNotifications {}

export function createFakeLocalNotifications(): FakeLocalNotifications {
  return {};
}
