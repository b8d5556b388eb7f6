import { sumAmounts } from '../money/amounts';
/** A player may log a show alone before its leader links them. Merging makes the pay count once. */
import { moneyEntryFieldsSchema, type MoneyEntry } from '../money/moneyEntry';
import { getFeeEntryId, parseFeeEntryShowId } from '../settlement/generatedIds';
import type { Show } from '../shows/show';
import { buildDelete, buildUpsert, type Change } from '../sync/change';
import type { RecordTable, RecordTables } from '../sync/RecordTable';
import type { LineupMember } from './lineupMember';
import { isCurrentSlot } from './slots';

/** Returns the shows of `userId` on the date of `linkedShow` that involve no other player. */
export function listMergeableShows(
  tables: Pick<RecordTables, 'show' | 'lineupMember' | 'payout'>,
  linkedShow: Show,
  userId: string,
): Show[] {
  return tables.show
    .listAll()
    .filter(
      show =>
        show.date === linkedShow.date &&
        show.ownerId === userId &&
        show.status !== 'cancelled' &&
        tables.payout.listByShow(show.id).length === 0 &&
        !tables.lineupMember
          .listByShow(show.id)
          .some(slot => slot.userId !== userId && isCurrentSlot(slot)),
    );
}

/** Returns the pay that the show `soloShowId` counts as received. A merge subtracts it from what is owed. */
export function sumReceivedPay(
  entries: RecordTable<MoneyEntry>,
  soloShowId: string,
): number {
  return sumAmounts(
    entries
      .listByShow(soloShowId)
      .filter(entry => entry.category === 'show' && !entry.isAwaitingPayment),
  );
}

function buildEntryTransfer(
  entry: MoneyEntry,
  slot: LineupMember,
  generateId: () => string,
): Change[] {
  const { showId } = slot;
  const isFee =
    parseFeeEntryShowId(entry.id) === entry.showId && entry.kind === 'income';
  const isPayOwed =
    entry.isAwaitingPayment && (isFee || entry.category === 'show');
  // The slot's agreed pay is the same debt.
  if (isPayOwed && slot.agreedPayCents !== null) {
    return [buildDelete('moneyEntry', entry.id)];
  }
  if (!isFee) {
    return [buildUpsert('moneyEntry', entry.id, { showId })];
  }
  // Under an ordinary id the fee is recorded show income, which settlement subtracts from a payout.
  return [
    buildUpsert('moneyEntry', generateId(), {
      ...moneyEntryFieldsSchema.parse(entry),
      category: 'show',
      showId,
    }),
    buildDelete('moneyEntry', entry.id),
  ];
}

/** Returns the changes that delete the show `soloShowId` and move its entries to the show of `slot`. */
export function buildMergeChanges(
  entries: RecordTable<MoneyEntry>,
  soloShowId: string,
  slot: LineupMember,
  generateId: () => string,
): Change[] {
  // The show is deleted first, because moving a deposit away from it would raise its fee entry.
  const changes = [
    buildDelete('show', soloShowId),
    ...entries
      .listByShow(soloShowId)
      .flatMap(entry => buildEntryTransfer(entry, slot, generateId)),
  ];
  // The server may complete the solo show before an offline merge reaches it.
  const feeEntryId = getFeeEntryId(soloShowId);
  return entries.getById(feeEntryId)
    ? changes
    : [...changes, buildDelete('moneyEntry', feeEntryId)];
}
