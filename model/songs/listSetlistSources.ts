import type { Show } from '../shows/show';
import { compareShowStarts } from '../shows/showTimes';
import type { RecordTables } from '../sync/RecordTable';

/** Returns the owner's shows with songs to copy into `target`: earlier ones first, each group nearest first. */
export function listSetlistSources(
  tables: Pick<RecordTables, 'show' | 'setlistEntry' | 'song'>,
  target: Show,
): Show[] {
  const hasLibrarySong = (show: Show): boolean =>
    tables.setlistEntry
      .listByShow(show.id)
      .some(entry => tables.song.getById(entry.songId));
  const sources = tables.show
    .listAll()
    .filter(show => show.id !== target.id && hasLibrarySong(show))
    .sort(compareShowStarts);
  return [
    ...sources.filter(show => show.date <= target.date).reverse(),
    ...sources.filter(show => show.date > target.date),
  ];
}
