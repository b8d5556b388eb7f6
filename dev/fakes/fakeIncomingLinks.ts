import {
  createLinkBuffer,
  type LinkBuffer,
} from '../../services/device/IncomingLinks';
import type { ControllableFake } from './FakeControl';

export type FakeIncomingLinks = LinkBuffer & ControllableFake;

export function createFakeIncomingLinks(): FakeIncomingLinks {
  const buffer = createLinkBuffer();
  return {
    ...buffer,
    controls: [
      {
        kind: 'input',
        label: 'Open the app with a link',
        submitText: buffer.deliverUrl,
      },
    ],
  };
}
