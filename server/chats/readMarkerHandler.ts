import { getReadMarkerId, type ReadMarker } from '../../model/chats/readMarker';
import {
  assertAllowed,
  type RecordHandler,
  type Upsert,
} from '../sync/RecordHandler';

function isValidDerivedId({ userId, next }: Upsert<ReadMarker>): boolean {
  return next.id === getReadMarkerId(userId, next.chatId);
}

/** Membership is not checked: a marker is private, and may arrive after its owner has left the chat. */
export const readMarkerHandler: RecordHandler<ReadMarker> = {
  isValidDerivedId,

  async authorizeUpsert(upsert) {
    const { previous, next } = upsert;
    assertAllowed(
      isValidDerivedId(upsert),
      'The recordId of a readMarker must be read-marker:<userId>:<chatId>.',
    );
    // A device that was offline may have read less than another one.
    return {
      ...next,
      sequence: Math.max(next.sequence, previous?.sequence ?? 0),
    };
  },
};
