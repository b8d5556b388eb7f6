import type { EditableType, RecordMap } from '../../model/sync/recordTypes';
import { userHandler } from '../auth/userHandler';
import { availabilityHandler } from '../calendar/availabilityHandler';
import { contactHandler } from '../directory/contactHandler';
import { venueHandler } from '../directory/venueHandler';
import { invoiceHandler } from '../invoices/invoiceHandler';
import { lineupMemberHandler } from '../lineup/lineupMemberHandler';
import { payoutHandler } from '../lineup/payoutHandler';
import { moneyEntryHandler } from '../money/moneyEntryHandler';
import { notificationHandler } from '../notifications/notificationHandler';
import { itineraryItemHandler } from '../shows/itineraryItemHandler';
import { showHandler } from '../shows/showHandler';
import { setlistEntryHandler } from '../songs/setlistEntryHandler';
import { songHandler } from '../songs/songHandler';
import type { RecordHandler } from './RecordHandler';

export const RECORD_HANDLERS: {
  [Type in EditableType]: RecordHandler<RecordMap[Type]>;
} = {
  user: userHandler,
  contact: contactHandler,
  venue: venueHandler,
  song: songHandler,
  show: showHandler,
  lineupMember: lineupMemberHandler,
  itineraryItem: itineraryItemHandler,
  setlistEntry: setlistEntryHandler,
  invoice: invoiceHandler,
  payout: payoutHandler,
  moneyEntry: moneyEntryHandler,
  availability: availabilityHandler,
  notification: notificationHandler,
};
