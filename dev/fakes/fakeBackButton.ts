import type { BackButton } from '../../services/device/BackButton';

export interface FakeBackButton extends BackButton {
  pressButton(): void;
}

export function createFakeBackButton(): FakeBackButton {
  const listeners = new Set<() => void>();
  return {
    pressButton: () => listeners.forEach(listener => listener()),
    interceptPresses(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
