import { useMemo } from 'react';
import {
  sortSetlistEntries,
  type SetlistEntry,
} from '../../model/songs/setlistEntry';
import { useTable } from '../AccountContext';

/** Returns the setlist of the show `showId` in playing order. */
export function useSetlistEntries(showId: string): SetlistEntry[] {
  const table = useTable('setlistEntry');
  return useMemo(
    () => sortSetlistEntries(table.listByShow(showId)),
    [table, showId],
  );
}
