// SKELETON
import type { ReactElement } from 'react';

export function FakeCamera(): ReactElement | null {
  return null;
}
