import {
  getAvailabilityId,
  type Availability,
} from '../../model/calendar/availability';
import {
  assertAllowed,
  type RecordHandler,
  type Upsert,
} from '../sync/RecordHandler';

function hasExpectedId({ userId, next }: Upsert<Availability>): boolean {
  return next.id === getAvailabilityId(userId, next.date);
}

export const availabilityHandler: RecordHandler<Availability> = {
  isValidDerivedId: hasExpectedId,

  async authorizeUpsert(upsert) {
    assertAllowed(
      hasExpectedId(upsert),
      'recordId must be availability:<userId>:<date>.',
    );
    return upsert.next;
  },
};
