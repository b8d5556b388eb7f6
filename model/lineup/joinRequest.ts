import { z } from 'zod';
import { compareStrings } from '../common/comparison';
import {
  allowNull,
  createNameSchema,
  idSchema,
  isoDateSchema,
  shortTextSchema,
} from '../common/fieldSchemas';
import type { IsoDate } from '../common/isoDate';
import type { OwnedRecord } from '../common/ownedRecord';
import {
  findConflicts,
  type Conflict,
  type ConflictTables,
} from '../shows/findConflicts';
import type { Show } from '../shows/show';
import { termsSchema } from './terms';

export const joinRequestFieldsSchema = z.object({
  leaderId: z.string().min(1, 'Choose the bandleader.').pipe(idSchema),
  /** The server replaces both names with those of the accounts. */
  leaderName: shortTextSchema,
  playerName: shortTextSchema,
  date: isoDateSchema,
  venueName: createNameSchema('Enter the venue’s name.'),
  status: z.enum(['requested', 'confirmed', 'declined']).default('requested'),
  /** The leader sets the show and the pay when they confirm. */
  showId: allowNull(idSchema),
  ...termsSchema.shape,
});

export type JoinRequestFields = z.output<typeof joinRequestFieldsSchema>;

/**
 * A request by the player `ownerId` to be confirmed on a leader's show. It names a date, not a
 * show, so the player learns nothing about the leader's bookings. Both users receive the record.
 */
export type JoinRequest = OwnedRecord & JoinRequestFields;

/** Returns whether `request` can be confirmed onto `show`. */
export function isRequestedShow(request: JoinRequest, show: Show): boolean {
  return (
    show.ownerId === request.leaderId &&
    show.date === request.date &&
    show.status !== 'cancelled'
  );
}

export type JoinRequestGroup = 'incoming' | 'outgoing' | 'answered';

export function getJoinRequestGroup(
  request: JoinRequest,
  userId: string,
): JoinRequestGroup {
  if (request.status !== 'requested') {
    return 'answered';
  }
  return request.leaderId === userId ? 'incoming' : 'outgoing';
}

/** Returns the incoming and then the outgoing requests by date, then the answered ones latest first. */
export function sortJoinRequests(
  requests: readonly JoinRequest[],
  userId: string,
): JoinRequest[] {
  const listGroup = (group: JoinRequestGroup): JoinRequest[] =>
    requests
      .filter(request => getJoinRequestGroup(request, userId) === group)
      .sort((left, right) => compareStrings(left.date, right.date));
  return [
    ...listGroup('incoming'),
    ...listGroup('outgoing'),
    ...listGroup('answered').reverse(),
  ];
}

/** Returns the bookings and the busy mark of `userId` on `date`. A request has no set times. */
export function findDayConflicts(
  tables: ConflictTables,
  userId: string,
  date: IsoDate,
  timeZone: string,
): Conflict[] {
  const wholeDay = {
    id: '',
    date,
    setStart: '00:00',
    setEnd: '00:00',
    timeZone,
  };
  return findConflicts(wholeDay, tables, userId).filter(
    conflict => conflict.kind === 'markedBusy' || conflict.show.date === date,
  );
}
