import type { Show } from '../../model/shows/show';
import { authorizeReference, type RecordHandler } from '../sync/RecordHandler';

export const showHandler: RecordHandler<Show> = {
  async authorizeUpsert(upsert) {
    const venue = await authorizeReference(upsert, 'venueId', 'venue');
    const client = await authorizeReference(
      upsert,
      'clientContactId',
      'contact',
    );
    await upsert.transaction.loadRecords('user', [upsert.userId]);
    // `copyIntoShow` cannot read a venue or contact that another device has just deleted.
    return {
      ...upsert.next,
      ...(venue && { venueName: venue.name, venueAddress: venue.address }),
      ...(client && { clientName: client.name }),
    };
  },
};
