import type { SharedDocument, Sharing } from '../../services/device/Sharing';
import {
  createChoiceControl,
  type ChoiceControl,
  type ControllableFake,
} from './FakeControl';

export interface FakeSharing extends Sharing, ControllableFake {
  outcome: ChoiceControl<'shared' | 'dismissed' | 'fails'>;
  sharedTexts: string[];
  sharedDocuments: SharedDocument[];
}

export function createFakeSharing(): FakeSharing {
  const outcome = createChoiceControl('Share sheet', [
    'shared',
    'dismissed',
    'fails',
  ]);
  const sharedTexts: string[] = [];
  const sharedDocuments: SharedDocument[] = [];

  const recordShare = async <Item>(
    log: Item[],
    items: readonly Item[],
  ): Promise<boolean> => {
    if (outcome.getValue() === 'fails') {
      throw new Error('The share sheet failed to open');
    }
    log.push(...items);
    return outcome.getValue() === 'shared';
  };

  return {
    outcome,
    sharedTexts,
    sharedDocuments,
    controls: [
      outcome,
      { kind: 'log', label: 'Shared text', listLines: () => sharedTexts },
    ],
    shareText: text => recordShare(sharedTexts, [text]),
    shareDocuments: documents => recordShare(sharedDocuments, documents),
    async deleteSharedFiles() {
      sharedDocuments.length = 0;
    },
  };
}
