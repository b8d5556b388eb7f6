import type { IsoDate } from '../common/isoDate';
import type { Payout, PayoutFields, PayoutMethod } from '../lineup/payout';
import { buildUpsert, type Change } from '../sync/change';

type PaymentFields = Pick<
  PayoutFields,
  'status' | 'method' | 'paidAt' | 'paidDate'
>;

/**
 * `showId` locates a payout that is only planned. `amountCents` is the amount that the user saw,
 * so a concurrent change of pay cannot alter what they recorded.
 */
function buildPayoutChange(payout: Payout, fields: PaymentFields): Change {
  const { id, showId, payeeMemberId, amountCents } = payout;
  return buildUpsert('payout', id, {
    showId,
    payeeMemberId,
    amountCents,
    ...fields,
  });
}

export function buildPayoutPaidChange(
  payout: Payout,
  method: PayoutMethod,
  paidDate: IsoDate,
  now: number,
): Change {
  const paidAt = new Date(now).toISOString();
  return buildPayoutChange(payout, {
    status: 'paid',
    method,
    paidAt,
    paidDate,
  });
}

export function buildPayoutPendingChange(
  payout: Payout,
  method: PayoutMethod,
): Change {
  return buildPayoutChange(payout, {
    status: 'pending',
    method,
    paidAt: null,
    paidDate: null,
  });
}

export function buildPayoutOwedChange(payout: Payout): Change {
  return buildPayoutChange(payout, {
    status: 'owed',
    method: null,
    paidAt: null,
    paidDate: null,
  });
}
