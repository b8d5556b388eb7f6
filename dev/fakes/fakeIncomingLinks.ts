// SKELETON
import type { IncomingLinks } from '../../services/device/IncomingLinks';

export interface FakeIncomingLinks extends IncomingLinks {}

export function createFakeIncomingLinks(): FakeIncomingLinks {
  return {};
}
