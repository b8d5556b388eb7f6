import { z } from 'zod';
import { instrumentSchema } from '../account/instruments';
import {
  amountCentsSchema,
  createTextSchema,
  idSchema,
} from '../common/fieldSchemas';
import type { Show } from '../shows/show';
import {
  getSetStartInstant,
  pickShowTimes,
  type ShowTimes,
} from '../shows/showTimes';

const MAX_MESSAGE_LENGTH = 500;

export const fillRequestFieldsSchema = z.object({
  showId: z.string('Choose a show.').pipe(idSchema),
  instrument: instrumentSchema.min(1, 'Choose an instrument.'),
  payCents: amountCentsSchema,
  message: createTextSchema(MAX_MESSAGE_LENGTH).default(''),
});

/** The app chooses `id`, so a repeated request creates nothing. */
export const newFillRequestSchema = fillRequestFieldsSchema.extend({
  id: z.uuid(),
});

export const fillResponseSchema = z.object({
  answer: z.enum(['accept', 'decline']),
});

export type NewFillRequest = z.output<typeof newFillRequestSchema>;
export type FillAnswer = z.output<typeof fillResponseSchema>['answer'];
export type FillStatus = 'open' | 'filled' | 'cancelled' | 'expired';

/** All that a recipient learns about the show. */
export interface FillShowDetails extends ShowTimes {
  senderName: string;
  venueName: string | null;
  /** The start of the set, as an ISO 8601 instant. */
  expiresAt: string;
}

/** The part of a request that the sender and every recipient see. */
export interface FillOffer extends FillShowDetails {
  id: string;
  senderId: string;
  instrument: string;
  payCents: number;
  message: string;
  /** The status when the record was published. `getFillStatus` gives the current one. */
  status: FillStatus;
}

export interface SentFillRequest extends FillOffer {
  role: 'sender';
  showId: string;
  recipientCount: number;
  /** Earliest first. The sender never learns who was asked and did not answer. */
  responses: { userId: string; name: string; answer: FillAnswer; at: string }[];
}

export interface ReceivedFillRequest extends FillOffer {
  role: 'recipient';
  /** Null unless this recipient accepted. */
  showId: string | null;
  answer: FillAnswer | null;
}

export type FillRequest = SentFillRequest | ReceivedFillRequest;

export function getFillStatus(
  { status, expiresAt }: FillOffer,
  now: number,
): FillStatus {
  return status === 'open' && Date.parse(expiresAt) <= now ? 'expired' : status;
}

export function canRequestFill(show: Show, now: number): boolean {
  return (
    (show.status === 'booked' || show.status === 'draft') &&
    getSetStartInstant(show) > now
  );
}

export function buildFillShowDetails(show: Show): FillShowDetails {
  return {
    senderName: show.ownerName,
    venueName: show.venueName,
    ...pickShowTimes(show),
    expiresAt: new Date(getSetStartInstant(show)).toISOString(),
  };
}
