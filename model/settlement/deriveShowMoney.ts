import { compareStrings } from '../common/comparison';
import { selectIssuedInvoice } from '../invoices/invoice';
import type { Show } from '../shows/show';
import { getCompletionInstant, isCompletionDue } from '../shows/showTimes';
import { derivePayouts } from './derivePayouts';
import { writeFeeEntries } from './feeEntries';
import type { EntryMap } from './generatedEntries';
import { writePayoutEntries } from './payoutEntries';
import type { ShowBooks } from './showBooks';

function completeShowIfDue(show: Show, now: number): Show {
  if (!isCompletionDue(show, now)) {
    return show;
  }
  // The result is independent of `now`, so every device and the server agree on it.
  const autoCompletedAt = Math.max(getCompletionInstant(show), show.updatedAt);
  return {
    ...show,
    status: 'completed',
    autoCompletedAt,
    updatedAt: autoCompletedAt,
  };
}

/**
 * Returns `books` as they stand at `now`: the show completed if it is due, with its fee income,
 * its payouts and their entries. It is pure and idempotent, so the server and an
 * offline phone derive equal records with equal ids.
 */
export function deriveShowMoney(books: ShowBooks, now: number): ShowBooks {
  const show = completeShowIfDue(books.show, now);
  const entries: EntryMap = new Map(
    books.entries.map(entry => [entry.id, entry]),
  );

  const invoice = selectIssuedInvoice(books.invoices);
  const feeInstallments = writeFeeEntries(entries, show, invoice);

  // Un-marked payouts are reversed first, because `derivePayouts` may drop or merge them.
  const reversedPayouts = writePayoutEntries(
    entries,
    show,
    books.payouts.filter(payout => payout.status === 'owed'),
  );
  const sentPayouts = books.payouts.filter(payout => payout.status !== 'owed');
  const currentPayouts = derivePayouts({
    show,
    members: books.members,
    payouts: [...reversedPayouts, ...sentPayouts],
  }).sort((left, right) => compareStrings(left.id, right.id));
  const payouts = writePayoutEntries(entries, show, currentPayouts);

  return {
    ...books,
    show: { ...show, feeInstallments },
    payouts,
    entries: [...entries.values()],
  };
}
