// SKELETON
import type { Calendars } from '../../services/device/Calendars';
import type { DeviceOptions } from './createFakeSyncServices';

export interface FakeCalendars extends Calendars {}

export function createFakeCalendars(_options: DeviceOptions): FakeCalendars {
  return {};
}
