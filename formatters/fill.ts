import {
  getFillStatus,
  type FillOffer,
  type SentFillRequest,
} from '../model/fill/fillRequest';
import { formatShortDate } from './dates';
import { formatCents } from './money';
import { formatSetTimes } from './shows';
import { formatCount, formatInstrument, joinDetails } from './text';

/** Returns `$200.00 · Blue Room · Jan 15, 8:00 – 11:00 PM`. */
export function describeFillOffer(offer: FillOffer): string {
  return joinDetails(
    formatCents(offer.payCents),
    offer.venueName,
    `${formatShortDate(offer.date)}, ${formatSetTimes(offer, offer.timeZone)}`,
  );
}

/** Returns `Bass at Blue Room`. */
export function formatFillTitle({ instrument, venueName }: FillOffer): string {
  const part = formatInstrument(instrument);
  return venueName ? `${part} at ${venueName}` : part;
}

export function describeFillProgress(
  request: SentFillRequest,
  now: number,
): { title: string; detail: string } {
  const { responses, recipientCount, payCents } = request;
  switch (getFillStatus(request, now)) {
    case 'open':
      return responses.length < recipientCount
        ? {
            title: `Waiting on ${formatCount(recipientCount - responses.length, 'musician')}`,
            detail: 'The first to accept joins your lineup, and you’re told.',
          }
        : {
            title: 'Everyone declined',
            detail:
              'Cancel this request, then ask again with more pay or a wider radius.',
          };
    case 'filled': {
      const winner = responses.find(({ answer }) => answer === 'accept');
      return {
        title: `${winner?.name ?? 'Someone'} took the gig`,
        detail: `They joined your lineup at ${formatCents(payCents)}.`,
      };
    }
    case 'cancelled':
      return {
        title: 'Request cancelled',
        detail: 'Nobody can accept it now.',
      };
    case 'expired':
      return {
        title: 'Nobody accepted',
        detail: 'The request closed when the show started.',
      };
  }
}
