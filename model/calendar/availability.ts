import { z } from 'zod';
import { isoDateSchema } from '../common/fieldSchemas';
import type { IsoDate } from '../common/isoDate';
import type { OwnedRecord } from '../common/ownedRecord';

export const availabilityFieldsSchema = z.object({
  date: isoDateSchema,
  state: z.enum(['available', 'busy']),
});

/** A day that the user marked. An unset day has no record. */
export type Availability = OwnedRecord &
  z.output<typeof availabilityFieldsSchema>;

export function getAvailabilityId(userId: string, date: IsoDate): string {
  return `availability:${userId}:${date}`;
}

export type AvailabilityState = Availability['state'];

/** What a connection may know of a user's day. A day that is neither marked nor booked has none. */
export interface SharedAvailability {
  userId: string;
  date: IsoDate;
  state: AvailabilityState;
}
