import type { PayHandles } from '../model/account/payHandles';
import type { IsoDate } from '../model/common/isoDate';
import type { Payout, PayoutMethod } from '../model/lineup/payout';
import { formatMediumDate, formatWithOptionalYear } from './dates';
import { formatCents, formatDecimalDollars } from './money';

export const PAYOUT_METHOD_LABELS: Record<PayoutMethod, string> = {
  cashapp: 'Cash App',
  paypal: 'PayPal',
  cash: 'Cash',
  other: 'Other',
};

const METHOD_PHRASES: Record<PayoutMethod, string> = {
  cashapp: ' with Cash App',
  paypal: ' with PayPal',
  cash: ' in cash',
  other: '',
};

/** Returns `Jan 15`, with the year unless it is that of `today`. */
export function formatBalanceDate(date: IsoDate, today: IsoDate): string {
  return formatWithOptionalYear(date, 'MMM d', today);
}

/** Returns a sentence for `viewerId`: `You paid $250.00 in cash on Jan 15, 2027.` */
export function describePayout(payout: Payout, viewerId: string): string {
  const payer = payout.payerId === viewerId ? 'You' : payout.payerName;
  const payment =
    formatCents(payout.amountCents) + METHOD_PHRASES[payout.method ?? 'other'];
  switch (payout.status) {
    case 'owed':
      return `${payer} will pay ${payment}. It counts as income once it’s marked paid.`;
    case 'pending':
      return `${payer} started paying ${payment}. It isn’t marked paid yet.`;
    case 'paid':
      return `${payer} paid ${payment} on ${formatMediumDate(payout.paidDate ?? payout.showDate)}.`;
  }
}

export interface PaymentLink {
  method: Extract<PayoutMethod, 'cashapp' | 'paypal'>;
  /** The handle as the payment app's search box takes it. */
  handle: string;
  url: string;
}

/** Returns a link that pays `amountCents` for each of `payHandles`. */
export function listPaymentLinks(
  { cash, paypal }: PayHandles,
  amountCents: number,
): PaymentLink[] {
  const dollars = formatDecimalDollars(amountCents);
  const links: PaymentLink[] = [];
  if (cash) {
    links.push({
      method: 'cashapp',
      handle: `$${cash}`,
      url: `https://cash.app/$${cash}/${dollars}`,
    });
  }
  if (paypal) {
    links.push({
      method: 'paypal',
      handle: `@${paypal}`,
      url: `https://paypal.me/${paypal}/${dollars}USD`,
    });
  }
  return links;
}
