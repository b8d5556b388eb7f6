// SKELETON
import type { ReactElement } from 'react';

export function FakeMap(): ReactElement | null {
  return null;
}
