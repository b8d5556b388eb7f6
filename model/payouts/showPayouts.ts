import type { LineupMember } from '../lineup/lineupMember';
import type { Payout } from '../lineup/payout';
import { sumAmounts } from '../money/amounts';
import { listPlannedPayouts } from '../settlement/derivePayouts';
import type { Show } from '../shows/show';
import { canSeePayout } from '../sync/buildShowRecords';
import type { RecordTables } from '../sync/RecordTable';
import { comparePayouts } from './payables';

/**
 * Returns the payouts of a show that `userId` may see, planned ones included. Someone who left
 * the lineup no longer has the show, and keeps their payouts.
 */
export function listShowPayouts(
  tables: Pick<RecordTables, 'show' | 'lineupMember' | 'payout'>,
  showId: string,
  userId: string,
): Payout[] {
  const show = tables.show.getById(showId);
  const members = tables.lineupMember.listByShow(showId);
  const payouts = tables.payout.listByShow(showId);
  return (show ? listPlannedPayouts({ show, members, payouts }) : payouts)
    .filter(payout => canSeePayout(payout, userId))
    .sort(comparePayouts);
}

/** The payer records a payment, and the show's owner may record it for them. */
export function canRecordPayout(payout: Payout, userId: string): boolean {
  return payout.payerId === userId || payout.ownerId === userId;
}

function assumeAcceptance(member: LineupMember): LineupMember {
  return member.status === 'invited'
    ? { ...member, status: 'confirmed' }
    : member;
}

interface FeeSplit {
  bandPayCents: number;
  /** The fee less `bandPayCents`, or null when the show has no fee. It may be negative. */
  keptCents: number | null;
}

/** Returns how the owner's fee divides. Until completion, invited members count as confirmed. */
export function calculateFeeSplit(
  tables: Pick<RecordTables, 'lineupMember' | 'payout'>,
  show: Show,
): FeeSplit {
  const isAhead = show.status === 'draft' || show.status === 'booked';
  const payouts = listPlannedPayouts({
    show: isAhead ? { ...show, status: 'booked' } : show,
    members: tables.lineupMember.listByShow(show.id).map(assumeAcceptance),
    payouts: tables.payout.listByShow(show.id),
  });
  const bandPayCents = sumAmounts(
    payouts.filter(payout => payout.payerMemberId === null),
  );
  return {
    bandPayCents,
    keptCents: show.feeCents === null ? null : show.feeCents - bandPayCents,
  };
}
