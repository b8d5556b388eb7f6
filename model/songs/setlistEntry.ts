import { z } from 'zod';
import { idSchema, orderSchema } from '../common/fieldSchemas';
import { compareByOrder } from '../common/ordering';
import type { OwnedRecord } from '../common/ownedRecord';
import { EMPTY_SONG, type SongFields } from './song';

export const setlistEntryFieldsSchema = z.object({
  showId: idSchema,
  songId: idSchema,
  order: orderSchema,
  played: z.boolean().default(false),
});

/** An entry carries a copy of its song, because lineup members cannot read the owner's library. */
export const SETLIST_ENTRY_COMPUTED_DEFAULTS: SongFields = EMPTY_SONG;

export type SetlistEntry = OwnedRecord &
  z.output<typeof setlistEntryFieldsSchema> &
  SongFields;

export function getSetlistEntryId(showId: string, songId: string): string {
  return `setlist:${showId}:${songId}`;
}

export function sortSetlistEntries(
  entries: readonly SetlistEntry[],
): SetlistEntry[] {
  return [...entries].sort(compareByOrder);
}
