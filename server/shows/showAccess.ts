import type { Show } from '../../model/shows/show';
import { MutationError } from '../../model/sync/MutationError';
import {
  assertAllowed,
  assertImmutable,
  type Upsert,
} from '../sync/RecordHandler';

type ShowChildUpsert = Upsert<{ showId: string }>;

/** Returns the show that the record belongs to. Refuses a change of show, and a missing show. */
export function requireParentShow(upsert: ShowChildUpsert): Show {
  assertImmutable(upsert, 'showId');
  const show = upsert.transaction.records.getRecord('show', upsert.next.showId);
  if (!show) {
    throw new MutationError('deleted', 'That show no longer exists.');
  }
  return show;
}

/** Returns the show that the record belongs to, and refuses a sender who does not own it. */
export function requireOwnShow(upsert: ShowChildUpsert): Show {
  const show = requireParentShow(upsert);
  assertAllowed(
    show.ownerId === upsert.userId,
    'Only the show’s leader can change this.',
  );
  return show;
}
