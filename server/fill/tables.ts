import type { FillAnswer, FillOffer } from '../../model/fill/fillRequest';

export interface FillRequestRow extends FillOffer {
  showId: string;
}

export interface FillRecipientRow {
  requestId: string;
  userId: string;
  answer: FillAnswer | null;
  answeredAt: string | null;
}

export interface FillTables {
  fillRequests: FillRequestRow;
  fillRecipients: FillRecipientRow;
}
