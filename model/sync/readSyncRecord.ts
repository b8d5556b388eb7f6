import type { LineupMember } from '../lineup/lineupMember';
import { SHOW_COMPUTED_DEFAULTS, type Show } from '../shows/show';
import type { SyncRecord } from './protocol';
import type { AnyRecord } from './recordTypes';

const HIDDEN_SHOW_FIELDS: Partial<Show> = {
  ...SHOW_COMPUTED_DEFAULTS,
  venueId: null,
  feeCents: null,
  currency: 'USD',
  notes: '',
  clientContactId: null,
  seriesId: null,
};

const HIDDEN_LINEUP_MEMBER_FIELDS: Partial<LineupMember> = {
  contactId: null,
  paymentRole: 'unpaid',
  agreedPayCents: null,
  payHandles: {},
};

/** Returns the record in `data`, with empty values for the fields hidden from this user. */
export function readSyncRecord({
  type,
  data,
}: SyncRecord): AnyRecord | undefined {
  if (data === null) {
    return undefined;
  }
  switch (type) {
    case 'show':
      return { ...HIDDEN_SHOW_FIELDS, ...data } as Show;
    case 'lineupMember':
      return { ...HIDDEN_LINEUP_MEMBER_FIELDS, ...data } as LineupMember;
    default:
      return data as AnyRecord;
  }
}
