import { useMemo } from 'react';
import {
  searchSongs,
  sortSongs,
  type SongSortField,
} from '../../model/songs/searchSongs';
import type { Song } from '../../model/songs/song';
import { useTable } from '../AccountContext';

/** Returns the songs of the user's library that match `query`. */
export function useSongSearch(query: string, sortField: SongSortField): Song[] {
  const table = useTable('song');
  const sortedSongs = useMemo(
    () => sortSongs(table.listAll(), sortField),
    [table, sortField],
  );
  return useMemo(() => searchSongs(sortedSongs, query), [sortedSongs, query]);
}
