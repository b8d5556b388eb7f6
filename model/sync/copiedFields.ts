/**
 * A record carries copies of the names that it links to. They outlive the deletion of their
 * source, and reach lineup members who cannot read it. These functions keep the copies current.
 */
import { isDeepEqual } from '../common/comparison';
import type { LineupMember } from '../lineup/lineupMember';
import type { MoneyEntry } from '../money/moneyEntry';
import type { Show } from '../shows/show';
import type { SetlistEntry } from '../songs/setlistEntry';
import type { RecordSet } from './RecordSet';
import type { EditableType, RecordMap } from './recordTypes';

export function copyIntoShow(records: RecordSet, show: Show): Show {
  const venue = records.getRecord('venue', show.venueId);
  const client = records.getRecord('contact', show.clientContactId);
  const hasVenue = show.venueId !== null;
  return {
    ...show,
    ownerName: records.getRecord('user', show.ownerId)?.name ?? show.ownerName,
    venueName: hasVenue ? (venue?.name ?? show.venueName) : null,
    venueAddress: hasVenue ? (venue?.address ?? show.venueAddress) : '',
    clientName:
      show.clientContactId === null ? null : (client?.name ?? show.clientName),
  };
}

export function copyIntoLineupMember(
  records: RecordSet,
  member: LineupMember,
): LineupMember {
  const person =
    member.userId === null
      ? records.getRecord('contact', member.contactId)
      : records.getRecord('user', member.userId);
  return {
    ...member,
    ownerId:
      records.getRecord('show', member.showId)?.ownerId ?? member.ownerId,
    name: person?.name || member.name,
    payHandles: person?.payHandles ?? member.payHandles,
  };
}

export function copyIntoSetlistEntry(
  records: RecordSet,
  entry: SetlistEntry,
): SetlistEntry {
  const { title, key, bpm, lengthSec } =
    records.getRecord('song', entry.songId) ?? entry;
  return { ...entry, title, key, bpm, lengthSec };
}

/** The venue of the linked show takes precedence over the entry's own. */
export function copyIntoMoneyEntry(
  records: RecordSet,
  entry: MoneyEntry,
): MoneyEntry {
  const show = records.getRecord('show', entry.showId);
  if (show?.venueName) {
    const venueId = show.ownerId === entry.ownerId ? show.venueId : null;
    return { ...entry, venueId, venueName: show.venueName };
  }
  const venue = records.getRecord('venue', entry.venueId);
  return venue ? { ...entry, venueName: venue.name } : entry;
}

function refreshRecords<Type extends EditableType>(
  records: RecordSet,
  type: Type,
  copyInto: (records: RecordSet, record: RecordMap[Type]) => RecordMap[Type],
  staleRecords: RecordMap[Type][],
): void {
  for (const record of staleRecords) {
    const refreshed = copyInto(records, record);
    if (!isDeepEqual(record, refreshed)) {
      records.putRecord(type, refreshed);
    }
  }
}

/** Updates every record in `records` that holds a copy from the record `id` of `type`. */
export function refreshCopies(
  records: RecordSet,
  type: EditableType,
  id: string,
): void {
  if (type === 'user' || type === 'contact' || type === 'venue') {
    const shows = records
      .listAll('show')
      .filter(show =>
        [show.ownerId, show.clientContactId, show.venueId].includes(id),
      );
    refreshRecords(records, 'show', copyIntoShow, shows);
  }
  if (type === 'user' || type === 'contact') {
    const members = records
      .listAll('lineupMember')
      .filter(member => (member.userId ?? member.contactId) === id);
    refreshRecords(records, 'lineupMember', copyIntoLineupMember, members);
  }
  if (type === 'song') {
    const entries = records
      .listAll('setlistEntry')
      .filter(entry => entry.songId === id);
    refreshRecords(records, 'setlistEntry', copyIntoSetlistEntry, entries);
  }
  if (type === 'venue') {
    const entries = records
      .listAll('moneyEntry')
      .filter(entry => entry.venueId === id);
    refreshRecords(records, 'moneyEntry', copyIntoMoneyEntry, entries);
  }
  if (type === 'show') {
    const ownerId = records.getRecord('show', id)?.ownerId;
    const entries = records
      .listByShow('moneyEntry', id)
      .filter(entry => entry.ownerId === ownerId);
    refreshRecords(records, 'moneyEntry', copyIntoMoneyEntry, entries);
  }
}
