// SKELETON
import type { ReactElement } from 'react';

export function AssistantButton(): ReactElement | null {
  return null;
}
