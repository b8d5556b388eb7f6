import type { Song } from '../../model/songs/song';
import { loadReferringRecords } from '../sync/loadReferringRecords';
import type { RecordHandler } from '../sync/RecordHandler';

export const songHandler: RecordHandler<Song> = {
  async authorizeUpsert({ transaction, previous, next }) {
    if (previous) {
      await loadReferringRecords(
        transaction,
        'setlistEntry',
        'songId',
        next.id,
      );
    }
    return next;
  },
};
