/** Who sees what of a show. Every view for someone other than the owner is an allowlist. */
import { listDistinct } from '../common/collections';
import {
  findPayerMember,
  isActiveMember,
  type LineupMember,
} from '../lineup/lineupMember';
import type { Payout } from '../lineup/payout';
import type { ItineraryItem } from '../shows/itineraryItem';
import type { Show } from '../shows/show';
import { pickShowTimes } from '../shows/showTimes';
import type { SetlistEntry } from '../songs/setlistEntry';
import type { SyncRecord } from './protocol';
import type { RecordSet } from './RecordSet';
import type { RecordType } from './recordTypes';

/** The record types whose recipients `buildShowRecords` decides. */
export const SHARED_SHOW_TYPES: readonly RecordType[] = [
  'show',
  'lineupMember',
  'itineraryItem',
  'setlistEntry',
  'payout',
];

export interface ShowSnapshot {
  show: Show;
  members: LineupMember[];
  itinerary: ItineraryItem[];
  setlist: SetlistEntry[];
  payouts: Payout[];
}

/** A record as one user receives it. */
export interface UserSyncRecord extends SyncRecord {
  userId: string;
}

type View<Item> = Partial<Item> & { id: string };

export function readShowSnapshot(
  records: RecordSet,
  showId: string,
): ShowSnapshot | undefined {
  const show = records.getRecord('show', showId);
  return (
    show && {
      show,
      members: records.listByShow('lineupMember', showId),
      itinerary: records.listByShow('itineraryItem', showId),
      setlist: records.listByShow('setlistEntry', showId),
      payouts: records.listByShow('payout', showId),
    }
  );
}

export function canSeePayout(payout: Payout, userId: string): boolean {
  return [payout.ownerId, payout.payerId, payout.payeeUserId].includes(userId);
}

function buildMemberShowView(show: Show): View<Show> {
  return {
    id: show.id,
    ownerId: show.ownerId,
    ownerName: show.ownerName,
    updatedAt: show.updatedAt,
    title: show.title,
    venueName: show.venueName,
    venueAddress: show.venueAddress,
    ...pickShowTimes(show),
    status: show.status,
  };
}

function buildSlotView(
  member: LineupMember,
  payer: LineupMember | undefined,
  viewerId: string,
): View<LineupMember> {
  const isOwner = viewerId === member.ownerId;
  const isPaidByPayer =
    payer !== undefined && member.paymentRole === 'paidByLeader';
  const isPaidByViewer = isPaidByPayer
    ? viewerId === payer.userId && member.userId !== member.ownerId
    : isOwner && (member.paymentRole === 'paidByLeader' || member === payer);

  const view: View<LineupMember> = {
    id: member.id,
    ownerId: member.ownerId,
    updatedAt: member.updatedAt,
    showId: member.showId,
    userId: member.userId,
    name: member.name,
    instrument: member.instrument,
    status: member.status,
  };
  if (isOwner) {
    view.contactId = member.contactId;
  }
  if (member === payer) {
    view.paymentRole = member.paymentRole;
  }
  if (isOwner || isPaidByViewer || viewerId === member.userId) {
    view.paymentRole = member.paymentRole;
    view.agreedPayCents = member.agreedPayCents;
  }
  // Anyone can be invited, so only confirming shares a member's handles.
  if (isPaidByViewer && member.status === 'confirmed') {
    view.payHandles = member.payHandles;
  }
  return view;
}

/** `bookedIncomeCents` reveals what the payee recorded in their own books, so only they receive it. */
function buildPayoutView(payout: Payout, viewerId: string): Payout {
  return viewerId === payout.payeeUserId
    ? payout
    : { ...payout, bookedIncomeCents: 0 };
}

function buildViewerRecords(
  snapshot: ShowSnapshot,
  userId: string,
): UserSyncRecord[] {
  const { show, members, itinerary, setlist, payouts } = snapshot;
  const userRecords: UserSyncRecord[] = [];
  const addRecords = (type: RecordType, views: { id: string }[]): void => {
    userRecords.push(
      ...views.map(data => ({ userId, type, id: data.id, data })),
    );
  };

  const isOwner = userId === show.ownerId;
  const ownSlot = members.find(member => member.userId === userId);
  let visibleMembers: LineupMember[] = [];
  if (isOwner || (ownSlot && isActiveMember(ownSlot))) {
    addRecords('show', [isOwner ? show : buildMemberShowView(show)]);
    addRecords('itineraryItem', itinerary);
    addRecords('setlistEntry', setlist);
    visibleMembers = isOwner ? members : members.filter(isActiveMember);
  } else if (ownSlot?.status === 'requested') {
    visibleMembers = [ownSlot];
  }

  const payer = findPayerMember(members);
  addRecords(
    'lineupMember',
    visibleMembers.map(member => buildSlotView(member, payer, userId)),
  );
  addRecords(
    'payout',
    payouts
      .filter(payout => canSeePayout(payout, userId))
      .map(payout => buildPayoutView(payout, userId)),
  );
  return userRecords;
}

/** Returns the records of a show that each participant may see. */
export function buildShowRecords(snapshot: ShowSnapshot): UserSyncRecord[] {
  const userIds = listDistinct([
    snapshot.show.ownerId,
    ...snapshot.members.map(member => member.userId),
  ]);
  return userIds.flatMap(userId => buildViewerRecords(snapshot, userId));
}

/** Returns what remains of a deleted show: its invited and confirmed members see it as cancelled. */
export function buildDeletedShowRecords({
  show,
  members,
}: ShowSnapshot): UserSyncRecord[] {
  const data = buildMemberShowView({ ...show, status: 'cancelled' });
  return listDistinct(
    members.filter(isActiveMember).map(member => member.userId),
  )
    .filter(userId => userId !== show.ownerId)
    .map(userId => ({ userId, type: 'show', id: show.id, data }));
}
