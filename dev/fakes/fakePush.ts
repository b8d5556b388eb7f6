import { createPhonePush } from '../../platform/phonePush';
import { createBufferedEmitter } from '../../services/createBufferedEmitter';
import type { Push, PushMessage } from '../../services/device/Push';
import type { RealtimeServices } from '../../services/realtime/openRealtimeConnection';
import type { ControllableFake } from './FakeControl';

const TEST_MESSAGE: PushMessage = {
  id: 'test-push',
  kind: 'fillRequest',
  refId: 'test-push',
  title: 'Test notification',
  body: 'A tap opens your fill requests.',
};

export interface FakePush extends Push, ControllableFake {
  emitMessage(message: PushMessage): void;
}

/** Returns a Push that delivers test messages as well as the server's. */
export function createFakePush(services: RealtimeServices): FakePush {
  const serverPush = createPhonePush(services);
  const testEmitter = createBufferedEmitter<PushMessage>();
  return {
    ...serverPush,
    controls: [
      {
        kind: 'action',
        label: 'Send a test push',
        runAction: () => testEmitter.emitValue(TEST_MESSAGE),
      },
    ],
    emitMessage: testEmitter.emitValue,
    onMessage(handler) {
      const unsubscribers = [
        serverPush.onMessage(handler),
        testEmitter.subscribe(handler),
      ];
      return () => unsubscribers.forEach(unsubscribe => unsubscribe());
    },
  };
}
