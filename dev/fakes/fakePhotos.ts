// SKELETON
import type { Photos } from '../../services/device/Photos';
import type { DeviceOptions } from './createFakeSyncServices';

export interface FakePhotos extends Photos {}

export function createFakePhotos(_options: DeviceOptions): FakePhotos {
  return {};
}
