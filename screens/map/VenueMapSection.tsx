// SKELETON
import type { ReactElement } from 'react';
import type { Show } from '../../model/shows/show';

export function VenueMapSection(_props: { show: Show }): ReactElement | null {
  return null;
}
