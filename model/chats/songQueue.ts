import { z } from 'zod';
import { idSchema } from '../common/fieldSchemas';
import { sortSetlistEntries, type SetlistEntry } from '../songs/setlistEntry';

/** The payload of `queue:advance`. */
export const queueStepSchema = z.object({
  chatId: idSchema,
  /** The song that the sender sees, so two taps on it move the queue once. */
  entryId: idSchema.optional(),
  /** False steps back to the song. */
  played: z.boolean().default(true),
});

export type QueueStep = z.output<typeof queueStepSchema>;

export interface SongQueue {
  songCount: number;
  /** The index of `current`, or `songCount` once every song is played. */
  currentIndex: number;
  previous: SetlistEntry | undefined;
  /** The first song that is not played. */
  current: SetlistEntry | undefined;
  next: SetlistEntry | undefined;
}

export function getSongQueue(setlist: readonly SetlistEntry[]): SongQueue {
  const entries = sortSetlistEntries(setlist);
  const [current, next] = entries.filter(entry => !entry.played);
  const currentIndex = current ? entries.indexOf(current) : entries.length;
  const previous = entries[currentIndex - 1];
  return { songCount: entries.length, currentIndex, previous, current, next };
}
