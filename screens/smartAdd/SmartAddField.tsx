// SKELETON
import type { ReactElement } from 'react';

export function SmartAddField(): ReactElement | null {
  return null;
}
