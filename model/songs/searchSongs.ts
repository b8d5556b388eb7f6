import { listDistinct } from '../common/collections';
import { findSimilarItems } from '../common/findSimilarItems';
import { createTextMatcher, sortByText } from '../common/textSearch';
import type { Song } from './song';

export const SONG_SORT_FIELDS = ['title', 'key', 'bpm', 'lengthSec'] as const;
export type SongSortField = (typeof SONG_SORT_FIELDS)[number];

function compareNullsLast<Value extends string | number>(
  left: Value | null,
  right: Value | null,
): number {
  if (left === right) {
    return 0;
  }
  if (left === null || right === null) {
    return left === null ? 1 : -1;
  }
  return left < right ? -1 : 1;
}

/** Sorts `songs` by `field` and then by title. Songs without a value come last. */
export function sortSongs(
  songs: readonly Song[],
  field: SongSortField,
): Song[] {
  const songsByTitle = sortByText(songs, song => song.title);
  return field === 'title'
    ? songsByTitle
    : songsByTitle.sort((left, right) =>
        compareNullsLast(left[field], right[field]),
      );
}

/** Returns the songs whose title contains the words of `query`, then the closest fuzzy matches. */
export function searchSongs(songs: readonly Song[], query: string): Song[] {
  const matchesQuery = createTextMatcher(query);
  return listDistinct([
    ...songs.filter(song => matchesQuery(song.title)),
    ...findSimilarItems(songs, song => song.title, query),
  ]);
}
