// SKELETON
import type { ReactElement } from 'react';

export function PhoneMap(): ReactElement | null {
  return null;
}
