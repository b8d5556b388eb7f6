import type { Venue } from '../../model/directory/venue';
import { loadReferringRecords } from '../sync/loadReferringRecords';
import {
  authorizeReference,
  hasChangedField,
  type RecordHandler,
} from '../sync/RecordHandler';

export const venueHandler: RecordHandler<Venue> = {
  async authorizeUpsert(upsert) {
    const { transaction, previous, next } = upsert;
    await authorizeReference(upsert, 'contactId', 'contact');
    if (previous && hasChangedField(upsert, 'name', 'address')) {
      await loadReferringRecords(transaction, 'show', 'venueId', next.id);
      await loadReferringRecords(transaction, 'moneyEntry', 'venueId', next.id);
    }
    return next;
  },
};
