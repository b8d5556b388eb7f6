import { formatShortDate } from '../../formatters/dates';
import { formatCents } from '../../formatters/money';
import { joinDetails } from '../../formatters/text';
import type { Payout } from '../../model/lineup/payout';
import { createNotifications } from '../notifications/createNotifications';
import type { RecordTransaction, ShowChange } from '../sync/RecordTransaction';

/** Returns the payouts that are paid in `payouts` and not in `otherPayouts`. */
function listPaidOnlyIn(payouts: Payout[], otherPayouts: Payout[]): Payout[] {
  return payouts.filter(
    ({ id, status }) =>
      status === 'paid' &&
      otherPayouts.find(other => other.id === id)?.status !== 'paid',
  );
}

function notifyPayee(
  transaction: RecordTransaction,
  payout: Payout,
  kind: 'payoutPaid' | 'payoutReversed',
): Promise<void> {
  const amount = formatCents(payout.amountCents);
  return createNotifications(transaction, [payout.payeeUserId], {
    kind,
    refId: payout.id,
    title:
      kind === 'payoutPaid'
        ? `${payout.payerName} paid you ${amount}`
        : `${amount} from ${payout.payerName} is no longer marked paid`,
    body: joinDetails(payout.showName, formatShortDate(payout.showDate)),
  });
}

export async function notifyPayees(
  transaction: RecordTransaction,
  { before, after }: ShowChange,
): Promise<void> {
  // Deleting a show reverses no payment.
  if (!after) {
    return;
  }
  const previousPayouts = before?.payouts ?? [];
  for (const payout of listPaidOnlyIn(after.payouts, previousPayouts)) {
    await notifyPayee(transaction, payout, 'payoutPaid');
  }
  for (const payout of listPaidOnlyIn(previousPayouts, after.payouts)) {
    await notifyPayee(transaction, payout, 'payoutReversed');
  }
}
