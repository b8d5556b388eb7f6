/** Builders of changes that create songs, setlists and itinerary items. */
import { randomUUID } from 'node:crypto';
import { buildSetlistAdditions } from '../../model/songs/setlistChanges';
import type { SongFields } from '../../model/songs/song';
import { buildUpsert, type Change } from '../../model/sync/change';

export function buildNewSong(title: string, fields: Partial<SongFields> = {}) {
  return buildUpsert('song', randomUUID(), { title, ...fields });
}

/** Returns `songs`, followed by the changes that make them the setlist of `showId`. */
export function buildNewSetlist(showId: string, songs: Change[]) {
  const songIds = songs.map(song => song.recordId);
  return [...songs, ...buildSetlistAdditions(showId, [], songIds)];
}

export function buildNewItineraryItem(
  showId: string,
  label: string,
  time: string,
) {
  return buildUpsert('itineraryItem', randomUUID(), { showId, label, time });
}
