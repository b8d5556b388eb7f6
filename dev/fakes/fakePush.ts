// SKELETON
import type { Push } from '../../services/device/Push';

export interface FakePush extends Push {}

export function createFakePush(): FakePush {
  return {};
}
