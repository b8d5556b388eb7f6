import type { LineupMember } from '../../model/lineup/lineupMember';
import type { MoneyEntry } from '../../model/money/moneyEntry';
import { getVenuePayEntryId } from '../../model/settlement/generatedIds';
import {
  assertAllowed,
  authorizeReference,
  hasChangedField,
  type RecordHandler,
  type Upsert,
} from '../sync/RecordHandler';

/** Returns the sender's slot in the linked show, whatever its status. */
function findSenderSlot({
  transaction,
  userId,
  next,
}: Upsert<MoneyEntry>): LineupMember | undefined {
  return next.showId === null
    ? undefined
    : transaction.records
        .listByShow('lineupMember', next.showId)
        .find(slot => slot.userId === userId);
}

/** Money may be linked to a show that the sender was removed from, or that was deleted, while offline. */
async function hasTakenPartInShow(
  upsert: Upsert<MoneyEntry>,
  showId: string,
): Promise<boolean> {
  const { transaction, userId } = upsert;
  if (
    transaction.getRecordIncludingDeleted('show', showId)?.ownerId === userId
  ) {
    return true;
  }
  const publishedShow = await transaction.database
    .selectFrom('syncRecords')
    .select('id')
    .where('userId', '=', userId)
    .where('type', '=', 'show')
    .where('id', '=', showId)
    .executeTakeFirst();
  return publishedShow !== undefined;
}

export const moneyEntryHandler: RecordHandler<MoneyEntry> = {
  isValidDerivedId(upsert) {
    const slot = findSenderSlot(upsert);
    const { id } = upsert.next;
    return (
      id.startsWith(`import:${upsert.userId}:`) ||
      (slot !== undefined && id === getVenuePayEntryId(slot.id))
    );
  },

  async authorizeUpsert(upsert) {
    const { next } = upsert;
    if (next.showId !== null && hasChangedField(upsert, 'showId')) {
      assertAllowed(
        await hasTakenPartInShow(upsert, next.showId),
        'That show isn’t in your account.',
      );
    }
    const venue = await authorizeReference(upsert, 'venueId', 'venue');
    return venue ? { ...next, venueName: venue.name } : next;
  },
};
