import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useServices } from '../../../contexts/AppContext';
import { useSaveChanges } from '../../../contexts/useSaveChanges';
import { formatCents } from '../../../formatters/money';
import {
  PAYOUT_METHOD_LABELS,
  type PaymentLink,
} from '../../../formatters/payouts';
import { getZonedIsoDate } from '../../../model/common/zonedTime';
import type { Payout } from '../../../model/lineup/payout';
import {
  buildPayoutPaidChange,
  buildPayoutPendingChange,
} from '../../../model/payouts/payoutChanges';

interface PaymentApp {
  /** Sets the payout pending, then opens `link`. */
  openPaymentLink(link: PaymentLink): Promise<void>;
  /** Whether the latest link could not be opened. */
  hasFailed: boolean;
}

/** Sends the user to a payment app for `payout`, and asks "Mark paid?" when they return. */
export function usePaymentApp(payout: Payout): PaymentApp {
  const { clock, dialogs, isForeground, links } = useServices();
  const saveChanges = useSaveChanges();
  const isAwaitingReturn = useRef(false);
  const [hasFailed, setHasFailed] = useState(false);

  const askIfPaid = useEffectEvent(async (): Promise<void> => {
    const { status, method, amountCents, payeeName } = payout;
    if (status !== 'pending' || method === null) {
      return;
    }
    const isPaid = await dialogs.requestConfirmation({
      title: 'Mark paid?',
      message: `Did you send ${payeeName} ${formatCents(amountCents)} with ${PAYOUT_METHOD_LABELS[method]}?`,
      confirmLabel: 'Mark paid',
      cancelLabel: 'Not yet',
      confirmStyle: 'default',
    });
    if (isPaid) {
      const now = clock.getNow();
      const today = getZonedIsoDate(now, clock.getTimeZone());
      await saveChanges([buildPayoutPaidChange(payout, method, today, now)]);
    }
  });

  useEffect(
    () =>
      isForeground.subscribe(isActive => {
        if (isActive && isAwaitingReturn.current) {
          isAwaitingReturn.current = false;
          askIfPaid();
        }
      }),
    [isForeground],
  );

  const openPaymentLink = async (link: PaymentLink): Promise<void> => {
    setHasFailed(false);
    // Saved first, because the system may end this app while the other one is open.
    if (!(await saveChanges([buildPayoutPendingChange(payout, link.method)]))) {
      return;
    }
    isAwaitingReturn.current = true;
    try {
      await links.openUrl(link.url);
    } catch {
      setHasFailed(true);
    }
  };

  return { openPaymentLink, hasFailed };
}
