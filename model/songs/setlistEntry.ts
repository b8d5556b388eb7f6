import { z } from 'zod';
import { idSchema, orderSchema } from '../common/fieldSchemas';
import type { OwnedRecord } from '../common/ownedRecord';
import type { SongFields } from './song';

export const setlistEntryFieldsSchema = z.object({
  showId: idSchema,
  songId: idSchema,
  order: orderSchema,
  played: z.boolean().default(false),
});

/** An entry carries a copy of its song, because lineup members cannot read the owner's library. */
export const SETLIST_ENTRY_COMPUTED_DEFAULTS: SongFields = {
  title: '',
  key: null,
  bpm: null,
  lengthSec: null,
};

export type SetlistEntry = OwnedRecord &
  z.output<typeof setlistEntryFieldsSchema> &
  SongFields;

export function getSetlistEntryId(showId: string, songId: string): string {
  return `setlist:${showId}:${songId}`;
}
