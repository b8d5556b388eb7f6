import type { Payout } from '../../model/lineup/payout';
import { MutationError } from '../../model/sync/MutationError';
import {
  assertAllowed,
  assertImmutable,
  type RecordHandler,
} from '../sync/RecordHandler';

/** The payer records a payment. The show's owner may record it for them, and for a contact. */
export const payoutHandler: RecordHandler<Payout> = {
  isCoEditor: (payout, userId) => payout.payerId === userId,

  // `authorizeUpsert` refuses every payout that `derivePayouts` did not produce.
  isValidDerivedId: () => true,

  async authorizeUpsert(upsert) {
    const { userId, previous, next } = upsert;
    assertAllowed(
      previous,
      'Nothing is owed to that musician for this show any more.',
    );
    assertImmutable(upsert, 'showId', 'payeeMemberId');
    // Only a device that has not received the payment yet starts it again.
    assertAllowed(
      previous.status !== 'paid' || next.status !== 'pending',
      `${previous.payeeName} was already marked as paid for this show.`,
    );
    if (next.amountCents !== previous.amountCents) {
      assertAllowed(
        previous.status !== 'paid',
        'That payment is already recorded with another amount.',
      );
      // What a payer passes on is owed to them by the owner, so they cannot raise it.
      assertAllowed(
        userId === previous.ownerId || next.amountCents < previous.amountCents,
        'That is more than the pay that the show’s leader agreed.',
      );
    }
    return next;
  },

  async authorizeDelete() {
    throw new MutationError(
      'forbidden',
      'A payout follows the lineup. Change the member’s pay instead.',
    );
  },
};
