import { getNextOrder } from '../common/ordering';
import { buildUpsert, type Change } from '../sync/change';
import type { RecordTables } from '../sync/RecordTable';
import {
  getSetlistEntryId,
  sortSetlistEntries,
  type SetlistEntry,
} from './setlistEntry';

/** Appends the songs of `songIds` that `entries` lacks to the setlist of `showId`, unplayed. */
export function buildSetlistAdditions(
  showId: string,
  entries: readonly SetlistEntry[],
  songIds: readonly string[],
): Change[] {
  const listedSongIds = new Set(entries.map(entry => entry.songId));
  const firstOrder = getNextOrder(entries);
  return songIds
    .filter(songId => !listedSongIds.has(songId))
    .map((songId, index) =>
      buildUpsert('setlistEntry', getSetlistEntryId(showId, songId), {
        showId,
        songId,
        order: firstOrder + index,
        played: false,
      }),
    );
}

/** Sets the `order` of each of `reorderedEntries` to its index, where it differs. */
export function buildSetlistReorder(
  reorderedEntries: readonly SetlistEntry[],
): Change[] {
  return reorderedEntries.flatMap((entry, index) =>
    entry.order === index
      ? []
      : [buildUpsert('setlistEntry', entry.id, { order: index })],
  );
}

/** Returns the song ids of a show's setlist in order, without songs deleted from the library. */
export function listCopyableSongIds(
  tables: Pick<RecordTables, 'setlistEntry' | 'song'>,
  showId: string,
): string[] {
  return sortSetlistEntries(tables.setlistEntry.listByShow(showId))
    .map(entry => entry.songId)
    .filter(songId => tables.song.getById(songId));
}
