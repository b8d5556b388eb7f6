// SKELETON
import type { Billing } from '../../services/device/Billing';
import type { DeviceOptions } from './createFakeSyncServices';

export interface FakeBilling extends Billing {}

export function createFakeBilling(_options: DeviceOptions): FakeBilling {
  return {};
}
