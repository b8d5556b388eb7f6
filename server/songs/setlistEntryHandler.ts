import {
  getSetlistEntryId,
  type SetlistEntry,
} from '../../model/songs/setlistEntry';
import { requireOwnShow } from '../shows/showAccess';
import {
  assertImmutable,
  authorizeReference,
  type RecordHandler,
} from '../sync/RecordHandler';

export const setlistEntryHandler: RecordHandler<SetlistEntry> = {
  isValidDerivedId: ({ next }) =>
    next.id === getSetlistEntryId(next.showId, next.songId),

  async authorizeUpsert(upsert) {
    requireOwnShow(upsert);
    assertImmutable(upsert, 'songId');
    const song = await authorizeReference(upsert, 'songId', 'song');
    // `copyIntoSetlistEntry` cannot read a song that another device has just deleted.
    const { title, key, bpm, lengthSec } = song ?? upsert.next;
    return { ...upsert.next, title, key, bpm, lengthSec };
  },
};
