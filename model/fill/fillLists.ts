import { compareStrings } from '../common/comparison';
import { isActiveMember, type LineupMember } from '../lineup/lineupMember';
import { getBlockId } from '../network/block';
import type { RecordTables } from '../sync/RecordTable';
import { getFillStatus, type FillOffer, type FillRequest } from './fillRequest';

export type InboxSection = 'unanswered' | 'sent' | 'closed';

export function getInboxSection(
  request: FillRequest,
  now: number,
): InboxSection {
  if (getFillStatus(request, now) !== 'open') {
    return 'closed';
  }
  if (request.role === 'sender') {
    return 'sent';
  }
  return request.answer === null ? 'unanswered' : 'closed';
}

/** Returns the requests of `userId` by section, without those of senders whom they have since blocked. */
export function listInboxRequests(
  tables: Pick<RecordTables, 'fillRequest' | 'block'>,
  userId: string,
  now: number,
): FillRequest[] {
  const requests = tables.fillRequest
    .listAll()
    .filter(
      ({ senderId }) => !tables.block.getById(getBlockId(userId, senderId)),
    )
    .sort((left, right) => compareStrings(left.expiresAt, right.expiresAt));
  const listSection = (section: InboxSection): FillRequest[] =>
    requests.filter(request => getInboxSection(request, now) === section);
  return [
    ...listSection('unanswered'),
    ...listSection('sent'),
    ...listSection('closed').reverse(),
  ];
}

/** Returns the declined `slots` whose instrument has neither a later player nor one of `openRequests`. */
export function listVacatedSlots(
  slots: readonly LineupMember[],
  openRequests: readonly FillOffer[],
): LineupMember[] {
  const activeSlots = slots.filter(isActiveMember);
  return slots.filter(
    ({ status, instrument, updatedAt }) =>
      status === 'declined' &&
      !openRequests.some(request => request.instrument === instrument) &&
      !activeSlots.some(
        slot => slot.instrument === instrument && slot.updatedAt >= updatedAt,
      ),
  );
}
