import type { Links } from '../../services/device/Links';
import {
  createChoiceControl,
  type ChoiceControl,
  type ControllableFake,
} from './FakeControl';

export interface FakeLinks extends Links, ControllableFake {
  outcome: ChoiceControl<'opens' | 'fails'>;
  openedUrls: string[];
}

export function createFakeLinks(): FakeLinks {
  const outcome = createChoiceControl('Opening a link', ['opens', 'fails']);
  const openedUrls: string[] = [];
  return {
    outcome,
    openedUrls,
    controls: [
      outcome,
      { kind: 'log', label: 'Opened links', listLines: () => openedUrls },
    ],
    async openUrl(url) {
      if (outcome.getValue() === 'fails') {
        throw new Error(`No application handles the url ${url}`);
      }
      openedUrls.push(url);
    },
  };
}
