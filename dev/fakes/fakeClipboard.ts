import type { Clipboard } from '../../services/device/Clipboard';
import type { ControllableFake } from './FakeControl';

export interface FakeClipboard extends Clipboard, ControllableFake {
  copiedTexts: string[];
}

export function createFakeClipboard(): FakeClipboard {
  const copiedTexts: string[] = [];
  return {
    copiedTexts,
    controls: [
      { kind: 'log', label: 'Copied text', listLines: () => copiedTexts },
    ],
    copyText(text) {
      copiedTexts.push(text);
    },
  };
}
