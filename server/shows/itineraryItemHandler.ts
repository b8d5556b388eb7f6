import type { ItineraryItem } from '../../model/shows/itineraryItem';
import type { RecordHandler } from '../sync/RecordHandler';
import { requireOwnShow } from './showAccess';

export const itineraryItemHandler: RecordHandler<ItineraryItem> = {
  async authorizeUpsert(upsert) {
    requireOwnShow(upsert);
    return upsert.next;
  },
};
