// SKELETON
import type { ReactElement } from 'react';

export function PhoneCamera(): ReactElement | null {
  return null;
}
