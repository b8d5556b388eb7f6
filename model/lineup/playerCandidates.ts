import { INSTRUMENTS } from '../account/instruments';
import { normalizeText, sortByText } from '../common/textSearch';
import type { Contact } from '../directory/contact';
import { listConnectedMusicians } from '../network/connection';
import type { Musician } from '../network/musician';
import type { RecordTables } from '../sync/RecordTable';
import {
  getContactPlayer,
  getUserPlayer,
  isSamePlayer,
  type IdentifiedPlayer,
  type Player,
} from './player';

/** Someone whom a leader can add, with the record that they come from. */
export type PlayerCandidate = IdentifiedPlayer &
  (
    | { source: 'network' | 'search'; musician: Musician }
    | { source: 'contacts'; contact: Contact }
  );

export function buildMusicianCandidate(
  musician: Musician,
  source: 'network' | 'search',
): PlayerCandidate {
  return { ...getUserPlayer(musician.id, musician.name), source, musician };
}

/** Returns the connections of `userId`, then their contacts. Both are available offline. */
export function listKnownCandidates(
  tables: Pick<RecordTables, 'connection' | 'musician' | 'contact'>,
  userId: string,
): PlayerCandidate[] {
  const contacts = sortByText(tables.contact.listAll(), ({ name }) => name);
  return [
    ...listConnectedMusicians(tables, userId).map(musician =>
      buildMusicianCandidate(musician, 'network'),
    ),
    ...contacts.map(contact => ({
      ...getContactPlayer(contact),
      source: 'contacts' as const,
      contact,
    })),
  ];
}

/** Returns each person in `candidates` once, except `leaderId` and those among `members`. */
export function filterAddableCandidates(
  candidates: readonly PlayerCandidate[],
  members: readonly Player[],
  leaderId: string,
): PlayerCandidate[] {
  const candidatesById = new Map<string, PlayerCandidate>();
  for (const candidate of candidates) {
    const isMember = members.some(member => isSamePlayer(member, candidate));
    if (!isMember && !candidatesById.has(candidate.id)) {
      candidatesById.set(candidate.id, candidate);
    }
  }
  candidatesById.delete(leaderId);
  return [...candidatesById.values()];
}

/** Returns a musician's first instrument, or a contact's role if that names an instrument. */
export function getDefaultInstrument(candidate: PlayerCandidate): string {
  if (candidate.source !== 'contacts') {
    return candidate.musician.instruments[0] ?? '';
  }
  const role = normalizeText(candidate.contact.role);
  return INSTRUMENTS.includes(role) ? role : '';
}
