// SKELETON
import type { FilePicker } from '../../services/device/FilePicker';

export interface FakeFilePicker extends FilePicker {}

export function createFakeFilePicker(): FakeFilePicker {
  return {};
}
