import { z } from 'zod';
import {
  allowNull,
  amountCentsSchema,
  clockTimeSchema,
  idSchema,
  isoDateSchema,
  notesSchema,
  shortTextSchema,
  timeZoneSchema,
} from '../common/fieldSchemas';
import type { OwnedRecord } from '../common/ownedRecord';

export const SHOW_STATUSES = [
  'draft',
  'booked',
  'completed',
  'cancelled',
] as const;
export type ShowStatus = (typeof SHOW_STATUSES)[number];

export const DEFAULT_SET_START = '20:00';

export const showFieldsSchema = z.object({
  title: shortTextSchema,
  venueId: allowNull(idSchema),
  date: isoDateSchema,
  setStart: clockTimeSchema,
  setEnd: allowNull(clockTimeSchema),
  timeZone: timeZoneSchema,
  feeCents: allowNull(amountCentsSchema),
  currency: z.literal('USD', 'Only US dollars are supported.').default('USD'),
  status: z.enum(SHOW_STATUSES).default('booked'),
  notes: notesSchema,
  clientContactId: allowNull(idSchema),
  /** Shared by shows created in one "repeat" action, so each player is notified once. */
  seriesId: allowNull(idSchema),
});

export type ShowFields = z.output<typeof showFieldsSchema>;

/** The part of a show's fee that one generated income entry accounts for. */
export interface FeeInstallment {
  /** The part of the fee, before deposits. */
  portionCents: number;
  /** The amount of the entry when it was last generated, or 0 if there is none. */
  bookedCents: number;
  /** The show's `updatedAt` when this part was first booked. */
  createdAt: number;
}

interface ShowComputedFields {
  ownerName: string;
  venueName: string | null;
  venueAddress: string;
  clientName: string | null;
  /** When the show completed without a user's action, in epoch milliseconds. */
  autoCompletedAt: number | null;
  feeInstallments: FeeInstallment[];
}

export const SHOW_COMPUTED_DEFAULTS: ShowComputedFields = {
  ownerName: '',
  venueName: null,
  venueAddress: '',
  clientName: null,
  autoCompletedAt: null,
  feeInstallments: [],
};

export type Show = OwnedRecord & ShowFields & ShowComputedFields;

export function getShowName(show: Pick<Show, 'title' | 'venueName'>): string {
  return show.title || show.venueName || 'Untitled show';
}
