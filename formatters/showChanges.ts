import type { PaymentRole } from '../model/lineup/lineupMember';
import { pickTerms, type Terms } from '../model/lineup/terms';
import type { Show } from '../model/shows/show';
import { formatShortDate } from './dates';
import { formatCents } from './money';

const TIME_FIELDS = ['setStart', 'setEnd', 'timeZone'] as const;

const NEW_ROLE_TEXTS: Record<PaymentRole, string> = {
  paidByLeader: 'The leader now pays you',
  paidByVenue: 'The venue now pays you',
  payer: 'You now pay the band for the leader',
  unpaid: 'This show is now unpaid',
};

export type ShowSchedule = Pick<
  Show,
  'date' | 'venueId' | 'status' | (typeof TIME_FIELDS)[number]
>;

/** One thing that a player is told about an edit. */
interface ChangeNotice {
  subject: 'status' | 'date' | 'time' | 'venue' | 'role' | 'pay';
  text: string;
}

export function listScheduleChanges(
  before: ShowSchedule,
  after: ShowSchedule,
): ChangeNotice[] {
  const notices: ChangeNotice[] = [];
  if (before.status === 'cancelled' && after.status !== 'cancelled') {
    notices.push({ subject: 'status', text: 'The show is back on' });
  }
  if (before.date !== after.date) {
    const text = `Moved from ${formatShortDate(before.date)} to ${formatShortDate(after.date)}`;
    notices.push({ subject: 'date', text });
  }
  if (TIME_FIELDS.some(field => before[field] !== after[field])) {
    notices.push({ subject: 'time', text: 'The set time changed' });
  }
  if (before.venueId !== after.venueId) {
    notices.push({ subject: 'venue', text: 'The venue changed' });
  }
  return notices;
}

export function listPayChanges(before: Terms, after: Terms): ChangeNotice[] {
  const { paymentRole, agreedPayCents } = after;
  const notices: ChangeNotice[] = [];
  if (before.paymentRole !== paymentRole) {
    notices.push({ subject: 'role', text: NEW_ROLE_TEXTS[paymentRole] });
  }
  if (
    paymentRole !== 'unpaid' &&
    pickTerms(before).agreedPayCents !== agreedPayCents
  ) {
    const text =
      agreedPayCents === null
        ? 'Your pay is no longer set'
        : `Your pay is now ${formatCents(agreedPayCents)}`;
    notices.push({ subject: 'pay', text });
  }
  return notices;
}
