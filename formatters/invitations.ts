import type { InvitationDetails } from '../model/invitations/invitation';
import { getShowName } from '../model/shows/show';
import { formatFullDate } from './dates';
import { formatCents } from './money';
import { formatSetTimes } from './shows';
import { formatInstrument, joinDetails } from './text';

interface InvitationFact {
  label: string;
  value: string;
}

function formatPay({ paymentRole, agreedPayCents }: InvitationDetails): string {
  if (paymentRole === 'unpaid') {
    return 'Unpaid';
  }
  return joinDetails(
    agreedPayCents !== null && formatCents(agreedPayCents),
    paymentRole === 'paidByVenue' && 'Paid by the venue',
    paymentRole === 'payer' && 'You pass on the band’s pay',
  );
}

export function listInvitationFacts(
  details: InvitationDetails,
): InvitationFact[] {
  return [
    { label: 'Date', value: formatFullDate(details.date) },
    { label: 'Set', value: formatSetTimes(details, null) },
    {
      label: 'Venue',
      value: joinDetails(details.venueName, details.venueAddress),
    },
    { label: 'Your part', value: formatInstrument(details.instrument) },
    { label: 'Your pay', value: formatPay(details) },
  ].filter(fact => fact.value !== '');
}

export function formatInvitationHeadline(details: InvitationDetails): string {
  return `${details.ownerName} invites you to play ${getShowName(details)}`;
}

/** Returns the text that the leader previews, and that the share sheet or the email carries. */
export function formatInvitationMessage(
  details: InvitationDetails,
  url: string,
): string {
  return [
    `${formatInvitationHeadline(details)}.`,
    '',
    ...listInvitationFacts(details).map(fact => `${fact.label}: ${fact.value}`),
    '',
    `Accept or decline, no account needed: ${url}`,
  ].join('\n');
}
