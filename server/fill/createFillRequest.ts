import { describeFillOffer } from '../../formatters/fill';
import { formatDistance } from '../../formatters/text';
import {
  buildFillShowDetails,
  canRequestFill,
  type NewFillRequest,
  type SentFillRequest,
} from '../../model/fill/fillRequest';
import type { Show } from '../../model/shows/show';
import { HttpError } from '../http/HttpError';
import { createNotifications } from '../notifications/createNotifications';
import type { RecordTransaction } from '../sync/RecordTransaction';
import {
  buildSenderView,
  publishRecipientViews,
  publishSenderView,
  selectRecipients,
} from './fillRequestViews';
import { findFillRecipients } from './findFillRecipients';
import type { FillRequestRow } from './tables';

async function lockFillableShow(
  transaction: RecordTransaction,
  senderId: string,
  showId: string,
): Promise<Show> {
  await transaction.lockShows([showId]);
  const show = transaction.records.getRecord('show', showId);
  if (show?.ownerId !== senderId) {
    throw new HttpError(404, 'not_found', 'That show isn’t in your account.');
  }
  if (!canRequestFill(show, transaction.now)) {
    throw new HttpError(
      409,
      'show_closed',
      'That show has started or was cancelled.',
    );
  }
  return show;
}

async function requireRecipientIds(
  transaction: RecordTransaction,
  show: Show,
  instrument: string,
): Promise<string[]> {
  const sender = await transaction.findRecord('user', show.ownerId);
  if (!sender || sender.homeLat === null || sender.homeLng === null) {
    throw new HttpError(
      409,
      'no_home_area',
      'Set your home area in your profile, so we know who is nearby.',
    );
  }
  const userIds = await findFillRecipients(transaction.database, {
    show,
    instrument,
    center: { lat: sender.homeLat, lng: sender.homeLng },
    radiusKm: sender.radiusKm,
  });
  if (userIds.length === 0) {
    throw new HttpError(
      409,
      'no_matches',
      `Nobody who plays that is free and looking for work within ${formatDistance(sender.radiusKm)}. Try a wider search radius.`,
    );
  }
  return userIds;
}

async function insertFillRequest(
  transaction: RecordTransaction,
  senderId: string,
  fields: NewFillRequest,
): Promise<SentFillRequest> {
  const { database } = transaction;
  const show = await lockFillableShow(transaction, senderId, fields.showId);
  const userIds = await requireRecipientIds(
    transaction,
    show,
    fields.instrument,
  );
  const request: FillRequestRow = {
    ...fields,
    ...buildFillShowDetails(show),
    senderId,
    status: 'open',
  };
  await database.insertInto('fillRequests').values(request).execute();
  await database
    .insertInto('fillRecipients')
    .values(userIds.map(userId => ({ requestId: request.id, userId })))
    .execute();

  const recipients = await selectRecipients(database, request.id);
  publishSenderView(transaction, request, recipients);
  publishRecipientViews(transaction, request, recipients);
  await createNotifications(transaction, userIds, {
    kind: 'fillRequest',
    refId: request.id,
    title: `${request.senderName} needs a sub on ${request.instrument}`,
    body: describeFillOffer(request),
  });
  return buildSenderView(request, recipients);
}

/** Asks the matching musicians, and returns the sender's view. A repeated `fields.id` returns the stored request. */
export async function createFillRequest(
  transaction: RecordTransaction,
  senderId: string,
  fields: NewFillRequest,
): Promise<SentFillRequest> {
  const { database } = transaction;
  const stored = await database
    .selectFrom('fillRequests')
    .selectAll()
    .where('id', '=', fields.id)
    .executeTakeFirst();
  if (!stored) {
    return insertFillRequest(transaction, senderId, fields);
  }
  if (stored.senderId !== senderId) {
    throw new HttpError(409, 'conflict', 'id: Another request has this id.');
  }
  return buildSenderView(stored, await selectRecipients(database, stored.id));
}
