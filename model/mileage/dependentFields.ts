import type { MoneyEntryFields } from '../money/moneyEntry';
import { calculateMileageCents } from './mileage';

/** Returns the further fields that must change when a draft changes from `previous` to `next`. */
export function getDependentFields(
  previous: MoneyEntryFields,
  next: MoneyEntryFields,
): Partial<MoneyEntryFields> {
  const fields: Partial<MoneyEntryFields> = {};
  if (next.kind === 'expense') {
    fields.isAwaitingPayment = false;
  }
  if (previous.category === 'band_pay' && next.category !== 'band_pay') {
    fields.payeeName = null;
  }
  if (previous.category === 'travel' && next.category !== 'travel') {
    fields.travelType = null;
  }
  if (
    next.miles &&
    (next.miles !== previous.miles || next.date !== previous.date)
  ) {
    fields.amountCents = calculateMileageCents(next.miles, next.date);
  }
  return fields;
}
