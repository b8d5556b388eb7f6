import type { EditableType, RecordMap } from '../../model/sync/recordTypes';
import { userHandler } from '../auth/userHandler';
import { bandHandler } from '../bands/bandHandler';
import { bandMemberHandler } from '../bands/bandMemberHandler';
import { availabilityHandler } from '../calendar/availabilityHandler';
import { readMarkerHandler } from '../chats/readMarkerHandler';
import { contactHandler } from '../directory/contactHandler';
import { venueHandler } from '../directory/venueHandler';
import { invoiceHandler } from '../invoices/invoiceHandler';
import { invoiceSettingsHandler } from '../invoices/invoiceSettingsHandler';
import { joinRequestHandler } from '../lineup/joinRequestHandler';
import { lineupMemberHandler } from '../lineup/lineupMemberHandler';
import { payoutHandler } from '../lineup/payoutHandler';
import { moneyEntryHandler } from '../money/moneyEntryHandler';
import { blockHandler } from '../network/blockHandler';
import { connectionHandler } from '../network/connectionHandler';
import { notificationHandler } from '../notifications/notificationHandler';
import { itineraryItemHandler } from '../shows/itineraryItemHandler';
import { showHandler } from '../shows/showHandler';
import { setlistEntryHandler } from '../songs/setlistEntryHandler';
import { songHandler } from '../songs/songHandler';
import { taxPaymentHandler } from '../tax/taxPaymentHandler';
import { taxSettingsHandler } from '../tax/taxSettingsHandler';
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
  connection: connectionHandler,
  block: blockHandler,
  band: bandHandler,
  bandMember: bandMemberHandler,
  joinRequest: joinRequestHandler,
  invoiceSettings: invoiceSettingsHandler,
  taxSettings: taxSettingsHandler,
  taxPayment: taxPaymentHandler,
  readMarker: readMarkerHandler,
  notification: notificationHandler,
};
