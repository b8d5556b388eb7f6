import type { BandMemberStatus } from '../model/bands/bandMember';
import type { JoinRequest } from '../model/lineup/joinRequest';
import {
  isActiveMember,
  type LineupMember,
  type LineupStatus,
  type PaymentRole,
} from '../model/lineup/lineupMember';
import type { PlayerCandidate } from '../model/lineup/playerCandidates';
import { pickTerms, type Terms } from '../model/lineup/terms';
import { formatFullDate } from './dates';
import { formatCentsCompact } from './money';
import { describeMusician } from './musicians';
import { formatInstrument, joinDetails } from './text';

export type MemberStatus = LineupStatus | BandMemberStatus;

export const MEMBER_STATUS_LABELS: Record<MemberStatus, string> = {
  invited: 'Invited',
  requested: 'Requested',
  confirmed: 'Confirmed',
  accepted: 'Member',
  declined: 'Declined',
  removed: 'Removed',
};

export const PAYMENT_ROLE_LABELS: Record<PaymentRole, string> = {
  paidByLeader: 'Paid by leader',
  paidByVenue: 'Paid by venue',
  payer: 'Payer',
  unpaid: 'Unpaid',
};

/** Returns `$150`, or undefined when the pay is not set or is hidden from the user. */
export function formatAgreedPay(terms: Terms): string | undefined {
  const { agreedPayCents } = pickTerms(terms);
  return agreedPayCents === null
    ? undefined
    : formatCentsCompact(agreedPayCents);
}

/** Returns `Bass · $150 · Paid by leader`. */
export function formatTerms(terms: Terms): string {
  return joinDetails(
    formatInstrument(terms.instrument),
    terms.paymentRole !== 'unpaid' && (formatAgreedPay(terms) ?? 'Pay not set'),
    PAYMENT_ROLE_LABELS[terms.paymentRole],
  );
}

/** Returns a sentence that names the active `slots` with no account to notify, or null if there is none. */
export function describeUnnotifiedPlayers(
  slots: readonly LineupMember[],
): string | null {
  const names = slots
    .filter(slot => slot.userId === null && isActiveMember(slot))
    .map(slot => slot.name);
  return names.length === 0
    ? null
    : `${names.join(', ')} ${names.length === 1 ? 'isn’t' : 'aren’t'} on Gigtill, so tell them yourself.`;
}

/** Returns `Blue Room · Fri, Jan 15, 2027 · Bass`. */
export function describeJoinRequest(request: JoinRequest): string {
  return joinDetails(
    request.venueName,
    formatFullDate(request.date),
    formatInstrument(request.instrument),
  );
}

/** Returns the details that tell `candidate` from someone of the same name. */
export function describeCandidate(candidate: PlayerCandidate): string {
  if (candidate.source === 'contacts') {
    const { role, phone, email } = candidate.contact;
    return joinDetails(role, phone, email);
  }
  return describeMusician(candidate.musician);
}
