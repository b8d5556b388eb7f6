import type { Contact } from '../directory/contact';

/** A person in a lineup or a band: a user, a contact, or a contact who is also a user. */
export interface Player {
  userId: string | null;
  contactId: string | null;
  name: string;
}

/** A player with the id from which their slot id and band member id are derived. */
export interface IdentifiedPlayer extends Player {
  id: string;
}

export function getUserPlayer(id: string, name: string): IdentifiedPlayer {
  return { id, userId: id, contactId: null, name };
}

/** A contact with a linked account is invited as that user, and answers in their own app. */
export function getContactPlayer({
  id,
  name,
  linkedUserId,
}: Pick<Contact, 'id' | 'name' | 'linkedUserId'>): IdentifiedPlayer {
  return { id: linkedUserId ?? id, userId: linkedUserId, contactId: id, name };
}

export function isSamePlayer(left: Player, right: Player): boolean {
  return (
    (left.userId !== null && left.userId === right.userId) ||
    (left.contactId !== null && left.contactId === right.contactId)
  );
}
