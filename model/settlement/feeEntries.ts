import type { IsoDate } from '../common/isoDate';
import type { Invoice } from '../invoices/invoice';
import { sumAmounts } from '../money/amounts';
import { getShowName, type FeeInstallment, type Show } from '../shows/show';
import {
  isEntryOverridden,
  sumRecordedShowIncome,
  writeGeneratedEntry,
  type EntryMap,
} from './generatedEntries';
import { getFeeEntryId } from './generatedIds';

/** An amount that the show pays its owner. */
interface Charge {
  portionCents: number;
  /** Null while it is awaiting payment. */
  paidDate: IsoDate | null;
}

/**
 * - `open`: not received yet, or governed by an invoice, so its portion follows the charges.
 * - `received`: its portion is frozen, and only a deposit changes its entry.
 * - `overridden`: the user edited or deleted its entry.
 */
type InstallmentState = 'open' | 'received' | 'overridden';

interface Installment extends Charge {
  bookedCents: number;
  state: InstallmentState;
}

const EMPTY_CHARGE: Charge = { portionCents: 0, paidDate: null };

function listCharges(show: Show, invoice: Invoice | undefined): Charge[] {
  const isCompleted = show.status === 'completed';
  const feeCents = isCompleted ? (show.feeCents ?? 0) : 0;
  if (!invoice) {
    // The fee counts as paid on the night. Anything charged later is owed.
    const isFirstCharge = show.feeInstallments.length === 0;
    return [
      { portionCents: feeCents, paidDate: isFirstCharge ? show.date : null },
    ];
  }
  const isPaid = invoice.status === 'paid';
  const raiseCents = Math.max(0, feeCents - (invoice.showFeeCents ?? feeCents));
  return [
    {
      portionCents: isCompleted || isPaid ? sumAmounts(invoice.lines) : 0,
      paidDate: isPaid ? (invoice.paidDate ?? show.date) : null,
    },
    { portionCents: raiseCents, paidDate: null },
  ];
}

function readInstallments(
  show: Show,
  invoice: Invoice | undefined,
  entries: EntryMap,
): Installment[] {
  return show.feeInstallments.map((installment, index) => {
    const entry = entries.get(getFeeEntryId(show.id, index));
    const paidDate = entry && !entry.isAwaitingPayment ? entry.date : null;
    if (isEntryOverridden(entry, installment.bookedCents)) {
      return { ...installment, paidDate, state: 'overridden' };
    }
    const isOpen =
      invoice || entry?.isAwaitingPayment || installment.portionCents === 0;
    return { ...installment, paidDate, state: isOpen ? 'open' : 'received' };
  });
}

/** Returns what remains of `charges` after `coveredCents` is subtracted from the earliest. */
function subtractFromCharges(
  charges: Charge[],
  coveredCents: number,
): Charge[] {
  const remainingCharges: Charge[] = [];
  let unusedCents = coveredCents;
  for (const { portionCents, paidDate } of charges) {
    if (portionCents > unusedCents) {
      remainingCharges.push({
        portionCents: portionCents - unusedCents,
        paidDate,
      });
    }
    unusedCents = Math.max(0, unusedCents - portionCents);
  }
  return remainingCharges;
}

/** Assigns the part of `charges` that frozen installments do not cover to open or new ones. */
function assignCharges(
  installments: Installment[],
  charges: Charge[],
): Installment[] {
  const frozenCents = installments
    .filter(installment => installment.state !== 'open')
    .reduce((total, installment) => total + installment.portionCents, 0);
  const unassignedCharges = subtractFromCharges(charges, frozenCents);
  const assigned = installments.map(installment =>
    installment.state === 'open'
      ? { ...installment, ...(unassignedCharges.shift() ?? EMPTY_CHARGE) }
      : installment,
  );
  for (const charge of unassignedCharges) {
    assigned.push({ ...charge, bookedCents: 0, state: 'open' });
  }
  return assigned;
}

/**
 * Writes the owner's fee income to `entries`: what the show pays, less the show income that
 * the owner recorded. Returns the show's new `feeInstallments`.
 */
export function writeFeeEntries(
  entries: EntryMap,
  show: Show,
  invoice: Invoice | undefined,
): FeeInstallment[] {
  const installments = assignCharges(
    readInstallments(show, invoice, entries),
    listCharges(show, invoice),
  );
  const feeInstallments: FeeInstallment[] = [];
  let depositCents = sumRecordedShowIncome(entries.values(), show.ownerId);
  for (const [index, installment] of installments.entries()) {
    const { portionCents, paidDate, state } = installment;
    let { bookedCents } = installment;
    if (state !== 'overridden') {
      bookedCents = Math.max(0, portionCents - depositCents);
      writeGeneratedEntry(entries, show, {
        id: getFeeEntryId(show.id, index),
        ownerId: show.ownerId,
        kind: 'income',
        amountCents: bookedCents,
        date: paidDate ?? show.date,
        note: getShowName(show),
        isAwaitingPayment: paidDate === null,
        payeeName: null,
      });
    }
    depositCents = Math.max(0, depositCents - (portionCents - bookedCents));
    const createdAt = show.feeInstallments[index]?.createdAt ?? show.updatedAt;
    feeInstallments.push({ portionCents, bookedCents, createdAt });
  }
  const hasCharge = feeInstallments.some(
    ({ portionCents }) => portionCents > 0,
  );
  return hasCharge ? feeInstallments : [];
}
