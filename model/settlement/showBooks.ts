import type { Invoice } from '../invoices/invoice';
import type { LineupMember } from '../lineup/lineupMember';
import type { Payout } from '../lineup/payout';
import type { MoneyEntry } from '../money/moneyEntry';
import type { Show } from '../shows/show';
import type { RecordSet } from '../sync/RecordSet';

/** A show with every record that affects its money. */
export interface ShowBooks {
  show: Show;
  members: readonly LineupMember[];
  invoices: readonly Invoice[];
  payouts: readonly Payout[];
  /** The linked entries: every user's on the server, the signed-in user's in the app. */
  entries: readonly MoneyEntry[];
}

export function readShowBooks(records: RecordSet, show: Show): ShowBooks {
  return {
    show,
    members: records.listByShow('lineupMember', show.id),
    invoices: records.listByShow('invoice', show.id),
    payouts: records.listByShow('payout', show.id),
    entries: records.listByShow('moneyEntry', show.id),
  };
}
