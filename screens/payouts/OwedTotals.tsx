// SKELETON
import type { ReactElement } from 'react';

export function OwedTotals(): ReactElement | null {
  return null;
}
