// SKELETON
import type { Clipboard } from '../../services/device/Clipboard';

export interface FakeClipboard extends Clipboard {}

export function createFakeClipboard(): FakeClipboard {
  return {};
}
